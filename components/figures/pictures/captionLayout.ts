import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import {
  createCenteredBox,
  getCenter,
  getOverlapArea,
  insetBox,
  type Box,
  type Point,
  type Size,
} from '../canvas/geometry';
import { estimateTextWidth } from '../canvas/textMetrics';

export const CAPTION_FONT_SIZE = 15;
const CAPTION_HEIGHT = 23;
const CAPTION_PADDING = 6;
const ANCHOR_SIZE = 10;
const LEADER_LENGTHS = [8, 18, 32, 48];
const DIRECTIONS = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
] as const;

/** Per square unit that a caption covers, and per unit of its distance from the anchor. */
const COSTS = { obstacle: 100, otherRegion: 1, distance: 14 };

interface Caption {
  text: string;
  anchor: Point;
  /** A caption on one of these could be read as that region's name. */
  otherRegionBoxes: readonly Box[];
}

function listCandidateBoxes({ text, anchor }: Caption, canvasSize: Size): Box[] {
  const width = Math.min(
    canvasSize.width - 2,
    estimateTextWidth(text, CAPTION_FONT_SIZE) + 2 * CAPTION_PADDING,
  );
  const height = CAPTION_HEIGHT;
  return LEADER_LENGTHS.flatMap((length) =>
    DIRECTIONS.map(([directionX, directionY]) => ({
      x: clamp(
        anchor.x + directionX * (length + width / 2) - width / 2,
        1,
        canvasSize.width - width - 1,
      ),
      y: clamp(
        anchor.y + directionY * (length + height / 2) - height / 2,
        1,
        canvasSize.height - height - 1,
      ),
      width,
      height,
    })),
  );
}

function getCost(
  box: Box,
  { anchor, otherRegionBoxes }: Caption,
  obstacles: readonly Box[],
): number {
  const center = getCenter(box);
  const getCoveredArea = (boxes: readonly Box[]): number =>
    sumBy(boxes, (other) => getOverlapArea(box, other));
  return (
    COSTS.obstacle * getCoveredArea(obstacles) +
    COSTS.otherRegion * getCoveredArea(otherRegionBoxes) +
    COSTS.distance * Math.hypot(center.x - anchor.x, center.y - anchor.y)
  );
}

/** Places each caption near its anchor, clear of anchors, other captions and other regions. */
export function layOutCaptions(
  captions: readonly Caption[],
  canvasSize: Size,
): (Caption & { box: Box })[] {
  const obstacles = captions.map(({ anchor }) => createCenteredBox(anchor, ANCHOR_SIZE));
  return captions.flatMap((caption) => {
    const box = minBy(listCandidateBoxes(caption, canvasSize), (candidate) =>
      getCost(candidate, caption, obstacles),
    );
    if (!box) return [];
    obstacles.push(insetBox(box, -2));
    return { ...caption, box };
  });
}
