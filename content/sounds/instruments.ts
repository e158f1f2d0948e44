import type { Instrument } from '../source/exerciseSource';
import type { NoiseBand } from './noiseBurst';
import type { VibrationMode } from './vibrationModes';

/** `defaultPitch` is played for the unpitched note "x". */
type InstrumentSound =
  | {
      kind: 'melodicSample';
      /** General MIDI program, counted from 0. */
      program: number;
      defaultPitch: string;
      /** The SoundFont is silent above it. */
      highestPitch?: string;
      /** The slow swell at the start of the recording, which would swallow a short note. */
      skippedSeconds?: number;
    }
  | { kind: 'metalBar'; defaultPitch: string }
  | { kind: 'drumSample'; key: number }
  | { kind: 'vibrationModes'; modes: VibrationMode[] }
  | { kind: 'noiseBurst'; bands: NoiseBand[] };

export const INSTRUMENT_SOUNDS: Record<Instrument, InstrumentSound> = {
  piano: { kind: 'melodicSample', program: 0, defaultPitch: 'C4' },
  xylophone: { kind: 'melodicSample', program: 13, defaultPitch: 'C5' },
  organ: { kind: 'melodicSample', program: 19, defaultPitch: 'C4', highestPitch: 'C7' },
  guitar: { kind: 'melodicSample', program: 24, defaultPitch: 'G3' },
  violin: {
    kind: 'melodicSample',
    program: 40,
    defaultPitch: 'A4',
    highestPitch: 'G7',
    skippedSeconds: 0.15,
  },
  cello: { kind: 'melodicSample', program: 42, defaultPitch: 'D3', skippedSeconds: 0.35 },
  harp: { kind: 'melodicSample', program: 46, defaultPitch: 'G4' },
  trumpet: { kind: 'melodicSample', program: 56, defaultPitch: 'G4' },
  tuba: { kind: 'melodicSample', program: 58, defaultPitch: 'G2', highestPitch: 'C5' },
  clarinet: { kind: 'melodicSample', program: 71, defaultPitch: 'D4' },
  flute: { kind: 'melodicSample', program: 73, defaultPitch: 'C5', skippedSeconds: 0.05 },
  glockenspiel: { kind: 'metalBar', defaultPitch: 'G5' },
  clap: { kind: 'drumSample', key: 39 },
  drum: { kind: 'drumSample', key: 47 },
  tambourine: { kind: 'drumSample', key: 54 },
  cymbals: { kind: 'drumSample', key: 57 },
  claves: { kind: 'drumSample', key: 75 },
  shaker: { kind: 'drumSample', key: 82 },
  // The SoundFont's open triangle decays too fast for the exercises on sustain. These are its
  // partial frequencies with longer time constants.
  triangle: {
    kind: 'vibrationModes',
    modes: [
      { frequencyHz: 1206, amplitude: 0.15, decaySeconds: 2.5 },
      { frequencyHz: 2166, amplitude: 0.7, decaySeconds: 2.2 },
      { frequencyHz: 3944, amplitude: 0.4, decaySeconds: 2 },
      { frequencyHz: 4424, amplitude: 0.5, decaySeconds: 1.8 },
      { frequencyHz: 4756, amplitude: 0.5, decaySeconds: 1.8 },
      { frequencyHz: 5958, amplitude: 1, decaySeconds: 1.6 },
      { frequencyHz: 7856, amplitude: 0.6, decaySeconds: 1.2 },
      { frequencyHz: 10_524, amplitude: 0.5, decaySeconds: 0.7 },
      { frequencyHz: 11_210, amplitude: 0.8, decaySeconds: 0.5 },
    ],
  },
  snap: {
    kind: 'noiseBurst',
    bands: [
      { centerHz: 2300, bandwidthHz: 450, decaySeconds: 0.012, peak: 1 },
      { centerHz: 5000, bandwidthHz: 4000, decaySeconds: 0.003, peak: 0.5 },
    ],
  },
  pat: {
    kind: 'noiseBurst',
    bands: [
      { centerHz: 330, bandwidthHz: 140, decaySeconds: 0.022, peak: 1 },
      { centerHz: 1000, bandwidthHz: 1200, decaySeconds: 0.016, peak: 0.6 },
    ],
  },
  stomp: {
    kind: 'noiseBurst',
    bands: [
      { centerHz: 85, bandwidthHz: 8, decaySeconds: 0.004, peak: 1 },
      { centerHz: 210, bandwidthHz: 110, decaySeconds: 0.06, peak: 0.6 },
      { centerHz: 480, bandwidthHz: 250, decaySeconds: 0.04, peak: 0.45 },
    ],
  },
};

const SEMITONE_LETTERS = 'C D EF G A B';

/** Returns the MIDI note number of a pitch such as "F#4". */
export function getMidiKey(pitch: string): number {
  const accidental = Number(pitch[1] === '#') - Number(pitch[1] === 'b');
  return 12 * (Number(pitch.at(-1)) + 1) + SEMITONE_LETTERS.indexOf(pitch.charAt(0)) + accidental;
}
