import * as fc from 'fast-check';

import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import { createBank, type BankSource } from '@/domain/bank';
import { LIVE_SEND_DEBOUNCE_MS } from '@/services/device/LiveSender';
import { createSampleBankContent } from '@/test/support/arbitraries';
import {
  createDeviceHarness,
  createLoadedTd3,
  getBankBlocks,
  getDeviceBlocks,
  loadBackups,
  recordCommands,
  runAtWrite,
} from '@/test/support/createDeviceHarness';

const CONTENT = createSampleBankContent(1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const finishWrites = () => jest.advanceTimersByTimeAsync(2000);

/** The editor and the device start with the same patterns, and live send is on. */
async function createHarness(source: BankSource = 'user') {
  const td3 = createLoadedTd3(CONTENT, new FakeTd3({ readDelayMs: 4, writeDelayMs: 12 }));
  const harness = await createDeviceHarness({ td3, isAttached: false });
  const bank = createBank('Working', source, CONTENT);
  await harness.bankRepository.saveBank(bank);
  harness.getEditor().openBank(bank, 0);
  harness.midiPort.attachDevice(td3);
  await finishWrites();
  harness.getDevice().setLiveSendEnabled(true);
  return harness;
}

test.each([false, true])('with the setting %p, a connection starts with it', async (liveSend) => {
  const { getDevice } = await createDeviceHarness({ settings: { liveSend } });

  expect(getDevice().isLiveSendEnabled).toBe(liveSend);
});

test('500 rapid edits end with the device equal to the editor, which never locks', async () => {
  const { td3, editorStore, bankRepository, getEditor } = await createHarness();
  let lockCount = 0;
  editorStore.subscribe(({ isLocked }) => (lockCount += Number(isLocked)));
  const edits = fc.sample(fc.tuple(fc.integer({ min: 8, max: 63 }), fc.nat(7), fc.nat(60)), {
    seed: 303,
    numRuns: 500,
    unbiased: true,
  });

  for (const [sourceIndex, targetIndex, pauseMs] of edits) {
    getEditor().duplicatePattern(sourceIndex, targetIndex);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  await finishWrites();

  expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(getEditor().bank));
  expect(getDeviceBlocks(td3)).not.toEqual(getBankBlocks(CONTENT));
  expect(lockCount).toBe(0);
  expect((await loadBackups(bankRepository)).map(getBankBlocks)).toEqual([getBankBlocks(CONTENT)]);
});

test('a burst of edits to one address is one write', async () => {
  const { td3, getEditor } = await createHarness();
  const commands = recordCommands(td3);
  for (let sourceIndex = 10; sourceIndex < 20; sourceIndex++) {
    getEditor().duplicatePattern(sourceIndex, 0);
    await jest.advanceTimersByTimeAsync(LIVE_SEND_DEBOUNCE_MS - 1);
  }
  await finishWrites();

  expect(commands.filter((command) => command === 0x78)).toHaveLength(1);
});

test('a tempo change and opening a pattern send nothing', async () => {
  const { td3, getEditor } = await createHarness();
  const commands = recordCommands(td3);
  getEditor().setTempo(133);
  getEditor().openPattern(5);
  await finishWrites();

  expect(commands).toEqual([]);
});

test('an edit sends nothing while live send is off', async () => {
  const { td3, getDevice, getEditor } = await createHarness();
  const commands = recordCommands(td3);
  getDevice().setLiveSendEnabled(false);
  getEditor().duplicatePattern(10, 0);
  await finishWrites();

  expect(commands).toEqual([]);
});

test('opening another bank turns it off, and the waiting edit still arrives', async () => {
  const { td3, getDevice, getEditor } = await createHarness();
  getEditor().duplicatePattern(10, 0);
  const expectedBlocks = getBankBlocks(getEditor().bank);
  getEditor().openBank(createBank('Other', 'user', createSampleBankContent(2)), 0);
  await finishWrites();

  expect(getDevice().isLiveSendEnabled).toBe(false);
  expect(getDeviceBlocks(td3)).toEqual(expectedBlocks);
});

test('the automatic copy of a backup keeps it on', async () => {
  const { td3, getDevice, getEditor } = await createHarness('device');
  getEditor().duplicatePattern(10, 0);
  await finishWrites();

  expect(getEditor().bank.source).toBe('user');
  expect(getDevice().isLiveSendEnabled).toBe(true);
  expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(getEditor().bank));
});

test('a Backup includes the edit that was still debounced', async () => {
  const { bankRepository, getDevice, getEditor } = await createHarness();
  getEditor().duplicatePattern(10, 0);
  await Promise.all([getDevice().backUpBank('Now'), finishWrites()]);

  const backup = (await loadBackups(bankRepository)).find(({ name }) => name === 'Now');
  expect(getBankBlocks(backup!)).toEqual(getBankBlocks(getEditor().bank));
});

test.each(['unplug', 'silence', 'storage failure'])(
  'after %s, every address that did not arrive is reported',
  async (fault) => {
    const { td3, midiPort, bankRepository, getDevice, getEditor } = await createHarness();
    getEditor().duplicatePattern(10, 9);
    getEditor().duplicatePattern(11, 0);
    if (fault === 'unplug') midiPort.detachDevice(td3);
    if (fault === 'silence') td3.setReplyLimit(0);
    if (fault === 'storage failure') bankRepository.injectFailure('saveBank');
    await jest.advanceTimersByTimeAsync(4000);

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(CONTENT));
    expect(getDevice().isLiveSendEnabled).toBe(false);
    expect(getDevice().failure?.detail).toContain('I-A-1, I-B-2');
  },
);

test('the failure of a Backup that waited behind it does not replace its report', async () => {
  const { td3, getDevice, getEditor, getToast } = await createHarness();
  runAtWrite(td3, 1, () => td3.setReplyLimit(0));
  getEditor().duplicatePattern(10, 0);
  await finishWrites();
  await Promise.all([getDevice().backUpBank('Now'), jest.advanceTimersByTimeAsync(10_000)]);

  const expectedText = {
    message: 'Device stopped answering. I-A-1 may have changed.',
    detail: expect.stringMatching(/transfer failed too.*Send I-A-1 again/),
  };
  expect(getDevice().failure).toMatchObject(expectedText);
  expect(getToast()).toMatchObject(expectedText);
});

test('an edit that arrives after an earlier timeout restores the status Connected', async () => {
  const { td3, getDevice, getEditor } = await createHarness();
  td3.setReplyLimit(0);
  await Promise.all([getDevice().backUpBank('Now'), jest.advanceTimersByTimeAsync(10_000)]);
  td3.setReplyLimit(null);
  getEditor().duplicatePattern(10, 0);
  await finishWrites();

  expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(getEditor().bank));
  expect(getDevice().status).toBe('connected');
});

test('says that it is off after the cable was plugged in again', async () => {
  const { td3, midiPort, getDevice, getToast } = await createHarness();
  midiPort.detachDevice(td3);
  midiPort.attachDevice(td3);
  await finishWrites();

  expect(getDevice()).toMatchObject({ status: 'connected', isLiveSendEnabled: false });
  expect(getToast()?.message).toBe('Live send is off');
});
