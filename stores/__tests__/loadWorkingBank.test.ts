import { createClearedBankContent } from '@/domain/bank';
import { createTestBankRepository } from '@/test/support/createTestBankRepository';
import { createTestBank, createTimestamp } from '@/test/support/sampleBanks';

import { loadWorkingBank } from '../loadWorkingBank';

const olderBank = createTestBank({ updatedAt: createTimestamp(1) });
const newerBank = createTestBank({ updatedAt: createTimestamp(2) });

async function createRepository(selectedBankId: string) {
  const repository = createTestBankRepository();
  await repository.saveBank(newerBank);
  await repository.saveBank(olderBank);
  await repository.saveSelection({ bankId: selectedBankId, patternIndex: 42 });
  return repository;
}

test('the first launch opens a cleared "Bank 1" at I-A-1', async () => {
  expect(await loadWorkingBank(createTestBankRepository())).toMatchObject({
    bank: { name: 'Bank 1', source: 'user', ...createClearedBankContent() },
    patternIndex: 0,
  });
});

test('the second launch opens the same "Bank 1", although a backup is newer', async () => {
  const repository = createTestBankRepository();
  const firstLaunch = await loadWorkingBank(repository);
  await repository.saveBank(createTestBank({ source: 'device' }));

  expect(await loadWorkingBank(repository.reopen())).toEqual(firstLaunch);
});

test('opens the stored selection without a write', async () => {
  const repository = (await createRepository(olderBank.id)).reopen();

  expect(await loadWorkingBank(repository)).toEqual({ bank: olderBank, patternIndex: 42 });
  expect(repository.writeLog).toEqual([]);
});

test('opens the most recent bank when the selected one no longer exists', async () => {
  const repository = await createRepository('deleted-bank');

  expect(await loadWorkingBank(repository)).toEqual({ bank: newerBank, patternIndex: 0 });
});

test('opens a saved bank although the storage is too full to record the selection', async () => {
  const repository = await createRepository('deleted-bank');
  repository.injectFailure();

  expect(await loadWorkingBank(repository)).toEqual({ bank: newerBank, patternIndex: 0 });
});

test('a read error rejects and creates no bank', async () => {
  const repository = (await createRepository(olderBank.id)).reopen();
  repository.injectFailure('getBank');

  await expect(loadWorkingBank(repository)).rejects.toThrow('getBank');
  expect(repository.writeLog).toEqual([]);
});
