import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { fireTouch, getStepTexts, playKeys, rollPoints } from '@/test/support/editorDriver';
import { advanceTime, layOutRoots, press, renderApp } from '@/test/support/renderApp';

test('a database that cannot be opened is left untouched, and Retry opens it', async () => {
  const services = createTestServices();
  services.bankRepository.injectFailure('open');
  await renderApp(services);
  expect(screen.getByText('Your banks could not be opened')).toBeOnTheScreen();
  expect(services.bankRepository.writeLog).toEqual([]);

  services.bankRepository.clearFailures();
  await press('Retry');
  await layOutRoots();

  expect(screen.getByText('Bank 1')).toBeOnTheScreen();
});

test('going to the background writes an edit whose retry is still pending', async () => {
  const { bankRepository } = await renderApp();
  bankRepository.injectFailure();
  await playKeys(4);
  bankRepository.clearFailures();

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTime();

  expect(bankRepository.writeLog.at(-1).method).toBe('savePattern');
});

test('a render error keeps the edits, and Retry shows them', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { keyboardInput } = await renderApp();
  await playKeys(4);
  await press('Menu');
  jest.spyOn(keyboardInput, 'subscribe').mockImplementationOnce(() => {
    throw new Error('Injected failure of subscribe');
  });

  await press('Close');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Retry');
  await layOutRoots();

  expect(getStepTexts(1)).toEqual(['E 2']);
});

test('closing the view ends a held Monitor note', async () => {
  const { audioVoice } = await renderApp();
  fireTouch('down', rollPoints.key(4));
  screen.unmount();
  expect(audioVoice.monitorCalls.at(-1)).toEqual({ type: 'noteOff' });
});
