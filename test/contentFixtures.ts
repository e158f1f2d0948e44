import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { compileTopics } from '@/content/build/compileTopic';
import { type LintContext, type LintRule, runRules } from '@/content/lint/rule';
import { ContentError } from '@/content/source/problem';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'eulenpfad-content-'));

afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

export function createContentDirectory() {
  return fs.mkdtempSync(path.join(rootDirectory, 'content-'));
}

/** Writes text as it is and anything else as YAML. Returns the file's path. */
export function writeContentFile(
  directory: string,
  relativePath: string,
  content: string | Buffer | object,
) {
  const file = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(
    file,
    typeof content === 'string' || Buffer.isBuffer(content) ? content : stringify(content),
  );
  return file;
}

/** Creates a single-choice task, unless `fields` name a format. */
export function createTaskSource(fields: object = {}) {
  return {
    prompt: 'Welches Tier hat Stacheln?',
    help: ['Denke an den Garten.', 'Es rollt sich ein.'],
    solution: ['Stacheln schützen vor Feinden.', 'Der Igel hat Stacheln.'],
    ...('format' in fields ? {} : { format: 'singleChoice', correct: 'Igel', wrong: ['Fuchs'] }),
    ...fields,
  };
}

export function createExerciseSource(fields: object = {}) {
  const altRoute = createTaskSource({
    format: 'trueFalse',
    answer: true,
    help: ['Fell ist weich.'],
  });
  return { id: 'stacheln', difficulty: 1, altRoute, ...createTaskSource(fields) };
}

export function createTopicSource(fields: object = {}) {
  return {
    title: 'Tiere',
    order: 1,
    picture: 'hedgehog',
    competenceArea: 'Naturwissenschaftliche Perspektive',
    exercises: [createExerciseSource()],
    ...fields,
  };
}

/** `topicPath` is `<subject>/<grade>/<slug>`. */
export function compileTestTopic(
  fields: object = {},
  topicPath = 'generalStudies/2/tiere',
  directory = createContentDirectory(),
) {
  const file = writeContentFile(directory, `topics/${topicPath}.yaml`, createTopicSource(fields));
  const { topics, problems } = compileTopics([file], directory);
  if (problems.length > 0) throw new ContentError(problems);
  return topics[0]!;
}

/** Compiles a topic with one exercise per entry of `exerciseFields`. */
export function compileTestExercises(exerciseFields: object[], topicPath?: string) {
  const exercises = exerciseFields.map((fields, index) =>
    createExerciseSource({ id: `e${index + 1}`, ...fields }),
  );
  return compileTestTopic({ exercises }, topicPath);
}

export function listRuleMessages(rule: LintRule, context: Partial<LintContext>) {
  const defaults = { topics: [], packs: [], topicsDirectory: '', isSpelledCorrectly: () => true };
  return runRules([rule], { ...defaults, ...context }).map(({ message }) => message);
}

export function lintExercise(rule: LintRule, fields: object, topicPath?: string) {
  return listRuleMessages(rule, { topics: [compileTestExercises([fields], topicPath)] });
}

/** Matches a list of exactly one message, which contains `text`. */
export function matchOneMessage(text: string) {
  return [expect.stringContaining(text)];
}
