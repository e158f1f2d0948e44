export function listSequence(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function sortAscending(numbers: number[]): number[] {
  return [...numbers].sort((first, second) => first - second);
}

export function roundDown(number: number, unit: number): number {
  return number - (number % unit);
}

/** Rounds to the nearest multiple of `unit`; the midpoint is rounded up. */
export function roundToUnit(number: number, unit: number): number {
  return Math.round(number / unit) * unit;
}

/** 47 gives `{ tens: 4, ones: 7 }`. */
export function splitTensAndOnes(number: number): { tens: number; ones: number } {
  return { tens: Math.floor(number / 10), ones: number % 10 };
}

/** 305 gives `[300, 5]`. */
export function splitByPlaceValue(number: number): number[] {
  return [...String(number)]
    .map((digit, index, digits) => Number(digit) * 10 ** (digits.length - index - 1))
    .filter((part) => part > 0);
}

/** 47 gives 74, the error that German number words invite. */
export function swapTensAndOnes(number: number): number {
  const { tens, ones } = splitTensAndOnes(number % 100);
  return roundDown(number, 100) + ones * 10 + tens;
}

/** Returns the first `count` distinct positive `candidates` other than `answer`. */
export function selectDistractors(answer: number, candidates: number[], count = 2): number[] {
  return [...new Set(candidates)].filter((value) => value > 0 && value !== answer).slice(0, count);
}
