import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getBeatCount, parseNotation, type Note } from '@/domain/content/notes';
import type { FigureOf } from '@/domain/figures/figure';

import type { Size } from '../../canvas/geometry';
import { estimateTextWidth } from '../../canvas/textMetrics';
import { getStaffStep } from '../pitch';
import { STEP_HEIGHT, type Accidental } from './glyphs';

export const CAPTION_FONT_SIZE = 14;
export const CLEF_WIDTH = 36;
const TIME_SIGNATURE_WIDTH = 20;
const ACCIDENTAL_WIDTH = 10;
const MAX_SYSTEM_WIDTH = 290;
const PREFERRED_WIDTH = 200;
const MAX_SLOT_WIDTH = 44;
const TEXT_ROW_HEIGHT = 20;

export interface StaffNote extends Note {
  step: number;
  accidental: Accidental | null;
  caption: string;
  /** In quarter notes from the start of the bar. */
  onset: number;
}

export interface PlacedNote extends StaffNote {
  /** The centre of the head. */
  x: number;
  slotX: number;
  slotWidth: number;
}

export interface StaffSystem {
  notes: PlacedNote[];
  top: number;
}

/** Lengths are in the units of `glyphs.ts`. */
export interface StaffLayout extends Size {
  isPitched: boolean;
  systems: StaffSystem[];
  systemHeight: number;
  /** From the top of a system. */
  middleLineY: number;
  /** From the middle line. */
  dynamicY: number;
  captionY: number;
}

function getAlteration(pitch: string | null): Accidental {
  if (pitch?.includes('#')) return 'sharp';
  return pitch?.includes('b') ? 'flat' : 'natural';
}

/** An accidental holds to the end of its bar, so it is printed only where it changes. */
function splitIntoBars({ notes, captions = [] }: FigureOf<'staff'>): StaffNote[][] {
  const bars: StaffNote[][] = [];
  let bar: StaffNote[] = [];
  parseNotation(notes).forEach((note, index) => {
    const step = getStaffStep(note.pitch);
    const alteration = getAlteration(note.pitch);
    const previousPitch =
      bar.findLast((other) => other.pitch !== null && other.step === step)?.pitch ?? null;
    const hasAccidental = note.pitch !== null && alteration !== getAlteration(previousPitch);
    if (bar.length === 0) bars.push(bar);
    bar.push({
      ...note,
      step,
      accidental: hasAccidental ? alteration : null,
      caption: captions[index] ?? '',
      onset: sumBy(bar, getBeatCount),
    });
    if (note.hasBarLineAfter) bar = [];
  });
  return bars;
}

function getMinSlotWidth({ denominator, isDotted, accidental, caption }: StaffNote): number {
  const symbolWidth = (denominator <= 2 ? 32 : 25) + (isDotted ? 6 : 0);
  return (
    Math.max(symbolWidth, estimateTextWidth(caption, CAPTION_FONT_SIZE) + 4) +
    (accidental ? ACCIDENTAL_WIDTH : 0)
  );
}

/** Breaks at bar lines, and inside a bar only if it is wider than `maxWidth` on its own. */
function splitIntoSystems(bars: StaffNote[][], maxWidth: number): StaffNote[][] {
  const parts = bars.flatMap((bar) =>
    chunk(bar, Math.ceil(bar.length / Math.ceil(sumBy(bar, getMinSlotWidth) / maxWidth))),
  );
  const systems: StaffNote[][] = [];
  for (const part of parts) {
    const system = systems.at(-1);
    if (system && sumBy([...system, ...part], getMinSlotWidth) <= maxWidth) system.push(...part);
    else systems.push(part);
  }
  return systems;
}

function placeNotes(
  notes: StaffNote[],
  startX: number,
  width: number,
  isEvenlySpaced: boolean,
): PlacedNote[] {
  const spareWidth = width - sumBy(notes, getMinSlotWidth);
  let nextX = startX;
  return notes.map((note) => {
    const slotX = nextX;
    const slotWidth = isEvenlySpaced
      ? width / notes.length
      : getMinSlotWidth(note) + spareWidth / notes.length;
    nextX += slotWidth;
    return {
      ...note,
      slotX,
      slotWidth,
      x: slotX + (slotWidth + (note.accidental ? ACCIDENTAL_WIDTH : 0)) / 2,
    };
  });
}

export function layOutStaff(figure: FigureOf<'staff'>, isTappable: boolean): StaffLayout {
  const bars = splitIntoBars(figure);
  const notes = bars.flat();
  const isPitched = notes.some(({ kind }) => kind === 'pitch');
  const startX = (isPitched ? CLEF_WIDTH : 4) + (figure.timeSignature ? TIME_SIGNATURE_WIDTH : 0);
  const endWidth = figure.hasRepeatSign ? 16 : 4;
  const rows = splitIntoSystems(bars, MAX_SYSTEM_WIDTH - startX - endWidth);
  const getRowWidth = (row: StaffNote[]): number =>
    isTappable
      ? row.length * Math.max(MAX_SLOT_WIDTH, ...row.map(getMinSlotWidth))
      : sumBy(row, getMinSlotWidth);
  const notesWidth = Math.max(
    Math.min(PREFERRED_WIDTH - startX, notes.length * MAX_SLOT_WIDTH),
    ...rows.map(getRowWidth),
  );

  const headOffsets = notes.map(({ step }) => step * STEP_HEIGHT);
  const middleLineY = Math.max(42, Math.max(...headOffsets) + 18);
  const symbolsBottom = isPitched ? Math.max(40, 14 - Math.min(...headOffsets)) : 22;
  const dynamicHeight = notes.some(({ dynamic }) => dynamic) ? TEXT_ROW_HEIGHT : 0;
  const captionHeight = notes.some(({ caption }) => caption) ? TEXT_ROW_HEIGHT : 0;
  const systemHeight = middleLineY + symbolsBottom + dynamicHeight + captionHeight;
  return {
    width: startX + notesWidth + endWidth,
    height: rows.length * systemHeight,
    isPitched,
    systemHeight,
    middleLineY,
    dynamicY: symbolsBottom + 5,
    captionY: symbolsBottom + dynamicHeight + 7,
    systems: rows.map((row, index) => ({
      top: index * systemHeight,
      notes: placeNotes(row, startX, notesWidth, isTappable),
    })),
  };
}
