import { getLocales } from 'expo-localization';

import { getDeviceLanguage } from './deviceLanguage';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setDeviceLanguages(...languageCodes) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

test('selects the first supported device language', () => {
  setDeviceLanguages('tr', 'en', 'de');

  expect(getDeviceLanguage()).toBe('en');
});

test('selects German when no device language is supported', () => {
  setDeviceLanguages('uk');

  expect(getDeviceLanguage()).toBe('de');
});
