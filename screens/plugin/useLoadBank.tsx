import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { createBank } from '@/domain/bank';
import { getPatternIndex, isClearedPattern } from '@/domain/pattern';
import { useSheets } from '@/hooks/useSheets';
import { useServices, useStores } from '@/hooks/useStores';
import type { PluginProject } from '@/services/plugin/PluginProject';
import { summarizeBank } from '@/services/storage/bankSummaries';

/** Returns a function that replaces the project's bank with a copy of a saved bank. */
export function useLoadBank(project: PluginProject): (bankId: string) => void {
  const { bankRepository } = useServices();
  const { autosave, bankListStore, editorStore, toastStore } = useStores();
  const { closeSheet, showSheet } = useSheets();
  const { showToast } = toastStore.getState();

  function reportFailure(detail: string): void {
    showToast({ tone: 'error', message: 'Could not load the bank', detail });
  }

  async function replaceBank(bankId: string): Promise<void> {
    const savedBank = await bankRepository.getBank(bankId).catch(() => null);
    if (savedBank === null) return reportFailure('Open the Citric app, then try again.');
    // An edit that is still buffered would otherwise be written after its bank is gone.
    await autosave.flush();
    if (editorStore.getState().isLocked) return reportFailure('Wait for the transfer to finish.');

    // The copy has its own id, so no edit can reach the app's bank.
    const bank = createBank(savedBank.name, 'user', savedBank);
    const patternIndex = getPatternIndex(summarizeBank(bank).previewPattern);
    project.updateDocument({ bank, patternIndex });
    editorStore.getState().openBank(bank, patternIndex);
    showToast({ tone: 'success', message: `Loaded “${bank.name}”` });
  }

  return (bankId) => {
    const { bank } = editorStore.getState();
    if (bank.patterns.every(isClearedPattern)) {
      closeSheet();
      void replaceBank(bankId);
      return;
    }
    // Even an unedited bank can be the only copy: the app's original may have changed since.
    const summary = bankListStore.getState().summaries.find(({ id }) => id === bankId);
    showSheet(
      <ConfirmSheet
        title="Replace this project’s bank?"
        message={`“${summary?.name}” replaces all 64 patterns. To keep the current ones, cancel and choose Save to Citric first.`}
        confirmTitle="Replace"
        isDestructive
        onConfirm={() => void replaceBank(bankId)}
      />,
    );
  };
}
