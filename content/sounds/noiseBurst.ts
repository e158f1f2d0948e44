import { createRandom } from '@/domain/random';

import { getPeak, mixInto, SAMPLE_RATE } from './signal';

export interface NoiseBand {
  centerHz: number;
  bandwidthHz: number;
  decaySeconds: number;
  peak: number;
}

const NOISE_AMPLITUDE = 1000;

/** Sends decaying white noise through a two-pole resonator. */
function renderBand(
  { centerHz, bandwidthHz, decaySeconds }: NoiseBand,
  sampleCount: number,
): Float32Array {
  const random = createRandom(String(centerHz));
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * centerHz) / SAMPLE_RATE);
  let [previous, beforePrevious] = [0, 0];
  return new Float32Array(sampleCount).map((_, index) => {
    const noise =
      random.nextInteger(-NOISE_AMPLITUDE, NOISE_AMPLITUDE) *
      Math.exp(-index / (decaySeconds * SAMPLE_RATE));
    [previous, beforePrevious] = [
      noise + feedback * previous - radius ** 2 * beforePrevious,
      previous,
    ];
    return previous;
  });
}

/** Synthesises a percussive sound of which the SoundFont has no recording. */
export function renderNoiseBurst(bands: NoiseBand[], sampleCount: number): Float32Array {
  const samples = new Float32Array(sampleCount);
  for (const band of bands) {
    const bandSamples = renderBand(band, sampleCount);
    mixInto(samples, bandSamples, 0, band.peak / getPeak(bandSamples));
  }
  return samples;
}
