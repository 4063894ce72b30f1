import type { FakeTd3Fault } from '@/dev/fakes/FakeTd3';
import { createBank } from '@/domain/bank';
import { formatPatternAddress } from '@/domain/pattern';
import { createSampleBankContent } from '@/test/support/arbitraries';
import {
  createDeviceHarness,
  createLoadedTd3,
  getBankBlocks,
  getDeviceBlocks,
  loadBackups,
  recordCommands,
  type DeviceHarness,
} from '@/test/support/createDeviceHarness';
import type { TestBankRepository } from '@/test/support/createTestBankRepository';

const CHANGED_INDEXES = [0, 1, 9, 30, 31, 47, 63];
const ORIGINAL = createSampleBankContent(1);
const OTHER_PATTERNS = createSampleBankContent(2).patterns;
const TARGET = createBank('Live set', 'user', {
  ...ORIGINAL,
  patterns: ORIGINAL.patterns.map((pattern, index) =>
    CHANGED_INDEXES.includes(index) ? OTHER_PATTERNS[index] : pattern,
  ),
});
const ORIGINAL_BLOCKS = getBankBlocks(ORIGINAL);
const TARGET_BLOCKS = getBankBlocks(TARGET);

const BACKUP_MESSAGE_COUNT = 64;
/** One read of the bank, then a read, a write and a read-back per changed pattern. */
const SEND_MESSAGE_COUNT = 64 + 3 * CHANGED_INDEXES.length;

/** A restart returns the storage as it was at that instant. */
type Fault = (harness: DeviceHarness) => TestBankRepository | void;

function createDeviceFault(fault: FakeTd3Fault): Fault {
  return ({ td3 }) => td3.injectFault(fault);
}

