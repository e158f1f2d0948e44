/** Each weight is its own family. Setting `fontWeight` makes Android use the system font. */
export const FONT_FAMILIES = {
  atkinson: { regular: 'AtkinsonHyperlegible_400Regular', bold: 'AtkinsonHyperlegible_700Bold' },
  /** Has the letter and digit shapes that first graders learn. */
  andika: { regular: 'Andika_400Regular', bold: 'Andika_700Bold' },
} as const;

interface TextToken {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const { atkinson, andika } = FONT_FAMILIES;

/** Andika Bold's descent plus the height of its Ä, in em. */
const ANDIKA_MIN_LINE_HEIGHT = 1.363;

/** Returns the smallest line height of Andika at which iOS does not clip the dots of Ä, Ö and Ü. */
export function getMinLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * ANDIKA_MIN_LINE_HEIGHT);
}

export const TYPOGRAPHY = {
  display: { fontFamily: atkinson.bold, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: atkinson.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: atkinson.bold, fontSize: 22, lineHeight: 30 },
  subtitle: { fontFamily: atkinson.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: atkinson.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: atkinson.regular, fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: atkinson.bold, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: atkinson.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: atkinson.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: atkinson.bold, fontSize: 13, lineHeight: 18 },

  // Exercise text, topic titles and every numeral that a child reads.
  prompt: { fontFamily: andika.bold, fontSize: 22, lineHeight: 30 },
  exercise: { fontFamily: andika.regular, fontSize: 18, lineHeight: 26 },
  exerciseBold: { fontFamily: andika.bold, fontSize: 18, lineHeight: 26 },
  childDetail: { fontFamily: andika.regular, fontSize: 15, lineHeight: 22 },
  numeral: { fontFamily: andika.bold, fontSize: 26, lineHeight: 36 },
  numeralLarge: { fontFamily: andika.bold, fontSize: 42, lineHeight: 56 },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export type Typography = Record<TextVariant, TextToken>;

/** Limits the system's text scaling. Larger text scales less, so long German words fit a line. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TYPOGRAPHY[variant];
  if (fontSize >= TYPOGRAPHY.title.fontSize) {
    return 1.5;
  }
  return fontSize > TYPOGRAPHY.body.fontSize ? 1.8 : 2;
}
