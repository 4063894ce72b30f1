import { createBank, createClearedBankContent, type Bank } from '@/domain/bank';
import type { BankRepository } from '@/services/BankRepository';

export interface WorkingBank {
  readonly bank: Bank;
  readonly patternIndex: number;
}

/** Returns an empty bank named "Bank N", with the lowest N that `usedNames` lacks. */
export function createNumberedBank(usedNames: readonly string[] = []): Bank {
  const names = new Set(usedNames);
  let bankNumber = 1;
  while (names.has(`Bank ${bankNumber}`)) bankNumber++;
  return createBank(`Bank ${bankNumber}`, 'user', createClearedBankContent());
}

/** Returns the stored selection, else the most recently updated bank, else a new "Bank 1". */
export async function loadWorkingBank(bankRepository: BankRepository): Promise<WorkingBank> {
  const selection = await bankRepository.getSelection();
  const selectedBank = selection && (await bankRepository.getBank(selection.bankId));
  if (selectedBank) return { bank: selectedBank, patternIndex: selection.patternIndex };

  const [summary] = await bankRepository.listBanks(0, 1);
  let bank = summary ? await bankRepository.getBank(summary.id) : null;
  if (bank === null) {
    bank = createNumberedBank();
    await bankRepository.saveBank(bank);
  }
  // Full storage must not block access to the saved banks. The next launch repeats this choice.
  await bankRepository.saveSelection({ bankId: bank.id, patternIndex: 0 }).catch(() => undefined);
  return { bank, patternIndex: 0 };
}
