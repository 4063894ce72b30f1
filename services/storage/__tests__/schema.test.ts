import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestBankRepository } from '@/test/support/createTestBankRepository';
import { createTestBank } from '@/test/support/sampleBanks';

import { SCHEMA_VERSION, UnsupportedSchemaError } from '../schema';
import * as version1 from './fixtures/schemaVersion1';

describe('a database of schema version 1', () => {
  const file = new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/schemaVersion1.db')));
  const repository = createTestBankRepository(file);

  test('yields its banks', async () => {
    expect(await repository.getBank('user-bank')).toStrictEqual(version1.userBank);
    expect(await repository.getBank('backup-bank')).toStrictEqual(version1.backupBank);
  });

  test('yields its list', async () => {
    expect(await repository.listBanks(0, 10)).toMatchObject([
      { id: 'user-bank', previewPattern: version1.userBank.patterns[18] },
      { id: 'backup-bank', previewPattern: version1.backupBank.patterns[18] },
    ]);
  });

  test('yields its selection and its send record', async () => {
    expect(await repository.getSelection()).toEqual(version1.selection);
    expect(await repository.getSendRecord()).toEqual(version1.sendRecord);
  });

  test('has hashes that the content lookups still match', async () => {
    expect((await repository.findBankWithContent(version1.userBank))?.id).toBe('user-bank');
    expect(await repository.isBlockBackedUp(18, version1.backupBlocks[18])).toBe(true);
  });
});

test('a database from a newer release is refused and left unchanged', async () => {
  const newerRepository = createTestBankRepository();
  await newerRepository.saveBank(createTestBank());
  await newerRepository.database.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const file = newerRepository.database.exportFile();
  const repository = createTestBankRepository(file);

  await expect(repository.open()).rejects.toThrow(UnsupportedSchemaError);
  await expect(repository.saveBank(createTestBank())).rejects.toThrow(UnsupportedSchemaError);
  expect(repository.database.exportFile()).toEqual(file);
});

test('a file that is not a database is refused, not replaced', async () => {
  const repository = createTestBankRepository(new Uint8Array(4096).fill(0x41));

  await expect(repository.open()).rejects.toThrow('not a database');
});

test('a failed migration is rolled back, and open can be retried', async () => {
  const repository = createTestBankRepository();
  repository.database.onStatement = (source) => {
    if (source.startsWith('PRAGMA user_version =')) throw new Error('disk full');
  };
  await expect(repository.open()).rejects.toThrow('disk full');

  repository.database.onStatement = () => {};
  await repository.open();

  expect(await repository.listBanks(0, 10)).toEqual([]);
});
