import { clamp } from '@/domain/clamp';
import { MAX_STEP_COUNT } from '@/domain/pattern';
import { MIN_OCTAVE } from '@/domain/pitch';

import { type Box, getBottom, getRight, type Point, type RollGeometry } from './geometry';

export type RollArea = 'octaveRows' | 'keys' | 'header' | 'grid' | 'accent' | 'slide';

/** How far a finger can drift off the keys or the grid before its release cancels. */
const DRIFT_TOLERANCE = 10;

function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= getRight(box) && y >= box.y && y <= getBottom(box);
}

export function findArea(
  { grid, keyColumn, flagRows }: RollGeometry,
  point: Point,
): RollArea | null {
  if (point.x < grid.x) {
    if (point.y < grid.y || point.y > getBottom(grid)) return null;
    return point.x < keyColumn.x - 1 ? 'octaveRows' : 'keys';
  }
  if (point.y < grid.y) return 'header';
  if (point.y < getBottom(grid)) return 'grid';
  return point.y < flagRows.slide.y ? 'accent' : 'slide';
}

/** Returns the pitch of the key at `point`, or null outside the column. */
export function findKey({ keyColumn, keys }: RollGeometry, point: Point): number | null {
  const x = clamp(point.x, keyColumn.x + 1, getRight(keyColumn) - 1);
  const y = clamp(point.y, keyColumn.y + 1, getBottom(keyColumn) - 1);
  if (Math.hypot(point.x - x, point.y - y) > DRIFT_TOLERANCE) return null;
  const touchedKeys = keys.filter((key) => containsPoint(key.box, { x, y }));
  return (touchedKeys.find((key) => key.isBlack) ?? touchedKeys.at(0))?.pitch ?? null;
}

/** Returns the octave of the row nearest to `point`. */
export function findOctave({ octaveRows }: RollGeometry, point: Point): number {
  return octaveRows.findLast(({ box }) => point.y <= getBottom(box))?.octave ?? MIN_OCTAVE;
}

/** Returns the step of the column nearest to `point`. */
export function findStepIndex({ grid, columnWidth }: RollGeometry, point: Point): number {
  return clamp(Math.floor((point.x - grid.x) / columnWidth), 0, MAX_STEP_COUNT - 1);
}

/** Returns the row at `point`: above 12 past the grid's top, and below 0 past its bottom. */
export function findRow({ grid, rowHeight }: RollGeometry, point: Point): number {
  return Math.floor((getBottom(grid) - point.y) / rowHeight);
}

export function isBesideGrid({ grid }: RollGeometry, point: Point): boolean {
  return point.x < grid.x - DRIFT_TOLERANCE || point.x > getRight(grid) + DRIFT_TOLERANCE;
}
