import type { BankRepository } from '@/services/BankRepository';
import { SqliteBankRepository } from '@/services/storage/SqliteBankRepository';

import { SqlJsDatabase } from './SqlJsDatabase';

const WRITE_METHODS = [
  'saveBank',
  'savePattern',
  'renameBank',
  'deleteBank',
  'saveSelection',
  'saveSendRecord',
] as const;

const READ_METHODS = [
  'open',
  'listBanks',
  'getBank',
  'findBankWithContent',
  'isBlockBackedUp',
  'getSelection',
  'getSendRecord',
] as const;

type WriteMethod = (typeof WRITE_METHODS)[number];
export type RepositoryMethod = WriteMethod | (typeof READ_METHODS)[number];

export interface TestBankRepository extends BankRepository {
  readonly database: SqlJsDatabase;
  /** Committed writes, oldest first. Set `length` to 0 to start counting. */
  readonly writeLog: { method: WriteMethod; args: unknown[] }[];
  /** Makes `methods` (by default every write) reject until `clearFailures`. */
  injectFailure(...methods: RepositoryMethod[]): void;
  clearFailures(): void;
  /** Holds every later call, as a slow disk does, until the returned function is called. */
  suspendCalls(): () => void;
  /** Returns a new repository on a copy of the committed data, as after an app restart. */
  reopen(): TestBankRepository;
}

/** Returns the production repository on an in-memory SQLite, optionally loaded from `file`. */
export function createTestBankRepository(file?: Uint8Array): TestBankRepository {
  const database = new SqlJsDatabase(file);
  const repository = new SqliteBankRepository(() => database.open());
  const writeLog: TestBankRepository['writeLog'] = [];
  const failingMethods = new Set<RepositoryMethod>();
  let resumed = Promise.resolve();

  async function callRepository(method: RepositoryMethod, args: unknown[]) {
    await resumed;
    if (failingMethods.has(method)) throw new Error(`Injected failure of ${method}`);
    return Reflect.apply(repository[method], repository, args);
  }

  const readMethods = READ_METHODS.map((method) => [
    method,
    (...args: unknown[]) => callRepository(method, args),
  ]);
  const writeMethods = WRITE_METHODS.map((method) => [
    method,
    async (...args: unknown[]) => {
      await callRepository(method, args);
      writeLog.push({ method, args });
    },
  ]);

  return {
    ...(Object.fromEntries([...readMethods, ...writeMethods]) as BankRepository),
    database,
    writeLog,
    injectFailure(...methods) {
      for (const method of methods.length > 0 ? methods : WRITE_METHODS) failingMethods.add(method);
    },
    clearFailures: () => failingMethods.clear(),
    suspendCalls() {
      let resumeCalls = () => {};
      resumed = new Promise((resolve) => (resumeCalls = resolve));
      return resumeCalls;
    },
    reopen: () => createTestBankRepository(database.exportFile()),
  };
}
