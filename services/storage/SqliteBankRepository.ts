import type { Bank, BankContent, BankSummary } from '@/domain/bank';
import type { Pattern } from '@/domain/pattern';
import type { BankRepository, EditorSelection, SendRecord } from '@/services/BankRepository';

import {
  hasBackupBlock,
  selectBank,
  selectBankWithContent,
  selectSummaries,
  updatePattern,
  upsertBank,
} from './bankQueries';
import { prepareDatabase } from './schema';
import { createSerialQueue } from './serialQueue';
import {
  replaceSelection,
  replaceSendRecord,
  selectSelection,
  selectSendRecord,
} from './sessionQueries';
import type { SqlDatabase } from './SqlDatabase';

/** All calls share one connection and one queue, so no statement joins another's transaction. */
export class SqliteBankRepository implements BankRepository {
  private readonly enqueue = createSerialQueue();
  private database: SqlDatabase | null = null;
  private isPrepared = false;

  constructor(private readonly openDatabase: () => Promise<SqlDatabase>) {}

  open(): Promise<void> {
    return this.runQuery(async () => undefined);
  }

  listBanks(offset: number, limit: number): Promise<BankSummary[]> {
    return this.runQuery((database) => selectSummaries(database, offset, limit));
  }

  getBank(bankId: string): Promise<Bank | null> {
    return this.runQuery((database) => selectBank(database, bankId));
  }

  findBankWithContent(content: BankContent): Promise<Bank | null> {
    return this.runQuery((database) => selectBankWithContent(database, content));
  }

  isBlockBackedUp(patternIndex: number, block: Uint8Array): Promise<boolean> {
    return this.runQuery((database) => hasBackupBlock(database, patternIndex, block));
  }

  saveBank(bank: Bank): Promise<void> {
    return this.runTransaction((database) => upsertBank(database, bank));
  }

  savePattern(bankId: string, pattern: Pattern, updatedAt: string): Promise<void> {
    return this.runTransaction((database) => updatePattern(database, bankId, pattern, updatedAt));
  }

  renameBank(bankId: string, name: string): Promise<void> {
    return this.runTransaction((database) =>
      database.runAsync('UPDATE banks SET name = ? WHERE id = ?', [name, bankId]),
    );
  }

  /** Foreign keys remove the bank's patterns, and a send record that names it as its backup. */
  deleteBank(bankId: string): Promise<void> {
    return this.runTransaction((database) =>
      database.runAsync('DELETE FROM banks WHERE id = ?', [bankId]),
    );
  }

  getSelection(): Promise<EditorSelection | null> {
    return this.runQuery(selectSelection);
  }

  saveSelection(selection: EditorSelection): Promise<void> {
    return this.runTransaction((database) => replaceSelection(database, selection));
  }

  getSendRecord(): Promise<SendRecord | null> {
    return this.runQuery(selectSendRecord);
  }

  saveSendRecord(record: SendRecord | null): Promise<void> {
    return this.runTransaction((database) => replaceSendRecord(database, record));
  }

  private runQuery<Result>(query: (database: SqlDatabase) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      this.database ??= await this.openDatabase();
      if (!this.isPrepared) {
        await prepareDatabase(this.database);
        this.isPrepared = true;
      }
      return query(this.database);
    });
  }

  private runTransaction(write: (database: SqlDatabase) => Promise<unknown>): Promise<void> {
    return this.runQuery((database) =>
      database.withTransactionAsync(async () => {
        await write(database);
      }),
    );
  }
}
