import { unsafeUniformIntDistribution } from 'pure-rand/distribution/UnsafeUniformIntDistribution';
import { xoroshiro128plus } from 'pure-rand/generator/XoroShiro';

export interface Random {
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Value>(values: readonly Value[]): Value;
  shuffleItems<Value>(values: readonly Value[]): Value[];
}

/** 32-bit FNV-1a. */
function hashSeed(seed: string): number {
  let hash = 0x811c9dc5;
  for (const character of seed) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  }
  return hash;
}

/** Creates a generator that yields the same sequence for the same `seed` on every platform. */
export function createRandom(seed: string): Random {
  const generator = xoroshiro128plus(hashSeed(seed));
  // The first outputs of similar seeds are correlated until the state has been mixed.
  generator.unsafeJump?.();

  function nextInteger(min: number, max: number): number {
    if (min > max) throw new RangeError(`min ${min} is greater than max ${max}`);
    return unsafeUniformIntDistribution(min, max, generator);
  }

  return {
    nextInteger,
    pickItem<Value>(values: readonly Value[]): Value {
      return values[nextInteger(0, values.length - 1)] as Value;
    },
    shuffleItems<Value>(values: readonly Value[]): Value[] {
      const shuffled: Value[] = [];
      for (const value of values) shuffled.splice(nextInteger(0, shuffled.length), 0, value);
      return shuffled;
    },
  };
}
