import { clamp, minBy, range } from 'es-toolkit';

import {
  areBoxesOverlapping,
  createCenteredBox,
  type Box,
  type Point,
  type Size,
} from '../canvas/geometry';
import { estimateTextWidth } from '../canvas/textMetrics';

export const CAPTION_FONT_SIZE = 15;
const CAPTION_HEIGHT = 23;

interface Caption {
  text: string;
  anchor: Point;
}

/** Places each caption just below its anchor, or as near as `obstacles` and other captions allow. */
export function layOutCaptions(
  captions: readonly Caption[],
  canvasSize: Size,
  obstacles: readonly Box[],
): (Caption & { box: Box })[] {
  const occupiedBoxes = [
    ...obstacles,
    ...captions.map(({ anchor }) => createCenteredBox(anchor, 10)),
  ];
  return captions.map((caption) => {
    const width = Math.min(
      canvasSize.width - 2,
      estimateTextWidth(caption.text, CAPTION_FONT_SIZE) / 0.9 + 4,
    );
    const x = clamp(caption.anchor.x - width / 2, 1, canvasSize.width - width - 1);
    const preferredBox = { x, y: caption.anchor.y + 9, width, height: CAPTION_HEIGHT };
    const freeBoxes = range(1, Math.ceil(canvasSize.height - CAPTION_HEIGHT), 2)
      .map((y) => ({ ...preferredBox, y }))
      .filter(
        (candidate) => !occupiedBoxes.some((occupied) => areBoxesOverlapping(candidate, occupied)),
      );
    const box = minBy(freeBoxes, ({ y }) => Math.abs(y - preferredBox.y)) ?? preferredBox;
    occupiedBoxes.push(box);
    return { ...caption, box };
  });
}
