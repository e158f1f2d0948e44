import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { ACCIDENTALS, NOTE_HEADS, RESTS, STEP_HEIGHT } from './glyphs';
import type { PlacedNote } from './staffLayout';
import { listLedgerSteps } from './stems';

const OPEN_HEADS: Record<number, string> = { 1: NOTE_HEADS.whole, 2: NOTE_HEADS.half };

interface NoteSymbolProps {
  note: PlacedNote;
  isOnRhythmLine: boolean;
}

/** A rest, or a note head with its ledger lines and accidental. */
export function NoteSymbol({ note, isOnRhythmLine }: NoteSymbolProps): ReactElement {
  const { kind, denominator, step, accidental, isDotted, x } = note;
  // A whole rest hangs from the fourth line, or from the only line that there is.
  const isHangingFromRhythmLine = isOnRhythmLine && kind === 'rest' && denominator === 1;
  const y = (isHangingFromRhythmLine ? 2 : -step) * STEP_HEIGHT;
  const paths =
    kind === 'rest' ? RESTS[denominator] : [OPEN_HEADS[denominator] ?? NOTE_HEADS.filled];
  return (
    <G transform={`translate(${x} ${y})`}>
      {listLedgerSteps(step).map((ledgerStep) => (
        <Path
          key={ledgerStep}
          d={`M-10.5 ${(step - ledgerStep) * STEP_HEIGHT}h21`}
          stroke={FIGURE_COLORS.ink}
          strokeWidth={1.1}
        />
      ))}
      {paths?.map((path) => (
        <Path key={path} d={path} fillRule="evenodd" />
      ))}
      {isDotted && <Circle cx={12} cy={step % 2 === 0 ? -STEP_HEIGHT : 0} r={2} />}
      {accidental && (
        <G transform="translate(-16 0)">
          <Path d={ACCIDENTALS[accidental].line} stroke={FIGURE_COLORS.ink} strokeWidth={1.1} />
          <Path d={ACCIDENTALS[accidental].fill} />
        </G>
      )}
    </G>
  );
}
