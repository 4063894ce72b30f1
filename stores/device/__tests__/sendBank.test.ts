import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import { createBank, createClearedBankContent } from '@/domain/bank';
import { decodeBankFile } from '@/formats/bankFile';
import { decodePatternBlock, encodePatternBlock } from '@/formats/patternBlock';
import { omitClearedPatterns } from '@/services/device/sendBank';
import { createSampleBankContent } from '@/test/support/arbitraries';
import {
  createDeviceHarness,
  createLoadedTd3,
  formatBlock,
  getBankBlocks,
  getDeviceBlocks,
  loadBackups,
  recordCommands,
  runAtWrite,
} from '@/test/support/createDeviceHarness';
import { describeWithTd3Files, listTd3Files, readTd3File } from '@/test/support/td3Files';

const ORIGINAL = createSampleBankContent(1);
const TARGET = createBank('Live set', 'user', createSampleBankContent(2));
const PANEL_EDIT = encodePatternBlock(createSampleBankContent(3).patterns[0]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createHarness = () => createDeviceHarness({ td3: createLoadedTd3(ORIGINAL) });

function createBankWithChanges(base: typeof ORIGINAL, changedIndexes: number[]) {
  const patterns = base.patterns.map((pattern, index) =>
    changedIndexes.includes(index) ? TARGET.patterns[index] : pattern,
  );
  return createBank('Edited', 'user', { ...base, patterns });
}

async function backUpAndSendToBlankDevice(sourceTd3: FakeTd3) {
  const source = await createDeviceHarness({ td3: sourceTd3 });
  await source.getDevice().backUpBank('Backup');
  const [backup] = await loadBackups(source.bankRepository.reopen());
  const blank = await createDeviceHarness();
  await blank.sendBank(backup);
  return getDeviceBlocks(blank.td3);
}

describeWithTd3Files('real banks', () => {
  test.each(listTd3Files(['.sqs']))('Backup, then Send bank, reproduces %s', async (fileName) => {
    const content = decodeBankFile(readTd3File(fileName));

    expect(await backUpAndSendToBlankDevice(createLoadedTd3(content))).toEqual(
      getBankBlocks(content),
    );
  });
});

test('Backup, then Send bank, keeps an out-of-range pitch and reserved bytes', async () => {
  const td3 = createLoadedTd3(ORIGINAL);
  td3.setPatternBlock(7, td3.getPatternBlock(7).fill(0x0f, 0, 6).fill(0x05, 102, 104));

  expect(await backUpAndSendToBlankDevice(td3)).toEqual(getDeviceBlocks(td3));
});

test('reads the bank once, then reads, writes and verifies only the differing slots', async () => {
  const { td3, sendBank } = await createHarness();
  const commands = recordCommands(td3);
  await sendBank(createBankWithChanges(ORIGINAL, [3, 40]));

  expect(commands).toEqual([...new Array(64).fill(0x77), 0x77, 0x78, 0x77, 0x77, 0x78, 0x77]);
});

test('commits the backup and the send record before the first write', async () => {
  const { td3, bankRepository, sendBank } = await createHarness();
  let storage = bankRepository;
  runAtWrite(td3, 1, () => (storage = bankRepository.reopen()));
  await sendBank(TARGET);

  const [backup] = await loadBackups(storage);
  const record = await storage.getSendRecord();
  expect(backup.name).toMatch(/^Before send \d+ \w+ \d\d:\d\d$/);
  expect(getBankBlocks(backup)).toEqual(getBankBlocks(ORIGINAL));
  expect(record?.backupBankId).toBe(backup.id);
  expect(record?.targetBlocks.map(formatBlock)).toEqual(getBankBlocks(TARGET));
});

test.each(['findBankWithContent', 'saveBank', 'isBlockBackedUp', 'saveSendRecord'] as const)(
  'writes nothing if %s fails',
  async (method) => {
    const { td3, bankRepository, sendBank, getToast } = await createHarness();
    bankRepository.injectFailure(method);
    await sendBank(TARGET);

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(ORIGINAL));
    expect(getToast()?.message).toBe('Could not save to this phone. Nothing was changed.');
  },
);

