import type { Bank } from '@/domain/bank';
import type { BankRepository, EditorSelection } from '@/services/BankRepository';

interface UnsavedBank {
  /** The latest state of the whole bank. */
  bank: Bank;
  /** True until the repository holds a bank with this id. */
  isNew: boolean;
  /** Patterns that differ from their stored row, oldest edit first. */
  readonly dirtyIndices: Set<number>;
}

/**
 * Holds changes until the repository has committed them. Repeated changes to one pattern, or to
 * the selection, coalesce into one write. Calls to `writeChanges` must not overlap.
 */
export class WriteBuffer {
  private readonly unsavedBanks = new Map<string, UnsavedBank>();
  private unsavedSelection: EditorSelection | null = null;

  constructor(private readonly bankRepository: BankRepository) {}

  getBanks(): Bank[] {
    return Array.from(this.unsavedBanks.values(), ({ bank }) => bank);
  }

  addNewBank(bank: Bank): void {
    this.unsavedBanks.set(bank.id, { bank, isNew: true, dirtyIndices: new Set() });
  }

  addEdit(bank: Bank, patternIndex: number): void {
    const entry = this.unsavedBanks.get(bank.id) ?? { bank, isNew: false, dirtyIndices: new Set() };
    entry.bank = bank;
    entry.dirtyIndices.add(patternIndex);
    this.unsavedBanks.set(bank.id, entry);
  }

  setSelection(selection: EditorSelection): void {
    this.unsavedSelection = selection;
  }

  setBankName(bankId: string, name: string): void {
    const entry = this.unsavedBanks.get(bankId);
    if (entry) entry.bank = { ...entry.bank, name };
  }

  discardBank(bankId: string): void {
    this.unsavedBanks.delete(bankId);
    if (this.unsavedSelection?.bankId === bankId) this.unsavedSelection = null;
  }

  /** Resolves to false if a write failed. That change stays buffered and blocks no other bank. */
  async writeChanges(): Promise<boolean> {
    let isComplete = true;
    const recordFailure = (): void => {
      isComplete = false;
    };
    for (const entry of [...this.unsavedBanks.values()]) {
      await this.writeBank(entry).catch(recordFailure);
    }
    await this.writeSelection().catch(recordFailure);
    return isComplete;
  }

  private async writeBank(entry: UnsavedBank): Promise<void> {
    if (entry.isNew) {
      const { bank } = entry;
      await this.bankRepository.saveBank(bank);
      entry.isNew = false;
      for (const index of entry.dirtyIndices) markPatternSaved(entry, bank, index);
    }
    for (const index of [...entry.dirtyIndices]) {
      const { bank } = entry;
      await this.bankRepository.savePattern(bank.id, bank.patterns[index], bank.updatedAt);
      markPatternSaved(entry, bank, index);
    }
    if (entry.dirtyIndices.size === 0) this.unsavedBanks.delete(entry.bank.id);
  }

  private async writeSelection(): Promise<void> {
    const selection = this.unsavedSelection;
    // The stored selection never names a bank that is not stored yet.
    if (selection === null || this.unsavedBanks.get(selection.bankId)?.isNew) return;
    await this.bankRepository.saveSelection(selection);
    if (this.unsavedSelection === selection) this.unsavedSelection = null;
  }
}

/** A pattern that was edited again during the write of `savedBank` stays dirty. */
function markPatternSaved(entry: UnsavedBank, savedBank: Bank, patternIndex: number): void {
  if (entry.bank.patterns[patternIndex] === savedBank.patterns[patternIndex]) {
    entry.dirtyIndices.delete(patternIndex);
  }
}
