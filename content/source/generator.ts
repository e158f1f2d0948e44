import type { z } from 'zod';

import type { Random } from '@/domain/random';

import type { TaskSource } from './exerciseSource';

export type GeneratedExercise = TaskSource & {
  /** Names the task by its values, for example "38-7" or "Hund". The build turns it into a slug. */
  id: string;
  altRoute: TaskSource;
};

export interface ExerciseGenerator<Parameters> {
  parameters: z.ZodType<Parameters>;
  generateExercise(parameters: Parameters, random: Random): GeneratedExercise;
}

/** Infers the parameter type of `generator` from its schema. */
export function defineGenerator<Parameters>(
  generator: ExerciseGenerator<Parameters>,
): ExerciseGenerator<Parameters> {
  return generator;
}
