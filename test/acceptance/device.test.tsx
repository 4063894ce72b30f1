import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { FakeTd3, type FakeTd3Options } from '@/dev/fakes/FakeTd3';
import { createBank, createClearedBankContent, type BankContent } from '@/domain/bank';
import { createSampleBankContent } from '@/test/support/arbitraries';
import {
  createLoadedTd3,
  getBankBlocks,
  getDeviceBlocks,
  loadBackups,
  runAtWrite,
} from '@/test/support/createDeviceHarness';
import { createTestServices, type TestServices } from '@/test/support/createTestServices';
import { advanceTime, openTab, press, renderApp } from '@/test/support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const ORIGINAL = createSampleBankContent(1);
const WORKING_CONTENT = createSampleBankContent(2);

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

function expectStatus(text: string) {
  expect(screen.getByTestId('device-status')).toHaveAccessibleName(`Device status: ${text}`);
}

async function attachDevice({ midiPort }: TestServices, td3: FakeTd3) {
  act(() => midiPort.attachDevice(td3));
  await advanceTime(100);
}

async function detachDevice({ midiPort }: TestServices, td3: FakeTd3) {
  act(() => midiPort.detachDevice(td3));
  await advanceTime();
}

/** Opens the Device screen with a connected TD-3 and the working bank "Live set". */
async function renderDeviceScreen(
  td3Options?: Partial<FakeTd3Options>,
  content: BankContent = WORKING_CONTENT,
) {
  const services = createTestServices();
  await services.bankRepository.open();
  await services.bankRepository.saveBank(createBank('Live set', 'user', content));
  await renderApp(services);
  const td3 = createLoadedTd3(ORIGINAL, new FakeTd3(td3Options));
  await attachDevice(services, td3);
  await openTab('Device');
  return { ...services, td3 };
}

async function startBackup(name: string) {
  await press('Backup bank');
  fireEvent.changeText(screen.getByLabelText('Bank name'), name);
  await press('Back up');
}

