import { useWindowDimensions } from 'react-native';

/** Returns the largest of `columnCounts` whose columns are wide enough at the current text size. */
export function useColumnCount(minColumnWidth: number, columnCounts: number[]): number {
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = width / (minColumnWidth * Math.max(fontScale, 1));
  return Math.max(1, ...columnCounts.filter((count) => count <= maxColumnCount));
}
