import type { FigureOf } from '@/domain/figures/figure';

const SKY_PICTURE_PATTERN = /(^|-)(sun|cloud|moon|star|rainbow|kite|balloon|airplane)(-|$)/;

/** Returns the first row with a picture that stands on the ground, or else the last row. */
export function findGroundRowIndex(rows: FigureOf<'scene'>['rows']): number {
  const rowIndex = rows.findIndex((row) =>
    row.some((cell) => cell?.picture !== undefined && !SKY_PICTURE_PATTERN.test(cell.picture)),
  );
  return rowIndex === -1 ? rows.length - 1 : rowIndex;
}
