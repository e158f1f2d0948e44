import { createCalculation } from './calculations';
import { explainCalculation, explainDistance } from './strategies';

describe('explainCalculation', () => {
  test('splits a one-digit summand at the next multiple of ten', () => {
    const { solution } = explainCalculation(createCalculation(38, '+', 7));

    expect(solution).toEqual([
      'Zerlege die 7 in 2 und 5.',
      'Bis zum Zehner: 38 + 2 = 40',
      'Dann der Rest: 40 + 5 = **45**',
    ]);
  });

  test('subtracts a two-digit operand by place value', () => {
    const { solution } = explainCalculation(createCalculation(62, '−', 35));

    expect(solution).toEqual(['Zerlege die 35 in 30 und 5.', '62 − 30 = 32', '32 − 5 = **27**']);
  });

  test('derives a subtraction from a multiple of ten from the one with 10', () => {
    const { altRoute } = explainCalculation(createCalculation(40, '−', 3));

    expect(altRoute).toMatchObject({ equation: '10 − 3 = _', answer: 7 });
  });

  test('swaps the summands when the first is a smaller one-digit number', () => {
    const { help } = explainCalculation(createCalculation(2, '+', 7));

    expect(help[0]).toBe('Rechne die Tauschaufgabe 7 + 2.');
  });

  test('derives a product with the factor 9 from the core fact with 10', () => {
    const { altRoute } = explainCalculation(createCalculation(9, '·', 7));

    expect(altRoute).toMatchObject({ equation: '10 · 7 = _', answer: 70 });
  });

  test('explains a quotient by its inverse product', () => {
    const { solution } = explainCalculation(createCalculation(15, ':', 5));

    expect(solution).toEqual(['Die Umkehraufgabe: 3 · 5 = 15', '15 : 5 = **3**']);
  });

  test('compensates for a subtrahend just below a multiple of 100', () => {
    const { solution } = explainCalculation(createCalculation(776, '−', 198));

    expect(solution).toEqual([
      'Die Hilfsaufgabe: 776 − 200 = 576',
      'Dabei hast du 2 zu viel weggenommen.',
      '576 + 2 = **578**',
    ]);
  });

  test('derives a sum of whole thousands from the sum of their counts', () => {
    const { altRoute } = explainCalculation(createCalculation(45_000, '+', 8000));

    expect(altRoute).toMatchObject({ equation: '45 + 8 = _', answer: 53 });
  });

  test('splits a large dividend into multiples of the divisor', () => {
    const { help } = explainCalculation(createCalculation(1390, ':', 5));

    expect(help[0]).toBe('Zerlege die 1390 in 1000, 350 und 40.');
  });

  test('keeps the zero of the dividend that the basic fact needs', () => {
    const { altRoute } = explainCalculation(createCalculation(3000, ':', 6));

    expect(altRoute).toMatchObject({ equation: '30 : 6 = _', answer: 5 });
  });
});

describe('explainDistance', () => {
  test('stops at the next ten and the next hundred on the way to 1000', () => {
    expect(explainDistance(346, 1000).solution).toContain(
      'Die Sprünge zusammen: 4 + 50 + 600 = 654',
    );
  });

  test('adds the two jumps around a multiple of ten', () => {
    expect(explainDistance(37, 81).solution).toContain('Beide Sprünge: 3 + 41 = 44');
  });

  test('has no second jump when the end is the next multiple of ten', () => {
    expect(explainDistance(37, 40).solution).toEqual([
      'Gehe von 37 aus weiter: 38, 39, 40.',
      '37 + **3** = 40',
    ]);
  });
});
