import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  computeRollGeometry,
  getCenter,
  getRowBox,
  getStepBox,
  type Point,
} from '@/components/piano-roll/geometry';
import { createBank, createClearedBankContent } from '@/domain/bank';
import type { StepFlag } from '@/domain/edits';
import type { KeyPress } from '@/domain/keyCommands';
import type { Pattern } from '@/domain/pattern';

import { createTestServices, type TestServices } from './createTestServices';
import { advanceTime, PHONE_SIZE, renderApp } from './renderApp';

/** Launches the app on a bank whose first pattern is `pattern`. */
export async function renderEditor(pattern: Pattern, overrides: Partial<TestServices> = {}) {
  const services = createTestServices(overrides);
  const content = createClearedBankContent();
  const patterns = content.patterns.with(0, pattern);
  await services.bankRepository.open();
  await services.bankRepository.saveBank(createBank('Set', 'user', { ...content, patterns }));
  await services.settingsStorage.setItem('settings.isKeyHintDismissed', 'true');
  return renderApp(services);
}

const geometry = computeRollGeometry(PHONE_SIZE);

/** Points on the roll. Step numbers are 1..16. */
export const rollPoints = {
  key: (pitch: number) => getCenter(geometry.keys[pitch].face),
  octave: (octave: number) => getCenter(geometry.octaveRows[octave + 1].box),
  header: (stepNumber: number) => getCenter(getStepBox(geometry, geometry.header, stepNumber - 1)),
  cell: (stepNumber: number, row: number) =>
    getCenter(getStepBox(geometry, getRowBox(geometry, row), stepNumber - 1)),
  flag: (flag: StepFlag, stepNumber: number) =>
    getCenter(getStepBox(geometry, geometry.flagRows[flag], stepNumber - 1)),
};

/** The event types of react-native-gesture-handler, whose `fireGestureHandler` sends no touches. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export function fireTouch(type: keyof typeof TOUCH_EVENT_TYPES, point: Point, touchId = 0) {
  const touches = [{ id: touchId, ...point, absoluteX: point.x, absoluteY: point.y }];
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('piano-roll-gesture').handlerTag,
      eventType: TOUCH_EVENT_TYPES[type],
      state: State.ACTIVE,
      numberOfTouches: 1,
      changedTouches: touches,
      allTouches: touches,
    });
  });
}

/** Touches the roll at the first point, moves through the others and releases at the last. */
export async function touchRoll(start: Point, ...path: Point[]) {
  fireTouch('down', start);
  path.forEach((point) => fireTouch('move', point));
  fireTouch('up', path.at(-1) ?? start);
  await advanceTime();
}

export async function playKeys(...pitches: number[]) {
  for (const pitch of pitches) await touchRoll(rollPoints.key(pitch));
}

export async function typeKey(services: TestServices, code: string, modifiers?: Partial<KeyPress>) {
  act(() => services.keyboardInput.pressKey(code, modifiers));
  await advanceTime();
}

async function fireFieldGesture(testId: string, events?: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

type FieldName = 'BPM' | 'Steps';

export const tapField = (name: FieldName) => fireFieldGesture(`${name}-tap`);
export const holdField = (name: FieldName) => fireFieldGesture(`${name}-hold`);

/** `distance` is in points. Up is positive. */
export function dragField(name: FieldName, distance: number) {
  const events = [
    { state: State.BEGAN, translationY: 0 },
    { state: State.ACTIVE, translationY: 0 },
    { translationY: -distance / 2 },
    { translationY: -distance },
    { state: State.END, translationY: -distance },
  ];
  return fireFieldGesture(
    `${name}-drag`,
    events.map((event) => ({ ...event, translationX: 0 })),
  );
}

/** Finds an element also behind an open sheet or inside the roll's decorative drawing. */
export function queryElement(testId: string | RegExp) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

export function getFieldValue(name: FieldName) {
  return screen.getByLabelText(name, { includeHiddenElements: true }).props['aria-valuetext'];
}

/** Returns each step's accessibility label without its number, for example "E 2, accent". */
export function getStepTexts(stepCount = 16): string[] {
  return screen
    .getAllByTestId(/^step-\d+$/, { includeHiddenElements: true })
    .slice(0, stepCount)
    .map((step) => step.props['aria-label'].replace(/^Step \d+, /, ''));
}

function getSelectedNumber(testIdPattern: RegExp) {
  const elements = screen.getAllByTestId(testIdPattern, { includeHiddenElements: true });
  const selected = elements.find((element) => element.props['aria-selected'])!;
  return Number(testIdPattern.exec(selected.props.testID)![1]);
}

export const getCursorStepNumber = () => getSelectedNumber(/^step-(\d+)$/);
export const getSelectedOctave = () => getSelectedNumber(/^octave-row-(-?\d)$/);

/** Returns the SVG texts inside the drawing `testId`. */
export function getDrawnTexts(testId: string | RegExp): string[] {
  return queryElement(testId)!
    .findAll((node) => node.type === 'RNSVGTSpan')
    .map((node) => node.props.content);
}
