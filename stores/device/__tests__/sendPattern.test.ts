import { createBank, createClearedBankContent } from '@/domain/bank';
import { CLEARED_STEP } from '@/domain/pattern';
import { TransferCancelledError } from '@/services/device/errors';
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

const ORIGINAL = createSampleBankContent(1);
const WORKING_BANK = createBank('Working', 'user', createSampleBankContent(2));
const NO_ANSWER = 'Device did not answer. Nothing was changed.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createHarness(bank = WORKING_BANK) {
  const harness = await createDeviceHarness({ td3: createLoadedTd3(ORIGINAL) });
  await harness.bankRepository.saveBank(bank);
  harness.getEditor().openBank(bank, 2);
  return harness;
}

describe('Send pattern', () => {
  test('writes the open pattern only and names the slot to select', async () => {
    const { td3, getDevice, getToast } = await createHarness();
    await getDevice().sendPattern();

    const expectedBlocks = getBankBlocks(ORIGINAL);
    expectedBlocks[2] = getBankBlocks(WORKING_BANK)[2];
    expect(getDeviceBlocks(td3)).toEqual(expectedBlocks);
    expect(getToast()?.detail).toContain('Select I-A-3 on the TD-3');
  });

  test('backs up its own earlier write after the bank that held it is deleted', async () => {
    const { td3, bankRepository, bankListStore, getDevice } = await createHarness();
    await getDevice().sendPattern();
    const sentBlock = td3.getPatternBlock(2);
    await bankListStore.getState().deleteBank(WORKING_BANK.id);
    await bankListStore.getState().openBank((await loadBackups(bankRepository))[0].id, 2);
    await getDevice().sendPattern();

    expect(td3.getPatternBlock(2)).not.toEqual(sentBlock);
    expect(await bankRepository.isBlockBackedUp(2, sentBlock)).toBe(true);
  });

  test('Try again sends the pattern that failed, although another bank is open', async () => {
    const { td3, bankListStore, getDevice } = await createHarness();
    td3.injectFault('refusal');
    await getDevice().sendPattern();
    await bankListStore.getState().createEmptyBank();
    getDevice().failure!.retry!();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDeviceBlocks(td3)[2]).toBe(getBankBlocks(WORKING_BANK)[2]);
  });

  test('Try again includes an edit made to the same bank after the failure', async () => {
    const { td3, getDevice, getEditor } = await createHarness();
    td3.injectFault('refusal');
    await getDevice().sendPattern();
    getEditor().duplicatePattern(10, 2);
    getDevice().failure!.retry!();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDeviceBlocks(td3)[2]).toBe(getBankBlocks(WORKING_BANK)[10]);
  });

  test('T2: the pitches after a rest stay on their steps through Send and Backup', async () => {
    const content = createClearedBankContent();
    const notes = content.patterns[2].notes.map((_, index) => ({
      ...CLEARED_STEP,
      pitch: [0, 2, 4, 5][index] ?? 0,
      rest: index === 1,
    }));
    const patterns = content.patterns.map((pattern) => ({ ...pattern, notes }));
    const { bankRepository, getDevice } = await createHarness(
      createBank('Line', 'user', { ...content, patterns }),
    );
    await getDevice().sendPattern();
    await getDevice().backUpBank('Check');

    const backup = (await loadBackups(bankRepository)).find(({ name }) => name === 'Check');
    expect(backup?.patterns[2].notes).toEqual(notes);
  });

  test('skips a slot that already matches', async () => {
    const { td3, getDevice } = await createHarness(createBank('Same', 'user', ORIGINAL));
    const commands = recordCommands(td3);
    await getDevice().sendPattern();

    expect(commands).toEqual([0x77]);
  });

  test('T8: a write without an acknowledgement times out and unlocks the editor', async () => {
    const { td3, getDevice, getEditor, getToast } = await createHarness();
    runAtWrite(td3, 1, () => td3.setReplyLimit(0));
    void getDevice().sendPattern();

    await jest.advanceTimersByTimeAsync(2999);
    expect([getDevice().status, getEditor().isLocked]).toEqual(['busy', true]);
    await jest.advanceTimersByTimeAsync(1);
    expect([getDevice().status, getEditor().isLocked]).toEqual(['error', false]);
    expect(getToast()?.message).toBe('Device stopped answering. I-A-3 may have changed.');
  });

  test('reports a read-back that differs', async () => {
    const { td3, getDevice, getToast } = await createHarness();
    runAtWrite(td3, 1, () => td3.injectFault('alteredBlock'));
    await getDevice().sendPattern();

    expect(getToast()?.message).toBe('A pattern did not arrive intact. I-A-3 may have changed.');
  });

  test('a second tap during the transfer starts no second one', async () => {
    const { td3, getDevice, getToast } = await createHarness();
    const commands = recordCommands(td3);
    await Promise.all([getDevice().sendPattern(), getDevice().sendPattern()]);

    expect(commands).toHaveLength(1 + 64 + 2);
    expect(getToast()?.message).toBe('Sent to I-A-3');
  });
});

