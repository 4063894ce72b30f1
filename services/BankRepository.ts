import type { Bank, BankContent, BankSummary } from '@/domain/bank';
import type { Pattern } from '@/domain/pattern';

/** What the editor reopens at launch. */
export interface EditorSelection {
  readonly bankId: string;
  readonly patternIndex: number;
}

/** A Send bank that has started writing and has not finished. */
export interface SendRecord {
  /** The safety backup that holds the device's 64 original blocks. */
  readonly backupBankId: string;
  readonly bankName: string;
  /** The 64 blocks that the device holds once the send is complete. */
  readonly targetBlocks: readonly Uint8Array[];
}

/** Calls run in order. A write is atomic, and durable once its promise resolves. */
export interface BankRepository {
  /** Opens and migrates the storage. After a rejection the data is unchanged and it can be retried. */
  open(): Promise<void>;

  /** Most recently updated first. */
  listBanks(offset: number, limit: number): Promise<BankSummary[]>;
  getBank(bankId: string): Promise<Bank | null>;
  /** Returns the most recently updated bank whose .sqs export equals that of `content`. */
  findBankWithContent(content: BankContent): Promise<Bank | null>;
  /** True if a bank with source `device` holds `block` at `patternIndex`. */
  isBlockBackedUp(patternIndex: number, block: Uint8Array): Promise<boolean>;

  /** Inserts `bank`, or replaces the bank that has its id. */
  saveBank(bank: Bank): Promise<void>;
  savePattern(bankId: string, pattern: Pattern, updatedAt: string): Promise<void>;
  renameBank(bankId: string, name: string): Promise<void>;
  deleteBank(bankId: string): Promise<void>;

  getSelection(): Promise<EditorSelection | null>;
  saveSelection(selection: EditorSelection): Promise<void>;

  getSendRecord(): Promise<SendRecord | null>;
  /** Null removes the record. */
  saveSendRecord(record: SendRecord | null): Promise<void>;

  /** Calls `listener` after banks were added from outside the app's stores, by the plugin. */
  subscribeToExternalChanges?(listener: () => void): () => void;
}
