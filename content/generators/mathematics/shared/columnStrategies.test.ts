import { createCalculation } from './calculations';
import { explainColumnCalculation } from './columnStrategies';

describe('explainColumnCalculation', () => {
  test('adds a carry to the next column', () => {
    const { solution } = explainColumnCalculation(createCalculation(488, '+', 414));

    expect(solution[1]).toBe('Bei den Zehnern: 8 + 1 + 1 = 10. Schreibe 0, übertrage 1.');
  });

  test('unbundles across a zero in the decomposition method', () => {
    const { solution } = explainColumnCalculation(createCalculation(804, '−', 589));

    expect(solution[0]?.split('\n')).toEqual([
      '**So geht es mit Abziehen.**',
      'Bei den Einern: Entbündle einen Hunderter, dann einen Zehner. Rechne 14 − 9 = 5.',
      'Bei den Zehnern: Oben steht jetzt eine 9. Rechne 9 − 8 = 1.',
      'Bei den Hundertern: Oben steht jetzt eine 7. Rechne 7 − 5 = 2.',
    ]);
  });

  test('adds a carry to the subtrahend in the complement method', () => {
    const { solution } = explainColumnCalculation(createCalculation(804, '−', 589));

    expect(solution[1]?.split('\n')).toEqual([
      '**So geht es mit Ergänzen.**',
      'Bei den Einern: 9 + **5** = 14, übertrage 1.',
      'Bei den Zehnern: 8 + 1 + **1** = 10, übertrage 1.',
      'Bei den Hundertern: 5 + 1 + **2** = 8.',
    ]);
  });

  test('writes both digits of the last partial product', () => {
    const { solution } = explainColumnCalculation(createCalculation(312, '·', 4));

    expect(solution[2]).toBe('Bei den Hundertern: 4 · 3 = 12. Schreibe 12.');
  });
});
