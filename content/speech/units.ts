interface Unit {
  singular: string;
  plural: string;
  /** The size in the smallest unit of the same quantity. */
  factor: number;
}

function defineUnit(factor: number, singular: string, plural = singular): Unit {
  return { singular, plural, factor };
}

/** Units and place values by their symbol. */
export const UNITS: Record<string, Unit> = {
  ct: defineUnit(1, 'Cent'),
  '€': defineUnit(100, 'Euro'),
  mm: defineUnit(1, 'Millimeter'),
  cm: defineUnit(10, 'Zentimeter'),
  dm: defineUnit(100, 'Dezimeter'),
  m: defineUnit(1000, 'Meter'),
  km: defineUnit(1_000_000, 'Kilometer'),
  'cm²': defineUnit(1, 'Quadratzentimeter'),
  'm²': defineUnit(10_000, 'Quadratmeter'),
  g: defineUnit(1, 'Gramm'),
  kg: defineUnit(1000, 'Kilogramm'),
  t: defineUnit(1_000_000, 'Tonne', 'Tonnen'),
  ml: defineUnit(1, 'Milliliter'),
  l: defineUnit(1000, 'Liter'),
  s: defineUnit(1, 'Sekunde', 'Sekunden'),
  min: defineUnit(60, 'Minute', 'Minuten'),
  h: defineUnit(3600, 'Stunde', 'Stunden'),
  'km/h': defineUnit(1, 'Kilometer pro Stunde'),
  '°C': defineUnit(1, 'Grad Celsius'),
  '°': defineUnit(1, 'Grad'),
  '%': defineUnit(1, 'Prozent'),
  E: defineUnit(1, 'Einer'),
  Z: defineUnit(10, 'Zehner'),
  H: defineUnit(100, 'Hunderter'),
  T: defineUnit(1000, 'Tausender'),
  ZT: defineUnit(10_000, 'Zehntausender'),
  HT: defineUnit(100_000, 'Hunderttausender'),
  M: defineUnit(1_000_000, 'Million', 'Millionen'),
};

/** Returns a regular expression source that matches one of `words` in full. */
export function createWordPattern(words: string[]): string {
  const longestFirst = [...words].sort((left, right) => right.length - left.length);
  return `(?:${longestFirst.join('|')})(?![\\p{L}-])`;
}
