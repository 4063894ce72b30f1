import * as fc from 'fast-check';

import type { Bank } from '@/domain/bank';
import { createStorageFixture } from '@/test/support/createStorageFixture';
import { createTestBank, createTestPattern } from '@/test/support/sampleBanks';

import { loadWorkingBank } from '../loadWorkingBank';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createFixture(source: Bank['source']) {
  return createStorageFixture([createTestBank({ source }), createTestBank({ id: 'other' })]);
}

// The edit of a backup is buffered as a whole new bank, that of a user bank as one pattern.
describe.each(['user', 'device'] as const)(
  'while the edit of a %s bank cannot be written',
  (source) => {
    const editedPattern = createTestPattern(0, 4);

    async function createFailingFixture() {
      const fixture = await createFixture(source);
      fixture.repository.injectFailure('savePattern', 'saveBank');
      fixture.editPitch(4);
      await jest.advanceTimersByTimeAsync(0);
      const bankId = fixture.getEditor().bank.id;

      async function readAfterRecovery() {
        fixture.repository.clearFailures();
        await jest.runAllTimersAsync();
        return fixture.repository.reopen().getBank(bankId);
      }
      return { ...fixture, bankId, readAfterRecovery };
    }

    test('it survives a switch of the working bank', async () => {
      const { getBankList, readAfterRecovery } = await createFailingFixture();
      await getBankList().openBank('other');

      expect((await readAfterRecovery())?.patterns[0]).toEqual(editedPattern);
    });

    test('viewing and reopening the bank show it', async () => {
      const { bankId, getBankList, getEditor } = await createFailingFixture();
      await getBankList().openBank('other');
      await getBankList().viewBank(bankId);
      expect(getBankList().viewedBank?.patterns[0]).toEqual(editedPattern);

      await getBankList().openBank(bankId);
      expect(getEditor().bank.patterns[0]).toEqual(editedPattern);
    });

    test('a rename is not undone by the late write', async () => {
      const { bankId, getBankList, readAfterRecovery } = await createFailingFixture();
      await getBankList().renameBank(bankId, 'Renamed');

      expect((await readAfterRecovery())?.name).toBe('Renamed');
    });

    test('a deleted bank is not restored by the late write', async () => {
      const { bankId, getBankList, readAfterRecovery } = await createFailingFixture();
      await getBankList().deleteBank(bankId);

      expect(await readAfterRecovery()).toBeNull();
    });

    test('a failed delete keeps the bank open, with its edit', async () => {
      const { repository, bankId, getBankList, getEditor, readAfterRecovery } =
        await createFailingFixture();
      repository.injectFailure('deleteBank');

      expect(await getBankList().deleteBank(bankId)).toBe(false);
      expect(getEditor().bank.id).toBe(bankId);
      expect((await readAfterRecovery())?.patterns[0]).toEqual(editedPattern);
    });
  },
);

test('after any mix of edits, bank actions, errors and slow writes, storage equals the screen', async () => {
  const actionNames = [
    'edit',
    'edit',
    'setTempo',
    'undo',
    'openPattern',
    'openBank',
    'renameBank',
    'deleteBank',
    'createEmptyBank',
    'addBackup',
    'fail',
    'recover',
    'suspend',
    'resume',
  ] as const;
  const steps = fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.nat(11), fc.boolean()), {
    minLength: 40,
    maxLength: 60,
  });

  const property = fc.asyncProperty(steps, async (sequence) => {
    const { repository, autosave, editPitch, getBankList, getEditor } =
      await createFixture('device');
    // The model: each bank's patterns as last shown in the editor, and the confirmed names and deletions.
    const shownPatterns = new Map<string, Bank['patterns']>();
    const confirmedNames = new Map<string, string>();
    const deletedIds = new Set<string>();
    let resumeCalls = () => {};

    for (const [actionName, value, shouldWait] of sequence) {
      const { summaries, ...bankList } = getBankList();
      const { id } = summaries[value % summaries.length];
      const actions = {
        edit: () => editPitch(value),
        setTempo: () => getEditor().setTempo(100 + value),
        undo: () => getEditor().undo(),
        openPattern: () => getEditor().openPattern(value % 3),
        openBank: () => bankList.openBank(id),
        renameBank: async () =>
          (await bankList.renameBank(id, `N${value}`)) && confirmedNames.set(id, `N${value}`),
        deleteBank: async () => (await bankList.deleteBank(id)) && deletedIds.add(id),
        createEmptyBank: () => bankList.createEmptyBank(),
        addBackup: () => bankList.addBank('Backup', 'device', createTestBank()).catch(() => {}),
        fail: () =>
          value % 2
            ? repository.injectFailure()
            : repository.injectFailure('saveBank', 'savePattern'),
        recover: () => repository.clearFailures(),
        suspend: () => {
          resumeCalls();
          resumeCalls = repository.suspendCalls();
        },
        resume: () => resumeCalls(),
      };
      void actions[actionName]();
      if (['edit', 'setTempo', 'undo'].includes(actionName)) {
        shownPatterns.set(getEditor().bank.id, getEditor().bank.patterns);
      }
      void bankList.refreshBanks();
      if (shouldWait) await jest.advanceTimersByTimeAsync(value * 100);
    }
    resumeCalls();
    repository.clearFailures();
    await jest.runAllTimersAsync();

    const restarted = repository.reopen();
    const { bank, patternIndex } = getEditor();
    expect(autosave.getUnsavedBanks()).toEqual([]);
    expect(await loadWorkingBank(restarted)).toEqual({ bank, patternIndex });
    for (const id of deletedIds) expect(await restarted.getBank(id)).toBeNull();
    for (const [id, patterns] of shownPatterns) {
      if (!deletedIds.has(id)) expect((await restarted.getBank(id))?.patterns).toEqual(patterns);
    }
    for (const [id, name] of confirmedNames) {
      if (!deletedIds.has(id)) expect((await restarted.getBank(id))?.name).toBe(name);
    }
  });
  await fc.assert(property, { seed: 303, numRuns: 25, endOnFailure: true });
});
