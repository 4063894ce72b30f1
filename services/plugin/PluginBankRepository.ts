import type { Bank, BankSummary } from '@/domain/bank';
import { getPatternIndex, type Pattern } from '@/domain/pattern';
import type { BankRepository, EditorSelection, SendRecord } from '@/services/BankRepository';

import type { PluginProject } from './PluginProject';
import type { SavedBanks } from './SavedBanks';

/**
 * The working bank lives in the host's project. Every other bank belongs to the app: the plugin can
 * read those and add to them, but never change or delete one.
 */
export class PluginBankRepository implements BankRepository {
  constructor(
    private readonly project: PluginProject,
    private readonly savedBanks: SavedBanks,
  ) {}

  /** `PluginProject` has already read the state. */
  async open(): Promise<void> {}

  listBanks(offset: number, limit: number): Promise<BankSummary[]> {
    return this.savedBanks.listBanks(offset, limit);
  }

  async getBank(bankId: string): Promise<Bank | null> {
    const { bank } = this.project.getDocument();
    return bankId === bank.id ? bank : this.savedBanks.getBank(bankId);
  }

  isBlockBackedUp(patternIndex: number, block: Uint8Array): Promise<boolean> {
    return this.savedBanks.isBlockBackedUp(patternIndex, block);
  }

  /** Any bank but the working bank, such as a safety backup, goes to the app. */
  async saveBank(bank: Bank): Promise<void> {
    if (bank.id !== this.project.getDocument().bank.id) return this.savedBanks.addBank(bank);
    this.project.updateDocument({ bank });
  }

  async savePattern(bankId: string, pattern: Pattern, updatedAt: string): Promise<void> {
    const bank = this.getWorkingBank(bankId);
    const patterns = [...bank.patterns];
    patterns[getPatternIndex(pattern)] = pattern;
    this.project.updateDocument({ bank: { ...bank, patterns, updatedAt } });
  }

  async renameBank(bankId: string, name: string): Promise<void> {
    this.project.updateDocument({ bank: { ...this.getWorkingBank(bankId), name } });
  }

  async deleteBank(bankId: string): Promise<void> {
    throw new Error(`The plugin cannot delete bankId ${bankId}`);
  }

  async getSelection(): Promise<EditorSelection> {
    const { bank, patternIndex } = this.project.getDocument();
    return { bankId: bank.id, patternIndex };
  }

  async saveSelection({ bankId, patternIndex }: EditorSelection): Promise<void> {
    this.getWorkingBank(bankId);
    this.project.updateDocument({ patternIndex });
  }

  /** Only a file import asks, and the plugin has none. */
  async findBankWithContent(): Promise<Bank | null> {
    return null;
  }

  /** The plugin sends single patterns, which leave no record. */
  async getSendRecord(): Promise<SendRecord | null> {
    return null;
  }

  async saveSendRecord(record: SendRecord | null): Promise<void> {
    if (record !== null) throw new Error('The plugin cannot store a send record');
  }

  private getWorkingBank(bankId: string): Bank {
    const { bank } = this.project.getDocument();
    if (bankId !== bank.id) throw new Error(`bankId ${bankId} is not the project's bank`);
    return bank;
  }
}
