/** Android's `sw600dp` size class. */
const MIN_TABLET_SIZE = 600;

export function isTabletWindow({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}
