import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FLAG } from './glyphs';
import type { Stem, StemGroup } from './stems';

const BEAM_THICKNESS = 4.5;
const BEAM_SPACING = 7;
/** The share of the distance to its neighbour that the beam of a lone sixteenth covers. */
const PARTIAL_BEAM_RATIO = 0.35;

/** `direction` is 1 where further beams lie below the first, and -1 where they lie above it. */
function createBeamPath(
  stem: Stem,
  neighbors: Stem[],
  beamIndex: number,
  direction: number,
): string {
  const connectedStems = neighbors.filter(({ flagCount }) => flagCount > beamIndex);
  const isPartial = connectedStems.length === 0;
  const ratio = isPartial ? PARTIAL_BEAM_RATIO : 1;
  const target = isPartial ? neighbors[0] : connectedStems.find(({ x }) => x > stem.x);
  if (!target) return '';
  const width = (target.x - stem.x) * ratio;
  const rise = (target.tipY - stem.tipY) * ratio;
  return `M${stem.x} ${stem.tipY + direction * beamIndex * BEAM_SPACING}l${width} ${rise}v${direction * BEAM_THICKNESS}l${-width} ${-rise}z`;
}

/** The stems of a group, with flags on a single stem and beams between several. */
export function StemSymbols({ isUp, stems }: StemGroup): ReactElement {
  const direction = isUp ? 1 : -1;
  return (
    <>
      {stems.map((stem, stemIndex) => {
        const neighbors = stems.filter((_, index) => Math.abs(index - stemIndex) === 1);
        return (
          <G key={stem.x}>
            <Path
              d={`M${stem.x} ${stem.headY - direction * 1.5}V${stem.tipY}`}
              stroke={FIGURE_COLORS.ink}
              strokeWidth={1.3}
            />
            {range(stem.flagCount).map((index) =>
              neighbors.length > 0 ? (
                <Path key={index} d={createBeamPath(stem, neighbors, index, direction)} />
              ) : (
                <Path
                  key={index}
                  d={FLAG}
                  transform={`translate(${stem.x} ${stem.tipY + direction * index * BEAM_SPACING}) scale(1 ${direction * (stem.flagCount > 1 ? 0.75 : 1)})`}
                />
              ),
            )}
          </G>
        );
      })}
    </>
  );
}
