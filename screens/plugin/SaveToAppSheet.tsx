import type { ReactElement } from 'react';

import { NamePromptSheet } from '@/components/ui/NamePromptSheet';
import { useEditorStore, useStores } from '@/hooks/useStores';

export function SaveToAppSheet(): ReactElement {
  const { bankListStore, editorStore, toastStore } = useStores();
  const bankName = useEditorStore((state) => state.bank.name);

  async function saveBank(name: string): Promise<void> {
    const { showToast } = toastStore.getState();
    try {
      await bankListStore.getState().addBank(name, 'user', editorStore.getState().bank);
      showToast({
        tone: 'success',
        message: `Saved “${name}” to Citric`,
        detail: 'It appears under Saved banks when you open the app.',
      });
    } catch {
      showToast({
        tone: 'error',
        message: 'Could not save to Citric',
        detail: 'The bank is still in this project. Check your free storage.',
        action: { label: 'Retry', onPress: () => void saveBank(name) },
      });
    }
  }

  return (
    <NamePromptSheet
      title="Save to Citric"
      message="The app gets a copy as a new bank. This project keeps its own."
      initialName={bankName}
      confirmTitle="Save"
      onConfirm={saveBank}
    />
  );
}
