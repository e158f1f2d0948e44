import { useTheme } from '@/hooks/useTheme';
import type { IllustrationPalette } from '@/theme/illustrationColors';
import { getIllustrationPalette, type IllustrationLayer } from '@/theme/illustrationTone';

export function useIllustrationPalette(layer: IllustrationLayer): IllustrationPalette {
  const { isCalm, isDark } = useTheme();
  return getIllustrationPalette({ layer, isCalm, isDark });
}
