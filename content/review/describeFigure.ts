import type { Figure } from '@/domain/figures/figure';

/** A longer drawing is better judged on its contact sheet. */
const MAX_SVG_LENGTH = 500;

/** Writes a picture with its label in the item shorthand of topic files. */
export function describePicture({
  label,
  text,
  picture,
}: {
  label: string;
  text?: string;
  picture?: string;
}): string {
  return `${text ?? `(${label})`}${picture ? ` @${picture}` : ''}`;
}

function describeFields(fields: object): string {
  return JSON.stringify(fields)
    .slice(1, -1)
    .replace(/"(\w+)":/g, '$1:');
}

function describeContent(figure: Figure): string {
  switch (figure.type) {
    case 'picture':
      return describePicture(figure);
    case 'scene': {
      const rows = figure.rows.map((row) =>
        row.map((cell) => (cell ? describePicture(cell) : '-')).join(', '),
      );
      return `${figure.backdrop}: ${rows.join(' / ')}`;
    }
    case 'diagram':
    case 'drawing': {
      const { label, markedRegions, captionedRegions } = figure;
      const svg =
        figure.type === 'drawing' && figure.svg.length <= MAX_SVG_LENGTH
          ? figure.svg.replaceAll('"', "'")
          : undefined;
      return describeFields({ label, markedRegions, captionedRegions, svg });
    }
    default:
      return describeFields({ ...figure, type: undefined });
  }
}

export function describeFigure(figure: Figure): string {
  return `{${figure.type} ${describeContent(figure)}}`;
}
