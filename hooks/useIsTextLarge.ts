import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** Returns true when scaled text needs the whole width, so that row layouts should stack. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
