import { getPromptVariant } from './getPromptVariant';

test.each([
  ['7 − 1 = 6', 'numeralLarge'],
  ['350 cm = 3,50 m', 'numeral'],
  ['Wo ist der Käse?', 'prompt'],
  ['Wer etwas darf, übernimmt oft auch eine Pflicht. Was gehört zusammen?', 'exerciseBold'],
])('sets "%s" as %s', (text, expected) => {
  expect(getPromptVariant(text, { width: 280, maxLineCount: 2, fontScale: 1 })).toBe(expected);
});
