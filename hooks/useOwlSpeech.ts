import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/locales/i18n';

import { useChildProfile } from './useChildProfile';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/** Speaks `text` with the device voice while the screen is focused, if the profile reads aloud. */
export function useOwlSpeech(text: string | null): void {
  const { audio } = useServices();
  const { readAloud } = useChildProfile();
  const language = useTranslation().i18n.language as Language;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!readAloud || !isFocused || text === null) return undefined;
    audio.speakText(text, language);
    return () => audio.stopSpeech();
  }, [audio, isFocused, language, readAloud, text]);

  useEffect(() => {
    // Android's speech engine keeps speaking while the app is in the background.
    if (!isForeground) audio.stopSpeech();
  }, [audio, isForeground]);
}
