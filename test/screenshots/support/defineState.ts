import { type Page, test } from '@playwright/test';

import { openPreview } from '../../browser/support/preview';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Each size has the safe-area insets of a device that has it. */
export const VIEWPORTS = [
  { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } },
  { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
];

interface Viewport {
  width: number;
  height: number;
  insets?: typeof NO_INSETS;
}

interface StateOptions {
  viewports?: Viewport[];
  /** Runs after each resize, for a state that a resize or a timeout would end: a touch, a toast. */
  beforeCapture?: (page: Page) => Promise<unknown>;
}

const SETTLE_DURATION_MS = 350;

/**
 * Writes dist/screenshots/NAME-WIDTHxHEIGHT-THEME.png for every viewport and both themes.
 * `arrange` runs once, on a fresh install at 390x844 with the fake TD-3 attached.
 */
export function defineState(
  name: string,
  arrange: (page: Page) => Promise<unknown>,
  { viewports = VIEWPORTS, beforeCapture }: StateOptions = {},
) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.addInitScript(() => localStorage.setItem('settings.themeMode', '"system"'));
    await openPreview(page);
    await arrange(page);

    const session = await page.context().newCDPSession(page);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      for (const { width, height, insets = NO_INSETS } of viewports) {
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize({ width, height });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        if (beforeCapture) {
          await beforeCapture(page);
          await page.waitForTimeout(SETTLE_DURATION_MS);
        }
        await page.screenshot({
          path: `dist/screenshots/${name}-${width}x${height}-${colorScheme}.png`,
        });
      }
    }
  });
}
