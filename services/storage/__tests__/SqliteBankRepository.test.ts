import * as fc from 'fast-check';

import { createClearedPattern } from '@/domain/pattern';
import { decodeBankFile } from '@/formats/bankFile';
import { decodePatternBlock, encodePatternBlock } from '@/formats/patternBlock';
import { bankContentArbitrary, createSampleBankContent } from '@/test/support/arbitraries';
import {
  createTestBankRepository,
  type TestBankRepository,
} from '@/test/support/createTestBankRepository';
import { createTestBank, createTestPattern, createTimestamp } from '@/test/support/sampleBanks';
import { describeWithTd3Files, listTd3Files, readTd3File } from '@/test/support/td3Files';

const SEED = 303;

let repository: TestBankRepository;

beforeEach(() => {
  repository = createTestBankRepository();
});

async function saveTestBank(overrides: Parameters<typeof createTestBank>[0] = {}) {
  const bank = createTestBank(overrides);
  await repository.saveBank(bank);
  return bank;
}

async function listBankIds(offset: number, limit: number) {
  return (await repository.listBanks(offset, limit)).map(({ id }) => id);
}

describe('round trip', () => {
  test('any edited bank is read back equal, tempos included', async () => {
    const tempos = fc.array(fc.integer({ min: 60, max: 180 }), { minLength: 64, maxLength: 64 });
    const property = fc.asyncProperty(bankContentArbitrary, tempos, async (content, tempo) => {
      const patterns = content.patterns.map((pattern, index) => ({
        ...pattern,
        tempo: tempo[index],
      }));
      const bank = await saveTestBank({ ...content, patterns });

      expect(await repository.getBank(bank.id)).toStrictEqual(bank);
    });
    await fc.assert(property, { seed: SEED, numRuns: 10 });
  });

  test('any received block keeps its bytes, unusual values included', async () => {
    const bank = await saveTestBank();
    const blocks = fc.uint8Array({ minLength: 112, maxLength: 112, max: 0x0f });
    const property = fc.asyncProperty(blocks, async (block) => {
      block.set([0x01, 0x00], 100); // A valid step count.
      const pattern = { ...decodePatternBlock(block, 9), tempo: 133 };
      await repository.savePattern(bank.id, pattern, bank.updatedAt);

      expect((await repository.getBank(bank.id))?.patterns[9]).toStrictEqual(pattern);
    });
    await fc.assert(property, { seed: SEED, numRuns: 30 });
  });

  test.each([
    `Rob's "live" set`,
    `'); DROP TABLE banks; --`,
    'a/b\\c ?1 %_',
    '🍋🎛️',
    'アシッド',
    'حمض',
    '007',
  ])('the name %s is saved, renamed and listed unchanged', async (name) => {
    await saveTestBank({ name });
    await repository.renameBank((await saveTestBank()).id, name);

    expect(await repository.reopen().listBanks(0, 10)).toMatchObject([{ name }, { name }]);
  });

  describeWithTd3Files('real files', () => {
    test.each(listTd3Files())('%s is read back equal after a restart', async (fileName) => {
      const bank = await saveTestBank(decodeBankFile(readTd3File(fileName)));

      expect(await repository.reopen().getBank(bank.id)).toStrictEqual(bank);
    });
  });
});

describe('writes', () => {
  test('saveBank replaces the bank that has its id', async () => {
    const { id } = await saveTestBank();
    const replacement = await saveTestBank({ id, name: 'Other', ...createSampleBankContent(1) });

    expect(await repository.getBank(id)).toEqual(replacement);
    expect(await listBankIds(0, 10)).toEqual([id]);
  });

  test('savePattern changes one pattern and the update time', async () => {
    const bank = await saveTestBank();
    const pattern = createTestPattern(5, 7);
    await repository.savePattern(bank.id, pattern, createTimestamp(9));

    expect(await repository.getBank(bank.id)).toEqual({
      ...bank,
      updatedAt: createTimestamp(9),
      patterns: bank.patterns.with(5, pattern),
    });
  });

  test('a tempo change leaves the update time of a backup unchanged', async () => {
    const backup = await saveTestBank({ source: 'device' });
    await repository.savePattern(
      backup.id,
      { ...backup.patterns[0], tempo: 140 },
      createTimestamp(9),
    );

    const stored = await repository.getBank(backup.id);
    expect([stored?.patterns[0].tempo, stored?.updatedAt]).toEqual([140, backup.updatedAt]);
  });

  test('savePattern rejects for a bank that is not stored', async () => {
    const write = repository.savePattern('missing', createClearedPattern(0), createTimestamp(0));

    await expect(write).rejects.toThrow('bankId missing');
  });

  test('deleteBank removes the bank and its patterns only', async () => {
    const [deletedBank, otherBank] = [await saveTestBank(), await saveTestBank()];
    await repository.deleteBank(deletedBank.id);

    expect(await repository.getBank(deletedBank.id)).toBeNull();
    expect(
      await repository.database.getAllAsync('SELECT DISTINCT bank_id FROM patterns', []),
    ).toEqual([{ bank_id: otherBank.id }]);
  });

  test('calls that are not awaited run in order', async () => {
    const bank = createTestBank();
    void repository.saveBank(bank);
    void repository.savePattern(bank.id, createTestPattern(0, 3), bank.updatedAt);
    void repository.savePattern(bank.id, createTestPattern(0, 8), bank.updatedAt);

    expect((await repository.getBank(bank.id))?.patterns[0].notes[0].pitch).toBe(8);
  });

  test.each(['INSERT INTO banks', 'REPLACE INTO patterns', 'UPDATE banks', 'COMMIT'])(
    'a saveBank that fails at %s changes nothing',
    async (statementPrefix) => {
      const bank = await saveTestBank();
      repository.database.onStatement = (source) => {
        if (source.startsWith(statementPrefix)) throw new Error('disk full');
      };
      const write = repository.saveBank({ ...bank, name: 'Other', ...createSampleBankContent(1) });

      await expect(write).rejects.toThrow('disk full');
      expect(await repository.getBank(bank.id)).toEqual(bank);
    },
  );
});

