import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { STEP_HEIGHT } from './glyphs';
import type { PlacedNote } from './staffLayout';

const STEM_LENGTH = 33;
const STEM_OFFSET = 5.6;
const MAX_BEAM_SLOPE = 0.15;

export interface Stem {
  x: number;
  headY: number;
  tipY: number;
  /** The number of flags or beams. */
  flagCount: number;
}

/** A single stem, or stems that share a beam. */
export interface StemGroup {
  isUp: boolean;
  stems: Stem[];
}

type NoteGroup = [PlacedNote, ...PlacedNote[]];

function isBeamable({ kind, denominator }: PlacedNote): boolean {
  return kind !== 'rest' && denominator >= 8;
}

function sharesBeam(previous: PlacedNote, next: PlacedNote): boolean {
  return (
    isBeamable(previous) &&
    isBeamable(next) &&
    !previous.hasBarLineAfter &&
    Math.floor(previous.onset) === Math.floor(next.onset)
  );
}

function createStemGroup(notes: NoteGroup): StemGroup {
  const [first] = notes;
  const last = notes.at(-1) ?? first;
  const steps = notes.map(({ step }) => step);
  // The note farthest from the middle line decides. On the middle line the stem points down.
  const isUp = first.kind === 'beat' || Math.max(...steps) + Math.min(...steps) < 0;
  const slope =
    first === last
      ? 0
      : clamp(
          ((first.step - last.step) * STEP_HEIGHT) / (last.x - first.x),
          -MAX_BEAM_SLOPE,
          MAX_BEAM_SLOPE,
        );
  // Each stem has its full length and reaches at least the middle line.
  const getOutermost = isUp ? Math.min : Math.max;
  const intercepts = notes.map(
    ({ step, x }) =>
      getOutermost(0, -step * STEP_HEIGHT + (isUp ? -STEM_LENGTH : STEM_LENGTH)) - slope * x,
  );
  const beamIntercept = getOutermost(...intercepts);
  return {
    isUp,
    stems: notes.map(({ x, step, denominator }) => ({
      x: x + (isUp ? STEM_OFFSET : -STEM_OFFSET),
      headY: -step * STEP_HEIGHT,
      tipY: beamIntercept + slope * x,
      flagCount: Math.max(0, Math.log2(denominator) - 2),
    })),
  };
}

/** Eighths and sixteenths within one beat share a beam. */
export function listStemGroups(notes: readonly PlacedNote[]): StemGroup[] {
  const groups: NoteGroup[] = [];
  notes.forEach((note, index) => {
    const previous = notes[index - 1];
    if (previous && sharesBeam(previous, note)) groups.at(-1)?.push(note);
    else groups.push([note]);
  });
  return groups
    .filter(([{ kind, denominator }]) => kind !== 'rest' && denominator > 1)
    .map(createStemGroup);
}

/** Returns the steps of the ledger lines that a note at `step` needs. */
export function listLedgerSteps(step: number): number[] {
  return range(6, Math.abs(step) + 1, 2).map((distance) => distance * Math.sign(step));
}
