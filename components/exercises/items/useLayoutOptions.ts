import { useWindowDimensions } from 'react-native';

import type { Item } from '@/domain/content/exercise';
import { useExerciseAudio } from '@/hooks/useExerciseAudio';
import { useTheme } from '@/hooks/useTheme';

import { useIsExtraDense } from '../DensityContext';
import { SPEAKER_WIDTH } from './cardLayout';

interface DeviceLayoutOptions {
  fontScale: number;
  textScale: number;
  controlWidth: number;
  /** Between the cells of a `Grid`. */
  gap: number;
  /** The longer side of the window, which sets the size of pictures. */
  windowLength: number;
}

const EXTRA_DENSE_TEXT_SCALE = 0.9;

/** Returns the options of a card layout that depend on the device, at a scale of 1. */
export function useLayoutOptions(items: Item[]): DeviceLayoutOptions {
  const { width, height, fontScale } = useWindowDimensions();
  const { scale, spacing } = useTheme();
  const isExtraDense = useIsExtraDense();
  const hasSpeakers = useExerciseAudio().canPlayCues(items.map(({ audioFile }) => audioFile));
  return {
    fontScale,
    textScale: isExtraDense ? EXTRA_DENSE_TEXT_SCALE : 1,
    controlWidth: hasSpeakers ? SPEAKER_WIDTH : 0,
    gap: spacing.gap / scale,
    windowLength: Math.max(width, height) / scale,
  };
}
