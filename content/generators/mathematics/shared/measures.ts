import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { TaskSource } from '@/content/source/exerciseSource';

import { getLeadingExponent } from './placeValues';
import { rangeSchema } from './ranges';

/** The larger unit of a pair. Amounts are integers in the smaller unit. */
const largeUnitSchema = z.enum(['€', 'cm', 'm', 'km', 'kg', 't', 'l', 'min', 'h']);
type LargeUnit = z.infer<typeof largeUnitSchema>;

/** 1500 g, 1 kg 500 g, 1,500 kg, 1,5 kg and 1½ kg. */
const measureNotationSchema = z.enum(['small', 'mixed', 'decimal', 'shortDecimal', 'fraction']);
type MeasureNotation = z.infer<typeof measureNotationSchema>;

export const measureParametersSchema = z.strictObject({
  unit: largeUnitSchema,
  /** In the smaller unit. */
  amounts: rangeSchema,
  notation: measureNotationSchema,
});

export const UNIT_CONVERSIONS: Record<LargeUnit, { smallUnit: string; factor: number }> = {
  '€': { smallUnit: 'ct', factor: 100 },
  cm: { smallUnit: 'mm', factor: 10 },
  m: { smallUnit: 'cm', factor: 100 },
  km: { smallUnit: 'm', factor: 1000 },
  kg: { smallUnit: 'g', factor: 1000 },
  t: { smallUnit: 'kg', factor: 1000 },
  l: { smallUnit: 'ml', factor: 1000 },
  min: { smallUnit: 's', factor: 60 },
  h: { smallUnit: 'min', factor: 60 },
};

/** Cues for the conversion factor that do not state it. */
const UNIT_HINTS: Record<LargeUnit, string> = {
  '€': 'Zwei Münzen zu 50 ct sind zusammen ein Euro.',
  cm: 'Denke an die kleinen Schritte zwischen zwei Zahlen auf deinem Lineal.',
  m: 'Ein halber Meter hat 50 cm.',
  km: 'Ein halber Kilometer hat 500 m.',
  kg: 'Zwei Packungen Nudeln zu 500 g wiegen ein Kilogramm.',
  t: 'Zwei Pferde mit je 500 kg wiegen eine Tonne.',
  l: 'Zwei Flaschen zu 500 ml ergeben einen Liter.',
  min: 'Eine halbe Minute hat 30 Sekunden.',
  h: 'Eine halbe Stunde hat 30 Minuten.',
};

const FRACTION_SYMBOLS: Record<number, string> = { 0: '', 0.25: '¼', 0.5: '½', 0.75: '¾' };

function formatQuarters(value: number): string {
  const symbol = FRACTION_SYMBOLS[value % 1];
  if (symbol === undefined) throw new RangeError(`value ${value} is not a multiple of 0.25`);
  return `${Math.floor(value) || ''}${symbol}`;
}

export function formatMeasure(
  amount: number,
  unit: LargeUnit,
  notation: MeasureNotation = 'small',
): string {
  const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
  const value = amount / factor;
  switch (notation) {
    case 'small':
      return `${formatNumber(amount)} ${smallUnit}`;
    case 'mixed':
      if (amount < factor) return formatMeasure(amount, unit);
      return Number.isInteger(value)
        ? `${value} ${unit}`
        : `${Math.floor(value)} ${unit} ${amount % factor} ${smallUnit}`;
    case 'decimal':
      return `${value.toFixed(getLeadingExponent(factor)).replace('.', ',')} ${unit}`;
    case 'shortDecimal':
      return `${formatNumber(value)} ${unit}`;
    case 'fraction':
      return `${formatQuarters(value)} ${unit}`;
  }
}

/** 100 gives "1 : 100", marked up so that it is not spoken as a division. */
export function formatScale(scale: number): string {
  return `((1 : ${formatNumber(scale)}|eins zu ${formatNumber(scale)}))`;
}

/** 250 gives "2,50 €". */
export function formatEuros(cents: number): string {
  return formatMeasure(cents, '€', 'decimal');
}

/** Gives "1,5 kg = 1 kg 500 g = 1500 g". */
export function formatConversion(
  amount: number,
  unit: LargeUnit,
  notation: MeasureNotation = 'mixed',
): string {
  return uniq([
    formatMeasure(amount, unit, notation),
    formatMeasure(amount, unit, 'mixed'),
    formatMeasure(amount, unit),
  ]).join(' = ');
}

/** Gives "Denke daran: 1 kg = 1000 g." */
export function describeUnit(unit: LargeUnit): string {
  return `Denke daran: ${formatConversion(UNIT_CONVERSIONS[unit].factor, unit)}.`;
}

/** Creates an alternative route that converts the whole large units below `amount`, at least one. */
export function createWholeUnitTask(amount: number, unit: LargeUnit): TaskSource {
  const { smallUnit, factor } = UNIT_CONVERSIONS[unit];
  const unitCount = Math.max(1, Math.ceil(amount / factor) - 1);
  const answer = unitCount * factor;
  return {
    format: 'clozeSelect',
    prompt: 'Wandle zuerst diese Angabe um.',
    text: `${unitCount} ${unit} = _ ${smallUnit}`,
    gaps: [[answer, unitCount * (factor === 100 ? 10 : 100)]],
    help: [
      unitCount === 1
        ? UNIT_HINTS[unit]
        : `${describeUnit(unit)} Du brauchst ${unitCount}-mal so viel.`,
    ],
    solution: [`${unitCount} ${unit} = **${formatMeasure(answer, unit)}**`],
  };
}
