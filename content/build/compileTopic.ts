import type { Exercise } from '@/domain/content/exercise';
import { getPackId, type Topic } from '@/domain/content/pack';

import { TOPIC_COUNTS } from '../source/curriculum';
import { generateTasks } from '../source/generatedTasks';
import { parseWithSchema } from '../source/parseWithSchema';
import {
  ContentError,
  convertToProblems,
  type Problem,
  type SourceLocation,
} from '../source/problem';
import {
  CONTENT_DIRECTORY,
  identifyTopic,
  listTopicFiles,
  type TopicIdentity,
} from '../source/topicFiles';
import { type TaskEntry, type TopicSource, topicSourceSchema } from '../source/topicSource';
import { readExercise, readSharedAltRoute } from '../source/writtenTasks';
import { readYamlFile } from '../source/yamlFile';
import { AudioClips } from './AudioClips';
import { compileExercise } from './compileExercise';

export interface CompiledTask extends TaskEntry {
  exercise: Exercise;
}

export interface CompiledTopic {
  file: string;
  source: TopicSource;
  topic: Topic;
  tasks: CompiledTask[];
  clips: AudioClips;
  /** False when a broken task is missing from `tasks`. */
  isComplete: boolean;
}

export interface Compilation {
  topics: CompiledTopic[];
  problems: Problem[];
}

function createTopic({ id, subject, grade }: TopicIdentity, source: TopicSource): Topic {
  const { title, order, prerequisites, competenceArea, picture } = source;
  const tier = order <= TOPIC_COUNTS[subject].free ? 'free' : 'full';
  const packId = getPackId(subject, grade, tier);
  return {
    id,
    packId,
    subject,
    grade,
    tier,
    title,
    order,
    prerequisiteIds: prerequisites,
    competenceArea,
    picture,
  };
}

function compileTopic(file: string, contentDirectory: string): Compilation {
  const identity = identifyTopic(file);
  const source = parseWithSchema(topicSourceSchema, readYamlFile(file), { file });
  const problems: Problem[] = [];

  function collectProblems<Result>(
    rule: string,
    location: SourceLocation,
    run: (location: SourceLocation) => Result[],
  ): Result[] {
    try {
      return run(location);
    } catch (error) {
      problems.push(...convertToProblems(error, rule, location));
      return [];
    }
  }

  const exercises = source.exercises.flatMap((fields, index) =>
    collectProblems('schema', { file, path: ['exercises', index] }, (location) =>
      readExercise(fields, location),
    ),
  );
  const altRoutes = source.altRoutes.flatMap((fields, index) =>
    collectProblems('schema', { file, path: ['altRoutes', index] }, (location) => [
      readSharedAltRoute(fields, location, exercises),
    ]),
  );
  const generatorContext = {
    contentDirectory,
    topic: identity,
    usedIds: new Map<string, string>(),
  };
  const generatedTasks = source.generators.flatMap((call, index) =>
    collectProblems('generator', { file, path: ['generators', index] }, (location) =>
      generateTasks(call, location, generatorContext),
    ),
  );

  const clips = new AudioClips();
  const tasks = [...exercises, ...altRoutes, ...generatedTasks].flatMap((entry) =>
    collectProblems('reference', entry.location, () => [
      {
        ...entry,
        exercise: compileExercise(entry, { contentDirectory, topicId: identity.id, clips }),
      },
    ]),
  );
  const topic = createTopic(identity, source);
  return {
    topics: [{ file, source, topic, tasks, clips, isComplete: problems.length === 0 }],
    problems,
  };
}

/** Compiles as much of `files` as possible. `contentDirectory` holds the generators and diagrams. */
export function compileTopics(files: string[], contentDirectory = CONTENT_DIRECTORY): Compilation {
  const compilations = files.map((file): Compilation => {
    try {
      return compileTopic(file, contentDirectory);
    } catch (error) {
      return { topics: [], problems: convertToProblems(error, 'schema', { file }) };
    }
  });
  return {
    topics: compilations.flatMap(({ topics }) => topics),
    problems: compilations.flatMap(({ problems }) => problems),
  };
}

/** Compiles the topic files in or below `fileOrDirectory`, and throws when any is broken. */
export function compileTopicsOrThrow(fileOrDirectory: string): CompiledTopic[] {
  const { topics, problems } = compileTopics(listTopicFiles([fileOrDirectory]));
  if (problems.length > 0) throw new ContentError(problems);
  if (topics.length === 0)
    throw new ContentError([
      { rule: 'file-name', file: fileOrDirectory, message: 'The directory holds no topic file.' },
    ]);
  return topics;
}