test('reuses a backup that equals the device', async () => {
  const { bankRepository, getDevice, sendBank } = await createHarness();
  await getDevice().backUpBank('Mine');
  await sendBank(TARGET);

  expect(await loadBackups(bankRepository)).toMatchObject([{ name: 'Mine' }]);
});

test('asks for no confirmation and saves no backup if nothing differs', async () => {
  const { bankRepository, getDevice } = await createHarness();
  const onPrepared = jest.fn();
  await getDevice().prepareBankSend(createBank('Same', 'user', ORIGINAL), onPrepared);

  expect(onPrepared).not.toHaveBeenCalled();
  expect(await loadBackups(bankRepository)).toEqual([]);
});

test('can leave the device’s patterns where the bank has cleared ones', async () => {
  const { td3, sendBank } = await createHarness();
  await sendBank(createBankWithChanges(createClearedBankContent(), [5]), omitClearedPatterns);

  expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(createBankWithChanges(ORIGINAL, [5])));
});

test('counts the device’s own empty slots as cleared', async () => {
  const { td3, sendBank } = await createHarness();
  const emptyBlock = new FakeTd3().getPatternBlock(0);
  const patterns = ORIGINAL.patterns.map((_, index) => decodePatternBlock(emptyBlock, index));
  await sendBank(createBankWithChanges({ ...ORIGINAL, patterns }, [5]), omitClearedPatterns);

  expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(createBankWithChanges(ORIGINAL, [5])));
});

test('backs up a slot that was edited on the panel during the confirmation', async () => {
  const { td3, bankRepository, sendBank } = await createHarness();
  await sendBank(TARGET, (plan) => {
    td3.setPatternBlock(20, PANEL_EDIT);
    return plan;
  });

  expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(TARGET));
  expect(await bankRepository.isBlockBackedUp(20, PANEL_EDIT)).toBe(true);
});

test('names the second backup too, if a panel edit made one necessary', async () => {
  const { td3, getDevice, getToast, sendBank } = await createHarness();
  await getDevice().backUpBank('Mine');
  await sendBank(TARGET, (plan) => {
    td3.setPatternBlock(20, PANEL_EDIT);
    return plan;
  });

  expect(getToast()?.detail).toMatch(/“Mine”.*“Before send \d+ \w+ \d\d:\d\d”/);
});

test('a slot that the first read returned altered is still saved before its write', async () => {
  const { td3, bankRepository, sendBank } = await createHarness();
  const originalBlock = td3.getPatternBlock(0);
  td3.injectFault('alteredBlock');
  await sendBank(TARGET);

  expect(await bankRepository.isBlockBackedUp(0, originalBlock)).toBe(true);
});

test('a confirmation for one unit writes nothing to the unit that replaced it', async () => {
  const { td3, midiPort, getDevice, getToast } = await createHarness();
  const onPrepared = jest.fn();
  await getDevice().prepareBankSend(TARGET, onPrepared);
  const otherTd3 = new FakeTd3();
  const commands = recordCommands(otherTd3);
  midiPort.detachDevice(td3);
  midiPort.attachDevice(otherTd3);
  await jest.advanceTimersByTimeAsync(0);
  await getDevice().sendBank(onPrepared.mock.calls[0][0]);

  expect(commands).not.toContain(0x78);
  expect(getToast()?.message).toBe('Device did not answer. Nothing was changed.');
});

test('offers Resume and Restore although storage cannot be read after the failure', async () => {
  const { td3, bankRepository, getDevice, sendBank } = await createHarness();
  runAtWrite(td3, 10, () => {
    td3.injectFault('refusal');
    bankRepository.injectFailure('getSendRecord');
  });
  await sendBank(TARGET);

  expect(getDevice().interruptedSend).toMatchObject({ bankName: 'Live set', canRecover: true });
});

