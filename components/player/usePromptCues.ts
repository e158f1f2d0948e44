import { useTranslation } from 'react-i18next';

import type { Exercise } from '@/domain/content/exercise';
import { type AudioCue, useExerciseAudio } from '@/hooks/useExerciseAudio';

/** The prompt's clip, followed by the instruction that a non-reader could not guess. */
export function usePromptCues({ audioFile, format }: Exercise): AudioCue[] {
  const { t } = useTranslation('player');
  const { canPlayCues } = useExerciseAudio();
  if (!canPlayCues([audioFile])) return [];
  if (format === 'trueFalse') return [audioFile, { text: t('trueFalse.cue') }];
  if (format === 'multipleChoice') return [audioFile, { text: t('howTo.multipleChoice') }];
  return [audioFile];
}
