import { BankMenuSheet } from '@/components/bank/BankMenuSheet';
import { SavedBanksSheet } from '@/components/bank/SavedBanksSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NamePromptSheet } from '@/components/ui/NamePromptSheet';
import type { Bank } from '@/domain/bank';
import { useSheets } from '@/hooks/useSheets';
import { useStores } from '@/hooks/useStores';
import { useSendBank } from '@/screens/device/useSendBank';

import { useOpenInEditor } from './useOpenInEditor';

/** Returns a function that shows the actions of `bank`. */
export function useBankMenu(bank: Bank): () => void {
  const { bankListStore, editorStore, toastStore } = useStores();
  const { showSheet } = useSheets();
  const openInEditor = useOpenInEditor();
  const sendBank = useSendBank();
  const { showToast } = toastStore.getState();

  function promptForName(): void {
    showSheet(
      <NamePromptSheet
        title="Rename bank"
        initialName={bank.name}
        confirmTitle="Rename"
        onConfirm={(name) => void bankListStore.getState().renameBank(bank.id, name)}
      />,
    );
  }

  async function createBank(): Promise<void> {
    if (!(await bankListStore.getState().createEmptyBank())) return;
    showToast({
      tone: 'success',
      message: `Created “${editorStore.getState().bank.name}”`,
      detail: `“${bank.name}” is still in your saved banks.`,
    });
  }

  async function deleteBank(): Promise<void> {
    if (!(await bankListStore.getState().deleteBank(bank.id))) return;
    showToast({ tone: 'success', message: `Deleted “${bank.name}”` });
  }

  function confirmDeletion(): void {
    const backupText =
      bank.source === 'device' ? 'This backup may be the only copy of those patterns. ' : '';
    showSheet(
      <ConfirmSheet
        title="Delete this bank?"
        message={`“${bank.name}” and its 64 patterns will be deleted from this phone. ${backupText}You cannot undo this.`}
        confirmTitle="Delete"
        isDestructive
        onConfirm={() => void deleteBank()}
      />,
    );
  }

  return () =>
    showSheet(
      <BankMenuSheet
        bankName={bank.name}
        onOpen={() => void openInEditor(bank.id)}
        onSend={() => sendBank(bank)}
        onRename={promptForName}
        onSwitch={() => showSheet(<SavedBanksSheet />)}
        onCreate={() => void createBank()}
        onDelete={confirmDeletion}
      />,
    );
}
