import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { joinSentences } from '../descriptions';
import type { FigureProps } from '../types';
import { AnnotatedPicture } from './AnnotatedPicture';

/** A weight on a custom font makes Android fall back to the system font. */
const FONT_ATTRIBUTE_PATTERN = /\sfont-(?:family|weight)=(?:"[^"]*"|'[^']*')/g;

const TEXT_CONTENT_PATTERN = />\s*([^<>\s][^<>]*)</g;

export function Drawing({ figure }: FigureProps<'drawing'>): ReactElement {
  const elements = figure.svg.replace(FONT_ATTRIBUTE_PATTERN, '');
  const texts = [...elements.matchAll(TEXT_CONTENT_PATTERN)].map(([, text]) => text);
  const label = joinSentences(
    figure.label,
    texts.length > 0 && `Im Bild steht: ${texts.join(', ')}`,
  );
  const group = `<g font-family="${FONT_FAMILIES.andika.bold}" fill="${FIGURE_COLORS.ink}">${elements}</g>`;
  return (
    <AnnotatedPicture
      figure={{ ...figure, label }}
      xml={`<svg viewBox="0 0 ${figure.width} ${figure.height}">${group}</svg>`}
    />
  );
}
