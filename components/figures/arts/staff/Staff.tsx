import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../../canvas/FigureCanvas';
import { FigureText } from '../../canvas/FigureText';
import { ASKED_VALUE, joinSentences } from '../../descriptions';
import { useFigureOptions } from '../../FigureContext';
import type { FigureProps } from '../../types';
import { STEP_HEIGHT, TREBLE_CLEF } from './glyphs';
import { describeNote } from './noteDescriptions';
import { NoteSymbol } from './NoteSymbol';
import {
  CAPTION_FONT_SIZE,
  CLEF_WIDTH,
  layOutStaff,
  type StaffLayout,
  type StaffSystem,
} from './staffLayout';
import { listStemGroups } from './stems';
import { StemSymbols } from './StemSymbols';

const STAFF_LINE_STEPS = [-4, -2, 0, 2, 4];
const MAGNIFICATION = 1.5;

interface SystemProps extends Pick<FigureOf<'staff'>, 'timeSignature' | 'hasRepeatSign'> {
  system: StaffSystem;
  layout: StaffLayout;
}

function System({
  system: { notes, top },
  layout,
  timeSignature,
  hasRepeatSign,
}: SystemProps): ReactElement {
  const { width, isPitched, middleLineY, dynamicY, captionY } = layout;
  const lineSteps = isPitched ? STAFF_LINE_STEPS : [0];
  const barLine = isPitched ? { y: -20, height: 40 } : { y: -14, height: 28 };

  return (
    <G transform={`translate(0 ${top + middleLineY})`} fill={FIGURE_COLORS.ink}>
      <Path
        d={lineSteps.map((step) => `M0 ${step * STEP_HEIGHT}H${width}`).join('')}
        stroke={FIGURE_COLORS.inkSoft}
        strokeWidth={0.9}
      />
      {isPitched && (
        <G transform="translate(19 0)">
          <Path
            d={TREBLE_CLEF.line}
            fill="none"
            stroke={FIGURE_COLORS.ink}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d={TREBLE_CLEF.fill} />
        </G>
      )}
      {timeSignature?.split('/').map((numeral, index) => (
        <FigureText
          key={index}
          x={(isPitched ? CLEF_WIDTH : 4) + 9}
          y={index === 0 ? -10 : 10}
          value={numeral}
          fontSize={25}
        />
      ))}
      {notes.map((note, index) => (
        <G key={index}>
          <NoteSymbol note={note} isOnRhythmLine={!isPitched} />
          {note.hasBarLineAfter && (
            <Rect
              x={index === notes.length - 1 ? width - 1.2 : note.slotX + note.slotWidth}
              width={1.2}
              {...barLine}
            />
          )}
          {note.dynamic && (
            <G transform={`translate(${note.x} ${dynamicY}) skewX(-14)`}>
              <FigureText x={0} y={0} value={note.dynamic} fontSize={17} />
            </G>
          )}
          <FigureText
            x={note.x}
            y={captionY}
            value={note.caption}
            fontSize={CAPTION_FONT_SIZE}
            color={note.caption === ASKED_VALUE ? FIGURE_COLORS.accent : FIGURE_COLORS.blueDark}
          />
        </G>
      ))}
      {listStemGroups(notes).map((group, index) => (
        <StemSymbols key={index} {...group} />
      ))}
      {hasRepeatSign && (
        <>
          <Circle cx={width - 13} cy={-STEP_HEIGHT} r={2} />
          <Circle cx={width - 13} cy={STEP_HEIGHT} r={2} />
          <Rect x={width - 8} width={1.2} {...barLine} />
          <Rect x={width - 4} width={4} {...barLine} />
        </>
      )}
    </G>
  );
}

export function Staff({ figure }: FigureProps<'staff'>): ReactElement {
  const { selection } = useFigureOptions();
  const layout = layOutStaff(figure, selection !== null);
  const { width, height, isPitched, systems, systemHeight } = layout;
  const regions = systems.flatMap(({ notes, top }) =>
    notes.map((note) => ({
      note,
      label: describeNote(note),
      box: { x: note.slotX, y: top, width: note.slotWidth, height: systemHeight },
    })),
  );
  const label = joinSentences(
    isPitched ? 'Notenzeile, die Linien sind von unten gezählt' : 'Rhythmuszeile',
    figure.timeSignature && `Am Anfang steht ${figure.timeSignature.replace('/', ' über ')}`,
    ...regions.flatMap((region) => [
      region.label,
      region.note.hasBarLineAfter && 'Senkrechter Strich',
    ]),
    figure.hasRepeatSign && 'Am Ende stehen zwei Punkte und ein Doppelstrich',
  );

  return (
    <FigureCanvas
      width={width}
      height={height}
      label={label}
      regions={regions}
      magnification={MAGNIFICATION}
      isTall={systems.length > 1}
    >
      {systems.map((system, index) => (
        <System
          key={index}
          system={system}
          layout={layout}
          timeSignature={index === 0 ? figure.timeSignature : undefined}
          hasRepeatSign={index === systems.length - 1 && figure.hasRepeatSign}
        />
      ))}
    </FigureCanvas>
  );
}
