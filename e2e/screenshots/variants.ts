interface Variant {
  viewport: { width: number; height: number };
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  language: 'de' | 'en';
  fontScale: number;
  isScrolledToEnd: boolean;
}

/** The journeys run in this variant. */
export const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  language: 'de',
  fontScale: 1,
  isScrolledToEnd: false,
};
const SMALL_PHONE = {
  ...PHONE,
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const TABLET = { ...PHONE, insets: { top: 24, bottom: 20 } };

const VARIANTS: Record<string, Variant> = {
  phone: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  english: { ...PHONE, language: 'en' },
  scrolled: { ...PHONE, isScrolledToEnd: true },
  'large-text': { ...PHONE, fontScale: 2 },
  small: SMALL_PHONE,
  'small-large-text': { ...SMALL_PHONE, fontScale: 2, isScrolledToEnd: true },
  'tablet-portrait': { ...TABLET, viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { ...TABLET, viewport: { width: 1180, height: 820 } },
};

/** `nameList` is separated by commas or spaces. An empty one selects every variant. */
export function selectVariants(nameList = ''): [string, Variant][] {
  const allNames = Object.keys(VARIANTS);
  const names = nameList.toLowerCase().match(/[^,\s]+/g) ?? allNames;
  return names.map((name) => {
    const variant = VARIANTS[name];
    if (!variant) throw new Error(`Unknown variant "${name}", expected ${allNames.join(', ')}`);
    return [name, variant];
  });
}