describe('connection', () => {
  test('Acceptance check 8: attaching connects within 2 s, and detaching goes Offline', async () => {
    const services = await renderApp();
    const td3 = new FakeTd3({ readDelayMs: 4 });
    expectStatus('Offline');

    act(() => services.midiPort.attachDevice(td3));
    await advanceTime(2000);
    expectStatus('Connected');

    await detachDevice(services, td3);
    expectStatus('Offline');
  });

  test('shows the model, firmware, channel and ports', async () => {
    await renderDeviceScreen({ productName: 'TD-3-MO', firmware: '2.0.1', inputChannel: 2 });

    expect(screen.getByText('Firmware 2.0.1 · listens on channel 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'MIDI input, TD-3-MO' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'MIDI output, TD-3-MO' })).toBeOnTheScreen();
  });

  test('T10: lists two units of one name and connects the picked one', async () => {
    const services = await renderDeviceScreen();
    await attachDevice(services, new FakeTd3({ firmware: '1.2.6' }));
    await press('MIDI output, TD-3 (1)');
    await press('TD-3 (2)', 'radio');

    expect(screen.getByText(/^Firmware 1\.2\.6/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'MIDI input, TD-3 (2)' })).toBeOnTheScreen();
  });

  test('a channel mismatch is fixed with one tap', async () => {
    const { audioVoice } = await renderDeviceScreen();
    await openTab('Settings');
    await press('Raise MIDI channel');
    await openTab('Device');
    const setMidiChannel = jest.spyOn(audioVoice, 'setMidiChannel');
    await press('Use channel 1');

    expect(setMidiChannel).toHaveBeenLastCalledWith(1);
    expect(screen.queryByText(/will not play your notes/)).toBeNull();
  });

  test('a denied permission shows "MIDI access off", which links to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const services = createTestServices();
    services.midiPort.setAccessDenied(true);
    await renderApp(services);
    await press('Device status: MIDI access off');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('Send while offline shows how to connect, and sends once a device is there', async () => {
    const services = await renderApp();
    const td3 = new FakeTd3();
    fireEvent.press(screen.getByTestId('send-pattern-button'));
    expect(screen.getByText('Connect your TD-3')).toBeOnTheScreen();

    await attachDevice(services, td3);
    await press('Send I-A-1');
    expect(getDeviceBlocks(td3)[0]).toBe(getBankBlocks(createClearedBankContent())[0]);
  });
});

describe('Backup', () => {
  test('saves the device under the entered name and lists it', async () => {
    const { bankRepository } = await renderDeviceScreen();
    await startBackup('Before the gig');

    expect((await loadBackups(bankRepository)).map(getBankBlocks)).toEqual([
      getBankBlocks(ORIGINAL),
    ]);
    expect(screen.getByRole('button', { name: 'Before the gig' })).toBeOnTheScreen();
  });

  test('Acceptance check 9: a device that stops after 10 patterns saves no bank', async () => {
    const { td3, bankRepository } = await renderDeviceScreen();
    td3.setReplyLimit(10);
    await startBackup('Partial');
    expect(screen.getByText('10 of 64 read')).toBeOnTheScreen();
    await advanceTime(3000);

    expect(screen.getByText('Device did not answer. Nothing was changed.')).toBeOnTheScreen();
    expect(await bankRepository.listBanks(0, 10)).toMatchObject([{ name: 'Live set' }]);
  });

  test('T7: after a timeout, Reconnect and Try again complete it', async () => {
    const { td3, bankRepository } = await renderDeviceScreen();
    td3.setReplyLimit(0);
    await startBackup('Second try');
    await advanceTime(3000);
    expectStatus('Error');

    td3.setReplyLimit(null);
    await press('Reconnect');
    await press('Try again');
    expect(await loadBackups(bankRepository)).toMatchObject([{ name: 'Second try' }]);
  });

  test('is Busy with the screen awake, and Cancel saves nothing', async () => {
    const { bankRepository } = await renderDeviceScreen({ readDelayMs: 10 });
    expect(useKeepAwake).not.toHaveBeenCalled();
    await startBackup('Cancelled');
    await advanceTime(100);
    expectStatus('Busy');
    expect(useKeepAwake).toHaveBeenCalled();

    await press('Cancel transfer');
    await advanceTime(10);
    expect(screen.getByText('Cancelled. Nothing was changed.')).toBeOnTheScreen();
    expect(await loadBackups(bankRepository)).toEqual([]);
  });
});

describe('Send bank', () => {
  test('counts the changes and writes nothing unless confirmed', async () => {
    const { td3 } = await renderDeviceScreen();
    await press('Send bank');
    expect(screen.getByText(/^64 of 64 patterns on the device will change/)).toBeOnTheScreen();
    await press('Cancel');
    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(ORIGINAL));

    await press('Send bank');
    await press('Send 64 patterns');
    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(WORKING_CONTENT));
  });

  test('offers to send only the patterns that are not cleared', async () => {
    const cleared = createClearedBankContent();
    const patterns = [...WORKING_CONTENT.patterns.slice(0, 3), ...cleared.patterns.slice(3)];
    const { td3 } = await renderDeviceScreen({}, { ...cleared, patterns });
    await press('Send bank');
    await press('Send only the other 3');

    expect(getDeviceBlocks(td3)).toEqual([
      ...getBankBlocks(WORKING_CONTENT).slice(0, 3),
      ...getBankBlocks(ORIGINAL).slice(3),
    ]);
  });

  test.each([
    ['Resume', WORKING_CONTENT],
    ['Restore', ORIGINAL],
  ])('T12: %s works after an unplug at the tenth write', async (action, expectedContent) => {
    const services = await renderDeviceScreen();
    const { td3, midiPort } = services;
    runAtWrite(td3, 10, () => midiPort.detachDevice(td3));
    await press('Send bank');
    await press('Send 64 patterns');
    expect(
      screen.getByText(
        'Device stopped answering. 9 of 64 patterns were sent; I-B-2 may have changed.',
      ),
    ).toBeOnTheScreen();

    await attachDevice(services, td3);
    await press(action);
    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(expectedContent));
    expect(screen.queryByRole('button', { name: action })).toBeNull();
  });
});

test('with live send on, an edit reaches the device', async () => {
  const { td3 } = await renderDeviceScreen();
  await press('Live send', 'switch');
  await openTab('Editor');
  await press(/^Clear/);
  await advanceTime(200);

  expect(getDeviceBlocks(td3)[0].slice(4, 68)).toBe('0108'.repeat(16));
});

test('a saved bank’s row shows that bank on the Bank screen', async () => {
  await renderDeviceScreen();
  await startBackup('Before the gig');
  fireEvent.press(
    within(screen.getByTestId('saved-bank-list')).getByRole('button', { name: 'Before the gig' }),
  );
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Bank' })).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Before the gig' })).toBeOnTheScreen();
});
