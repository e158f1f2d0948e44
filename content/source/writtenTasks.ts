import { minBy } from 'es-toolkit';
import { z } from 'zod';

import { difficultySchema } from '@/domain/subjects';

import { slugSchema, taskSourceSchema } from './exerciseSource';
import { parseWithSchema } from './parseWithSchema';
import { extendLocation, type SourceLocation } from './problem';
import type { TaskEntry } from './topicSource';

const altRouteSchema = z.looseObject({ id: slugSchema });

const exerciseSchema = altRouteSchema.extend({
  difficulty: difficultySchema,
  altRoute: z.union([slugSchema, z.looseObject({})]),
});

function createEntry(
  header: Pick<TaskEntry, 'id' | 'difficulty' | 'altRouteId'>,
  fields: unknown,
  entryLocation: SourceLocation,
): TaskEntry {
  const location = { ...entryLocation, exerciseId: header.id };
  return { ...header, location, task: parseWithSchema(taskSourceSchema, fields, location) };
}

/** Reads one entry of `exercises`, followed by its alternative route when that is written in place. */
export function readExercise(fields: unknown, location: SourceLocation): TaskEntry[] {
  const { id, difficulty, altRoute, ...task } = parseWithSchema(exerciseSchema, fields, location);
  if (typeof altRoute === 'string')
    return [createEntry({ id, difficulty, altRouteId: altRoute }, task, location)];
  const altRouteId = `${id}-alt`;
  return [
    createEntry({ id, difficulty, altRouteId }, task, location),
    createEntry(
      { id: altRouteId, difficulty, altRouteId: null },
      altRoute,
      extendLocation(location, ['altRoute']),
    ),
  ];
}

/** Reads one entry of `altRoutes`, which takes the lowest difficulty of the `exercises` that use it. */
export function readSharedAltRoute(
  fields: unknown,
  location: SourceLocation,
  exercises: TaskEntry[],
): TaskEntry {
  const { id, ...task } = parseWithSchema(altRouteSchema, fields, location);
  const users = exercises.filter(({ altRouteId }) => altRouteId === id);
  const difficulty = minBy(users, (user) => user.difficulty)?.difficulty ?? 1;
  return createEntry({ id, difficulty, altRouteId: null }, task, location);
}
