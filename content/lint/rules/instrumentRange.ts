import { listRequiredAudioFiles } from '@/domain/content/exercise';
import { parseNotation } from '@/domain/content/notes';

import { getMidiKey, INSTRUMENT_SOUNDS } from '../../sounds/instruments';
import type { Phrase } from '../../source/exerciseSource';
import { defineTaskRule } from '../rule';

function checkPhrase({ instrument, notes }: Phrase): string[] {
  const sound = INSTRUMENT_SOUNDS[instrument];
  const pitches = parseNotation(notes).flatMap(({ pitch }) => pitch ?? []);
  if (!('defaultPitch' in sound)) {
    return pitches.length > 0
      ? [`The ${instrument} has no pitch. Write x for each beat, or use a melodic instrument.`]
      : [];
  }
  const highestPitch = 'highestPitch' in sound ? sound.highestPitch : undefined;
  if (!highestPitch || pitches.every((pitch) => getMidiKey(pitch) <= getMidiKey(highestPitch)))
    return [];
  return [`The ${instrument} plays up to ${highestPitch}. Transpose "${notes}" down.`];
}

export const instrumentRange = defineTaskRule('instrument-range', ({ exercise }, { clips }) =>
  listRequiredAudioFiles(exercise)
    .flatMap((audioFile) => clips.tones.get(audioFile) ?? [])
    .flatMap(checkPhrase),
);
