import { applyKey } from './keypadInput';

test.each([
  { behaviour: 'appends a digit', text: '1', key: '3', expected: '13' },
  { behaviour: 'replaces a leading zero', text: '0', key: '7', expected: '7' },
  { behaviour: 'keeps a zero after the comma', text: '2,', key: '0', expected: '2,0' },
  { behaviour: 'puts a zero before a leading comma', text: '', key: ',', expected: '0,' },
  { behaviour: 'ignores a second comma', text: '2,5', key: ',', expected: '2,5' },
  { behaviour: 'ignores a digit beyond maxLength', text: '1234', key: '5', expected: '1234' },
  { behaviour: 'deletes the last character', text: '13', key: 'backspace', expected: '1' },
  { behaviour: 'ignores backspace on empty text', text: '', key: 'backspace', expected: '' },
])('$behaviour', ({ text, key, expected }) => {
  expect(applyKey(text, key, 4)).toBe(expected);
});
