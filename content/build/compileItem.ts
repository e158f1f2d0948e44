import type { Item } from '@/domain/content/exercise';

import type { ItemSource } from '../source/exerciseSource';
import type { AudioClips } from './AudioClips';
import { compileFigure } from './compileFigure';
import { parseItemShorthand } from './itemShorthand';
import { compileMarkup, getPlainText } from './text';

export interface CompileContext {
  contentDirectory: string;
  topicId: string;
  clips: AudioClips;
}

type ItemFields = Exclude<ItemSource, string | number>;

function expandShorthand(source: ItemSource): ItemFields {
  if (typeof source === 'object') return source;
  const { label, isLabelShown, picture, hex } = parseItemShorthand(source);
  return { label, text: isLabelShown ? label : undefined, picture, figure: hex && String(source) };
}

export function getItemValue(source: ItemSource): string {
  const { label, text } = expandShorthand(source);
  const value = getPlainText(label ?? text ?? '');
  if (value === '')
    throw new Error(`The item ${JSON.stringify(source)} has no value. Give it a label or a text.`);
  return value;
}

export function compileItem(
  source: ItemSource,
  isReadingTask: boolean,
  { contentDirectory, clips }: CompileContext,
): Item {
  const { label, text, picture, figure, listen } = expandShorthand(source);
  const spokenText = text ?? (picture ? label : undefined);
  const isSpoken = spokenText !== undefined && !listen && !isReadingTask;
  return {
    value: getItemValue(source),
    text: text === undefined ? undefined : compileMarkup(text),
    picture,
    figure: figure ? compileFigure(figure, contentDirectory) : undefined,
    audioFile: isSpoken ? clips.addOptionalSpeech(compileMarkup(spokenText)) : undefined,
    listenAudioFile: listen ? clips.addSound(listen) : undefined,
  };
}
