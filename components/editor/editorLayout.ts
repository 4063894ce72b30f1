import { type Size, TOUCH_SIZE } from '@/constants/layout';

export const CONTROL_GAP = 5;
export const EDITOR_PADDING = 7;

/** The narrowest width of each control. A row shares out what is left over. */
export const MIN_CONTROL_WIDTHS = {
  title: 100,
  patternButton: 92,
  status: 118,
  compactStatus: TOUCH_SIZE,
  menu: TOUCH_SIZE,
  play: TOUCH_SIZE,
  tap: TOUCH_SIZE,
  bpm: 50,
  steps: 47,
  monitor: 47,
  group: 4 * TOUCH_SIZE,
  section: 2 * TOUCH_SIZE,
  slot: 8 * 42,
  random: 49,
  clear: TOUCH_SIZE,
  undo: TOUCH_SIZE,
  redo: TOUCH_SIZE,
  rest: TOUCH_SIZE,
  tie: TOUCH_SIZE,
  advance: 52,
  send: 50,
  spacer: 0,
} as const;

export type ControlName = keyof typeof MIN_CONTROL_WIDTHS;

/** The controls that can move into the menu, in the order in which they give way. */
const MOVABLE_CONTROLS = ['clear', 'tap', 'monitor', 'random', 'redo', 'advance', 'tie'] as const;
export type MovableControl = (typeof MOVABLE_CONTROLS)[number];

const TRANSPORT: ControlName[] = ['play', 'tap', 'bpm', 'steps', 'monitor'];
const ACTIONS: ControlName[] = ['undo', 'redo', 'rest', 'tie', 'advance', 'send'];
const HEADER: ControlName[] = ['title', 'status', 'menu'];
const SELECTORS: ControlName[] = ['group', 'section', 'slot'];

export interface EditorLayout {
  /** The rows above the roll. */
  readonly toolbarRows: readonly (readonly ControlName[])[];
  /** A row below the roll, or a column beside it. */
  readonly actions: readonly ControlName[];
  readonly areActionsBeside: boolean;
  /** The controls that did not fit. */
  readonly menuControls: readonly MovableControl[];
  readonly controlHeight: number;
}

function chooseToolbarRows({ width, height }: Size): ControlName[][] {
  const isLandscape = width > height;
  if (isLandscape && height < 560) {
    const status = width < 560 ? 'compactStatus' : 'status';
    return [[...TRANSPORT, 'patternButton', 'spacer', 'random', 'clear', status, 'menu']];
  }
  if (width >= 1200) return [HEADER, [...TRANSPORT, ...SELECTORS, 'random', 'clear']];
  if (width >= 640) return [HEADER, [...TRANSPORT, 'random', 'clear'], SELECTORS];
  if (width >= 356 && height >= 640) {
    return [HEADER, TRANSPORT, ['group', 'section', 'random', 'clear'], ['slot']];
  }
  return [
    ['patternButton', 'spacer', 'status', 'menu'],
    [...TRANSPORT, 'random', 'clear'],
  ];
}

/** Removes movable controls from `controls` until they fit into `length`. */
function fitControls(
  controls: ControlName[],
  length: number,
  getLength: (name: ControlName) => number,
): ControlName[] {
  let fitted = controls;
  for (const movable of MOVABLE_CONTROLS) {
    const usedLength = fitted.reduce((sum, name) => sum + getLength(name) + CONTROL_GAP, 0);
    if (usedLength - CONTROL_GAP <= length) break;
    fitted = fitted.filter((name) => name !== movable);
  }
  return fitted;
}

/** `size` is the editor's measured size, without safe-area insets. */
export function getEditorLayout(size: Size): EditorLayout {
  const { width, height } = size;
  const fitRow = (row: ControlName[]): ControlName[] =>
    fitControls(row, width - 2 * EDITOR_PADDING, (name) => MIN_CONTROL_WIDTHS[name]);

  const controlHeight = height >= 700 ? (width >= 640 ? 54 : 48) : TOUCH_SIZE;
  const toolbarRows = chooseToolbarRows(size).map(fitRow);
  const areActionsBeside = width > height;
  const rollHeight = height - toolbarRows.length * (controlHeight + CONTROL_GAP) - 2 * CONTROL_GAP;
  const actions = areActionsBeside
    ? fitControls(ACTIONS, rollHeight, () => TOUCH_SIZE)
    : fitRow(ACTIONS);

  const visibleControls = [...toolbarRows.flat(), ...actions];
  const menuControls = MOVABLE_CONTROLS.filter((name) => !visibleControls.includes(name));
  return { toolbarRows, actions, areActionsBeside, menuControls, controlHeight };
}
