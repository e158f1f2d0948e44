import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import type { ShapeName } from '@/domain/figures/geometryFigures';
import { FIGURE_COLORS, NAMED_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { getCenter, insetBox, type Box } from '../canvas/geometry';
import { layOutGrid, STANDARD_WIDTH } from '../canvas/layout';
import { getShades } from '../canvas/shading';
import { ASKED_VALUE, COLOR_LABELS, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';
import { isPlaneShape, PLANE_SHAPE_PATHS } from './planeShapes';
import { Solid } from './Solid';

type Shape = FigureOf<'shapes'>['shapes'][number];

/** What a hand would feel. Tasks ask for the names, so these avoid them. */
const SHAPE_DESCRIPTIONS: Record<ShapeName, string> = {
  circle: 'Gleichmäßig runde Form',
  oval: 'Länglich runde Form',
  triangle: 'Form mit drei Seiten',
  rightTriangle: 'Form mit drei Seiten, von denen zwei senkrecht zueinander stehen',
  square: 'Form mit vier gleich langen Seiten und Ecken wie bei einem Heft',
  rectangle: 'Form mit zwei langen und zwei kurzen Seiten und Ecken wie bei einem Heft',
  rhombus: 'Form mit vier gleich langen Seiten und zwei spitzen Ecken',
  trapezoid: 'Form mit einer kurzen, einer langen und zwei schrägen Seiten',
  parallelogram: 'Schiefe Form mit zwei langen und zwei kurzen Seiten',
  pentagon: 'Form mit fünf Seiten',
  hexagon: 'Form mit sechs Seiten',
  star: 'Form mit fünf Zacken',
  heart: 'Form mit zwei Bögen und einer Spitze',
  cube: 'Körper aus lauter gleichen Quadraten',
  cuboid: 'Länglicher Körper aus Rechtecken',
  sphere: 'Körper, der überall rund ist',
  cylinder: 'Körper mit einem Kreis oben und einem Kreis unten',
  cone: 'Körper mit einem Kreis und einer Spitze',
  pyramid: 'Körper mit einem Quadrat, Dreiecken und einer Spitze',
  placeholder: 'Fragezeichen',
};

/** The size of the square for which the paths of shapes and solids are designed. */
const DESIGN_SIZE = 100;
const SMALL_SCALE = 0.55;

function describeShape({ shape, color, isSmall, rotationDegrees }: Shape): string {
  return [
    SHAPE_DESCRIPTIONS[shape],
    color && COLOR_LABELS[color],
    isSmall && 'klein',
    rotationDegrees && `um ${rotationDegrees} Grad gedreht`,
  ]
    .filter(Boolean)
    .join(', ');
}

function ShapeDrawing({
  shape,
  color,
  isSmall,
  rotationDegrees = 0,
  box,
}: Shape & { box: Box }): ReactElement {
  if (shape === 'placeholder')
    return (
      <FigureCell
        box={insetBox(box, box.width * 0.14)}
        value={ASKED_VALUE}
        fontSize={box.width * 0.5}
      />
    );
  const { x, y } = getCenter(box);
  const scale = (box.width / DESIGN_SIZE) * (isSmall ? SMALL_SCALE : 1);
  const shades = getShades(color ? NAMED_COLORS[color] : FIGURE_COLORS.blueMedium);
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) rotate(${rotationDegrees})`}>
      {isPlaneShape(shape) ? (
        <Path
          d={PLANE_SHAPE_PATHS[shape]}
          fill={shades.base}
          stroke={shades.edge}
          strokeWidth={2.2}
          strokeLinejoin="round"
        />
      ) : (
        <Solid name={shape} shades={shades} />
      )}
    </G>
  );
}

export function Shapes({ figure }: FigureProps<'shapes'>): ReactElement {
  const { shapes, columnCount = shapes.length } = figure;
  const cellSize = clamp(STANDARD_WIDTH / columnCount, 44, 116);
  const { cells, ...size } = layOutGrid(shapes, columnCount, { width: cellSize, height: cellSize });
  const regions = cells.map(({ item, box }) => ({ label: describeShape(item), box }));
  return (
    <FigureCanvas
      {...size}
      label={joinSentences(...regions.map(({ label }) => label))}
      regions={regions}
    >
      {cells.map(({ item, box }, index) => (
        <ShapeDrawing key={index} {...item} box={box} />
      ))}
    </FigureCanvas>
  );
}
