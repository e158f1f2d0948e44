import { difference } from 'es-toolkit';

import type { Figure } from '@/domain/figures/figure';
import { listFigureRegions } from '@/domain/figures/regions';

import { listFigures } from '../../build/exerciseAssets';
import { defineTaskRule } from '../rule';

function listUnknownLabels(figure: Figure): string[] {
  if (figure.type !== 'drawing') return [];
  const usedLabels = [...(figure.markedRegions ?? []), ...(figure.captionedRegions ?? [])];
  return difference(
    usedLabels,
    listFigureRegions(figure).map(({ id }) => id),
  );
}

export const tapRegions = defineTaskRule('tap-regions', ({ exercise }) => {
  const messages = listFigures(exercise)
    .flatMap(listUnknownLabels)
    .map((label) => `The drawing has no region "${label}". Add it to regions.`);
  if (exercise.format !== 'tapImage') return messages;
  const regionIds = listFigureRegions(exercise.figure).map(({ id }) => id);
  if (new Set(regionIds).size < regionIds.length)
    messages.push('Two regions have the same label. Give each its own.');
  else if (exercise.answer.length === regionIds.length)
    messages.push('Every region is part of the key. Add one that is not.');
  return messages;
});
