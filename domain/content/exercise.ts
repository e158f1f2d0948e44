import { z } from 'zod';

import { pictureIdSchema } from '../figures/fields';
import { figureSchema } from '../figures/figure';
import { difficultySchema } from '../subjects';

/** A file in the pack's `audio` directory, named after the hash of its content description. */
const audioFileSchema = z.string().regex(/^[a-z0-9-]+\.mp3$/);

const markupSchema = z.string().min(1);

/** An option, card, category or pad. */
const itemSchema = z.object({
  /** Plain text that answers are compared by; also the accessibility label. */
  value: z.string().min(1),
  text: markupSchema.optional(),
  picture: pictureIdSchema.optional(),
  figure: figureSchema.optional(),
  /** Reads the item aloud. */
  audioFile: audioFileSchema.optional(),
  /** A sound that is part of the task; it plays when the item is tapped. */
  listenAudioFile: audioFileSchema.optional(),
});

const itemsSchema = z.array(itemSchema).min(2);
const valuesSchema = z.array(z.string()).min(1);
const valuePairsSchema = z.array(z.tuple([z.string(), z.string()])).min(2);

const baseSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  difficulty: difficultySchema,
  isAltRoute: z.boolean(),
  prompt: markupSchema,
  /** Reads the prompt aloud. */
  audioFile: audioFileSchema.nullable(),
  /** A sound or spoken text without which the task cannot be solved. */
  listenAudioFile: audioFileSchema.optional(),
  figure: figureSchema.optional(),
  helpSteps: z.array(markupSchema).min(1),
  /** `helpAudioFiles` and `helpFigures` have one entry per help step. */
  helpAudioFiles: z.array(audioFileSchema),
  helpFigures: z.array(figureSchema.nullable()).optional(),
  solutionPath: z.array(markupSchema).min(1),
  /** One entry per solution step. */
  solutionAudioFiles: z.array(audioFileSchema),
  solutionFigure: figureSchema.optional(),
  altRouteExerciseId: z.string().nullable(),
});

export const exerciseSchema = z.discriminatedUnion('format', [
  baseSchema.extend({
    format: z.literal('singleChoice'),
    options: itemsSchema,
    answer: z.string(),
  }),
  baseSchema.extend({
    format: z.literal('multipleChoice'),
    options: itemsSchema,
    answer: valuesSchema,
  }),
  baseSchema.extend({
    format: z.literal('listenAndChoose'),
    listenAudioFile: audioFileSchema,
    options: itemsSchema,
    answer: z.string(),
  }),
  baseSchema.extend({ format: z.literal('trueFalse'), answer: z.boolean() }),
  baseSchema.extend({
    format: z.literal('numberInput'),
    /** The line that holds the input field, marked by the gap: "38 + 7 = _", "_ cm" or "_". */
    equation: markupSchema,
    hasDecimalKey: z.boolean(),
    answer: z.number().nonnegative(),
  }),
  baseSchema.extend({
    format: z.literal('clozeSelect'),
    /** Has one gap per entry of `gapOptions` and `answer`. */
    text: markupSchema,
    gapOptions: z.array(itemsSchema).min(1),
    answer: valuesSchema,
  }),
  baseSchema.extend({ format: z.literal('dragOrder'), items: itemsSchema, answer: valuesSchema }),
  baseSchema.extend({
    format: z.literal('matchPairs'),
    leftItems: itemsSchema,
    rightItems: itemsSchema,
    /** Pairs of left value and right value. */
    answer: valuePairsSchema,
  }),
  baseSchema.extend({
    format: z.literal('sorting'),
    items: itemsSchema,
    categories: itemsSchema,
    /** Pairs of item value and category value. */
    answer: valuePairsSchema,
  }),
  baseSchema.extend({
    format: z.literal('tapImage'),
    figure: figureSchema,
    /** Ids of all regions to tap. */
    answer: valuesSchema,
  }),
  baseSchema.extend({
    format: z.literal('sequenceRhythm'),
    pads: itemsSchema,
    answer: valuesSchema,
  }),
]);

export type Item = z.infer<typeof itemSchema>;
export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseFormat = Exercise['format'];
export type ExerciseOf<Format extends ExerciseFormat> = Extract<Exercise, { format: Format }>;

export const EXERCISE_FORMATS = exerciseSchema.options.map((option) => option.shape.format.value);

/** Lists every option, card, category and pad of `exercise`. */
export function listItems(exercise: Exercise): Item[] {
  switch (exercise.format) {
    case 'singleChoice':
    case 'multipleChoice':
    case 'listenAndChoose':
      return exercise.options;
    case 'clozeSelect':
      return exercise.gapOptions.flat();
    case 'dragOrder':
      return exercise.items;
    case 'matchPairs':
      return [...exercise.leftItems, ...exercise.rightItems];
    case 'sorting':
      return [...exercise.items, ...exercise.categories];
    case 'sequenceRhythm':
      return exercise.pads;
    case 'trueFalse':
    case 'numberInput':
    case 'tapImage':
      return [];
  }
}

/** Lists the audio files without which `exercise` cannot be played. */
export function listRequiredAudioFiles(exercise: Exercise): string[] {
  return [exercise, ...listItems(exercise)].flatMap(({ listenAudioFile }) => listenAudioFile ?? []);
}
