import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { COIN_COLORS } from '@/theme/figureColors';

import { FigureText } from '../canvas/FigureText';
import { getCenter, getPolarPoint, type Box } from '../canvas/geometry';
import type { CoinDesign } from './denominations';

export function Coin({ design, box }: { design: CoinDesign; box: Box }): ReactElement {
  const { amount, unit, ringMetal, coreMetal, notchCount } = design;
  const { x, y } = getCenter(box);
  const radius = design.width / 2 - 1;
  const ring = COIN_COLORS[ringMetal];
  const isTwoTone = ringMetal !== coreMetal;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cy={1.5} r={radius + 0.75} fill={ring.rim} />
      <Circle r={radius} fill={ring.face} stroke={ring.rim} strokeWidth={1.5} />
      {isTwoTone && (
        <Circle
          r={radius * 0.72}
          fill={COIN_COLORS[coreMetal].face}
          stroke={ring.rim}
          strokeWidth={0.8}
        />
      )}
      {range(notchCount).map((index) => {
        const notch = getPolarPoint({ x: 0, y: 0 }, radius - 1, (360 * index) / notchCount);
        return <Circle key={index} cx={notch.x} cy={notch.y} r={1.7} fill={ring.rim} />;
      })}
      {isTwoTone ? (
        <FigureText x={0} y={0} value={`${amount} €`} fontSize={23} />
      ) : (
        <>
          <FigureText x={0} y={-radius * 0.25} value={amount} fontSize={radius * 0.4 + 12} />
          <FigureText x={0} y={radius * 0.47} value={unit} fontSize={radius * 0.15 + 8} />
        </>
      )}
    </G>
  );
}
