import type { ReactElement } from 'react';

import { FigureText } from './FigureText';
import { getCenter, type Box } from './geometry';
import { fitTextBlock, LINE_HEIGHT } from './textMetrics';

interface FigureTextBlockProps {
  text: string;
  box: Box;
  maxFontSize: number;
}

/** Centred SVG text that wraps and shrinks to fit `box`. */
export function FigureTextBlock({ text, box, maxFontSize }: FigureTextBlockProps): ReactElement {
  const { lines, fontSize } = fitTextBlock(text, box, maxFontSize);
  const { x, y } = getCenter(box);
  return (
    <>
      {lines.map((line, index) => (
        <FigureText
          key={index}
          x={x}
          y={y + (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT}
          value={line}
          fontSize={fontSize}
        />
      ))}
    </>
  );
}
