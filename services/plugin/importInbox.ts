import type { BankRepository } from '@/services/BankRepository';

import type { SharedFiles } from './SharedFiles';

/**
 * Moves the banks that the plugin wrote into `repository` and returns their count. A file is
 * deleted only after its bank is committed; one that fails stays for the next import.
 */
export async function importInbox(files: SharedFiles, repository: BankRepository): Promise<number> {
  let importedCount = 0;
  for (const bankId of await files.listBankIds('inbox')) {
    try {
      const bank = await files.readBank('inbox', bankId);
      // The bank exists, perhaps edited since, if the app was terminated before the deletion.
      if (bank !== null && (await repository.getBank(bank.id)) === null) {
        await repository.saveBank(bank);
        importedCount++;
      }
      await files.deleteBank('inbox', bankId);
    } catch (error) {
      console.warn(`Importing inbox bank ${bankId} failed`, error);
    }
  }
  return importedCount;
}
