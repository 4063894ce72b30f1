import type { Bank } from '@/domain/bank';
import { createStorageFixture } from '@/test/support/createStorageFixture';
import { createTestBank, createTestPattern, createTimestamp } from '@/test/support/sampleBanks';

import { loadWorkingBank } from '../loadWorkingBank';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createFixture(overrides: Partial<Bank> = {}) {
  const bank = createTestBank({ updatedAt: createTimestamp(0), ...overrides });
  const fixture = await createStorageFixture([bank]);
  return {
    ...fixture,
    bank,
    getWrittenMethods: () => fixture.repository.writeLog.map(({ method }) => method),
    restartApp: () => loadWorkingBank(fixture.repository.reopen()),
  };
}

describe('edits', () => {
  test('one edit writes one pattern, without a delay', async () => {
    const { repository, bank, editPitch, getEditor } = await createFixture();
    editPitch(4);
    await jest.advanceTimersByTimeAsync(0);

    expect(repository.writeLog).toEqual([
      {
        method: 'savePattern',
        args: [bank.id, createTestPattern(0, 4), getEditor().bank.updatedAt],
      },
    ]);
  });

  test('the task that handles the edit runs no SQL', async () => {
    const { repository, editPitch } = await createFixture();
    repository.database.statements.length = 0;
    editPitch(4);
    await repository.open();

    expect(repository.database.statements).toEqual([]);
  });

  test('moving the cursor writes nothing', async () => {
    const { getEditor, getWrittenMethods } = await createFixture();
    getEditor().setCursor(5);
    await jest.runAllTimersAsync();

    expect(getWrittenMethods()).toEqual([]);
  });

  test('flush writes the bank and the selection without waiting for a timer', async () => {
    const { autosave, getEditor, editPitch, restartApp } = await createFixture();
    getEditor().openPattern(37);
    editPitch(4);
    getEditor().setTempo(141);
    await autosave.flush();

    expect(await restartApp()).toEqual({ bank: getEditor().bank, patternIndex: 37 });
  });

  test('an undo in another pattern is saved', async () => {
    const { autosave, bank, getEditor, editPitch, restartApp } = await createFixture();
    editPitch(4);
    getEditor().openPattern(9);
    await autosave.flush();
    getEditor().undo();
    await autosave.flush();

    expect(await restartApp()).toMatchObject({
      bank: { patterns: bank.patterns },
      patternIndex: 0,
    });
  });

  test('edits during a slow write coalesce, and the last one is stored', async () => {
    const { repository, editPitch, getWrittenMethods, restartApp } = await createFixture();
    const resumeCalls = repository.suspendCalls();
    for (let pitch = 1; pitch <= 11; pitch++) {
      editPitch(pitch);
      await jest.advanceTimersByTimeAsync(10);
    }
    resumeCalls();
    await jest.runAllTimersAsync();

    expect(getWrittenMethods()).toEqual(['savePattern', 'savePattern']);
    expect((await restartApp()).bank.patterns[0]).toEqual(createTestPattern(0, 11));
  });

  test('dispose writes the buffered edit and ignores later ones', async () => {
    const { autosave, editPitch, restartApp } = await createFixture();
    editPitch(4);
    autosave.dispose();
    editPitch(5);
    await jest.runAllTimersAsync();

    expect((await restartApp()).bank.patterns[0]).toEqual(createTestPattern(0, 4));
  });
});

describe('a backup', () => {
  test('is not written by an edit: its copy is saved whole, then selected', async () => {
    const { repository, autosave, bank, editPitch, getEditor, getWrittenMethods, restartApp } =
      await createFixture({ source: 'device' });
    editPitch(4);
    editPitch(5);
    await autosave.flush();

    expect(getWrittenMethods()).toEqual(['saveBank', 'saveSelection']);
    expect(await repository.getBank(bank.id)).toEqual(bank);
    expect((await restartApp()).bank).toEqual(getEditor().bank);
  });

  test('has a copy that keeps an edit made while the copy was being saved', async () => {
    const { repository, editPitch, getEditor, restartApp } = await createFixture({
      source: 'device',
    });
    const resumeCalls = repository.suspendCalls();
    editPitch(4);
    await jest.advanceTimersByTimeAsync(0);
    editPitch(5);
    resumeCalls();
    await jest.runAllTimersAsync();

    expect((await restartApp()).bank).toEqual(getEditor().bank);
  });

  test('stays selected while its copy cannot be saved', async () => {
    const { repository, autosave, editPitch, getWrittenMethods } = await createFixture({
      source: 'device',
    });
    repository.injectFailure('saveBank');
    editPitch(4);
    await autosave.flush();

    expect(getWrittenMethods()).toEqual([]);
  });

  test('stores a tempo change without a copy or a new date', async () => {
    const { autosave, bank, getEditor, restartApp } = await createFixture({ source: 'device' });
    getEditor().setTempo(150);
    await autosave.flush();

    expect((await restartApp()).bank).toEqual({
      ...bank,
      patterns: bank.patterns.with(0, { ...bank.patterns[0], tempo: 150 }),
    });
  });
});

describe('a database error', () => {
  async function createFailingFixture() {
    const fixture = await createFixture();
    fixture.repository.injectFailure();
    fixture.editPitch(4);
    await jest.advanceTimersByTimeAsync(0);
    return fixture;
  }

  test('shows one toast for a burst of failed edits and their retries', async () => {
    const { editPitch, toasts } = await createFailingFixture();
    editPitch(5);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(toasts).toMatchObject([{ tone: 'error', message: 'Could not save your changes' }]);
  });

  test('shows the toast again for an edit that fails a minute after it', async () => {
    const { editPitch, toasts } = await createFailingFixture();
    await jest.advanceTimersByTimeAsync(60_000);
    editPitch(5);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(toasts.map(({ message }) => message)).toEqual(
      Array(2).fill('Could not save your changes'),
    );
  });

  test('is retried after delays that double up to 30 s', async () => {
    const { repository } = await createFailingFixture();
    const startTime = Date.now();
    const retrySeconds: number[] = [];
    jest.spyOn(repository, 'savePattern').mockImplementation(async () => {
      retrySeconds.push(Math.round((Date.now() - startTime) / 1000));
      throw new Error('disk full');
    });
    await jest.advanceTimersByTimeAsync(100_000);

    expect(retrySeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  test('loses no edit, and a toast confirms the recovery', async () => {
    const { repository, editPitch, getEditor, restartApp, toasts } = await createFailingFixture();
    getEditor().openPattern(3);
    editPitch(7);
    await jest.advanceTimersByTimeAsync(5000);
    repository.clearFailures();
    await jest.runAllTimersAsync();

    expect(await restartApp()).toEqual({ bank: getEditor().bank, patternIndex: 3 });
    expect(toasts.at(-1)).toMatchObject({ tone: 'success', message: 'Your changes are saved' });
  });

  test('is reported again when Retry fails', async () => {
    const { toasts } = await createFailingFixture();
    toasts[0].action?.onPress();
    await jest.advanceTimersByTimeAsync(0);

    expect(toasts.map(({ tone }) => tone)).toEqual(['error', 'error']);
  });

  test('after a recovery is reported as a new error', async () => {
    const { repository, autosave, editPitch, toasts } = await createFailingFixture();
    repository.clearFailures();
    await autosave.flush();
    repository.injectFailure();
    editPitch(5);
    await autosave.flush();

    expect(toasts.map(({ tone }) => tone)).toEqual(['error', 'success', 'error']);
  });

  test('leaves no timer after dispose', async () => {
    const { autosave } = await createFailingFixture();
    autosave.dispose();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
