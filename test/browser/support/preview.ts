import type { Page } from '@playwright/test';

import type { DevControls } from '@/dev/devControls';

declare global {
  /** Exists in the page, for `page.evaluate`. */
  var citricDev: DevControls;
}

/** Loads the preview, or reloads it, and waits for the editor. The fake TD-3 is attached. */
export async function openPreview(page: Page) {
  await page.goto(process.env.PREVIEW_URL!);
  await page.getByTestId('step-1').waitFor({ timeout: 90_000 });
  await page.evaluate(() => citricDev.hidePanel());
}

export async function openTab(page: Page, name: 'Editor' | 'Device' | 'Bank' | 'Settings') {
  await page.getByRole('tab', { name }).tap();
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().tap();
}
