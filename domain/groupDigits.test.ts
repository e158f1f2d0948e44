import { groupDigits } from './groupDigits';

test.each([
  ['1990', '1990'],
  ['12000', '12\u00A0000'],
  ['1000000', '1\u00A0000\u00A0000'],
  ['0,12345', '0,12345'],
])('writes %s as %s', (numberText, expectedText) => {
  expect(groupDigits(numberText)).toBe(expectedText);
});
