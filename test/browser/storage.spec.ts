import { expect, test } from '@playwright/test';

import { createSampleBankContent } from '../support/arbitraries';
import { createTestBank } from '../support/sampleBanks';
import { openPreview, openTab } from './support/preview';

test('a bank of 64 different patterns is read back equal from expo-sqlite after a reload', async ({
  page,
}) => {
  const bank = createTestBank({
    ...createSampleBankContent(1),
    name: `Rob's 🍋 アシッド`,
    source: 'device',
  });
  await openPreview(page);
  await page.evaluate((saved) => citricDev.services.bankRepository.saveBank(saved), bank);
  await openPreview(page);

  const foundBank = await page.evaluate(
    (content) => citricDev.services.bankRepository.findBankWithContent(content),
    bank,
  );

  expect(foundBank).toEqual(bank);
});

test('a send record in expo-sqlite is read back equal, and removed with its backup', async ({
  page,
}) => {
  const backup = createTestBank({ source: 'device' });
  const targetBlocks = Array.from({ length: 64 }, (_, index) => new Uint8Array(112).fill(index));
  const record = { backupBankId: backup.id, bankName: 'Live set', targetBlocks };
  await openPreview(page);

  const records = await page.evaluate(
    async ({ backup, record }) => {
      const { bankRepository } = citricDev.services;
      await bankRepository.saveBank(backup);
      await bankRepository.saveSendRecord(record);
      const storedRecord = await bankRepository.getSendRecord();
      await bankRepository.deleteBank(backup.id);
      return [storedRecord, await bankRepository.getSendRecord()];
    },
    { backup, record },
  );

  expect(records).toEqual([record, null]);
});

test('a setting survives a reload', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Grape' }).tap();
  await openPreview(page);
  await openTab(page, 'Settings');

  await expect(page.getByRole('radio', { name: 'Grape' })).toBeChecked();
});
