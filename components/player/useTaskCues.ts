import { useTranslation } from 'react-i18next';

import { listItemCues } from '@/components/exercises/items/useItemAudio';
import type { Exercise } from '@/domain/content/exercise';
import type { AudioCue } from '@/hooks/useExerciseAudio';

import { usePromptCues } from './usePromptCues';

/** Lists what read-aloud plays when a task opens. */
export function useTaskCues(exercise: Exercise, explainsButtons: boolean): AudioCue[] {
  const { t } = useTranslation('player');
  const promptCues = usePromptCues(exercise);
  const topCard = exercise.format === 'sorting' ? exercise.items[0] : undefined;
  return [
    explainsButtons && promptCues.length > 0 ? { text: t('spoken.buttons') } : null,
    ...promptCues,
    exercise.listenAudioFile,
    ...(topCard ? listItemCues(topCard) : []),
  ];
}
