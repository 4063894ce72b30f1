import { expect, test } from '@playwright/test';

import { openPreview, tapButton } from './support/preview';
import { createTouchScreen, getCenter } from './support/touchScreen';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await page.evaluate(() => citricDev.showTestHost());
});

for (const title of ['Load bank', 'Save to Citric', 'MIDI output', 'Export pattern as .mid']) {
  test(`B3: the sheet of ${title} closes by touch at 400x260`, async ({ page }) => {
    await tapButton(page, 'Full screen');
    await page.setViewportSize({ width: 400, height: 260 });
    await tapButton(page, 'Menu');
    await tapButton(page, title);
    await expect(page.getByRole('heading', { name: 'Menu' })).toBeHidden();

    await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
    await tapButton(page, 'Close');

    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('dragging the corner of the frame resizes the editor inside it', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const instance = page.getByTestId('instance-1');
  await instance.getByTestId('step-16').waitFor();
  const start = await getCenter(page.getByTestId('resize-handle').first());

  await (await createTouchScreen(page)).drag(start, { x: start.x - 500, y: start.y - 200 });

  await expect(page.getByText('Instance 1 · 400×260')).toBeVisible();
  const frame = (await instance.boundingBox())!;
  await expect
    .poll(async () => (await getCenter(instance.getByTestId('step-16'))).x)
    .toBeLessThan(frame.x + frame.width);
});
