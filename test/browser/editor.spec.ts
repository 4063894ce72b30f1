import { expect, type Page, test } from '@playwright/test';

import { getNoteNumber } from '@/domain/pitch';
import { decodePatternBlock } from '@/formats/patternBlock';

import { openPreview, tapButton } from './support/preview';
import { createTouchScreen, getCellCenter, getCenter } from './support/touchScreen';

const expectStep = (page: Page, stepNumber: number, text: string) =>
  expect(page.getByTestId(`step-${stepNumber}`)).toHaveAccessibleName(
    `Step ${stepNumber}, ${text}`,
  );

async function waitUntilSaved(page: Page, stepIndex: number, pitch: number) {
  const readSavedPitch = () =>
    page.evaluate(async (index) => {
      const { bankRepository } = citricDev.services;
      const bank = await bankRepository.getBank((await bankRepository.getSelection())!.bankId);
      return bank!.patterns[0].notes[index].pitch;
    }, stepIndex);
  await expect.poll(readSavedPitch).toBe(pitch);
}

test.beforeEach(({ page }) => openPreview(page));

test('a line entered on the keys survives a reload, and Send puts it into the TD-3', async ({
  page,
}) => {
  await expect(page.getByText('Bank 1')).toBeVisible();
  for (const testId of ['piano-key-4', 'piano-key-10', 'octave-row--1', 'piano-key-7']) {
    await page.getByTestId(testId).tap();
  }
  await waitUntilSaved(page, 2, 7);

  await openPreview(page);
  await expectStep(page, 3, 'G 1');
  await expect(page.getByTestId('device-status')).toHaveText('Connected');
  await page.getByTestId('send-pattern-button').tap();
  await expect(page.getByTestId('toast')).toContainText('I-A-1');

  const block = await page.evaluate(() => Array.from(citricDev.getPatternBlock(0)));
  const { notes } = decodePatternBlock(Uint8Array.from(block), 0);
  expect(notes.map(getNoteNumber)).toEqual([40, 46, 31, ...Array(13).fill(36)]);
});

test('a drag along the keys writes the key under the release', async ({ page }) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.drag(
    await getCenter(page.getByTestId('piano-key-2')),
    await getCenter(page.getByTestId('piano-key-9')),
  );
  await expectStep(page, 1, 'A 2');
  await expectStep(page, 2, 'C 2');
});

test('a touch on the grid previews, a drag corrects and the release commits', async ({ page }) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(await getCellCenter(page, 4, 2));
  await expect(page.getByText('D2 · step 4')).toBeVisible();
  await touchScreen.move(await getCellCenter(page, 5, 3));
  await expect(page.getByText('D#2 · step 5')).toBeVisible();
  await touchScreen.release();
  await expectStep(page, 4, 'C 2');
  await expectStep(page, 5, 'D sharp 2');
});

test('holding an octave row moves the note into it', async ({ page }) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(await getCenter(page.getByTestId('octave-row-1')));
  await expectStep(page, 1, 'C 3');
});

test('a tap on BPM adds 5', async ({ page }) => {
  await page.getByRole('slider', { name: 'BPM' }).tap();
  await expect(page.getByRole('slider', { name: 'BPM' })).toHaveText('125BPM');
});

test('a hold on BPM opens the input and does not count as a tap', async ({ page }) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(await getCenter(page.getByRole('slider', { name: 'BPM' })));
  await expect(page.getByRole('dialog')).toBeVisible();
  await touchScreen.release();
  await tapButton(page, 'Close');
  await expect(page.getByRole('slider', { name: 'BPM' })).toHaveText('120BPM');
});

test('the sheet that a hold on Steps opens stays open after the release', async ({ page }) => {
  const touchScreen = await createTouchScreen(page);
  await touchScreen.press(await getCenter(page.getByRole('slider', { name: 'Steps' })));
  await expect(page.getByRole('dialog')).toBeVisible();
  await touchScreen.release();
  await page.getByRole('radio', { name: '6 steps', exact: true }).tap();
  await expect(page.getByRole('radio', { name: '6 steps', exact: true })).toBeChecked();
});

test('a drag on Steps snaps and does not count as a tap', async ({ page }) => {
  const field = page.getByRole('slider', { name: 'Steps' });
  const start = await getCenter(field);
  const touchScreen = await createTouchScreen(page);
  await touchScreen.drag(start, { x: start.x, y: start.y + 92 }, 30);
  await expect(field).toHaveText('8STEPS');
});

test('a trackpad scroll changes BPM', async ({ page }) => {
  const field = page.getByRole('slider', { name: 'BPM' });
  // Playwright's own wheel events have the notches of a mouse wheel, which is not a trackpad.
  await field.evaluate((element) => {
    for (let index = 0; index < 5; index++) {
      element.dispatchEvent(new WheelEvent('wheel', { deltaY: -14, bubbles: true }));
    }
  });
  await expect(field).toHaveText(/^1[34]\dBPM$/);
});

test('the computer keyboard enters notes', async ({ page }) => {
  for (const key of ['KeyE', 'KeyA', 'Digit5']) await page.keyboard.press(key);
  await expectStep(page, 1, 'E 2, accent');
  await expectStep(page, 2, 'F sharp 2');
});

test('a tap on a toast dismisses it and reaches no control below', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.keyboard.press('KeyD');
  await expect(page.getByTestId('toast')).toBeVisible();
  const field = page.getByRole('slider', { name: 'Steps' });
  const { x, y } = await getCenter(field);
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(field).toHaveText('16STEPS');
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [844, 390],
  [820, 1180],
  [1440, 900],
]) {
  test(`at ${width}x${height} the whole pattern shows and every control is 44 pt`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    for (const testId of ['piano-key-0', 'piano-key-12', 'step-16', 'send-pattern-button']) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
    }

    const listSmallControls = () =>
      page
        .locator('[role=button], [role=radio], [role=switch], [role=tab]')
        .evaluateAll((elements) =>
          elements
            .filter((element) => !element.closest('[data-testid=piano-roll]'))
            .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
            .map((element) => element.ariaLabel),
        );
    await expect.poll(listSmallControls).toEqual([]);
  });
}