describe('listBanks', () => {
  test('pages through the banks, most recently updated first', async () => {
    for (const minute of [2, 4, 1, 3]) {
      await saveTestBank({ id: `bank-${minute}`, updatedAt: createTimestamp(minute) });
    }

    expect(await listBankIds(0, 3)).toEqual(['bank-4', 'bank-3', 'bank-2']);
    expect(await listBankIds(3, 3)).toEqual(['bank-1']);
  });

  test('the preview is the first pattern that is not cleared', async () => {
    const bank = await saveTestBank();
    for (const pattern of [
      createTestPattern(4, 1),
      createTestPattern(20, 2),
      createClearedPattern(4),
    ]) {
      await repository.savePattern(bank.id, pattern, bank.updatedAt);
    }

    expect((await repository.listBanks(0, 1))[0].previewPattern).toEqual(createTestPattern(20, 2));
  });
});

describe('findBankWithContent', () => {
  const content = createSampleBankContent(1);

  test('returns the most recently updated equal bank', async () => {
    const expectedBank = await saveTestBank({ ...content, updatedAt: createTimestamp(2) });
    await saveTestBank({ ...content, updatedAt: createTimestamp(1) });
    await saveTestBank({ updatedAt: createTimestamp(3) });

    expect(await repository.findBankWithContent(content)).toEqual(expectedBank);
  });

  test('follows an edit', async () => {
    const bank = await saveTestBank(content);
    const patterns = content.patterns.with(63, createTestPattern(63, 5));
    await repository.savePattern(bank.id, patterns[63], bank.updatedAt);

    expect(await repository.findBankWithContent(content)).toBeNull();
    expect((await repository.findBankWithContent({ ...content, patterns }))?.id).toBe(bank.id);
  });

  test('a different file header is different content', async () => {
    await saveTestBank(content);

    expect(
      await repository.findBankWithContent({ ...content, firmwareVersion: '9.9.9' }),
    ).toBeNull();
  });

  test('skips a bank that has only an equal hash', async () => {
    const expectedBank = await saveTestBank({ ...content, updatedAt: createTimestamp(1) });
    await saveTestBank({ ...content, patterns: createTestBank().patterns });
    await repository.database.runAsync(
      'UPDATE banks SET content_hash = (SELECT content_hash FROM banks WHERE id = ?)',
      [expectedBank.id],
    );

    expect(await repository.findBankWithContent(content)).toEqual(expectedBank);
  });
});

describe('isBlockBackedUp', () => {
  const content = createSampleBankContent(1);
  const block = encodePatternBlock(content.patterns[7]);

  test.each([
    ['device', 7, true],
    ['device', 8, false],
    ['user', 7, false],
    ['import', 7, false],
  ] as const)('block 7 of a %s bank, at index %i: %s', async (source, patternIndex, expected) => {
    await saveTestBank({ ...content, source });

    expect(await repository.isBlockBackedUp(patternIndex, block)).toBe(expected);
  });

  test('is false once the backup is deleted', async () => {
    await repository.deleteBank((await saveTestBank({ ...content, source: 'device' })).id);

    expect(await repository.isBlockBackedUp(7, block)).toBe(false);
  });
});

describe('send record', () => {
  const targetBlocks = createSampleBankContent(1).patterns.map(encodePatternBlock);
  const record = { backupBankId: 'backup', bankName: 'Live set', targetBlocks };

  beforeEach(async () => {
    await saveTestBank({ id: 'backup', source: 'device' });
    await repository.saveSendRecord(record);
  });

  test('survives a restart', async () => {
    expect(await repository.reopen().getSendRecord()).toEqual(record);
  });

  test('is removed by null', async () => {
    await repository.saveSendRecord(null);

    expect(await repository.getSendRecord()).toBeNull();
  });

  test('is removed with its backup', async () => {
    await repository.deleteBank('backup');

    expect(await repository.getSendRecord()).toBeNull();
  });

  test('is kept when its backup is saved again or another bank is deleted', async () => {
    await saveTestBank({ id: 'backup', source: 'device' });
    await repository.deleteBank((await saveTestBank()).id);

    expect(await repository.getSendRecord()).toEqual(record);
  });
});
