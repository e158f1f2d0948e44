import fs from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { type Grade, gradeSchema, type Subject, subjectSchema } from '@/domain/subjects';

import { slugSchema } from './exerciseSource';
import { ContentError } from './problem';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '..');
export const TOPICS_DIRECTORY = path.join(CONTENT_DIRECTORY, 'topics');

export interface TopicIdentity {
  id: string;
  subject: Subject;
  grade: Grade;
}

const pathSegmentsSchema = z.tuple([
  subjectSchema,
  z.coerce.number().pipe(gradeSchema),
  slugSchema,
]);

export function identifyTopic(file: string): TopicIdentity {
  const result = pathSegmentsSchema.safeParse(
    file
      .replace(/\.yaml$/, '')
      .split(path.sep)
      .slice(-3),
  );
  if (!result.success) {
    const message =
      'Rename the file to <subject>/<grade>/<slug>.yaml, with a slug of a-z, 0-9 and hyphens.';
    throw new ContentError([{ rule: 'file-name', file, message }]);
  }
  const [subject, grade] = result.data;
  return { id: result.data.join('-'), subject, grade };
}

export function getTopicFile(topicsDirectory: string, topicId: string): string {
  const [subject = '', grade = '', ...slugWords] = topicId.split('-');
  return path.join(topicsDirectory, subject, grade, `${slugWords.join('-')}.yaml`);
}

function listYamlFiles(fileOrDirectory: string): string[] {
  if (!fs.existsSync(fileOrDirectory)) {
    throw new ContentError([
      { rule: 'file-name', file: fileOrDirectory, message: 'No such file or directory.' },
    ]);
  }
  if (fs.statSync(fileOrDirectory).isFile()) return [fileOrDirectory];
  return fs
    .readdirSync(fileOrDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /^[^.].*\.ya?ml$/.test(path.basename(name)))
    .map((name) => path.join(fileOrDirectory, name));
}

/** Lists the topic files in or below `paths`, as sorted absolute paths. */
export function listTopicFiles(paths: string[]): string[] {
  return uniq(paths.flatMap((entry) => listYamlFiles(path.resolve(entry)))).sort();
}
