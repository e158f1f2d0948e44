import path from 'node:path';

import { GRADES, SUBJECTS, TIERS } from '@/domain/subjects';

import { selectPackTopics } from '../build/selectPackTopics';
import { type Compilation, compileTopics } from '../build/compileTopic';
import { listTopicFiles } from '../source/topicFiles';
import { type LintedPack, runRules } from './rule';
import { LINT_RULES } from './rules';
import type { SpellChecker } from './spellChecker';

function isInside(file: string, directory: string): boolean {
  return !path.relative(directory, file).startsWith('..');
}

/** Lists the packs below `paths`. One with a broken file is left out, since its counts would mislead. */
function listPacks(
  paths: string[],
  topicsDirectory: string,
  { topics, problems }: Compilation,
): LintedPack[] {
  return SUBJECTS.flatMap((subject) =>
    GRADES.flatMap((grade) => {
      const directory = path.join(topicsDirectory, subject, String(grade));
      const isIncluded = paths.some((lintedPath) => isInside(directory, lintedPath));
      if (!isIncluded || problems.some(({ file }) => isInside(file, directory))) return [];
      return TIERS.map((tier) => ({
        directory,
        subject,
        grade,
        tier,
        topics: selectPackTopics(topics, { subject, grade, tier }),
      }));
    }),
  );
}

/** Compiles the topic files in or below `paths` and runs every rule on them. */
export function lintContent(
  paths: string[],
  topicsDirectory: string,
  isSpelledCorrectly: SpellChecker,
): Compilation {
  const compilation = compileTopics(listTopicFiles(paths));
  const { topics } = compilation;
  const context = {
    topicsDirectory,
    topics,
    packs: listPacks(paths, topicsDirectory, compilation),
    isSpelledCorrectly,
  };
  return { topics, problems: [...compilation.problems, ...runRules(LINT_RULES, context)] };
}