const FAULTS: Record<string, Fault> = {
  silence: ({ td3 }) => td3.setReplyLimit(0),
  unplug: ({ td3, midiPort }) => midiPort.detachDevice(td3),
  'lost reply': createDeviceFault('lostReply'),
  'late reply': createDeviceFault('lateReply'),
  'corrupt reply': createDeviceFault('corruptReply'),
  'short reply': createDeviceFault('shortReply'),
  refusal: createDeviceFault('refusal'),
  cancel: ({ getDevice }) => getDevice().cancelTransfer(),
  'storage failure': ({ bankRepository }) => bankRepository.injectFailure(),
  restart: ({ bankRepository, dispose }) => {
    const storage = bankRepository.reopen();
    dispose();
    return storage;
  },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** All databases share sql.js's fixed heap, which 1,500 open ones would exhaust. */
function closeDatabase({ bankRepository }: DeviceHarness) {
  bankRepository.database['connection'].close();
}

/** Runs `transfer` with `fault` at message `messageIndex`, then removes the fault's cause. */
async function runWithFault(
  fault: Fault,
  messageIndex: number,
  transfer: (harness: DeviceHarness) => Promise<void>,
) {
  let harness = await createDeviceHarness({ td3: createLoadedTd3(ORIGINAL) });
  const { td3 } = harness;
  const commands = recordCommands(td3);
  let restartStorage: TestBankRepository | undefined;
  td3.subscribeToInput(() => {
    if (commands.length === messageIndex + 1) restartStorage = fault(harness) ?? undefined;
  });

  await Promise.all([transfer(harness), jest.advanceTimersByTimeAsync(6000)]);
  expect(commands.length).toBeGreaterThan(messageIndex);
  expect(harness.getEditor().isLocked).toBe(false);
  const toast = restartStorage ? null : harness.getToast();

  td3.setReplyLimit(null);
  if (restartStorage) {
    closeDatabase(harness);
    harness = await createDeviceHarness({ td3, bankRepository: restartStorage });
  } else {
    harness.bankRepository.clearFailures();
    harness.midiPort.attachDevice(td3);
    if (harness.getDevice().status === 'error') await harness.getDevice().reconnect();
  }
  await jest.advanceTimersByTimeAsync(0);
  expect(harness.getDevice().status).toBe('connected');
  return { harness, toast, commands };
}

async function expectOriginalsToSurvive({ td3, bankRepository }: DeviceHarness) {
  const copies = [getDeviceBlocks(td3), ...(await loadBackups(bankRepository)).map(getBankBlocks)];
  const lostIndexes = ORIGINAL_BLOCKS.flatMap((block, index) =>
    copies.some((blocks) => blocks[index] === block) ? [] : [index],
  );
  expect(lostIndexes).toEqual([]);
}

function expectMessageToBeTrue(message: string, deviceBlocks: string[]) {
  if (message.startsWith('Sent 7 patterns')) return expect(deviceBlocks).toEqual(TARGET_BLOCKS);
  if (message.endsWith('Nothing was changed.'))
    return expect(deviceBlocks).toEqual(ORIGINAL_BLOCKS);

  const statement = /(\d+) of 7 patterns were sent(?:; (\S+) may have changed)?\.$/;
  expect(message).toMatch(statement);
  const [, sentCount, uncertainAddress] = statement.exec(message)!;
  const sentIndexes = CHANGED_INDEXES.slice(0, Number(sentCount));
  const expectedBlocks = deviceBlocks.map((block, index) => {
    if (formatPatternAddress(index) === uncertainAddress) return block;
    return sentIndexes.includes(index) ? TARGET_BLOCKS[index] : ORIGINAL_BLOCKS[index];
  });
  expect(deviceBlocks).toEqual(expectedBlocks);
}

async function checkBackup(fault: Fault, messageIndex: number) {
  const { harness, toast } = await runWithFault(fault, messageIndex, ({ getDevice }) =>
    getDevice().backUpBank('First'),
  );
  if (toast) expect(toast.message).toMatch(/Nothing was changed\.$/);
  expect(getDeviceBlocks(harness.td3)).toEqual(ORIGINAL_BLOCKS);
  expect(await loadBackups(harness.bankRepository)).toEqual([]);

  await harness.getDevice().backUpBank('Second');
  expect((await loadBackups(harness.bankRepository)).map(getBankBlocks)).toEqual([ORIGINAL_BLOCKS]);
  harness.dispose();
  closeDatabase(harness);
}

async function checkSend(fault: Fault, messageIndex: number) {
  const { harness, toast, commands } = await runWithFault(fault, messageIndex, ({ sendBank }) =>
    sendBank(TARGET),
  );
  const { td3, getDevice } = harness;
  await expectOriginalsToSurvive(harness);
  if (toast) expectMessageToBeTrue(toast.message, getDeviceBlocks(td3));

  const isInterrupted = commands.includes(0x78) && toast?.tone !== 'success';
  if (isInterrupted) expect(getDevice().interruptedSend).toMatchObject({ canRecover: true });
  if (isInterrupted && messageIndex % 2 === 0) {
    await getDevice().restoreBackup();
    expect(getDeviceBlocks(td3)).toEqual(ORIGINAL_BLOCKS);
  } else {
    await (isInterrupted ? getDevice().resumeSend() : harness.sendBank(TARGET));
    expect(getDeviceBlocks(td3)).toEqual(TARGET_BLOCKS);
  }
  expect(getDevice().interruptedSend).toBeNull();
  await expectOriginalsToSurvive(harness);
  expect([0x06, 0x08, 0x75, 0x77, 0x78]).toEqual(expect.arrayContaining([...new Set(commands)]));
  harness.dispose();
  closeDatabase(harness);
}

async function checkEveryMessage(messageCount: number, check: (index: number) => Promise<void>) {
  for (let messageIndex = 0; messageIndex < messageCount; messageIndex++) {
    await check(messageIndex).catch((error) => {
      error.message = `messageIndex ${messageIndex}: ${error.message}`;
      throw error;
    });
  }
}

test.each(Object.entries(FAULTS))('Backup: %s at every message', (_, fault) =>
  checkEveryMessage(BACKUP_MESSAGE_COUNT, (messageIndex) => checkBackup(fault, messageIndex)),
);

test.each(Object.entries(FAULTS))('Send bank: %s at every message', (_, fault) =>
  checkEveryMessage(SEND_MESSAGE_COUNT, (messageIndex) => checkSend(fault, messageIndex)),
);
