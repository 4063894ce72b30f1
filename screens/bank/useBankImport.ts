import { type Bank, findFirstUsedIndex } from '@/domain/bank';
import { formatPatternAddress, PATTERN_COUNT } from '@/domain/pattern';
import { InvalidBankFileError } from '@/formats/InvalidBankFileError';
import { useServices, useStores } from '@/hooks/useStores';
import { formatPatternCount } from '@/services/device/describeFailure';
import { type ImportedBank, readPickedFiles } from '@/services/files/readPickedFiles';

import { useExclusiveTask } from './useExclusiveTask';

/** Returns a function that lets the user pick files, saves them as a new bank and shows it. */
export function useBankImport(): () => void {
  const { fileExchange } = useServices();
  const { bankListStore, toastStore } = useStores();
  const runExclusively = useExclusiveTask();

  function showError(message: string, detail: string): void {
    toastStore.getState().showToast({
      tone: 'error',
      message,
      detail,
      action: { label: 'Pick file', onPress: startImport },
    });
  }

  /** Returns null after a cancel or a reported failure. */
  async function pickBank(): Promise<ImportedBank | null> {
    try {
      const files = await fileExchange.pickFiles();
      return files.length === 0 ? null : await readPickedFiles(files);
    } catch (error) {
      if (error instanceof InvalidBankFileError) {
        showError('Not a valid bank file', error.message);
      } else {
        showError('Could not read the file', 'If it is in cloud storage, download it first.');
      }
      return null;
    }
  }

  /** Returns null after a reported failure. */
  async function saveBank({ name, content }: ImportedBank): Promise<Bank | null> {
    try {
      return await bankListStore.getState().addBank(name, 'import', content);
    } catch {
      showError('Could not save the bank', 'Check your free storage and import it again.');
      return null;
    }
  }

  async function importBank(): Promise<void> {
    const importedBank = await pickBank();
    if (importedBank === null) return;
    const bank = await saveBank(importedBank);
    if (bank === null) return;

    const { patternCount } = importedBank;
    const firstAddress = formatPatternAddress(findFirstUsedIndex(bank));
    const remainderText =
      patternCount < PATTERN_COUNT
        ? ` The other slots are cleared. It starts at ${firstAddress}.`
        : '';
    toastStore.getState().showToast({
      tone: 'success',
      message: `Imported “${bank.name}”`,
      detail: `A new bank with ${formatPatternCount(patternCount)}.${remainderText}`,
    });
    bankListStore.getState().viewAddedBank(bank);
  }

  function startImport(): void {
    void runExclusively(importBank);
  }

  return startImport;
}
