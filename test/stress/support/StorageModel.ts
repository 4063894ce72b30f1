import type { Bank } from '@/domain/bank';
import { getBankBlocks } from '@/test/support/createDeviceHarness';
import type { TestBankRepository } from '@/test/support/createTestBankRepository';

const ALL_BANKS_LIMIT = 10_000;

/** What the database must hold, derived from the editor's states and from the committed calls. */
export class StorageModel {
  /** Counts the committed deletions. */
  deletionCount = 0;
  private readonly expectedBanks = new Map<string, Bank>();
  /** Each backup's blocks as first committed. */
  private readonly backupBlocks = new Map<string, string[]>();

  constructor(private readonly getRepository: () => TestBankRepository) {}

  recordEditorBank(bank: Bank) {
    this.readWriteLog();
    this.expectedBanks.set(bank.id, bank);
  }

  isBlockBackedUp(patternIndex: number, block: string) {
    this.readWriteLog();
    return [...this.backupBlocks.values()].some((blocks) => blocks[patternIndex] === block);
  }

  /** Call when the app is killed with changes that the database has refused. */
  discardEditorBanks() {
    this.readWriteLog();
    this.expectedBanks.clear();
  }

  readWriteLog() {
    for (const { method, args } of this.getRepository().writeLog.splice(0)) {
      if (method === 'saveBank') this.recordSavedBank(args[0] as Bank);
      if (method === 'deleteBank') this.recordDeletion(args[0] as string);
    }
  }

  /** Reads a copy of the database file, so that only committed data counts. */
  async assertStoredBanks() {
    this.readWriteLog();
    const repository = this.getRepository().reopen();
    for (const [bankId, { patterns }] of this.expectedBanks) {
      expect((await repository.getBank(bankId))?.patterns).toEqual(patterns);
    }
    // Each bank is compared once after its last change, which keeps long runs linear.
    this.expectedBanks.clear();

    const summaries = await repository.listBanks(0, ALL_BANKS_LIMIT);
    const backupIds = summaries.filter(({ source }) => source === 'device').map(({ id }) => id);
    expect(backupIds.sort()).toEqual([...this.backupBlocks.keys()].sort());
    for (const [bankId, blocks] of this.backupBlocks) {
      expect(getBankBlocks((await repository.getBank(bankId))!)).toEqual(blocks);
    }
    repository.database.close();
  }

  private recordSavedBank(bank: Bank) {
    if (!this.expectedBanks.has(bank.id)) this.expectedBanks.set(bank.id, bank);
    if (bank.source === 'device' && !this.backupBlocks.has(bank.id)) {
      this.backupBlocks.set(bank.id, getBankBlocks(bank));
    }
  }

  private recordDeletion(bankId: string) {
    this.expectedBanks.delete(bankId);
    this.backupBlocks.delete(bankId);
    this.deletionCount++;
  }
}