describe('the safety backup', () => {
  test('holds all 64 original blocks and serves later sends to other slots', async () => {
    const { bankRepository, getDevice, getEditor } = await createHarness();
    await getDevice().sendPattern();
    getEditor().openPattern(3);
    await getDevice().sendPattern();

    expect((await loadBackups(bankRepository)).map(getBankBlocks)).toEqual([
      getBankBlocks(ORIGINAL),
    ]);
  });

  test('is not repeated for a slot that this connection last wrote', async () => {
    const { td3, getDevice, getEditor } = await createHarness();
    await getDevice().sendPattern();
    getEditor().duplicatePattern(9, 2);
    const commands = recordCommands(td3);
    await getDevice().sendPattern();

    expect(commands).toEqual([0x77, 0x78, 0x77]);
  });

  test('is repeated for a slot that an earlier connection wrote', async () => {
    const { bankRepository, getDevice, getEditor } = await createHarness();
    await getDevice().sendPattern();
    await getDevice().reconnect();
    getEditor().duplicatePattern(9, 2);
    await getDevice().sendPattern();

    expect(await loadBackups(bankRepository)).toHaveLength(2);
  });

  test('is repeated after the slot was edited on the panel', async () => {
    const { td3, bankRepository, getDevice } = await createHarness();
    await getDevice().sendPattern();
    const panelEdit = td3.getPatternBlock(30);
    td3.setPatternBlock(2, panelEdit);
    await getDevice().sendPattern();

    expect(await bankRepository.isBlockBackedUp(2, panelEdit)).toBe(true);
  });

  test('is repeated after the backup was deleted', async () => {
    const { td3, bankRepository, getDevice, getEditor } = await createHarness();
    await getDevice().sendPattern();
    await bankRepository.deleteBank((await loadBackups(bankRepository))[0].id);
    const originalBlock = td3.getPatternBlock(3);
    getEditor().openPattern(3);
    await getDevice().sendPattern();

    expect(await bankRepository.isBlockBackedUp(3, originalBlock)).toBe(true);
  });

  test('prevents the write if it cannot be saved', async () => {
    const { td3, bankRepository, getDevice } = await createHarness();
    bankRepository.injectFailure('saveBank');
    await getDevice().sendPattern();

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(ORIGINAL));
  });

  test('prevents the write if two reads of the slot differ', async () => {
    const { td3, getDevice, getToast } = await createHarness();
    td3.injectFault('alteredBlock');
    await getDevice().sendPattern();

    expect(getDeviceBlocks(td3)).toEqual(getBankBlocks(ORIGINAL));
    expect(getToast()?.message).toBe(NO_ANSWER);
  });
});

describe('reading the bank', () => {
  test('B11: a short reply aborts Backup at once and saves nothing', async () => {
    const { td3, bankRepository, getDevice, getToast } = await createHarness();
    td3.injectFault('shortReply');
    await getDevice().backUpBank('Backup');

    expect(getToast()?.message).toBe(NO_ANSWER);
    expect(await loadBackups(bankRepository)).toEqual([]);
  });

  test('readDeviceBank returns the device’s content and saves nothing', async () => {
    const { bankRepository, getDevice } = await createHarness();

    expect(getBankBlocks(await getDevice().readDeviceBank())).toEqual(getBankBlocks(ORIGINAL));
    expect(await loadBackups(bankRepository)).toEqual([]);
  });

  test('readDeviceBank rejects without a toast after Cancel', async () => {
    const { getDevice, getToast } = await createHarness();
    const content = getDevice().readDeviceBank();
    getDevice().cancelTransfer();

    await expect(content).rejects.toThrow(TransferCancelledError);
    expect(getToast()).toBeNull();
  });
});
