import type { Page } from '@playwright/test';

import type { Pattern } from '@/domain/pattern';
import { parsePattern } from '@/test/support/parsePattern';

/** Ties, rests, slides, accents and notes of three octaves. */
export const ACID_LINE = parsePattern('36a 36 51s 43 46a - . 41s 39a 24 . 48s 44a 55 39s 37', {
  tempo: 132,
});

/** Stores `patterns` in the working bank, names it, and restarts the app on the first of them. */
export async function loadPatterns(page: Page, patterns: Pattern[], bankName = 'Warehouse set') {
  await page.evaluate(
    async ([patternsToSave, name]) => {
      const { bankRepository, settingsStorage } = citricDev.services;
      const { bankId } = (await bankRepository.getSelection())!;
      for (const pattern of patternsToSave) {
        await bankRepository.savePattern(bankId, pattern, new Date().toISOString());
      }
      await bankRepository.renameBank(bankId, name);
      await bankRepository.saveSelection({ bankId, patternIndex: patternsToSave[0].slot - 1 });
      await settingsStorage.setItem('settings.isKeyHintDismissed', 'true');
      citricDev.restartApp();
    },
    [patterns, bankName] as const,
  );
  await page.getByText(bankName).waitFor();
  await page.getByTestId('step-1').waitFor();
}
