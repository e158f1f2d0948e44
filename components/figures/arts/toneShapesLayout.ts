import { sumBy } from 'es-toolkit/math/sumBy';

import { getBeatCount, type Note } from '@/domain/content/notes';

import { createCenteredBox, type Box, type Size } from '../canvas/geometry';
import { STANDARD_WIDTH } from '../canvas/layout';
import { getStaffStep } from './pitch';

export type Dynamic = NonNullable<Note['dynamic']>;

const THICKNESSES: Record<Dynamic, number> = { pp: 4, p: 7, mf: 15, f: 28, ff: 36 };
const PADDING = 10;
const VERTICAL_PADDING = 30;
const PITCH_RANGE_HEIGHT = 84;
const MAX_BEAT_WIDTH = 52;
const MIN_WIDTH = 150;
const GAP = 7;
const MIN_TAP_TARGET_WIDTH = 56;

export interface ToneLayout {
  note: Note;
  dynamic: Dynamic;
  shapeBox: Box;
  /** The whole column, which is the tap target. */
  box: Box;
}

export function layOutToneShapes(
  notes: readonly Note[],
  isTappable: boolean,
): Size & { tones: ToneLayout[] } {
  const steps = notes.flatMap(({ pitch }) => (pitch === null ? [] : getStaffStep(pitch)));
  // The scale always covers this octave, so a single tone still looks high or low.
  const lowestStep = Math.min(getStaffStep('C4'), ...steps);
  const highestStep = Math.max(getStaffStep('C5'), ...steps);
  const height = 2 * VERTICAL_PADDING + (steps.length > 0 ? PITCH_RANGE_HEIGHT : 0);
  const getY = ({ pitch }: Note): number =>
    pitch === null
      ? height / 2
      : VERTICAL_PADDING +
        (PITCH_RANGE_HEIGHT * (highestStep - getStaffStep(pitch))) / (highestStep - lowestStep);

  const gap = isTappable ? 2 * GAP : GAP;
  const beatWidth = Math.min(
    MAX_BEAT_WIDTH,
    Math.max(MIN_WIDTH, STANDARD_WIDTH - 2 * PADDING - notes.length * gap) /
      sumBy(notes, getBeatCount),
  );
  const getColumnWidth = (note: Note): number =>
    Math.max(isTappable ? MIN_TAP_TARGET_WIDTH : 0, getBeatCount(note) * beatWidth + gap);
  const contentWidth = sumBy(notes, getColumnWidth);
  const width = Math.max(MIN_WIDTH, contentWidth + (isTappable ? 0 : 2 * PADDING));

  const tones: ToneLayout[] = [];
  let x = (width - contentWidth) / 2;
  let dynamic: Dynamic = 'mf';
  for (const note of notes) {
    dynamic = note.dynamic ?? dynamic;
    const box = { x, y: 0, width: getColumnWidth(note), height };
    const shapeBox = createCenteredBox(
      { x: x + box.width / 2, y: getY(note) },
      getBeatCount(note) * beatWidth,
      THICKNESSES[dynamic],
    );
    tones.push({ note, dynamic, shapeBox, box });
    x += box.width;
  }
  return { width, height, tones };
}
