import { range } from 'es-toolkit';

import type { Instrument } from '../source/exerciseSource';
import { INSTRUMENT_SOUNDS } from './instruments';
import { renderNoiseBurst } from './noiseBurst';
import { applyHighPass, getPeak, getRms, getSampleCount } from './signal';
import { renderSampledSound } from './soundFont';

/** A phone's speaker plays little below this, so low notes are carried by their overtones. */
const SPEAKER_CUTOFF_HZ = 300;
const LOUDNESS_WINDOW_SECONDS = 0.05;
const TARGET_RMS = 0.25;
const MAX_PEAK = 0.85;

const SEMITONE_LETTERS = 'C D EF G A B';

function getMidiKey(pitch: string): number {
  const accidental = Number(pitch[1] === '#') - Number(pitch[1] === 'b');
  return 12 * (Number(pitch.at(-1)) + 1) + SEMITONE_LETTERS.indexOf(pitch.charAt(0)) + accidental;
}

async function renderSound(instrument: Instrument, pitch: string | null, sampleCount: number): Promise<Float32Array> {
  const sound = INSTRUMENT_SOUNDS[instrument];
  if (Array.isArray(sound)) return renderNoiseBurst(sound, sampleCount);
  const key = pitch === null || sound.program === undefined ? sound.key : getMidiKey(pitch);
  return renderSampledSound({ ...sound, key }, sampleCount);
}

/** Returns the gain that makes every instrument and pitch equally loud before dynamics apply. */
function getCalibrationGain(samples: Float32Array): number {
  const windowSize = getSampleCount(LOUDNESS_WINDOW_SECONDS);
  const windowLevels = range(0, samples.length - windowSize, windowSize).map((start) => getRms(samples.subarray(start, start + windowSize)));
  return Math.min(TARGET_RMS / Math.max(...windowLevels), MAX_PEAK / getPeak(samples));
}

const heldNotes = new Map<string, Float32Array>();

/** Renders the first `seconds` of a held note at full level, without fades. */
export async function renderNote(instrument: Instrument, pitch: string | null, seconds: number): Promise<Float32Array> {
  const renderSeconds = Math.ceil(seconds);
  const cacheKey = `${instrument} ${pitch} ${renderSeconds}`;
  let heldNote = heldNotes.get(cacheKey);
  if (!heldNote) {
    const samples = applyHighPass(await renderSound(instrument, pitch, getSampleCount(renderSeconds)), SPEAKER_CUTOFF_HZ);
    const gain = getCalibrationGain(samples);
    if (!Number.isFinite(gain)) throw new RangeError(`Pitch ${pitch} is outside the range of instrument "${instrument}"`);
    heldNote = samples.map((sample) => sample * gain);
    heldNotes.set(cacheKey, heldNote);
  }
  return heldNote.subarray(0, getSampleCount(seconds));
}
