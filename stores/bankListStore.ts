import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createBank,
  findFirstUsedIndex,
  validateBankName,
  type Bank,
  type BankContent,
  type BankSource,
  type BankSummary,
} from '@/domain/bank';
import type { BankRepository } from '@/services/BankRepository';
import { mergeSummaries, summarizeBank } from '@/services/storage/bankSummaries';
import { createSerialQueue } from '@/services/storage/serialQueue';

import type { Autosave } from './autosave';
import type { EditorStore } from './editorStore';
import { createNumberedBank } from './loadWorkingBank';
import type { ToastStore } from './toastStore';

export const BANK_PAGE_SIZE = 20;
const ALL_BANKS_LIMIT = 2 ** 31 - 1;

/** An action that resolves to a boolean shows its own error toast and resolves to false. */
export interface BankListState {
  /** Most recently updated first. An edit does not update it: call `refreshBanks` on focus. */
  readonly summaries: readonly BankSummary[];
  readonly hasMoreBanks: boolean;
  /** The saved bank that the Bank screen shows. Null means the working bank. */
  readonly viewedBank: Bank | null;
  /** Increases with each committed deletion. */
  readonly deletionCount: number;
  refreshBanks(): Promise<boolean>;
  loadMoreBanks(): Promise<boolean>;
  viewBank(bankId: string | null): Promise<boolean>;
  /** Shows a bank that `addBank` returned, without reading it back. */
  viewAddedBank(bank: Bank): void;
  /** Without `patternIndex`, another bank opens on its first line. */
  openBank(bankId: string, patternIndex?: number): Promise<boolean>;
  /** Saves an empty bank under the next free "Bank N" and opens it. */
  createEmptyBank(): Promise<boolean>;
  renameBank(bankId: string, name: string): Promise<boolean>;
  deleteBank(bankId: string): Promise<boolean>;
  /** Resolves once the bank is committed. Rejects without a toast. */
  addBank(name: string, source: BankSource, content: BankContent): Promise<Bank>;
  dispose(): void;
}

export type BankListStore = StoreApi<BankListState>;

interface BankListDependencies {
  readonly bankRepository: BankRepository;
  readonly editorStore: EditorStore;
  readonly toastStore: ToastStore;
  readonly autosave: Autosave;
}

/** A refused action. Its message is the second line of the toast. */
class RefusalError extends Error {}

