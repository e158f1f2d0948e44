import { clamp } from 'es-toolkit/math/clamp';

import { estimateTextWidth, splitWords } from '@/components/figures/canvas/textMetrics';
import type { Item } from '@/domain/content/exercise';
import type { Figure } from '@/domain/figures/figure';
import { SIZES } from '@/theme/sizes';
import { getMaxFontScale, type TextVariant, TYPOGRAPHY } from '@/theme/typography';

import { getDisplayedText } from '../richTextSpans';

/** Shared by all cards of a group, so that none stands out. */
export interface CardLayout {
  /** A tile centres its content below its controls. A row has them side by side. */
  orientation: 'tile' | 'row';
  isPictureAboveText: boolean;
  /** True when controls in a tile's upper corners stay clear of its picture. */
  hasFreeCorners: boolean;
  /** True when a finger fits beside a tile's speaker, so that it needs no room below. */
  isWide: boolean;
  textVariant: TextVariant;
  fontSize: number;
  pictureSize: number;
}

export interface LayoutOptions {
  width: number;
  fontScale: number;
  maxPictureSize: number;
  /** The width that controls take from a row, such as a speaker button. */
  controlWidth?: number;
  /** The factor by which text may shrink for a lower layout. */
  textScale?: number;
}

export const CARD_BORDER_WIDTH = 2;
export const TILE_PADDING = 4;
export const ROW_PADDING = 10;

/** The width that a speaker takes from a row, whose padding it also covers. */
export const SPEAKER_WIDTH = 36;

const TILE_INSET = 2 * (TILE_PADDING + CARD_BORDER_WIDTH);
const ROW_INSET = 2 * (ROW_PADDING + CARD_BORDER_WIDTH);
const MIN_FIGURE_WIDTHS = { symbol: 56, regular: 116, wide: 200 };
const MAX_NARROW_NOTE_COUNT = 3;
const MIN_PICTURE_SIZE = 48;
const ROW_PICTURE_SIZE = 52;
const CORNER_WIDTH = 38;
const MIN_WIDE_TILE_WIDTH = SIZES.touchTarget + SIZES.control;
const MIN_TEXT_SCALE = 0.7;
const MAX_SYMBOL_SCALE = 1.35;
const LARGE_VARIANTS = ['numeral', 'prompt'] as const;
const MAX_LARGE_TEXT_LENGTHS = { numeral: 7, prompt: 14 };

function listTexts(items: Item[], fontScale: number): string[] {
  return items.flatMap(({ text }) => (text === undefined ? [] : getDisplayedText(text, fontScale)));
}

/** Estimates the width of the widest of `texts` on screen. */
export function getMaxTextWidth(texts: string[], variant: TextVariant, fontScale: number): number {
  const fontSize = TYPOGRAPHY[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
  return Math.max(0, ...texts.map((text) => estimateTextWidth(text, fontSize)));
}

export function hasVisual({ picture, figure, text }: Item): boolean {
  return picture !== undefined || figure !== undefined || text === undefined;
}

function getMinFigureWidth(figure: Figure): number {
  const { symbol, regular, wide } = MIN_FIGURE_WIDTHS;
  switch (figure.type) {
    case 'picture':
      return symbol;
    case 'swatches':
      return figure.swatches.length === 1 ? symbol : regular;
    case 'shapes':
      return figure.shapes.length === 1 ? symbol : regular;
    case 'dice':
      return figure.values.length === 1 ? symbol : regular;
    case 'staff':
      return figure.notes.split(' ').length > MAX_NARROW_NOTE_COUNT ? wide : regular;
    default:
      return regular;
  }
}

/** Returns the narrowest tile that shows each of `items` with whole words on about two lines. */
export function getMinTileWidth(items: Item[], fontScale: number): number {
  const texts = listTexts(items, fontScale);
  const contentWidth = Math.max(
    getMaxTextWidth(texts.flatMap(splitWords), 'exerciseBold', fontScale),
    getMaxTextWidth(texts, 'exerciseBold', fontScale) / (items.some(hasVisual) ? 2 : 1.3),
    ...items.map(({ figure }) => (figure ? getMinFigureWidth(figure) : 0)),
    items.some(hasVisual) ? MIN_PICTURE_SIZE : 0,
  );
  return Math.max(SIZES.touchTarget, contentWidth + TILE_INSET);
}

/** Chooses the largest text and picture that fit a card of `width` without breaking a word. */
export function createCardLayout(
  items: Item[],
  orientation: CardLayout['orientation'],
  { width, fontScale, maxPictureSize, controlWidth = 0, textScale = 1 }: LayoutOptions,
): CardLayout {
  const isTile = orientation === 'tile';
  const pictureSize = Math.min(maxPictureSize, isTile ? width - TILE_INSET : ROW_PICTURE_SIZE);
  const texts = listTexts(items, fontScale);
  const words = texts.flatMap(splitWords);
  const contentWidth = width - (isTile ? TILE_INSET : ROW_INSET + controlWidth);
  const widthBesidePicture = contentWidth - (items.some(hasVisual) ? pictureSize + ROW_PADDING : 0);
  const isPictureAboveText =
    isTile || getMaxTextWidth(words, 'exerciseBold', fontScale) > widthBesidePicture;
  const textWidth = isPictureAboveText ? contentWidth : widthBesidePicture;
  const isSmallCaption = textScale < 1 && items.some(hasVisual);
  const textVariant =
    LARGE_VARIANTS.find(
      (variant) =>
        !isSmallCaption &&
        texts.every(({ length }) => length <= MAX_LARGE_TEXT_LENGTHS[variant]) &&
        getMaxTextWidth(texts, variant, fontScale) <= textWidth,
    ) ?? 'exerciseBold';
  const wordWidth = getMaxTextWidth(words, textVariant, fontScale);
  // A number, letter or sign that stands alone grows into the room of a picture.
  const isSymbol = isTile && !items.some(hasVisual) && texts.every(({ length }) => length <= 3);
  const maxTextScale = isSymbol ? clamp(maxPictureSize / SIZES.control, 1, MAX_SYMBOL_SCALE) : 1;
  const fittingScale = clamp(textWidth / wordWidth, MIN_TEXT_SCALE / fontScale, maxTextScale);
  const fontSize = Math.floor(TYPOGRAPHY[textVariant].fontSize * fittingScale);
  const hasFreeCorners =
    items.every(({ picture }) => picture !== undefined) && width >= pictureSize + 2 * CORNER_WIDTH;
  const isWide = width >= MIN_WIDE_TILE_WIDTH;
  return {
    orientation,
    isPictureAboveText,
    hasFreeCorners,
    isWide,
    textVariant,
    fontSize,
    pictureSize,
  };
}

/** Uses a tile, or a row where controls fit beside a short text and so add no height. */
export function createLowCardLayout(items: Item[], options: LayoutOptions): CardLayout {
  const { width, fontScale, controlWidth = 0, textScale = 1 } = options;
  const isRow =
    controlWidth > 0 &&
    !items.some(hasVisual) &&
    getMinTileWidth(items, fontScale * textScale) + controlWidth + ROW_PADDING <= width;
  return createCardLayout(items, isRow ? 'row' : 'tile', options);
}
