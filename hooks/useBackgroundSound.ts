import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useChildProfile } from './useChildProfile';
import { useServices } from './useServices';

/** Plays the background sound while the screen is focused, except in calm mode. */
export function useBackgroundSound(): void {
  const { audio } = useServices();
  const { calmMode } = useChildProfile();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (calmMode || !isFocused) return undefined;
    audio.setBackgroundSound(true);
    return () => audio.setBackgroundSound(false);
  }, [audio, calmMode, isFocused]);
}
