import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { kebabCase } from 'es-toolkit';

import { createRandom } from '@/domain/random';

import { taskSourceSchema } from './exerciseSource';
import type { ExerciseGenerator, GeneratedExercise } from './generator';
import { parseWithSchema } from './parseWithSchema';
import { extendLocation, type SourceLocation } from './problem';
import { createSlug } from './slug';
import type { TopicIdentity } from './topicFiles';
import type { GeneratorCall, TaskEntry } from './topicSource';

const MAX_DRAWS_PER_EXERCISE = 100;

const loadModule = createRequire(__filename);

interface GeneratorContext {
  contentDirectory: string;
  topic: TopicIdentity;
  /** The id that the generator returned, by exercise id, for all of the topic's calls so far. */
  usedIds: Map<string, string>;
}

function loadGenerator(
  name: string,
  { contentDirectory, topic }: GeneratorContext,
): ExerciseGenerator<unknown> {
  const relativePath = `generators/${topic.subject}/${name}.ts`;
  const file = path.join(contentDirectory, relativePath);
  if (!fs.existsSync(file))
    throw new Error(`content/${relativePath} does not exist. Create it or correct the name.`);
  const generator = (loadModule(file) as { default?: ExerciseGenerator<unknown> }).default;
  if (!generator)
    throw new Error(`Make defineGenerator(…) the default export of content/${relativePath}.`);
  return generator;
}

function createEntries(
  id: string,
  generated: GeneratedExercise,
  call: GeneratorCall,
  callLocation: SourceLocation,
): TaskEntry[] {
  const { id: _generatedId, altRoute, ...task } = generated;
  const createEntry = (entryId: string, altRouteId: string | null, fields: unknown): TaskEntry => {
    const location = { ...callLocation, exerciseId: entryId };
    const parsedTask = parseWithSchema(taskSourceSchema, fields, location);
    return {
      id: entryId,
      difficulty: call.difficulty,
      altRouteId,
      generatorName: call.name,
      location,
      task: parsedTask,
    };
  };
  return [createEntry(id, `${id}-alt`, task), createEntry(`${id}-alt`, null, altRoute)];
}

/** Draws `call.count` exercises whose ids the topic has not used yet. */
function drawTasks(
  call: GeneratorCall,
  location: SourceLocation,
  context: GeneratorContext,
): TaskEntry[] {
  const { name, difficulty, count = 1 } = call;
  const generator = loadGenerator(name, context);
  const parameters = parseWithSchema(generator.parameters, call.parameters, location);
  const random = createRandom(
    JSON.stringify([context.topic.id, name, difficulty, Object.entries(call.parameters).sort()]),
  );
  const exercises: TaskEntry[][] = [];
  for (let drawCount = 0; drawCount < count * MAX_DRAWS_PER_EXERCISE; drawCount += 1) {
    const generated = generator.generateExercise(parameters, random);
    const id = `${kebabCase(name)}-${createSlug(generated.id)}`;
    const usedId = context.usedIds.get(id);
    if (usedId === generated.id) continue;
    if (usedId !== undefined) {
      throw new Error(
        `The ids "${usedId}" and "${generated.id}" both become "${id}". Make them differ in a letter or digit.`,
      );
    }
    context.usedIds.set(id, generated.id);
    exercises.push(createEntries(id, generated, call, location));
    if (exercises.length === count) return exercises.flat();
  }
  throw new Error(
    `${name} with ${JSON.stringify(call.parameters)} yields only ${exercises.length} of ${count} exercises whose id is new in this topic. Widen the parameters, lower the count or remove the repeated row.`,
  );
}

/** Runs one entry of a topic's `generators`. Each exercise is followed by its alternative route. */
export function generateTasks(
  call: GeneratorCall,
  location: SourceLocation,
  context: GeneratorContext,
): TaskEntry[] {
  if (!call.rows) return drawTasks(call, location, context);
  return call.rows.flatMap((row, index) =>
    drawTasks(
      { ...call, parameters: { ...call.parameters, ...row } },
      extendLocation(location, ['rows', index]),
      context,
    ),
  );
}
