export const SAMPLE_RATE = 32_000;

export function getSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function getRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** A first-order filter: 6 dB per octave below `cutoffHz`. */
export function applyHighPass(samples: Float32Array, cutoffHz: number): Float32Array {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let lowPassed = 0;
  return samples.map((sample) => {
    lowPassed += coefficient * (sample - lowPassed);
    return sample - lowPassed;
  });
}

/** Fades `samples` in and out linearly, so that neither end clicks. */
export function applyFades(
  samples: Float32Array,
  fadeInSeconds: number,
  fadeOutSeconds: number,
): Float32Array {
  const fadeInCount = getSampleCount(fadeInSeconds);
  const fadeOutCount = getSampleCount(fadeOutSeconds);
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) =>
      sample * Math.min(1, index / fadeInCount, (lastIndex - index) / fadeOutCount),
  );
}

/** Adds `source` to `target` from `startSeconds` on. */
export function mixInto(
  target: Float32Array,
  source: Float32Array,
  startSeconds: number,
  gain: number,
): void {
  const startIndex = getSampleCount(startSeconds);
  const section = target.subarray(startIndex, startIndex + source.length);
  section.set(section.map((sample, index) => sample + gain * (source[index] ?? 0)));
}
