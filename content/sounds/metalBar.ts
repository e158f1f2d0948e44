import { renderVibrationModes } from './vibrationModes';

/** The vibration modes of a free bar. The inharmonic ones die quickly and leave a clear pitch. */
const MODES = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 1.1 },
  { frequencyRatio: 2.756, amplitude: 0.3, decaySeconds: 0.25 },
  { frequencyRatio: 5.404, amplitude: 0.25, decaySeconds: 0.12 },
  { frequencyRatio: 8.933, amplitude: 0.15, decaySeconds: 0.04 },
];

/** Synthesises a struck glockenspiel bar. In the SoundFont's recording a clang masks the pitch. */
export function renderMetalBar(key: number, sampleCount: number): Float32Array {
  const fundamentalHz = 440 * 2 ** ((key - 69) / 12);
  const modes = MODES.map(({ frequencyRatio, amplitude, decaySeconds }) => ({
    frequencyHz: frequencyRatio * fundamentalHz,
    amplitude,
    decaySeconds,
  }));
  return renderVibrationModes(modes, sampleCount);
}
