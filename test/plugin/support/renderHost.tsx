import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { FakeHost } from '@/dev/host/FakeHost';
import { HostWindow } from '@/dev/host/TestHost';
import type { Bank } from '@/domain/bank';
import { createTestServices } from '@/test/support/createTestServices';
import { advanceTime, layOutRoots } from '@/test/support/renderApp';

export const HOST_VIEW_SIZE = { width: 844, height: 390 };

/** Opens the test host with two instances, after the app has saved `banks`. Turns on fake timers. */
export async function renderHost({ banks = [] as Bank[], size = HOST_VIEW_SIZE } = {}) {
  const appServices = createTestServices();
  await appServices.bankRepository.open();
  for (const bank of banks) await appServices.bankRepository.saveBank(bank);

  jest.useFakeTimers();
  const host = new FakeHost(appServices);
  render(<HostWindow host={host} />);
  await layOutRoots(size);
  return { host, appServices };
}

export function getInstance(instanceNumber = 1) {
  return within(screen.getByTestId(`instance-${instanceNumber}`));
}

/** Presses the buttons of the first instance that have the accessibility labels `names`, in order. */
export async function pressInInstance(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(getInstance().getByRole('button', { name }));
    await advanceTime(300);
  }
}

/** Enters `pitch` at the cursor through the piano key's accessibility action. */
export async function enterNote(pitch: number, instanceNumber = 1) {
  fireEvent(getInstance(instanceNumber).getByTestId(`piano-key-${pitch}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime();
}

export function expectFirstStep(noteName: string, instanceNumber = 1) {
  expect(getInstance(instanceNumber).getByTestId('step-1')).toHaveAccessibleName(
    `Step 1, ${noteName}`,
  );
}
