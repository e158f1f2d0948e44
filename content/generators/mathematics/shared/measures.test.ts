import { formatConversion, formatMeasure } from './measures';

describe('formatMeasure', () => {
  test('writes one decimal place per zero of the conversion factor', () => {
    expect(formatMeasure(2050, 'kg', 'decimal')).toBe('2,050 kg');
  });

  test('splits minutes at 60', () => {
    expect(formatMeasure(135, 'h', 'mixed')).toBe('2 h 15 min');
  });

  test('omits the zero before a fraction', () => {
    expect(formatMeasure(750, 'l', 'fraction')).toBe('¾ l');
  });

  test('rejects a fraction that is not a number of quarters', () => {
    expect(() => formatMeasure(300, 'l', 'fraction')).toThrow('not a multiple of 0.25');
  });
});

describe('formatConversion', () => {
  test('omits the mixed notation below one large unit', () => {
    expect(formatConversion(330, 'l', 'shortDecimal')).toBe('0,33 l = 330 ml');
  });
});
