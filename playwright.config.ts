import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/browser/support/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/globalSetup.ts',
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIRECTORY ?? 'test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.screenshots.ts' },
  ],
});
