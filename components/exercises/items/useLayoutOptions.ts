import { useWindowDimensions } from 'react-native';

import type { Item } from '@/domain/content/exercise';
import { useExerciseAudio } from '@/hooks/useExerciseAudio';

import { SPEAKER_WIDTH } from './cardLayout';

/** Returns the options of a card layout that depend on the device. */
export function useLayoutOptions(items: Item[]): { fontScale: number; controlWidth: number } {
  const { fontScale } = useWindowDimensions();
  const hasSpeakers = useExerciseAudio().canPlayCues(items.map(({ audioFile }) => audioFile));
  return { fontScale, controlWidth: hasSpeakers ? SPEAKER_WIDTH : 0 };
}
