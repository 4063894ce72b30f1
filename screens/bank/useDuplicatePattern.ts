import type { Bank } from '@/domain/bank';
import { formatPatternAddress } from '@/domain/pattern';
import { useStores } from '@/hooks/useStores';

type DuplicatePattern = (bank: Bank, sourceIndex: number, targetIndex: number) => Promise<void>;

/** Returns a function that makes `bank` the working bank, copies a pattern and offers Undo. */
export function useDuplicatePattern(): DuplicatePattern {
  const { bankListStore, editorStore, toastStore } = useStores();
  const { showToast } = toastStore.getState();

  return async (bank, sourceIndex, targetIndex) => {
    if (!(await bankListStore.getState().openBank(bank.id))) return;
    const message = `Copied ${formatPatternAddress(sourceIndex)} to ${formatPatternAddress(targetIndex)}`;
    const before = editorStore.getState();
    if (before.isLocked) {
      showToast({
        tone: 'error',
        message: 'Could not duplicate the pattern',
        detail: 'Wait for the transfer to finish.',
      });
      return;
    }

    before.duplicatePattern(sourceIndex, targetIndex);
    const after = editorStore.getState();
    if (after.lastEdit === before.lastEdit) {
      showToast({ tone: 'info', message: 'The two patterns are already the same' });
      return;
    }

    const undoDuplicate = (): void => {
      // The toast outlives this screen, and must not undo a later edit.
      const { history, undo } = editorStore.getState();
      if (history === after.history) undo();
    };
    showToast({
      tone: 'success',
      message,
      detail: after.lastEdit?.isBankCopy
        ? `The backup stays as it was. Your changes go to “${after.bank.name}”.`
        : undefined,
      action: { label: 'Undo', onPress: undoDuplicate },
    });
  };
}
