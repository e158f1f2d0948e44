import { renderNote } from './renderNote';
import { applyFades, convertDecibelsToGain, getSampleCount, mixInto } from './signal';

/** Slow harp arpeggios on C, A minor, F and G. */
const ARPEGGIOS = [
  ['C3', 'G3', 'E4', 'G4', 'D5', 'C5'],
  ['A2', 'E3', 'C4', 'E4', 'C5', 'A4'],
  ['F3', 'C4', 'F4', 'A4', 'E5', 'C5'],
  ['G3', 'D4', 'G4', 'A4', 'D5'],
];
const NOTE_INTERVAL_SECONDS = 0.8;
const ARPEGGIO_SECONDS = 6.4;
/** The last note has faded out when the loop restarts, so the encoder's padding is inaudible. */
const NOTE_SECONDS = 3.2;
const FADE_IN_SECONDS = 0.03;
const FADE_OUT_SECONDS = 1.5;
const LEVEL_DECIBELS = -16;

export async function renderBackgroundSound(): Promise<Float32Array> {
  const samples = new Float32Array(getSampleCount(ARPEGGIOS.length * ARPEGGIO_SECONDS));
  for (const [arpeggioIndex, pitches] of ARPEGGIOS.entries()) {
    for (const [noteIndex, pitch] of pitches.entries()) {
      const note = applyFades(
        await renderNote('harp', pitch, NOTE_SECONDS),
        FADE_IN_SECONDS,
        FADE_OUT_SECONDS,
      );
      const startSeconds = arpeggioIndex * ARPEGGIO_SECONDS + noteIndex * NOTE_INTERVAL_SECONDS;
      mixInto(samples, note, startSeconds, convertDecibelsToGain(LEVEL_DECIBELS));
    }
  }
  return samples;
}
