import type { Bank, BankSummary } from '@/domain/bank';
import { areBlocksEqual, encodePatternBlock } from '@/formats/patternBlock';
import { summarizeBank } from '@/services/storage/bankSummaries';

import { decodeSummary, encodeSummary, type SummaryRecord } from './bankRecord';
import type { SharedFiles } from './SharedFiles';

/** A block that only an older backup holds costs one more safety backup, never any data. */
const SEARCHED_BACKUP_COUNT = 8;

/** The app's banks as the plugin sees them: the snapshots, and the banks waiting in the inbox. */
export class SavedBanks {
  constructor(private readonly files: SharedFiles) {}

  /** Most recently updated first. */
  async listBanks(offset: number, limit: number): Promise<BankSummary[]> {
    return (await this.listRecords()).slice(offset, offset + limit).map(decodeSummary);
  }

  async getBank(bankId: string): Promise<Bank | null> {
    return (await this.files.readBank('snapshots', bankId)) ?? this.files.readBank('inbox', bankId);
  }

  /** The app imports `bank` the next time that it comes to the foreground. */
  addBank(bank: Bank): Promise<void> {
    return this.files.writeBank('inbox', bank);
  }

  /** A file that cannot be read counts as no backup. */
  async isBlockBackedUp(patternIndex: number, block: Uint8Array): Promise<boolean> {
    const records = await this.listRecords().catch(() => []);
    const backups = records.filter(({ source }) => source === 'device');
    for (const { id } of backups.slice(0, SEARCHED_BACKUP_COUNT)) {
      const bank = await this.getBank(id).catch(() => null);
      if (bank && areBlocksEqual(encodePatternBlock(bank.patterns[patternIndex]), block))
        return true;
    }
    return false;
  }

  private async listRecords(): Promise<SummaryRecord[]> {
    const records = await this.files.readIndex();
    const indexedIds = new Set(records.map(({ id }) => id));
    for (const bankId of await this.files.listBankIds('inbox')) {
      if (indexedIds.has(bankId)) continue;
      const bank = await this.files.readBank('inbox', bankId).catch(() => null);
      if (bank !== null) records.push(encodeSummary(summarizeBank(bank)));
    }
    return records.sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
  }
}
