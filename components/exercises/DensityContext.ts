import { createContext, useContext } from 'react';

export const DensityContext = createContext(false);

/** True when the content would otherwise not fit its pane, so its parts use their smaller sizes. */
export function useIsDense(): boolean {
  return useContext(DensityContext);
}
