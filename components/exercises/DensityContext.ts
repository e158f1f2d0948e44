import { createContext, useContext } from 'react';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

export const DensityContext = createContext(false);

/** True when the content would otherwise not fit its pane, so its parts use their smaller sizes. */
export function useIsDense(): boolean {
  return useContext(DensityContext);
}

/** True where dense answers take their minimum sizes: on a narrow phone or in an enlarged theme. */
export function useIsExtraDense(): boolean {
  const isNarrow = useIsNarrow();
  const { scale } = useTheme();
  return useIsDense() && (isNarrow || scale > 1);
}
