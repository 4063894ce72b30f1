import { act, fireEvent } from '@testing-library/react-native';
import { parseMidi } from 'midi-file';

import type { FakeHost } from '@/dev/host/FakeHost';
import { createClearedBankContent } from '@/domain/bank';
import { decodePatternBlock } from '@/formats/patternBlock';
import {
  enterNote,
  expectFirstStep,
  getInstance,
  HOST_VIEW_SIZE,
  pressInInstance,
  renderHost,
} from '@/test/plugin/support/renderHost';
import { createSampleBankContent } from '@/test/support/arbitraries';
import {
  createLoadedTd3,
  getBankBlocks,
  getDeviceBlocks,
  loadBackups,
} from '@/test/support/createDeviceHarness';
import { advanceTime, layOutRoots } from '@/test/support/renderApp';
import { createTestBank, createTestPattern } from '@/test/support/sampleBanks';

/** Its first pattern that is not cleared starts on G. */
const LIVE_SET = createTestBank({
  name: 'Live set',
  patterns: createClearedBankContent().patterns.with(5, createTestPattern(5, 7)),
});

afterEach(() => {
  jest.useRealTimers();
});

async function switchToApp(host: FakeHost) {
  host.switchToApp();
  await advanceTime();
}

describe('Load bank', () => {
  test('copies the bank into the project, so an edit never reaches the app', async () => {
    const { host, appServices } = await renderHost({ banks: [LIVE_SET] });

    await pressInInstance('Menu', 'Load bank', 'Live set');
    expectFirstStep('G 2');
    await enterNote(4);
    await switchToApp(host);

    expect(await appServices.bankRepository.listBanks(0, 10)).toHaveLength(1);
    expect(await appServices.bankRepository.getBank(LIVE_SET.id)).toEqual(LIVE_SET);
  });

  test('the copy returns with the project after the App Group is emptied', async () => {
    const { host } = await renderHost({ banks: [LIVE_SET] });
    await pressInInstance('Menu', 'Load bank', 'Live set');
    host.sharedDirectory.files.clear();

    act(() => host.loadProject(host.saveProject()));
    await layOutRoots(HOST_VIEW_SIZE);

    expectFirstStep('G 2');
  });

  test.each([
    ['Cancel', 'E 2'],
    ['Replace', 'G 2'],
  ])("asks before replacing the project's notes: %s leaves %s", async (choice, noteName) => {
    await renderHost({ banks: [LIVE_SET] });
    await enterNote(4);

    await pressInInstance('Menu', 'Load bank', 'Live set', choice);

    expectFirstStep(noteName);
  });

  test("a damaged snapshot is reported and keeps the project's bank", async () => {
    const { host } = await renderHost({ banks: [LIVE_SET] });
    await enterNote(4);
    host.sharedDirectory.files.set(`snapshots/${LIVE_SET.id}.json`, '{}');

    await pressInInstance('Menu', 'Load bank', 'Live set', 'Replace');

    expect(getInstance().getByText('Could not load the bank')).toBeOnTheScreen();
    expectFirstStep('E 2');
  });

  test('says what to do if the app has no banks', async () => {
    await renderHost();

    await pressInInstance('Menu', 'Load bank');

    expect(getInstance().getByText('No saved banks yet')).toBeOnTheScreen();
  });
});

describe('Save to Citric', () => {
  test('gives the app a new bank with the entered name', async () => {
    const { host, appServices } = await renderHost();
    await enterNote(4);

    await pressInInstance('Menu', 'Save to Citric');
    fireEvent.changeText(getInstance().getByLabelText('Bank name'), 'From AUM');
    await pressInInstance('Save');
    await switchToApp(host);

    expect(await appServices.bankRepository.listBanks(0, 10)).toMatchObject([
      { name: 'From AUM', source: 'user', previewPattern: createTestPattern(0, 4) },
    ]);
  });

  test('a failed write is reported and can be retried', async () => {
    const { host, appServices } = await renderHost();
    host.sharedDirectory.failingOperations.add('writeFile');
    await pressInInstance('Menu', 'Save to Citric', 'Save');
    expect(getInstance().getByText('Could not save to Citric')).toBeOnTheScreen();

    host.sharedDirectory.failingOperations.clear();
    await pressInInstance('Retry');
    await switchToApp(host);

    expect(await appServices.bankRepository.listBanks(0, 10)).toHaveLength(1);
  });
});

test('Export pattern as .mid shares a MIDI file', async () => {
  const { appServices } = await renderHost();

  await pressInInstance('Menu', 'Export pattern as .mid');

  const [{ name, bytes }] = appServices.fileExchange.sharedFiles;
  expect(name).toMatch(/\.mid$/);
  expect(String.fromCharCode(...bytes.slice(0, 4))).toBe('MThd');
});

test("an exported .mid has the host's tempo", async () => {
  const { appServices, host } = await renderHost();
  act(() => host.controlTransport((transport) => transport.setTempo(200)));

  await pressInInstance('Menu', 'Export pattern as .mid');

  const [track] = parseMidi(appServices.fileExchange.sharedFiles[0].bytes).tracks;
  expect(track.find(({ type }) => type === 'setTempo').microsecondsPerBeat).toBe(300_000);
});

test('with a device connected, an export offers the project bank', async () => {
  const { appServices } = await renderHost();
  act(() => appServices.midiPort.attachDevice(createLoadedTd3(createSampleBankContent(1))));
  await advanceTime(100);

  await pressInInstance('Menu', 'Export pattern as .mid', 'Project bank');

  expect(appServices.fileExchange.sharedFiles).toMatchObject([
    { name: expect.stringContaining('Plugin bank') },
  ]);
});

describe('Send pattern', () => {
  const deviceContent = createSampleBankContent(1);

  async function renderConnectedHost() {
    const fixture = await renderHost();
    const td3 = createLoadedTd3(deviceContent);
    act(() => fixture.appServices.midiPort.attachDevice(td3));
    await advanceTime(100);
    await enterNote(4);
    return { ...fixture, td3 };
  }

  test("writes the slot, and the safety backup reaches the app's banks", async () => {
    const { host, appServices, td3 } = await renderConnectedHost();

    await pressInInstance('Send pattern');
    await advanceTime(2000);
    await switchToApp(host);

    expect(decodePatternBlock(td3.getPatternBlock(0), 0).notes[0].pitch).toBe(4);
    expect((await loadBackups(appServices.bankRepository)).map(getBankBlocks)).toEqual([
      getBankBlocks(deviceContent),
    ]);
  });

  test('writes nothing if the safety backup cannot be stored', async () => {
    const { host, td3 } = await renderConnectedHost();
    host.sharedDirectory.failingOperations.add('writeFile');

    await pressInInstance('Send pattern');
    await advanceTime(2000);

    expect(getInstance().getByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(deviceContent));
  });
});
