import { getBeatCount, type Note, parseNotation } from '@/domain/content/notes';

import type { Instrument, Phrase } from '../source/exerciseSource';
import { renderNote } from './renderNote';
import { applyFades, convertDecibelsToGain, getSampleCount, mixInto } from './signal';

type Dynamic = NonNullable<Note['dynamic']>;

interface ScheduledNote extends Note {
  instrument: Instrument;
  dynamic: Dynamic;
  startSeconds: number;
  seconds: number;
}

const DEFAULT_TEMPO = 100;
const DYNAMIC_DECIBELS: Record<Dynamic, number> = { pp: -24, p: -17, mf: -8, f: -3, ff: 0 };
/** Audio hardware may swallow the start of a clip. */
const MARGIN_SECONDS = 0.05;
const FADE_IN_SECONDS = 0.0005;
const MAX_FADE_OUT_SECONDS = 0.15;
/** The fade-out separates repeated notes. */
const MAX_FADE_OUT_SHARE = 0.35;

function scheduleNotes(phrases: Phrase[]): { notes: ScheduledNote[]; totalSeconds: number } {
  const notes: ScheduledNote[] = [];
  let startSeconds = MARGIN_SECONDS;
  for (const { instrument, notes: notation, tempo = DEFAULT_TEMPO } of phrases) {
    let dynamic: Dynamic = 'mf';
    for (const note of parseNotation(notation)) {
      const seconds = (getBeatCount(note) * 60) / tempo;
      dynamic = note.dynamic ?? dynamic;
      if (note.kind !== 'rest') notes.push({ ...note, instrument, dynamic, startSeconds, seconds });
      startSeconds += seconds;
    }
  }
  return { notes, totalSeconds: startSeconds + MARGIN_SECONDS };
}

/** Renders `phrases` one after the other. Levels are absolute, so clips can be compared by loudness. */
export async function renderPhrases(phrases: Phrase[]): Promise<Float32Array> {
  const { notes, totalSeconds } = scheduleNotes(phrases);
  const samples = new Float32Array(getSampleCount(totalSeconds));
  for (const { instrument, pitch, dynamic, startSeconds, seconds } of notes) {
    const fadeOutSeconds = Math.min(MAX_FADE_OUT_SECONDS, seconds * MAX_FADE_OUT_SHARE);
    const note = applyFades(
      await renderNote(instrument, pitch, seconds),
      FADE_IN_SECONDS,
      fadeOutSeconds,
    );
    mixInto(samples, note, startSeconds, convertDecibelsToGain(DYNAMIC_DECIBELS[dynamic]));
  }
  return samples;
}
