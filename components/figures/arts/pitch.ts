const LETTERS = 'CDEFGAB';
const MIDDLE_LINE_PITCH = 'B4';

function getDiatonicIndex(pitch: string): number {
  return LETTERS.length * Number(pitch.at(-1)) + LETTERS.indexOf(pitch.charAt(0));
}

/** Returns the lines and spaces from the middle line of the treble staff up to `pitch`. */
export function getStaffStep(pitch: string | null): number {
  return pitch === null ? 0 : getDiatonicIndex(pitch) - getDiatonicIndex(MIDDLE_LINE_PITCH);
}
