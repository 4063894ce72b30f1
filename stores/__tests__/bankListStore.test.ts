import type { Bank } from '@/domain/bank';
import { decodeBankFile, encodeSqsFile } from '@/formats/bankFile';
import { createSampleBankContent } from '@/test/support/arbitraries';
import { createStorageFixture } from '@/test/support/createStorageFixture';
import { createTestBankRepository } from '@/test/support/createTestBankRepository';
import { createTestBank, createTestPattern, createTimestamp } from '@/test/support/sampleBanks';

import { BANK_PAGE_SIZE } from '../bankListStore';
import { loadWorkingBank } from '../loadWorkingBank';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Each id equals the bank's name. The first bank is the working one and the most recent. */
async function createFixture(names: string[], overrides: Partial<Bank> = {}) {
  const fixture = await createStorageFixture(
    names.map((name, index) =>
      createTestBank({ id: name, name, updatedAt: createTimestamp(-index), ...overrides }),
    ),
  );
  return { ...fixture, getNames: () => fixture.getBankList().summaries.map(({ name }) => name) };
}

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `Bank ${index + 1}`);
}

describe('summaries', () => {
  test('load one page at a time', async () => {
    const names = createNames(BANK_PAGE_SIZE + 3);
    const { getBankList, getNames } = await createFixture(names);
    expect([getNames().length, getBankList().hasMoreBanks]).toEqual([BANK_PAGE_SIZE, true]);

    await Promise.all([getBankList().loadMoreBanks(), getBankList().loadMoreBanks()]);

    expect([getNames(), getBankList().hasMoreBanks]).toEqual([names, false]);
  });

  test('keep the loaded pages on a refresh', async () => {
    const names = createNames(BANK_PAGE_SIZE + 3);
    const { getBankList, getNames } = await createFixture(names);
    await getBankList().loadMoreBanks();
    await getBankList().refreshBanks();

    expect(getNames()).toEqual(names);
  });

  test('skip no bank when the first page holds an unsaved copy', async () => {
    const names = createNames(BANK_PAGE_SIZE + 3);
    const { editPitch, getBankList, getNames } = await createFixture(names, { source: 'device' });
    editPitch(4);
    await getBankList().refreshBanks();
    await getBankList().loadMoreBanks();

    expect(getNames()).toEqual(['Bank 1 copy', ...names]);
  });

  test('cost an edit no query and no update', async () => {
    const { repository, bankListStore, editPitch } = await createFixture(['A']);
    const listBanks = jest.spyOn(repository, 'listBanks');
    const listener = jest.fn();
    bankListStore.subscribe(listener);
    editPitch(4);
    await jest.runAllTimersAsync();

    expect([listBanks.mock.calls, listener.mock.calls]).toEqual([[], []]);
  });

  test('show an edit after a refresh, even before it is written', async () => {
    const { editPitch, getBankList } = await createFixture(['A', 'B']);
    await getBankList().openBank('B', 6);
    editPitch(4);
    await getBankList().refreshBanks();

    expect(getBankList().summaries).toMatchObject([
      { id: 'B', previewPattern: createTestPattern(6, 4) },
      { id: 'A' },
    ]);
  });

  test('stay listed when a refresh fails, with a toast', async () => {
    const { repository, getBankList, getNames, toasts } = await createFixture(['A']);
    repository.injectFailure('listBanks');
    await getBankList().refreshBanks();

    expect(getNames()).toEqual(['A']);
    expect(toasts).toMatchObject([{ tone: 'error', message: 'Could not load your saved banks' }]);
  });

  test('follow external changes until dispose', async () => {
    const listeners = new Set<() => void>();
    const repository = createTestBankRepository();
    repository.subscribeToExternalChanges = (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    const { getBankList } = await createStorageFixture([createTestBank()], repository);
    await repository.saveBank(createTestBank({ name: 'From the plugin' }));
    listeners.forEach((listener) => listener());
    await jest.runAllTimersAsync();
    getBankList().dispose();

    expect(getBankList().summaries[0].name).toBe('From the plugin');
    expect(listeners.size).toBe(0);
  });
});

describe('viewBank and openBank', () => {
  test('viewing a bank leaves the working bank open', async () => {
    const { getBankList, getEditor } = await createFixture(['A', 'B']);
    await getBankList().viewBank('B');

    expect([getBankList().viewedBank?.id, getEditor().bank.id]).toEqual(['B', 'A']);
  });

  test('viewing the working bank clears viewedBank', async () => {
    const { getBankList } = await createFixture(['A', 'B']);
    await getBankList().viewBank('B');
    await getBankList().viewBank('A');

    expect(getBankList().viewedBank).toBeNull();
  });

  test('the opened bank and pattern are reopened after a restart', async () => {
    const { repository, autosave, getBankList } = await createFixture(['A', 'B']);
    await getBankList().openBank('B', 12);
    await autosave.flush();

    expect(await loadWorkingBank(repository.reopen())).toMatchObject({
      bank: { id: 'B' },
      patternIndex: 12,
    });
  });

  test('opening a pattern of the working bank keeps the undo history', async () => {
    const { editPitch, getBankList, getEditor } = await createFixture(['A']);
    editPitch(4);
    const { history } = getEditor();
    await getBankList().openBank('A', 12);

    expect(getEditor()).toMatchObject({ patternIndex: 12, history });
  });

  test('another bank opens on its first line', async () => {
    const patterns = createTestBank().patterns.with(9, createTestPattern(9, 4));
    const { getBankList, getEditor } = await createFixture(['A', 'B'], { patterns });
    await getBankList().openBank('B');

    expect(getEditor().patternIndex).toBe(9);
  });

  test('a bank that no longer exists is reported', async () => {
    const { getBankList, toasts } = await createFixture(['A']);

    expect(await getBankList().openBank('missing')).toBe(false);
    expect(toasts).toMatchObject([{ tone: 'error', detail: 'It no longer exists.' }]);
  });
});

describe('createEmptyBank', () => {
  test.each([
    [['Live set'], 'Bank 1'],
    [['Bank 3', 'Bank 1'], 'Bank 2'],
    [createNames(25), 'Bank 26'],
  ])('saves and opens the lowest free number (case %#)', async (names, expectedName) => {
    const { repository, getBankList, getEditor, getNames } = await createFixture(names);
    await getBankList().createEmptyBank();

    expect(getNames()[0]).toBe(expectedName);
    expect((await repository.getBank(getEditor().bank.id))?.name).toBe(expectedName);
  });
});

describe('renameBank', () => {
  test('renames the working bank in the editor, the list and storage', async () => {
    const { repository, getBankList, getEditor, getNames } = await createFixture(['A']);
    await getBankList().renameBank('A', '  Live 🍋 ');

    const names = [getEditor().bank.name, ...getNames(), (await repository.getBank('A'))?.name];
    expect(names).toEqual(['Live 🍋', 'Live 🍋', 'Live 🍋']);
  });

  test('renames the viewed bank', async () => {
    const { getBankList, getEditor } = await createFixture(['A', 'B']);
    await getBankList().viewBank('B');
    await getBankList().renameBank('B', 'C');

    expect([getBankList().viewedBank?.name, getEditor().bank.name]).toEqual(['C', 'A']);
  });

  test.each(['  ', 'x'.repeat(41)])('refuses the name "%s"', async (name) => {
    const { repository, getBankList } = await createFixture(['A']);

    expect(await getBankList().renameBank('A', name)).toBe(false);
    expect(repository.writeLog).toEqual([]);
  });
});

describe('deleteBank', () => {
  test('of the viewed bank returns to the working bank', async () => {
    const { getBankList, getNames } = await createFixture(['A', 'B']);
    await getBankList().viewBank('B');
    await getBankList().deleteBank('B');

    expect([getNames(), getBankList().viewedBank]).toEqual([['A'], null]);
  });

  test('of the working bank opens the most recent other bank', async () => {
    const { getBankList, getEditor, getNames } = await createFixture(['A', 'B', 'C']);
    await getBankList().deleteBank('A');

    expect([getEditor().bank.id, getNames()]).toEqual(['B', ['B', 'C']]);
  });

  test('of the only bank opens and saves a new "Bank 1"', async () => {
    const { repository, getBankList, getEditor, getNames } = await createFixture(['A']);
    await getBankList().deleteBank('A');
    await jest.runAllTimersAsync();

    expect(getNames()).toEqual(['Bank 1']);
    expect((await loadWorkingBank(repository.reopen())).bank).toEqual(getEditor().bank);
  });
});

test.each(['openBank', 'deleteBank', 'createEmptyBank'] as const)(
  '%s is refused during a transfer',
  async (action) => {
    const { repository, getBankList, getEditor, toasts } = await createFixture(['A', 'B']);
    getEditor().setLocked(true);

    expect(await getBankList()[action]('B')).toBe(false);
    expect([getEditor().bank.id, repository.writeLog]).toEqual(['A', []]);
    expect(toasts).toMatchObject([{ detail: 'Wait for the transfer to finish.' }]);
  },
);

describe('addBank', () => {
  test('commits and lists the bank, and leaves the working bank open', async () => {
    const { repository, getBankList, getEditor, getNames } = await createFixture(['A']);
    const bank = await getBankList().addBank('Backup', 'device', createSampleBankContent(1));

    expect(await repository.reopen().getBank(bank.id)).toEqual(bank);
    expect([getNames(), getEditor().bank.id]).toEqual([['Backup', 'A'], 'A']);
  });

  test('rejects on a database error, without a toast', async () => {
    const { repository, getBankList, getNames, toasts } = await createFixture(['A']);
    repository.injectFailure();

    await expect(getBankList().addBank('Backup', 'device', createTestBank())).rejects.toThrow();
    expect([getNames(), toasts]).toEqual([['A'], []]);
  });

  test.each([
    ['import', 174],
    ['device', 120],
  ] as const)(
    'with source %s and the export of a bank at 174 BPM has %i BPM',
    async (source, tempo) => {
      const { editPitch, getBankList, getEditor } = await createFixture(['A']);
      editPitch(4);
      getEditor().setTempo(174);
      const content = decodeBankFile(encodeSqsFile(getEditor().bank));

      expect((await getBankList().addBank('B', source, content)).patterns[0].tempo).toBe(tempo);
    },
  );
});
