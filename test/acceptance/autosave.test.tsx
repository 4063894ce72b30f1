import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices, type TestServices } from '../support/createTestServices';
import { advanceTime, openTab, press, renderApp } from '../support/renderApp';
import { createTestBank } from '../support/sampleBanks';

/** Enters the note E on step 1. Its write is still pending on return. */
function typeNote({ keyboardInput }: TestServices) {
  act(() => keyboardInput.pressKey('KeyE'));
}

/** Launches again on what was committed before the unmount, as after the app was killed. */
async function restartApp(services: TestServices) {
  const bankRepository = services.bankRepository.reopen();
  screen.unmount();
  await renderApp(createTestServices({ bankRepository }));
}

function expectTypedNote() {
  expect(screen.getByTestId('step-1')).toHaveAccessibleName(/^Step 1, E 2/);
}

test('the app reopens on the same bank and pattern, with its edit', async () => {
  const services = createTestServices();
  await services.bankRepository.saveBank(createTestBank({ name: 'Warehouse set' }));
  await renderApp(services);
  await press(/^Group III/, 'radio');
  typeNote(services);
  await advanceTime();
  await services.bankRepository.saveBank(createTestBank({ name: 'A newer bank' }));

  await restartApp(services);

  expect(screen.getByRole('radio', { name: /^Group III/ })).toBeChecked();
  expectTypedNote();
  await openTab('Bank');
  expect(screen.getByRole('heading', { name: 'Warehouse set' })).toBeOnTheScreen();
});

describe('a database error', () => {
  async function renderWithFailedWrite() {
    const services = await renderApp();
    services.bankRepository.injectFailure();
    typeNote(services);
    await advanceTime();
    return services;
  }

  test('shows a toast and keeps the note on screen', async () => {
    await renderWithFailedWrite();

    expect(screen.getByText('Could not save your changes')).toBeOnTheScreen();
    expectTypedNote();
  });

  test('is retried without any action of the user', async () => {
    const services = await renderWithFailedWrite();
    services.bankRepository.clearFailures();
    await advanceTime(1000);
    expect(screen.getByText('Your changes are saved')).toBeOnTheScreen();

    await restartApp(services);
    expectTypedNote();
  });

  test('is retried at once by Retry', async () => {
    const services = await renderWithFailedWrite();
    services.bankRepository.clearFailures();
    await press('Retry');

    await restartApp(services);
    expectTypedNote();
  });

  test('is retried at once when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener);
    addEventListener.mockClear();
    const services = await renderWithFailedWrite();
    services.bankRepository.clearFailures();
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
    await advanceTime();

    await restartApp(services);
    expectTypedNote();
  });
});
