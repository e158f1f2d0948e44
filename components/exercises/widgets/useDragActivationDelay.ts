import { useContext } from 'react';

import { ScrollPaneContext } from '@/context/ScrollPaneContext';

const LONG_PRESS_DURATION_MS = 200;

/** A card follows the finger at once. Where a swipe scrolls, it must be held first. */
export function useDragActivationDelay(): number {
  return useContext(ScrollPaneContext).isScrollable ? LONG_PRESS_DURATION_MS : 0;
}
