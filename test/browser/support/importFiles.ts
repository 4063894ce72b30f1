import type { Page } from '@playwright/test';

import type { FakeFile } from '@/dev/fakes/FakeFileExchange';

import { tapButton } from './preview';

/** Taps Import on the Bank screen and picks `files` in the browser's file chooser. */
export async function importFiles(page: Page, ...files: FakeFile[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Import'),
  ]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}