export function createBankListStore({
  bankRepository,
  editorStore,
  toastStore,
  autosave,
}: BankListDependencies): BankListStore {
  const enqueue = createSerialQueue();

  function runAction(failureMessage: string, action: () => Promise<void>): Promise<boolean> {
    return enqueue(action).then(
      () => true,
      (error: unknown) => {
        const detail =
          error instanceof RefusalError
            ? error.message
            : 'Nothing was changed. Check your free storage and try again.';
        toastStore.getState().showToast({ tone: 'error', message: failureMessage, detail });
        return false;
      },
    );
  }

  function assertUnlocked(): void {
    if (editorStore.getState().isLocked) throw new RefusalError('Wait for the transfer to finish.');
  }

  function isWorkingBank(bankId: string): boolean {
    return editorStore.getState().bank.id === bankId;
  }

  /** Unsaved edits take precedence over the stored bank, here and in `readSummaries`. */
  async function readBank(bankId: string): Promise<Bank> {
    const bank =
      autosave.getUnsavedBanks().find(({ id }) => id === bankId) ??
      (await bankRepository.getBank(bankId));
    if (bank === null) throw new RefusalError('It no longer exists.');
    return bank;
  }

  async function readSummaries(offset: number, limit: number): Promise<BankSummary[]> {
    const unsavedSummaries = autosave.getUnsavedBanks().map(summarizeBank);
    return mergeSummaries(unsavedSummaries, await bankRepository.listBanks(offset, limit));
  }

  async function restoreTempos(content: BankContent): Promise<BankContent> {
    await autosave.flush();
    const equalBank = await bankRepository.findBankWithContent(content);
    if (equalBank === null) return content;
    const patterns = content.patterns.map((pattern, index) => ({
      ...pattern,
      tempo: equalBank.patterns[index].tempo,
    }));
    return { ...content, patterns };
  }

  const store = createStore<BankListState>((set, get) => {
    function switchWorkingBank(bank: Bank, patternIndex: number): void {
      editorStore.getState().openBank(bank, patternIndex);
      set({ viewedBank: null });
    }

    function addSummary(bank: Bank): void {
      set({ summaries: mergeSummaries([summarizeBank(bank)], get().summaries) });
    }

    async function deleteWorkingBank(bankId: string): Promise<void> {
      const successorSummary = (await readSummaries(0, 2)).find(({ id }) => id !== bankId);
      const successor = successorSummary
        ? await readBank(successorSummary.id)
        : createNumberedBank();
      await autosave.deleteBank(bankId);
      if (!successorSummary) autosave.addNewBank(successor);
      switchWorkingBank(successor, 0);
      addSummary(successor);
    }

    return {
      summaries: [],
      hasMoreBanks: false,
      viewedBank: null,
      deletionCount: 0,

      refreshBanks: () =>
        runAction('Could not load your saved banks', async () => {
          const limit = Math.max(get().summaries.length, BANK_PAGE_SIZE);
          const summaries = await readSummaries(0, limit + 1);
          set({ summaries: summaries.slice(0, limit), hasMoreBanks: summaries.length > limit });
        }),

      loadMoreBanks: () =>
        runAction('Could not load your saved banks', async () => {
          if (!get().hasMoreBanks) return;
          // An unsaved bank may be listed without a stored row. The merge removes the overlap.
          const offset = Math.max(get().summaries.length - autosave.getUnsavedBanks().length, 0);
          const page = await bankRepository.listBanks(offset, BANK_PAGE_SIZE);
          set({
            summaries: mergeSummaries(get().summaries, page),
            hasMoreBanks: page.length === BANK_PAGE_SIZE,
          });
        }),

      viewBank: (bankId) =>
        runAction('Could not open the bank', async () => {
          const viewedBank =
            bankId === null || isWorkingBank(bankId) ? null : await readBank(bankId);
          set({ viewedBank });
        }),

      viewAddedBank: (viewedBank) => set({ viewedBank }),

      openBank: (bankId, patternIndex) =>
        runAction('Could not open the bank', async () => {
          if (isWorkingBank(bankId)) {
            if (patternIndex !== undefined) editorStore.getState().openPattern(patternIndex);
            set({ viewedBank: null });
            return;
          }
          const bank = await readBank(bankId);
          assertUnlocked();
          switchWorkingBank(bank, patternIndex ?? findFirstUsedIndex(bank));
        }),

      createEmptyBank: () =>
        runAction('Could not create a bank', async () => {
          const summaries = await readSummaries(0, ALL_BANKS_LIMIT);
          const bank = createNumberedBank(summaries.map(({ name }) => name));
          assertUnlocked();
          await bankRepository.saveBank(bank);
          switchWorkingBank(bank, 0);
          addSummary(bank);
        }),

      renameBank: (bankId, enteredName) =>
        runAction('Could not rename the bank', async () => {
          const fault = validateBankName(enteredName);
          if (fault !== null) throw new RefusalError(fault);
          const name = enteredName.trim();
          await autosave.renameBank(bankId, name);

          if (isWorkingBank(bankId)) editorStore.getState().setBankName(name);
          const { summaries, viewedBank } = get();
          set({
            summaries: summaries.map((row) => (row.id === bankId ? { ...row, name } : row)),
            viewedBank: viewedBank?.id === bankId ? { ...viewedBank, name } : viewedBank,
          });
        }),

      deleteBank: (bankId) =>
        runAction('Could not delete the bank', async () => {
          // This covers every bank, since any backup may be the one that the transfer relies on.
          assertUnlocked();
          await (isWorkingBank(bankId) ? deleteWorkingBank(bankId) : autosave.deleteBank(bankId));

          const { summaries, viewedBank, deletionCount } = get();
          set({
            deletionCount: deletionCount + 1,
            summaries: summaries.filter(({ id }) => id !== bankId),
            viewedBank: viewedBank?.id === bankId ? null : viewedBank,
          });
        }),

      addBank: (name, source, content) =>
        enqueue(async () => {
          const bankContent = source === 'import' ? await restoreTempos(content) : content;
          const bank = createBank(name, source, bankContent);
          await bankRepository.saveBank(bank);
          addSummary(bank);
          return bank;
        }),

      dispose: () => unsubscribe?.(),
    };
  });

  const { refreshBanks } = store.getState();
  const unsubscribe = bankRepository.subscribeToExternalChanges?.(refreshBanks);
  void refreshBanks();
  return store;
}
