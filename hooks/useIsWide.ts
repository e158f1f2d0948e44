import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 700;

/** True on tablets, where two phone-sized columns fit side by side at the current text size. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= MIN_WIDE_WIDTH;
}
