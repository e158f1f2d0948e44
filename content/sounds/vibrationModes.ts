import { sumBy } from 'es-toolkit';

import { SAMPLE_RATE } from './signal';

export interface VibrationMode {
  frequencyHz: number;
  amplitude: number;
  /** The time constant, in which the amplitude falls to 1/e. */
  decaySeconds: number;
}

/** Synthesises struck metal as a sum of decaying sines. Omits modes above the Nyquist frequency. */
export function renderVibrationModes(modes: VibrationMode[], sampleCount: number): Float32Array {
  const bandLimitedModes = modes.filter(({ frequencyHz }) => frequencyHz < SAMPLE_RATE / 2);
  return new Float32Array(sampleCount).map((_, index) => {
    const seconds = index / SAMPLE_RATE;
    return sumBy(
      bandLimitedModes,
      ({ frequencyHz, amplitude, decaySeconds }) =>
        amplitude *
        Math.exp(-seconds / decaySeconds) *
        Math.sin(2 * Math.PI * frequencyHz * seconds),
    );
  });
}
