import { useTranslation } from 'react-i18next';

import type { Exercise } from '@/domain/content/exercise';
import { type AudioCue, useExerciseAudio } from '@/hooks/useExerciseAudio';

const EXPLAINED_FORMATS = [
  'multipleChoice',
  'trueFalse',
  'dragOrder',
  'matchPairs',
  'sorting',
  'sequenceRhythm',
] as const;

/** The prompt's clip, followed by the instruction that a non-reader could not guess. */
export function usePromptCues({ audioFile, format }: Exercise): AudioCue[] {
  const { t } = useTranslation('player');
  const { canPlayCues } = useExerciseAudio();
  if (!canPlayCues([audioFile])) return [];
  const explainedFormat = EXPLAINED_FORMATS.find((candidate) => candidate === format);
  return [audioFile, explainedFormat && { text: t(`spoken.${explainedFormat}`) }];
}
