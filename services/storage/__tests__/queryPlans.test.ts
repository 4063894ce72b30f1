import { encodePatternBlock } from '@/formats/patternBlock';
import {
  createTestBankRepository,
  type TestBankRepository,
} from '@/test/support/createTestBankRepository';
import { createTestBank } from '@/test/support/sampleBanks';

const bank = createTestBank({ source: 'device' });

const CALLS: Record<string, (repository: TestBankRepository) => Promise<unknown>> = {
  getBank: (repository) => repository.getBank(bank.id),
  findBankWithContent: (repository) => repository.findBankWithContent(bank),
  isBlockBackedUp: (repository) =>
    repository.isBlockBackedUp(0, encodePatternBlock(bank.patterns[0])),
  savePattern: (repository) => repository.savePattern(bank.id, bank.patterns[0], bank.updatedAt),
};

/** Returns the statements that `call` runs, and the lines of their query plans. */
async function traceCall(call: (repository: TestBankRepository) => Promise<unknown>) {
  const repository = createTestBankRepository();
  await repository.saveBank(bank);
  const { database } = repository;
  database.statements.length = 0;
  await call(repository);

  const statements = [...database.statements];
  const plans = await Promise.all(
    statements.map(({ source, parameters }) =>
      database.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${source}`, parameters),
    ),
  );
  return { statements, planLines: plans.flat().map(({ detail }) => detail) };
}

test.each(Object.keys(CALLS))('%s neither scans nor sorts a table', async (method) => {
  const { planLines } = await traceCall(CALLS[method]);

  expect(planLines).toContainEqual(expect.stringMatching(/^SEARCH/));
  expect(planLines.filter((line) => /SCAN|TEMP B-TREE/.test(line))).toEqual([]);
});

test('listBanks reads in index order, so it stops after one page', async () => {
  const { planLines } = await traceCall((repository) => repository.listBanks(0, 20));

  expect(planLines).toEqual([
    'SCAN banks USING INDEX banks_by_update',
    expect.stringMatching(/^SEARCH patterns USING PRIMARY KEY/),
  ]);
});

test('saveBank is one transaction of three statements', async () => {
  const { statements } = await traceCall((repository) => repository.saveBank(createTestBank()));

  expect(statements.map(({ source }) => source.split(' ')[0])).toEqual([
    'BEGIN',
    'INSERT',
    'REPLACE',
    'UPDATE',
    'COMMIT',
  ]);
});
