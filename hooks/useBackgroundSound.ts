import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useChildProfile } from './useChildProfile';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Plays the background sound while the screen is visible, except in calm mode. */
export function useBackgroundSound(): void {
  const { audio } = useServices();
  const { calmMode } = useChildProfile();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (calmMode || !isFocused || !isForeground) return undefined;
    audio.setBackgroundSound(true);
    return () => audio.setBackgroundSound(false);
  }, [audio, calmMode, isFocused, isForeground]);
}
