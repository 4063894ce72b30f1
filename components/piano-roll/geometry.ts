import type { Size } from '@/constants/layout';
import { clamp } from '@/domain/clamp';
import type { StepFlag } from '@/domain/edits';
import { MAX_STEP_COUNT } from '@/domain/pattern';
import { isSharp, MAX_OCTAVE, OCTAVES, UPPER_C_PITCH } from '@/domain/pitch';

const ROW_COUNT = UPPER_C_PITCH + 1;
export const ROWS = Array.from({ length: ROW_COUNT }, (_, row) => row);
export const STEP_INDEXES = Array.from({ length: MAX_STEP_COUNT }, (_, index) => index);

const PADDING = 4;
const BLACK_KEY_WIDTH_RATIO = 0.66;
/** The +2 row holds a single note, so it is shorter than the other three. */
const TOP_OCTAVE_HEIGHT_RATIO = 0.13;
/** Fits the row's number, note name and count. */
const MIN_OCTAVE_ROW_HEIGHT = 48;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box extends Point, Size {}

export interface KeyGeometry {
  readonly pitch: number;
  readonly isBlack: boolean;
  /** The whole key. A white key extends behind its black neighbors. */
  readonly box: Box;
  /** The part of the key that lies on its own row. */
  readonly face: Box;
}

/** Every position in the piano roll, in points from its top left corner. */
export interface RollGeometry extends Size {
  readonly rowHeight: number;
  readonly columnWidth: number;
  /** The base size of the roll's labels. */
  readonly fontSize: number;
  readonly header: Box;
  readonly grid: Box;
  readonly flagRows: Record<StepFlag, Box>;
  readonly keyColumn: Box;
  /** Ordered by pitch. */
  readonly keys: readonly KeyGeometry[];
  /** Ordered by octave, from the bottom. */
  readonly octaveRows: readonly { readonly octave: number; readonly box: Box }[];
}

export function computeRollGeometry({ width, height }: Size): RollGeometry {
  const headerHeight = clamp(height * 0.062, 17, 36);
  const flagHeight = clamp(height * 0.066, 14, 44);
  // Holds the octave marks of notes on the bottom row.
  const flagGap = clamp(height * 0.014, 3, 9);
  const gridHeight = height - headerHeight - flagGap - 2 * flagHeight - PADDING;
  const rowHeight = gridHeight / ROW_COUNT;

  const vertical = { y: headerHeight, height: gridHeight };
  const octaveColumn = { ...vertical, x: PADDING, width: clamp(width * 0.072, 24, 52) };
  const keyColumn = {
    ...vertical,
    x: getRight(octaveColumn) + 3,
    width: clamp(width * 0.125, 42, 104),
  };
  const gridX = getRight(keyColumn) + 2;
  const grid = { ...vertical, x: gridX, width: width - gridX - PADDING };
  const columnWidth = grid.width / MAX_STEP_COUNT;
  const accentRow = { ...grid, y: getBottom(grid) + flagGap, height: flagHeight };

  return {
    width,
    height,
    rowHeight,
    columnWidth,
    fontSize: clamp(Math.min(rowHeight * 0.68, columnWidth * 0.58), 8, 15),
    header: { ...grid, y: 0, height: headerHeight },
    grid,
    flagRows: { accent: accentRow, slide: { ...accentRow, y: getBottom(accentRow) } },
    keyColumn,
    keys: ROWS.map((pitch) => computeKey(pitch, keyColumn, rowHeight)),
    octaveRows: OCTAVES.map((octave, index) => ({
      octave,
      box: computeOctaveRow(index, octave === MAX_OCTAVE, octaveColumn),
    })),
  };
}

function computeKey(pitch: number, keyColumn: Box, rowHeight: number): KeyGeometry {
  const row = {
    ...keyColumn,
    y: getBottom(keyColumn) - (pitch + 1) * rowHeight,
    height: rowHeight,
  };
  if (isSharp(pitch)) {
    const box = { ...row, width: row.width * BLACK_KEY_WIDTH_RATIO };
    return { pitch, isBlack: true, box, face: box };
  }
  // Two white keys meet in the middle of the black key between them.
  const overlapAbove = pitch < UPPER_C_PITCH && isSharp(pitch + 1) ? rowHeight / 2 : 0;
  const overlapBelow = pitch > 0 && isSharp(pitch - 1) ? rowHeight / 2 : 0;
  const box = { ...row, y: row.y - overlapAbove, height: rowHeight + overlapAbove + overlapBelow };
  return { pitch, isBlack: false, box, face: row };
}

function computeOctaveRow(index: number, isTopRow: boolean, column: Box): Box {
  const topHeight = clamp(
    column.height * TOP_OCTAVE_HEIGHT_RATIO,
    MIN_OCTAVE_ROW_HEIGHT,
    column.height / OCTAVES.length,
  );
  if (isTopRow) return { ...column, height: topHeight };
  const height = (column.height - topHeight) / (OCTAVES.length - 1);
  return { ...column, y: getBottom(column) - (index + 1) * height, height };
}

export function getRight(box: Box): number {
  return box.x + box.width;
}

export function getBottom(box: Box): number {
  return box.y + box.height;
}

export function getCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function insetBox(box: Box, insetX: number, insetY = insetX): Box {
  return {
    x: box.x + insetX,
    y: box.y + insetY,
    width: box.width - 2 * insetX,
    height: box.height - 2 * insetY,
  };
}

export function getRowBox({ grid, rowHeight }: RollGeometry, row: number): Box {
  return { ...grid, y: getBottom(grid) - (row + 1) * rowHeight, height: rowHeight };
}

/** Returns the part of `band` (the header, a grid row or a flag row) that lies in a step's column. */
export function getStepBox({ grid, columnWidth }: RollGeometry, band: Box, stepIndex: number): Box {
  return { ...band, x: grid.x + stepIndex * columnWidth, width: columnWidth };
}

/** Returns a step's whole column, from the header to the Slide row. */
export function getColumnBox(geometry: RollGeometry, stepIndex: number): Box {
  const band = { ...geometry.header, height: getBottom(geometry.flagRows.slide) };
  return getStepBox(geometry, band, stepIndex);
}

/** Returns the box of a note that lasts `length` steps. */
export function getNoteBox(
  geometry: RollGeometry,
  stepIndex: number,
  row: number,
  length = 1,
): Box {
  const cell = getStepBox(geometry, getRowBox(geometry, row), stepIndex);
  const insetY = clamp(geometry.rowHeight * 0.04, 0.5, 4);
  return insetBox({ ...cell, width: cell.width * length }, geometry.columnWidth * 0.04, insetY);
}

export function getCornerRadius({ width, height }: Size): number {
  return Math.min(Math.min(width, height) * 0.28, 9);
}
