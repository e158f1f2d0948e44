import { z } from 'zod';

export interface Note {
  kind: 'pitch' | 'beat' | 'rest';
  /** Scientific pitch notation with English letters ("B4" is the German h'); null unless pitched. */
  pitch: string | null;
  /** Denominator of the note value: 1 whole, 2 half, 4 quarter, 8 eighth, 16 sixteenth. */
  denominator: number;
  isDotted: boolean;
  dynamic: 'pp' | 'p' | 'mf' | 'f' | 'ff' | null;
  hasBarLineAfter: boolean;
}

const NOTE_PATTERN = /^([A-G][#b]?[1-7]|x|r)(?:\/(1|2|4|8|16)(\.)?)?(?:!(pp|p|mf|f|ff))?$/;
const BAR_LINE = '|';
const UNPITCHED_KINDS: Record<string, Note['kind']> = { x: 'beat', r: 'rest' };

function splitTokens(notation: string): string[] {
  return notation.trim().split(/\s+/);
}

/** For example "C4 E4/8 r/8 G4/2.!f | x". A note without a value is a quarter. */
export const notationSchema = z
  .string()
  .refine(
    (notation) =>
      splitTokens(notation).every((token) => token === BAR_LINE || NOTE_PATTERN.test(token)),
    'Expected notes such as "C4 F#4/8 r/8 x/2.!f |", separated by spaces',
  );

export function parseNotation(notation: string): Note[] {
  const tokens = splitTokens(notation);
  return tokens.flatMap((token, index) => {
    if (token === BAR_LINE) return [];
    const [, name, denominator = '4', dot, dynamic] = NOTE_PATTERN.exec(token) ?? [];
    if (!name) throw new SyntaxError(`Invalid note "${token}" in notation "${notation}"`);
    const kind = UNPITCHED_KINDS[name] ?? 'pitch';
    return {
      kind,
      pitch: kind === 'pitch' ? name : null,
      denominator: Number(denominator),
      isDotted: dot !== undefined,
      dynamic: (dynamic ?? null) as Note['dynamic'],
      hasBarLineAfter: tokens[index + 1] === BAR_LINE,
    };
  });
}

/** Returns the length of `note` in quarter notes. */
export function getBeatCount(note: Note): number {
  return (4 / note.denominator) * (note.isDotted ? 1.5 : 1);
}
