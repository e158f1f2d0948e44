import { type Exercise, exerciseSchema } from '@/domain/content/exercise';
import type { Figure } from '@/domain/figures/figure';

import type { FigureSource, TaskSource } from '../source/exerciseSource';
import { parseWithSchema } from '../source/parseWithSchema';
import type { TaskEntry } from '../source/topicSource';
import { compileFigure } from './compileFigure';
import { compileFormatFields } from './compileFormatFields';
import type { CompileContext } from './compileItem';
import { compileMarkup } from './text';

/** Lists what the prompt's clip says, in the order of the screen. */
function listSpokenTexts(task: TaskSource): string[] {
  const { prompt, figure, isReadingTask } = task;
  const texts = [prompt];
  if (typeof figure === 'object' && figure.type === 'text' && figure.isSpoken && !isReadingTask) {
    texts.push(figure.title ?? '', figure.text);
  }
  if (task.format === 'numberInput' && task.equation) texts.push(task.equation);
  if (task.format === 'clozeSelect' && !isReadingTask) texts.push(task.text);
  return texts;
}

export function compileExercise(entry: TaskEntry, context: CompileContext): Exercise {
  const { task, altRouteId } = entry;
  const { topicId, clips } = context;
  const compileOptionalFigure = (source: FigureSource | undefined): Figure | undefined =>
    source === undefined ? undefined : compileFigure(source, context.contentDirectory);

  const figure = compileOptionalFigure(task.figure);
  const help = task.help.map((step) =>
    typeof step === 'string' ? { text: step, figure: undefined } : step,
  );
  const helpFigures = help.map((step) => compileOptionalFigure(step.figure) ?? null);
  const exercise = {
    id: `${topicId}.${entry.id}`,
    topicId,
    difficulty: entry.difficulty,
    isAltRoute: altRouteId === null,
    prompt: compileMarkup(task.prompt),
    audioFile: clips.addOptionalSpeech(...listSpokenTexts(task)) ?? null,
    listenAudioFile: task.listen && clips.addSound(task.listen),
    figure,
    helpSteps: help.map(({ text }) => compileMarkup(text)),
    helpAudioFiles: help.map(({ text }) => clips.addSpeech(text)),
    helpFigures: helpFigures.some(Boolean) ? helpFigures : undefined,
    solutionPath: task.solution.map(compileMarkup),
    solutionAudioFiles: task.solution.map((step) => clips.addSpeech(step)),
    solutionFigure: compileOptionalFigure(task.solutionFigure),
    altRouteExerciseId: altRouteId && `${topicId}.${altRouteId}`,
    ...compileFormatFields(task, figure, context),
  };
  return parseWithSchema(exerciseSchema, exercise, entry.location);
}
