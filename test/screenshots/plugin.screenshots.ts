import type { Page } from '@playwright/test';

import { createSampleBankContent } from '@/test/support/arbitraries';
import { createTestBank } from '@/test/support/sampleBanks';

import { defineState } from './support/defineState';
import { tapButton } from '../browser/support/preview';

const SMALLEST_VIEW = { width: 400, height: 260 };
const VIEWS = [
  SMALLEST_VIEW,
  { width: 640, height: 335 },
  { width: 400, height: 700 },
  { width: 1024, height: 335 },
  { width: 1180, height: 760 },
];
const SHEET_OPTIONS = { viewports: [SMALLEST_VIEW, { width: 1024, height: 500 }] };

const BANKS = ['Warehouse set', 'Sunday jam, second take with slow slides', 'Sketches'].map(
  (name, index) => {
    const { patterns } = createSampleBankContent(index + 1);
    return createTestBank({
      name,
      patterns: patterns.map((pattern) => ({ ...pattern, steps: 16, triplet: false })),
    });
  },
);

async function openTestHost(page: Page) {
  await page.evaluate(async (banks) => {
    for (const bank of banks) await citricDev.services.bankRepository.saveBank(bank);
    citricDev.showTestHost();
  }, BANKS);
}

/** Presses `hostButtons` in the test host, and then lets the first instance fill the window. */
async function openPlugin(page: Page, ...hostButtons: string[]) {
  await openTestHost(page);
  for (const name of [...hostButtons, 'Full screen']) await tapButton(page, name);
  await page.setViewportSize(SMALLEST_VIEW);
}

async function chooseMenuItem(page: Page, title: string) {
  await tapButton(page, 'Menu');
  await tapButton(page, title);
}

async function openLoadedPlugin(page: Page, ...hostButtons: string[]) {
  await openPlugin(page, ...hostButtons);
  await chooseMenuItem(page, 'Load bank');
  await tapButton(page, 'Warehouse set');
  await page.getByText(/^Loaded/).waitFor();
  await page.getByText(/^Loaded/).waitFor({ state: 'hidden' });
}

defineState('plugin-stopped', (page) => openLoadedPlugin(page), { viewports: VIEWS });

defineState('plugin-playing', (page) => openLoadedPlugin(page, 'Next tempo', 'Start host'), {
  viewports: VIEWS,
});

const SHEET_BUTTONS = {
  menu: ['Menu'],
  'load-bank': ['Menu', 'Load bank'],
  'replace-bank': ['Menu', 'Load bank', 'Sketches'],
  save: ['Menu', 'Save to Citric'],
  'midi-output': ['Menu', 'MIDI output'],
  connection: ['Device status: Connected'],
  'export-source': ['Menu', 'Export pattern as .mid'],
};

for (const [name, buttons] of Object.entries(SHEET_BUTTONS)) {
  defineState(
    `plugin-${name}`,
    async (page) => {
      await openLoadedPlugin(page);
      for (const button of buttons) await tapButton(page, button);
    },
    SHEET_OPTIONS,
  );
}

defineState('plugin-damaged', (page) => openPlugin(page, 'Load damaged project'), SHEET_OPTIONS);

defineState('plugin-test-host', openTestHost, { viewports: [{ width: 1440, height: 900 }] });
