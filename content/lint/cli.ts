import { formatProblems } from '../source/formatProblems';
import { runCommand } from '../source/runCommand';
import { TOPICS_DIRECTORY } from '../source/topicFiles';
import { lintContent } from './lintContent';
import { listMainExercises } from './rule';
import { createSpellChecker } from './spellChecker';

void runCommand(async (paths) => {
  // The dictionaries use top-level await, which a static import from CommonJS cannot load.
  const [german, english] = await Promise.all([import('dictionary-de'), import('dictionary-en-gb')]);
  const spellChecker = await createSpellChecker({ de: german.default, en: english.default });
  const { topics, problems } = lintContent(paths.length > 0 ? paths : [TOPICS_DIRECTORY], TOPICS_DIRECTORY, spellChecker);
  if (problems.length > 0) {
    console.log(formatProblems(problems));
    process.exitCode = 1;
  }
  console.log(`${topics.length} topics, ${listMainExercises(topics).length} exercises, ${problems.length} problems`);
});
