import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { getBeatCount, parseNotation } from '@/domain/content/notes';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { getCenter } from '../canvas/geometry';
import { Panel } from '../canvas/Panel';
import { formatCell, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { layOutToneShapes, type Dynamic, type ToneLayout } from './toneShapesLayout';

const THICKNESS_LABELS: Record<Dynamic, string> = {
  pp: 'Sehr dünner',
  p: 'Dünner',
  mf: 'Mitteldicker',
  f: 'Dicker',
  ff: 'Sehr dicker',
};

function describeHeight(tone: ToneLayout, previousTone: ToneLayout | undefined): string {
  const { y } = getCenter(tone.shapeBox);
  if (!previousTone) return y < getCenter(tone.box).y ? 'oben' : 'unten';
  const rise = Math.round(getCenter(previousTone.shapeBox).y - y);
  if (rise === 0) return 'auf gleicher Höhe';
  return rise > 0 ? 'weiter oben' : 'weiter unten';
}

function describeTone(tone: ToneLayout, earlierTones: ToneLayout[]): string {
  if (tone.note.kind === 'rest') return 'Lücke';
  const shape = `${THICKNESS_LABELS[tone.dynamic]} Strich, Länge ${formatCell(getBeatCount(tone.note))}`;
  const previousTone = earlierTones.findLast(({ note }) => note.kind === 'pitch');
  return tone.note.kind === 'beat' ? shape : `${shape}, ${describeHeight(tone, previousTone)}`;
}

export function ToneShapes({ figure }: FigureProps<'toneShapes'>): ReactElement {
  const { selection } = useFigureOptions();
  const { tones, ...size } = layOutToneShapes(parseNotation(figure.notes), selection !== null);
  const regions = tones.map((tone, index) => ({
    box: tone.box,
    label: describeTone(tone, tones.slice(0, index)),
  }));
  return (
    <FigureCanvas
      {...size}
      label={joinSentences('Klangbild', ...regions.map(({ label }) => label))}
      regions={regions}
    >
      {!selection && <Panel {...size} />}
      {tones.map(
        ({ note, shapeBox }, index) =>
          note.kind !== 'rest' && (
            <Rect
              key={index}
              {...shapeBox}
              rx={Math.min(shapeBox.width, shapeBox.height) / 2}
              fill={FIGURE_COLORS.violet}
            />
          ),
      )}
    </FigureCanvas>
  );
}
