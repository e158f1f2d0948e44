import dayjs from 'dayjs';
import { createInstance } from 'i18next';

import * as de from './de';
import * as en from './en';
import { i18n, setLanguage } from './i18n';

function listPlaceholders(resource, path = '') {
  if (typeof resource === 'string') {
    return [...resource.matchAll(/{{(\w+)/g)].map(([, name]) => `${path}: ${name}`);
  }
  return Object.entries(resource).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}.${key}`),
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['de', 'Klasse 2'],
  ['en', 'Grade 2'],
])('translates into the selected language %s', (language, expected) => {
  setLanguage(language);

  expect(i18n.t('grade', { grade: 2 })).toBe(expected);
});

test.each([
  ['de', 'Montag'],
  ['en', 'Monday'],
])('starts the week on Monday in %s', (language, expected) => {
  setLanguage(language);

  expect(dayjs('2027-01-08').startOf('week').format('dddd')).toBe(expected);
});

test('uses the same placeholders in both languages', () => {
  expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(de)));
});

test('selects plural forms without Intl.PluralRules, which Hermes lacks', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const translation = { stars_one: '{{count}} Stern', stars_other: '{{count}} Sterne' };
  const t = await createInstance().init({ lng: 'de', resources: { de: { translation } } });

  const labels = [0, 1, 2].map((count) => t('stars', { count }));

  expect(labels).toEqual(['0 Sterne', '1 Stern', '2 Sterne']);
});
