import { listMainExercises } from '../build/listMainExercises';
import { formatProblems } from '../source/formatProblems';
import { runCommand } from '../source/runCommand';
import { TOPICS_DIRECTORY } from '../source/topicFiles';
import { lintContent } from './lintContent';
import { loadDictionary } from './loadDictionary';
import { createSpellChecker } from './spellChecker';

void runCommand(async (paths) => {
  const spellChecker = createSpellChecker({
    de: await loadDictionary('@cspell/dict-de-de', 'de_DE.trie.gz'),
    en: await loadDictionary('@cspell/dict-en-gb-mit', 'en_GB.trie.gz'),
  });
  const { topics, problems } = lintContent(
    paths.length > 0 ? paths : [TOPICS_DIRECTORY],
    TOPICS_DIRECTORY,
    spellChecker,
  );
  if (problems.length > 0) {
    console.log(formatProblems(problems));
    process.exitCode = 1;
  }
  console.log(
    `${topics.length} topics, ${listMainExercises(topics).length} exercises, ${problems.length} problems`,
  );
});
