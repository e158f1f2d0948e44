import { parseNotation } from '../content/notes';
import { COLOR_WHEEL_NAMES } from './artsFigures';
import type { Figure, FigureOf } from './figure';
import { COMPASS_POINTS } from './geometryFigures';

interface FigureRegion {
  /** Unique within the figure. A `tapImage` answer lists these ids. */
  id: string;
  /** What the region shows. Topic files may name regions by this value. */
  value: string;
}

function identifyByValue(values: readonly string[]): FigureRegion[] {
  return values.map((value) => ({ id: value, value }));
}

function identifyByPosition(values: readonly string[]): FigureRegion[] {
  return values.map((value, index) => ({ id: String(index + 1), value }));
}

function listChartNumbers(chart: FigureOf<'hundredChart'>): string[] {
  return Array.from({ length: chart.rowCount * chart.columnCount }, (_, index) =>
    String(
      chart.firstNumber + 10 * Math.floor(index / chart.columnCount) + (index % chart.columnCount),
    ),
  );
}

function listGridCoordinates(grid: FigureOf<'grid'>): string[] {
  return grid.rows.flatMap((row, rowIndex) =>
    [...row].map((_, columnIndex) => `${'ABCDEFGHIJKL'.charAt(columnIndex)}${rowIndex + 1}`),
  );
}

/** Lists the tap regions of `figure` in reading order; empty for figures that have none. */
export function listFigureRegions(figure: Figure): FigureRegion[] {
  switch (figure.type) {
    case 'scene':
      return identifyByPosition(figure.rows.flat().flatMap((cell) => cell?.label ?? []));
    case 'wordCards':
      return identifyByPosition(figure.words);
    case 'money':
      return identifyByPosition(figure.cents.map((cents) => `${cents} ct`));
    case 'shapes':
      return identifyByPosition(figure.shapes.map(({ shape }) => shape));
    case 'swatches':
      return identifyByPosition(figure.swatches.map(({ label }) => label));
    case 'staff':
    case 'toneShapes':
      return identifyByPosition(parseNotation(figure.notes).map((note) => note.pitch ?? note.kind));
    case 'diagram':
    case 'drawing':
      return identifyByValue(figure.regions?.map(({ label }) => label) ?? []);
    case 'numberLine':
      return identifyByValue(figure.markers?.map(({ label }) => label) ?? []);
    case 'barChart':
      return identifyByValue(figure.bars.map(({ label }) => label));
    case 'tallyChart':
      return identifyByValue(figure.rows.map(({ label }) => label));
    case 'hundredChart':
      return identifyByValue(listChartNumbers(figure));
    case 'grid':
      return identifyByValue(listGridCoordinates(figure));
    case 'compass':
      return identifyByValue(COMPASS_POINTS);
    case 'colorWheel':
      return identifyByValue(
        COLOR_WHEEL_NAMES.filter((_, index) => figure.segmentCount === 12 || index % 2 === 0),
      );
    default:
      return [];
  }
}
