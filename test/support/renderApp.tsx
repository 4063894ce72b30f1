import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Size } from '@/constants/layout';

import { createTestServices, type TestServices } from './createTestServices';

export const PHONE_SIZE = { width: 390, height: 760 };

/** Views that lay out from their measured size, outermost first. */
const MEASURED_VIEW_IDS = ['root-view', 'editor-view', 'piano-roll'];

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest has no layout engine: this reports `size` to the measured views of every mounted root. */
export async function layOutRoots(size: Size = PHONE_SIZE) {
  for (const testId of MEASURED_VIEW_IDS) {
    await advanceTime();
    for (const view of screen.queryAllByTestId(testId, { includeHiddenElements: true })) {
      act(() => view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...size } } }));
    }
  }
  await advanceTime();
}

/** Launches the whole app on the Editor tab. Turns on Jest's fake timers. */
export async function renderApp(
  services: TestServices = createTestServices(),
  size: Size = PHONE_SIZE,
) {
  // sql.js loads its WebAssembly on real timers.
  await services.bankRepository.database.open();
  jest.useFakeTimers();
  render(<App services={services} />);
  await layOutRoots(size);
  return services;
}

/** Presses the control that has the accessibility label `name`. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function openTab(name: 'Editor' | 'Device' | 'Bank' | 'Settings') {
  return press(name, 'tab');
}
