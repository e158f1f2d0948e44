import { useWindowDimensions } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';

/** True where two columns of cards leave enough height for pictures. */
export function useIsPortraitTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsWide() && height > width;
}
