import { z } from 'zod';

import * as arts from './artsFigures';
import * as geometry from './geometryFigures';
import * as language from './languageFigures';
import * as measures from './measureFigures';
import * as numbers from './numberFigures';
import * as pictures from './pictureFigures';

/** Figures that topic files write exactly as packs store them. */
export const PARAMETRIC_FIGURE_SCHEMAS = [
  pictures.pictureSchema,
  pictures.drawingSchema,
  numbers.pictureGroupsSchema,
  numbers.tenFrameSchema,
  numbers.numberLineSchema,
  numbers.hundredChartSchema,
  numbers.baseTenBlocksSchema,
  numbers.placeValueTableSchema,
  numbers.numberWallSchema,
  numbers.numberHouseSchema,
  numbers.dotArraySchema,
  numbers.diceSchema,
  numbers.columnArithmeticSchema,
  measures.clockSchema,
  measures.moneySchema,
  measures.rulerSchema,
  measures.measuringJugSchema,
  measures.fractionSchema,
  measures.spinnerSchema,
  measures.barChartSchema,
  measures.tallyChartSchema,
  measures.tableSchema,
  geometry.shapesSchema,
  geometry.gridSchema,
  geometry.cubeBuildingSchema,
  geometry.compassSchema,
  language.textSchema,
  language.wordCardsSchema,
  language.syllableArcsSchema,
  arts.staffSchema,
  arts.toneShapesSchema,
  arts.colorWheelSchema,
  arts.swatchesSchema,
] as const;

export const figureSchema = z.discriminatedUnion('type', [
  pictures.sceneSchema,
  pictures.diagramSchema,
  ...PARAMETRIC_FIGURE_SCHEMAS,
]);

export type Figure = z.infer<typeof figureSchema>;
export type FigureType = Figure['type'];
export type FigureOf<Type extends FigureType> = Extract<Figure, { type: Type }>;
