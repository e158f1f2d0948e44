import type { Instrument } from '../source/exerciseSource';
import type { NoiseBand } from './noiseBurst';
import type { SampledSound } from './soundFont';

/** A melodic instrument plays its `key` for the unpitched note "x". */
export const INSTRUMENT_SOUNDS: Record<Instrument, SampledSound | NoiseBand[]> = {
  piano: { program: 0, key: 60 },
  glockenspiel: { program: 9, key: 79 },
  xylophone: { program: 13, key: 72 },
  organ: { program: 19, key: 60 },
  guitar: { program: 24, key: 55 },
  violin: { program: 40, key: 69 },
  cello: { program: 42, key: 50 },
  harp: { program: 46, key: 67 },
  trumpet: { program: 56, key: 67 },
  tuba: { program: 58, key: 43 },
  clarinet: { program: 71, key: 62 },
  flute: { program: 73, key: 72 },
  clap: { key: 39 },
  drum: { key: 47 },
  tambourine: { key: 54 },
  cymbals: { key: 57 },
  claves: { key: 75 },
  triangle: { key: 81 },
  shaker: { key: 82 },
  snap: [
    { centerHz: 2300, bandwidthHz: 450, decaySeconds: 0.012, peak: 1 },
    { centerHz: 5000, bandwidthHz: 4000, decaySeconds: 0.003, peak: 0.5 },
  ],
  pat: [
    { centerHz: 330, bandwidthHz: 140, decaySeconds: 0.022, peak: 1 },
    { centerHz: 1000, bandwidthHz: 1200, decaySeconds: 0.016, peak: 0.6 },
  ],
  stomp: [
    { centerHz: 85, bandwidthHz: 8, decaySeconds: 0.004, peak: 1 },
    { centerHz: 210, bandwidthHz: 110, decaySeconds: 0.06, peak: 0.6 },
    { centerHz: 480, bandwidthHz: 250, decaySeconds: 0.04, peak: 0.3 },
  ],
};
