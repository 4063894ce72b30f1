import { type Size, SPACING, TOUCH_SIZE, WIDE_LAYOUT_WIDTH } from '@/constants/layout';
import { PATTERN_COUNT, SLOTS_PER_SECTION } from '@/domain/pattern';

export const SECTION_COUNT = PATTERN_COUNT / SLOTS_PER_SECTION;
export const TILE_GAP = 6;
/** Between two groups, in addition to `TILE_GAP`, when each section is one row. */
export const GROUP_GAP = SPACING.md;
export const ROW_LABEL_WIDTH = 52;

const NARROW_COLUMN_COUNT = 4;
const NARROW_TILE_HEIGHT = 60;
/** For a wide view too short to fit tiles of the touch size, which scrolls. */
const SCROLLING_TILE_HEIGHT = TOUCH_SIZE + SPACING.sm;
const MAX_TILE_ASPECT_RATIO = 1.25;

export interface GridLayout {
  /** True if each section is one row of eight with its label beside it. */
  readonly hasOneRowPerSection: boolean;
  readonly tileWidth: number;
  readonly tileHeight: number;
}

function divideLength(length: number, partCount: number): number {
  return Math.floor((length - (partCount - 1) * TILE_GAP) / partCount);
}

/** On a wide view the tiles share the height, so that a tablet shows all 64 without scrolling. */
export function getGridLayout({ width, height }: Size): GridLayout {
  if (width + 2 * SPACING.lg < WIDE_LAYOUT_WIDTH) {
    return {
      hasOneRowPerSection: false,
      tileWidth: divideLength(width, NARROW_COLUMN_COUNT),
      tileHeight: NARROW_TILE_HEIGHT,
    };
  }
  const tileWidth = divideLength(width - ROW_LABEL_WIDTH, SLOTS_PER_SECTION);
  const fittingHeight = divideLength(height - (SECTION_COUNT / 2 - 1) * GROUP_GAP, SECTION_COUNT);
  const maxHeight = Math.floor(tileWidth * MAX_TILE_ASPECT_RATIO);
  return {
    hasOneRowPerSection: true,
    tileWidth,
    tileHeight:
      fittingHeight < TOUCH_SIZE ? SCROLLING_TILE_HEIGHT : Math.min(fittingHeight, maxHeight),
  };
}
