import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import { pictureIdSchema } from '@/domain/figures/fields';

import { formatList } from './wording';

const entrySchema = z.strictObject({
  label: z.string(),
  picture: pictureIdSchema,
  value: z.int().min(2),
});
export type ChartEntry = z.infer<typeof entrySchema>;

export const chartSchema = z.strictObject({
  /** Also part of the exercise ids. */
  title: z.string(),
  display: z.enum(['tallyChart', 'barChart', 'table']),
  axisStep: z.int().default(1),
  /** Plural nouns with distinct values. */
  entries: z.array(entrySchema).min(3),
});
export type Chart = z.infer<typeof chartSchema>;

export const CHART_READING_HINTS: Record<Chart['display'], string> = {
  tallyChart: 'Ein Bündel mit Querstrich ist ein Fünfer. Einzelne Striche zählst du dazu.',
  barChart: 'Gehe vom oberen Ende der Säule gerade hinüber zu den Zahlen.',
  table: 'Die Anzahl steht in derselben Zeile rechts neben dem Wort.',
};

export function findEntry(chart: Chart, label: string): ChartEntry {
  const entry = chart.entries.find((candidate) => candidate.label === label);
  if (!entry) throw new RangeError(`Chart "${chart.title}" has no entry with label "${label}"`);
  return entry;
}

/** The parameters of an exercise about two entries of a chart. */
export const entryPairSchema = z.strictObject({
  chart: chartSchema,
  labels: z.tuple([z.string(), z.string()]),
});

export function findEntryPair(chart: Chart, labels: [string, string]): [ChartEntry, ChartEntry] {
  return [findEntry(chart, labels[0]), findEntry(chart, labels[1])];
}

export function createChartFigure({ title, display, axisStep, entries }: Chart): FigureSource {
  if (display === 'tallyChart') return { type: 'tallyChart', rows: entries };
  if (display === 'barChart') return { type: 'barChart', title, axisStep, bars: entries };
  return {
    type: 'table',
    rows: [[title, 'Anzahl'], ...entries.map(({ label, value }) => [label, value])],
  };
}

/** Gives "Es sind 3 Hunde und 5 Katzen." */
export function describeEntries(entries: ChartEntry[]): string {
  return `Es sind ${formatList(entries.map(({ label, value }) => `${formatNumber(value)} ${label}`))}.`;
}

/** Creates an alternative route that asks for the value of one entry, out of two options. */
export function createChartTask(chart: Chart, entry: ChartEntry): TaskSource {
  const offset = entry.value % 2 === 0 ? chart.axisStep : -chart.axisStep;
  return {
    format: 'singleChoice',
    prompt: `Schau nur auf die ${entry.label}. Welche Zahl passt?`,
    figure: createChartFigure(
      chart.display === 'barChart' ? chart : { ...chart, entries: [entry] },
    ),
    correct: entry.value,
    wrong: [entry.value + offset],
    help: [CHART_READING_HINTS[chart.display]],
    solution: [`Es sind **${formatNumber(entry.value)}** ${entry.label}.`],
  };
}
