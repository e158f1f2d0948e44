import { range } from 'es-toolkit';

import type { Instrument } from '../source/exerciseSource';
import { getMidiKey, INSTRUMENT_SOUNDS } from './instruments';
import { renderMetalBar } from './metalBar';
import { renderNoiseBurst } from './noiseBurst';
import { applyFades, applyHighPass, getPeak, getRms, getSampleCount } from './signal';
import { renderSampledSound } from './soundFont';
import { renderVibrationModes } from './vibrationModes';

/** A phone's speaker plays little below this, so low notes are carried by their overtones. */
const SPEAKER_CUTOFF_HZ = 300;
const LOUDNESS_WINDOW_SECONDS = 0.05;
const TARGET_RMS = 0.25;
const MAX_PEAK = 0.85;
const SKIPPED_ATTACK_FADE_SECONDS = 0.025;

async function renderSound(
  instrument: Instrument,
  pitch: string | null,
  sampleCount: number,
): Promise<Float32Array> {
  const sound = INSTRUMENT_SOUNDS[instrument];
  switch (sound.kind) {
    case 'noiseBurst':
      return renderNoiseBurst(sound.bands, sampleCount);
    case 'vibrationModes':
      return renderVibrationModes(sound.modes, sampleCount);
    case 'metalBar':
      return renderMetalBar(getMidiKey(pitch ?? sound.defaultPitch), sampleCount);
    case 'drumSample':
      return renderSampledSound({ key: sound.key }, sampleCount);
    case 'melodicSample': {
      const { program, defaultPitch, skippedSeconds = 0 } = sound;
      const skippedCount = getSampleCount(skippedSeconds);
      const samples = await renderSampledSound(
        { program, key: getMidiKey(pitch ?? defaultPitch) },
        skippedCount + sampleCount,
      );
      return skippedCount > 0
        ? applyFades(
            samples.subarray(skippedCount),
            SKIPPED_ATTACK_FADE_SECONDS,
            SKIPPED_ATTACK_FADE_SECONDS,
          )
        : samples;
    }
  }
}

/** Returns the gain that makes every instrument and pitch equally loud before dynamics apply. */
function getCalibrationGain(samples: Float32Array): number {
  const windowSize = getSampleCount(LOUDNESS_WINDOW_SECONDS);
  const windowLevels = range(0, samples.length - windowSize, windowSize).map((start) =>
    getRms(samples.subarray(start, start + windowSize)),
  );
  return Math.min(TARGET_RMS / Math.max(...windowLevels), MAX_PEAK / getPeak(samples));
}

const heldNotes = new Map<string, Float32Array>();

/** Renders the first `seconds` of a held note at full level. */
export async function renderNote(
  instrument: Instrument,
  pitch: string | null,
  seconds: number,
): Promise<Float32Array> {
  const renderSeconds = Math.ceil(seconds);
  const cacheKey = `${instrument} ${pitch} ${renderSeconds}`;
  let heldNote = heldNotes.get(cacheKey);
  if (!heldNote) {
    const samples = applyHighPass(
      await renderSound(instrument, pitch, getSampleCount(renderSeconds)),
      SPEAKER_CUTOFF_HZ,
    );
    const gain = getCalibrationGain(samples);
    if (!Number.isFinite(gain))
      throw new RangeError(`Pitch ${pitch} is outside the range of instrument "${instrument}"`);
    heldNote = samples.map((sample) => sample * gain);
    heldNotes.set(cacheKey, heldNote);
  }
  return heldNote.subarray(0, getSampleCount(seconds));
}
