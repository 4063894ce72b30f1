import type { BankSummary } from '@/domain/bank';
import type { BankRepository } from '@/services/BankRepository';
import { createSerialQueue } from '@/services/storage/serialQueue';

import type { AppActivity } from './AppActivity';
import { encodeSummary, type SummaryRecord } from './bankRecord';
import type { SharedFiles } from './SharedFiles';

/** The pause after the last change that starts an update, while the app is in the foreground. */
export const MIRROR_DELAY_MS = 2000;
/** Bounds the time that an edit can wait behind one query of the mirror. */
const PAGE_SIZE = 25;

/** An edit moves its bank to the first page, so `recent` reads only that page. */
export type MirrorScope = 'recent' | 'all';

/** Keeps the App Group's snapshots and index equal to the app's saved banks, in the background. */
export class BankMirror {
  private readonly enqueue = createSerialQueue();
  /** The index as last written. */
  private records: SummaryRecord[] | null = null;
  private readonly changedBankIds = new Set<string>();
  private pendingScope: MirrorScope | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly repository: BankRepository,
    private readonly files: SharedFiles,
    private readonly appActivity: AppActivity,
  ) {
    // The user can be on the way to a host, and the app is about to be suspended.
    appActivity.subscribe(() => {
      if (!appActivity.isActive()) void this.flush();
    });
  }

  /** `changedBankId` is rewritten even if its name and `updatedAt` are unchanged. */
  scheduleUpdate(scope: MirrorScope, changedBankId?: string): void {
    if (changedBankId !== undefined) this.changedBankIds.add(changedBankId);
    if (this.pendingScope !== 'all') this.pendingScope = scope;
    clearTimeout(this.timer);
    const delayMs = this.appActivity.isActive() ? MIRROR_DELAY_MS : 0;
    this.timer = setTimeout(() => this.flush(), delayMs);
  }

  /** Runs a scheduled update now. Never rejects. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    return this.enqueue(async () => {
      const scope = this.pendingScope;
      if (scope === null) return;
      const changedBankIds = new Set(this.changedBankIds);
      this.pendingScope = null;
      this.changedBankIds.clear();
      try {
        await this.updateFiles(scope, changedBankIds);
      } catch (error) {
        // The database holds every bank. The next change or app switch repeats this update.
        console.warn('Updating the App Group snapshots failed', error);
        this.pendingScope = 'all';
        changedBankIds.forEach((bankId) => this.changedBankIds.add(bankId));
      }
    });
  }

  private async updateFiles(scope: MirrorScope, changedBankIds: Set<string>): Promise<void> {
    const previousRecords = this.records ?? (await this.files.readIndex().catch(() => []));
    const previousById = new Map(previousRecords.map((record) => [record.id, record]));
    const snapshotIds = new Set(await this.files.listBankIds('snapshots'));
    const recordsById = new Map<string, SummaryRecord>();

    for (const summary of await this.listSummaries(scope)) {
      const previous = previousById.get(summary.id);
      const isCurrent =
        previous?.updatedAt === summary.updatedAt &&
        previous.name === summary.name &&
        snapshotIds.has(summary.id) &&
        !changedBankIds.has(summary.id);
      if (!isCurrent) await this.writeSnapshot(summary.id);
      changedBankIds.delete(summary.id);
      recordsById.set(summary.id, isCurrent ? previous : encodeSummary(summary));
    }
    if (scope === 'recent') {
      // A tempo change leaves a backup where it is in the list.
      for (const bankId of changedBankIds) await this.writeSnapshot(bankId);
      for (const record of previousRecords) {
        if (!recordsById.has(record.id)) recordsById.set(record.id, record);
      }
    }

    const records = [...recordsById.values()];
    const isIndexCurrent =
      records.length === previousRecords.length &&
      records.every((record, index) => record === previousRecords[index]);
    if (!isIndexCurrent) await this.files.writeIndex(records);
    this.records = records;

    for (const bankId of snapshotIds) {
      if (!recordsById.has(bankId)) await this.files.deleteBank('snapshots', bankId);
    }
  }

  private async listSummaries(scope: MirrorScope): Promise<BankSummary[]> {
    const summaries: BankSummary[] = [];
    for (;;) {
      const page = await this.repository.listBanks(summaries.length, PAGE_SIZE);
      summaries.push(...page);
      if (scope === 'recent' || page.length < PAGE_SIZE) return summaries;
    }
  }

  private async writeSnapshot(bankId: string): Promise<void> {
    const bank = await this.repository.getBank(bankId);
    if (bank !== null) await this.files.writeBank('snapshots', bank);
  }
}
