import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from './i18n';

/** Returns the device's first supported language, or German, the language of the exercises. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'de';
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
