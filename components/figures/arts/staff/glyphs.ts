/** Path data for a staff whose lines are 10 units apart, with the middle line at y = 0. */
export const STEP_HEIGHT = 5;

export const TREBLE_CLEF = {
  /** Stroked. The spiral winds around the G line. */
  line: 'M-1 15C-7 12-5 2 2.5 2 13 2 14 20 1 20-13 20-17 5-6-5 0-11 6-16 6-25 6-29 5-33 3-34-2-31-4-24-2.5-16L5 27C6.5 36-3 38-6 33',
  /** Filled: the swelling of the pen stroke, and the ball at the foot. */
  fill:
    'M-4 19.3C-16 15-16 2-7-6.5-1-12 5-16 6-25 7-15 2-9-4-3.5-11 3-12 13-4 19.3z' +
    'M-4.3 9C-4-2 12-2 10.3 13 8 4-1 2-4.3 9z' +
    'M-2.5-24C-2-30 0-33 3-34.5 5-33 6-29 6-26 4-31 0-30-2.5-24z' +
    'M-7 31a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0z',
};

const HEAD_OUTLINE = 'M-5.9 2.7a6.5 4.5-25 1 0 11.8-5.4a6.5 4.5-25 1 0-11.8 5.4z';

/** Around the centre of the head, to be filled with the even-odd rule. */
export const NOTE_HEADS = {
  filled: HEAD_OUTLINE,
  half: `${HEAD_OUTLINE}M-4.6 2.7a5.3 2.3-30 1 0 9.2-5.4a5.3 2.3-30 1 0-9.2 5.4z`,
  whole: 'M-8 0a8 4.9 0 1 0 16 0a8 4.9 0 1 0-16 0zM-2.5-3.2a4 2.9 52 1 0 5 6.4a4 2.9 52 1 0-5-6.4z',
};

/** From the tip of an upward stem. */
export const FLAG = 'M0 0C1 8 14 11 7 26 10 16 5 12 0 10z';

const REST_HOOK = 'M-5.5-5a3 3 0 1 1 5.7 1.3Q3-4 4.6-7.5H6L0.5 10H-1.2L3.3-3.6C0-1-5.5-1-5.5-5z';

/** Filled paths, by the denominator of the note value. */
export const RESTS: Record<number, string[]> = {
  1: ['M-7-10H7v5.5H-7z'],
  2: ['M-7 0H7v-5.5H-7z'],
  4: ['M-2.5-15L5-6C0-2 0 2 5.5 8 0 5.5-3 9 0.5 15-7 10-6 2 1 4.5L-5-3C0-7 0-10-3.5-14.3z'],
  8: [REST_HOOK],
  16: [
    REST_HOOK,
    'M-8.6 5a3 3 0 1 1 5.7 1.3Q0 6 1.5 2.5H2.9L-2.6 20H-4.3L0.2 6.4C-3 9-8.6 9-8.6 5z',
  ],
};

export type Accidental = 'sharp' | 'flat' | 'natural';

/** Each has thin strokes and filled parts, around the height of its note. */
export const ACCIDENTALS: Record<Accidental, { line: string; fill: string }> = {
  sharp: { line: 'M-1.8-11V13M1.8-13V11', fill: 'M-4.5-4.5l9-3v3l-9 3zM-4.5 4.5l9-3v3l-9 3z' },
  flat: { line: 'M-3-17V6', fill: 'M-3-2.5C4-9 9-1-3 6.5V5C4-1 1.5-5.5-3-1z' },
  natural: {
    line: 'M-2.5-13V6M2.5-6V13',
    fill: 'M-2.5-4.5l5-1.5v3l-5 1.5zM-2.5 3l5-1.5v3l-5 1.5z',
  },
};
