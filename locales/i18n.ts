import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/en-gb';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof de;
  }
}

export const LANGUAGES = ['de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** British English keeps Monday as the first day of the week and the day before the month. */
const DAYJS_LOCALES: Record<Language, string> = { de: 'de', en: 'en-gb' };

const resources: Record<Language, typeof de> = { de, en };

export const i18n = createInstance();

i18n.on('languageChanged', (language: Language) => dayjs.locale(DAYJS_LOCALES[language]));

void i18n.use(initReactI18next).init({
  resources,
  lng: 'de',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}
