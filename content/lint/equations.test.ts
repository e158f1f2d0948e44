import { findFalseEquations } from './equations';

describe('findFalseEquations', () => {
  test.each([
    '38 + 2 = 40, 40 + 5 = 45.',
    '2 + 3 · 4 = 14',
    '(2 + 3) · 4 = 20',
    '20 − 12 : 4 = 17',
    '17 : 5 = 3 Rest 2',
    '120 000 + 5000 = 125 000',
    '0,10 € + 0,20 € = 30 ct',
    '1 m 20 cm = 120 cm',
    '1 ½ l = 1500 ml',
    '3 · 5 = 15 €',
    '3 Z + 4 E = 34',
    '3 < 5 < 9',
  ])('accepts the true statement "%s"', (text) => {
    expect(findFalseEquations(text)).toEqual([]);
  });

  test.each([
    '_ + 3 = 5',
    '8 = 5 + ?',
    'Die Hälfte von 8 = 4.',
    '24 h = 1 Tag',
    '3 Äpfel + 2 = 5',
    '14:30 Uhr + 30 min = 15:00 Uhr',
  ])('ignores the fragment in "%s"', (text) => {
    expect(findFalseEquations(text)).toEqual([]);
  });

  test.each([
    '38 + 7 = 44',
    '3 + 4 = 7 + 2 = 9',
    '17 : 5 = 2 Rest 7',
    '1 m = 10 cm',
    '5 kg = 5 g',
    '9 < 4',
  ])('reports "%s"', (equation) => {
    expect(findFalseEquations(`Also gilt: ${equation}.`)).toEqual([equation]);
  });

  test('checks an equation that follows another after "und"', () => {
    expect(findFalseEquations('4 + 4 = 8 und 8 + 8 = 15.')).toEqual(['8 + 8 = 15']);
  });
});
