import type { Grade, Subject, Tier } from '@/domain/subjects';

import type { CompiledTask, CompiledTopic } from '../build/compileTopic';
import { extendLocation, type Finding, type Problem, type YamlPath } from '../source/problem';
import type { SpellChecker } from './spellChecker';

export interface LintedPack {
  directory: string;
  subject: Subject;
  grade: Grade;
  tier: Tier;
  topics: CompiledTopic[];
}

interface TopicsContext {
  topics: CompiledTopic[];
}

export interface LintContext extends TopicsContext {
  topicsDirectory: string;
  /** The packs whose whole directory is being linted. */
  packs: LintedPack[];
  isSpelledCorrectly: SpellChecker;
}

export interface LintRule<Context = LintContext> {
  name: string;
  check: (context: Context) => Finding[];
}

export function runRules<Context>(rules: LintRule<Context>[], context: Context): Problem[] {
  return rules.flatMap(({ name, check }) =>
    check(context).map((finding) => ({ ...finding, rule: name })),
  );
}

/** A message about the whole task, or about the field at `path`. */
export type TaskFinding = string | { path: YamlPath; message: string };

export function defineTopicRule<Context extends TopicsContext = TopicsContext>(
  name: string,
  check: (topic: CompiledTopic, context: Context) => Finding[],
): LintRule<Context> {
  return { name, check: (context) => context.topics.flatMap((topic) => check(topic, context)) };
}

/** Defines a rule that checks each exercise and each alternative route. */
export function defineTaskRule(
  name: string,
  check: (task: CompiledTask, topic: CompiledTopic) => TaskFinding[],
): LintRule<TopicsContext> {
  return defineTopicRule(name, (topic) =>
    topic.tasks.flatMap((task) =>
      check(task, topic).map((finding) =>
        typeof finding === 'string'
          ? { ...task.location, message: finding }
          : { ...extendLocation(task.location, finding.path), message: finding.message },
      ),
    ),
  );
}

export function definePackRule(name: string, check: (pack: LintedPack) => string[]): LintRule {
  return {
    name,
    check: ({ packs }) =>
      packs.flatMap((pack) =>
        check(pack).map((message) => ({
          file: pack.directory,
          message: `${pack.tier} pack: ${message}`,
        })),
      ),
  };
}
