import type { Bank } from '@/domain/bank';
import type { BankRepository } from '@/services/BankRepository';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { WriteBuffer } from '@/services/storage/WriteBuffer';

import type { EditorStore } from './editorStore';
import type { ToastStore } from './toastStore';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const FAILURE_REMINDER_INTERVAL_MS = 60_000;

export interface Autosave {
  /** Writes all buffered changes now. Never rejects: a failure is reported and retried. */
  flush(): Promise<void>;
  /** Returns the latest state of each bank that has changes the repository lacks. */
  getUnsavedBanks(): Bank[];
  /** Buffers a bank that the repository does not hold yet. */
  addNewBank(bank: Bank): void;
  /** Renames the stored bank and its buffered state, in order with the other writes. */
  renameBank(bankId: string, name: string): Promise<void>;
  /** Deletes the stored bank and, only if that succeeds, its buffered changes. */
  deleteBank(bankId: string): Promise<void>;
  /** Stops observing the editor and makes one last attempt to write. */
  dispose(): void;
}

interface AutosaveDependencies {
  readonly editorStore: EditorStore;
  readonly bankRepository: BankRepository;
  readonly toastStore: ToastStore;
}

export function startAutosave({
  editorStore,
  bankRepository,
  toastStore,
}: AutosaveDependencies): Autosave {
  const buffer = new WriteBuffer(bankRepository);
  const enqueue = createSerialQueue();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let failureToastTimeMs = 0;
  let editTimeMs = 0;
  let isDisposed = false;

  /** A timer keeps encoding and I/O out of the task that handles the edit and renders it. */
  function scheduleFlush(delayMs: number): void {
    clearTimeout(flushTimer);
    if (!isDisposed) flushTimer = setTimeout(flush, delayMs);
  }

  function flush(): Promise<void> {
    clearTimeout(flushTimer);
    return enqueue(async () => {
      if (await buffer.writeChanges()) handleSuccess();
      else handleFailure();
    });
  }

  function handleSuccess(): void {
    if (failureCount === 0) return;
    failureCount = 0;
    toastStore.getState().showToast({ tone: 'success', message: 'Your changes are saved' });
  }

  function handleFailure(): void {
    // A toast is transient, and a user who continues to edit must know that nothing is saved.
    const isReminderDue = editTimeMs - failureToastTimeMs >= FAILURE_REMINDER_INTERVAL_MS;
    if (failureCount === 0 || isReminderDue) showFailureToast();
    scheduleFlush(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    failureCount++;
  }

  function showFailureToast(): void {
    failureToastTimeMs = Date.now();
    toastStore.getState().showToast({
      tone: 'error',
      message: 'Could not save your changes',
      detail: 'Citric keeps them and tries again. Leave it open and check your free storage.',
      action: { label: 'Retry', onPress: retryWrites },
    });
  }

  async function retryWrites(): Promise<void> {
    await flush();
    if (failureCount > 0) showFailureToast();
  }

  const unsubscribe = editorStore.subscribe(({ bank, patternIndex, lastEdit }, previous) => {
    const isEdited = lastEdit !== null && lastEdit !== previous.lastEdit;
    const isSelectionChanged =
      bank.id !== previous.bank.id || patternIndex !== previous.patternIndex;

    if (isEdited) editTimeMs = Date.now();
    if (isEdited && lastEdit.isBankCopy) buffer.addNewBank(bank);
    else if (isEdited) buffer.addEdit(bank, lastEdit.patternIndex);
    if (isSelectionChanged) buffer.setSelection({ bankId: bank.id, patternIndex });
    if (isEdited || isSelectionChanged) scheduleFlush(0);
  });

  return {
    flush,
    getUnsavedBanks: () => buffer.getBanks(),
    addNewBank(bank) {
      buffer.addNewBank(bank);
      scheduleFlush(0);
    },
    renameBank: (bankId, name) =>
      enqueue(async () => {
        await bankRepository.renameBank(bankId, name);
        buffer.setBankName(bankId, name);
      }),
    deleteBank: (bankId) =>
      enqueue(async () => {
        await bankRepository.deleteBank(bankId);
        buffer.discardBank(bankId);
      }),
    dispose() {
      isDisposed = true;
      unsubscribe();
      void flush();
    },
  };
}
