import type { Figure, FigureOf } from '@/domain/figures/figure';

import { loadDiagram } from '../source/diagrams';
import type { FigureSource } from '../source/exerciseSource';
import { parseItemShorthand } from './itemShorthand';
import { compileMarkup, getPlainText } from './text';

type SceneCell = FigureOf<'scene'>['rows'][number][number];

function compileShorthand(source: string): Figure {
  const { label, isLabelShown, picture, hex } = parseItemShorthand(source);
  if (hex) return { type: 'swatches', swatches: [{ label: getPlainText(label), hex }] };
  if (picture && !isLabelShown) return { type: 'picture', picture, label: getPlainText(label) };
  return { type: 'text', text: label, picture };
}

function compileSceneCell(source: string | number | null): SceneCell {
  if (source === null) return null;
  const { label, isLabelShown, picture, hex } = parseItemShorthand(source);
  if (hex)
    throw new Error(`A scene cannot show the paint blob "${source}". Use a swatches figure.`);
  const text = getPlainText(label);
  return { label: text, picture, text: isLabelShown ? text : undefined };
}

function compileDiagram(
  source: Extract<FigureSource, { type: 'diagram' }>,
  contentDirectory: string,
): Figure {
  const diagram = loadDiagram(contentDirectory, source.picture);
  const knownLabels = diagram.regions.map(({ label }) => label);
  // A marker or caption is positioned by its region, so that region has to stay.
  const usedLabels = [
    source.regions ?? knownLabels,
    source.markedRegions ?? [],
    source.captionedRegions ?? [],
  ].flat();
  const unknownLabel = usedLabels.find((label) => !knownLabels.includes(label));
  if (unknownLabel !== undefined) {
    throw new Error(
      `Diagram "${source.picture}" has no region "${unknownLabel}". Use one of: ${knownLabels.join(', ')}.`,
    );
  }
  return {
    ...source,
    ...diagram,
    regions: diagram.regions.filter(({ label }) => usedLabels.includes(label)),
  };
}

export function compileFigure(source: FigureSource, contentDirectory: string): Figure {
  if (typeof source === 'string') return compileShorthand(source);
  switch (source.type) {
    case 'scene':
      return { ...source, rows: source.rows.map((row) => row.map(compileSceneCell)) };
    case 'diagram':
      return compileDiagram(source, contentDirectory);
    case 'text':
      return { ...source, text: compileMarkup(source.text) };
    default:
      return source;
  }
}
