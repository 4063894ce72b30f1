import { act, screen } from '@testing-library/react-native';

import { createClearedPattern } from '@/domain/pattern';
import { encodeSqsFile } from '@/formats/bankFile';
import { encodeMidiFile } from '@/formats/midiFile';

import { advanceTime, openTab, press } from '../support/renderApp';
import { createTd3WithBank, LIVE_BANK, renderBankScreen } from '../support/renderBankScreen';

/** Differs from `LIVE_BANK` in I-A-1. */
const DEVICE_BANK = { ...LIVE_BANK, patterns: LIVE_BANK.patterns.with(0, createClearedPattern(0)) };

async function renderConnected(readDelayMs = 0) {
  const td3 = createTd3WithBank(DEVICE_BANK, readDelayMs);
  const app = await renderBankScreen([LIVE_BANK], { td3 });
  await advanceTime(1);
  return { ...app, td3 };
}

test('while connected, an export reads the device and is named after it', async () => {
  const { fileExchange } = await renderConnected();
  expect(screen.getByText('Export source: Device')).toBeOnTheScreen();

  await press('Export .sqs');

  expect(fileExchange.sharedFiles).toMatchObject([
    {
      name: expect.stringMatching(/^TD-3 \d{4}-\d\d-\d\d .*\.sqs$/),
      bytes: encodeSqsFile(DEVICE_BANK),
    },
  ]);
});

test('one tap on the label switches to the saved bank', async () => {
  const { fileExchange } = await renderConnected();

  await press(/^Export source: Device/);
  await press('Export .sqs');

  expect(screen.getByText('Export source: Saved bank')).toBeOnTheScreen();
  expect(fileExchange.sharedFiles).toMatchObject([
    { name: 'Live.sqs', bytes: encodeSqsFile(LIVE_BANK) },
  ]);
});

test('the screen says which patterns differ from the device', async () => {
  await renderConnected();

  expect(screen.getByText('Device differs in 1 pattern')).toBeOnTheScreen();
  expect(screen.getByLabelText(/differs from the device$/)).toHaveAccessibleName(/^Pattern I-A-1,/);
});

test('after Send bank the screen says that the two match', async () => {
  await renderConnected();

  await press('Bank actions');
  await press('Send bank to device');
  await press(/^Send 1 pattern/);
  await advanceTime(1);

  expect(screen.getByText('Device and saved bank match')).toBeOnTheScreen();
});

test('Resume after a failed Send bank is not blocked by the comparison', async () => {
  const { td3 } = await renderConnected();
  await press('Bank actions');
  await press('Send bank to device');
  td3.setReplyLimit(1);
  await press(/^Send 1 pattern/);
  await advanceTime(7000);
  td3.setReplyLimit(null);

  await press('Resume');
  await advanceTime(1000);

  expect(screen.getByText('Device and saved bank match')).toBeOnTheScreen();
});

test('leaving the tab ends the comparison, which would lock the editor', async () => {
  await renderConnected(100);
  expect(screen.getByText('Comparing with the device…')).toBeOnTheScreen();

  await openTab('Editor');
  await advanceTime(200);

  expect(screen.getByTestId('device-status')).toHaveTextContent(/Connected/);
});

test('unplugging the device switches the source to the saved bank', async () => {
  const { midiPort, td3 } = await renderConnected();

  act(() => midiPort.detachDevice(td3));
  await advanceTime(1000);

  expect(screen.getByText('Export source: Saved bank')).toBeOnTheScreen();
});

test('a failed device read exports nothing and offers the saved bank', async () => {
  const { fileExchange, td3 } = await renderConnected();
  td3.setReplyLimit(10);

  await press('Export .sqs');
  await advanceTime(7000);
  expect(screen.getByText('Device did not answer. Nothing was changed.')).toBeOnTheScreen();
  expect(fileExchange.sharedFiles).toEqual([]);

  await press('Export saved bank');
  expect(fileExchange.sharedFiles).toMatchObject([{ name: 'Live.sqs' }]);
});

test('a cancelled device read exports nothing and offers nothing', async () => {
  const { fileExchange } = await renderConnected(10);
  await advanceTime(1000);

  await press('Export .sqs');
  await press('Cancel transfer');
  await advanceTime(1000);

  expect(fileExchange.sharedFiles).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Export saved bank' })).toBeNull();
});

test('a device pattern that the saved bank also holds is exported at its tempo', async () => {
  const { fileExchange } = await renderConnected();

  await press(/^Pattern I-A-2,/);
  await press('Export pattern as .mid');

  expect(fileExchange.sharedFiles[0].bytes).toEqual(encodeMidiFile(LIVE_BANK.patterns[1]));
});

describe('the editor’s menu', () => {
  async function exportOpenPattern() {
    await openTab('Editor');
    await press('Menu');
    await press('Export pattern as .mid');
  }

  test('exports the pattern on screen at once while offline', async () => {
    const { fileExchange } = await renderBankScreen();

    await exportOpenPattern();

    expect(fileExchange.sharedFiles).toMatchObject([
      { name: 'Live I-A-1.mid', bytes: encodeMidiFile(LIVE_BANK.patterns[0]) },
    ]);
  });

  test.each([
    ['Saved bank', LIVE_BANK],
    ['Device', DEVICE_BANK],
  ])('asks for the source while connected: %s', async (sourceName, expectedBank) => {
    const { fileExchange } = await renderConnected();

    await exportOpenPattern();
    await press(sourceName);

    expect(fileExchange.sharedFiles).toMatchObject([
      { bytes: encodeMidiFile(expectedBank.patterns[0]) },
    ]);
  });
});

test('a device that identifies itself but returns no pattern is read only once', async () => {
  const td3 = createTd3WithBank(DEVICE_BANK, 200);
  let readCount = 0;
  td3.subscribeToInput((message) => {
    if (message[7] !== 0x77) return;
    readCount++;
    td3.injectFault('lostReply');
  });
  await renderBankScreen([LIVE_BANK], { td3 });

  for (let index = 0; index < 100; index++) await advanceTime(100);

  expect(readCount).toBe(1);
});