describe('after the device goes silent at the tenth write', () => {
  async function createInterruptedHarness() {
    const harness = await createHarness();
    runAtWrite(harness.td3, 10, () => harness.td3.setReplyLimit(0));
    await Promise.all([harness.sendBank(TARGET), jest.advanceTimersByTimeAsync(3000)]);
    harness.td3.setReplyLimit(null);
    return harness;
  }

  test('the message counts the sent patterns and names the uncertain one', async () => {
    const { getDevice } = await createInterruptedHarness();

    expect(getDevice().failure).toMatchObject({
      message: 'Device stopped answering. 9 of 64 patterns were sent; I-B-2 may have changed.',
      offersRecovery: true,
    });
  });

  test('T12: the safety backup exists and restores all 64', async () => {
    const { td3, getDevice } = await createInterruptedHarness();
    await getDevice().restoreBackup();

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(ORIGINAL));
  });

  test('Resume works after a restart and an unknown block in the interrupted slot', async () => {
    const { td3, bankRepository, dispose } = await createInterruptedHarness();
    dispose();
    td3.setPatternBlock(9, PANEL_EDIT);
    const restarted = await createDeviceHarness({ td3, bankRepository: bankRepository.reopen() });
    await restarted.getDevice().resumeSend();

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(TARGET));
    expect(await restarted.bankRepository.isBlockBackedUp(9, PANEL_EDIT)).toBe(true);
  });

  test('an interrupted Restore can be repeated', async () => {
    const { td3, getDevice } = await createInterruptedHarness();
    runAtWrite(td3, 4, () => td3.injectFault('alteredBlock'));
    await getDevice().restoreBackup();
    expect(getDevice().failure).toMatchObject({ offersRecovery: true });
    await getDevice().restoreBackup();

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(ORIGINAL));
  });

  test('a panel edit of another slot withdraws both offers on reconnection', async () => {
    const { td3, getDevice } = await createInterruptedHarness();
    td3.setPatternBlock(40, PANEL_EDIT);
    await getDevice().reconnect();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice().interruptedSend?.canRecover).toBe(false);
  });

  test('Send pattern to another slot withdraws both offers', async () => {
    const { getDevice, getEditor } = await createInterruptedHarness();
    await getDevice().reconnect();
    getEditor().openPattern(40);
    await getDevice().sendPattern();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice().interruptedSend?.canRecover).toBe(false);
  });

  test('Resume writes nothing after a panel edit made while it was on offer', async () => {
    const { td3, getDevice } = await createInterruptedHarness();
    await getDevice().reconnect();
    await jest.advanceTimersByTimeAsync(0);
    td3.setPatternBlock(40, PANEL_EDIT);
    const commands = recordCommands(td3);
    await getDevice().resumeSend();

    expect(commands).not.toContain(0x78);
    expect(getDevice().interruptedSend?.canRecover).toBe(false);
  });

  test('deleting the backup withdraws both offers', async () => {
    const { bankRepository, bankListStore, getDevice } = await createInterruptedHarness();
    await bankListStore.getState().deleteBank((await loadBackups(bankRepository))[0].id);
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice().interruptedSend).toBeNull();
  });

  test('Restore writes nothing once the backup is deleted', async () => {
    const { td3, bankRepository, getDevice, getToast } = await createInterruptedHarness();
    await bankRepository.deleteBank((await loadBackups(bankRepository))[0].id);
    const commands = recordCommands(td3);
    await getDevice().restoreBackup();

    expect(commands).not.toContain(0x78);
    expect(getToast()?.message).toBe('The backup was deleted. Nothing was changed.');
  });

  test('a confirmed Send bank that finds nothing left to write withdraws both offers', async () => {
    const { td3, getDevice, sendBank } = await createInterruptedHarness();
    await getDevice().reconnect();
    await sendBank(TARGET, (plan) => {
      createLoadedTd3(TARGET, td3);
      return plan;
    });

    expect(getDevice().interruptedSend).toBeNull();
  });

  test('dismissing the offers keeps the backup', async () => {
    const { bankRepository, getDevice } = await createInterruptedHarness();
    await getDevice().dismissInterruptedSend();

    expect(await bankRepository.getSendRecord()).toBeNull();
    expect(await loadBackups(bankRepository)).toHaveLength(1);
  });
});
