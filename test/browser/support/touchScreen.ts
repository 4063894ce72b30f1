import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns the center of the grid cell at `stepNumber` (1..16) and `pitch` (0..12). */
export async function getCellCenter(page: Page, stepNumber: number, pitch: number): Promise<Point> {
  const { x } = await getCenter(page.getByTestId(`step-${stepNumber}`));
  const { y } = await getCenter(page.getByTestId(`piano-key-${pitch}`));
  return { x, y };
}

/** Dispatches real touch events. Playwright's own touchscreen can only tap. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[],
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  return {
    press: (point: Point) => dispatch('touchStart', [point]),
    move: (point: Point) => dispatch('touchMove', [point]),
    release: () => dispatch('touchEnd', []),
    cancel: () => dispatch('touchCancel', []),
    async drag(start: Point, end: Point, moveCount = 10) {
      await dispatch('touchStart', [start]);
      for (let index = 1; index <= moveCount; index++) {
        const x = start.x + ((end.x - start.x) * index) / moveCount;
        const y = start.y + ((end.y - start.y) * index) / moveCount;
        await dispatch('touchMove', [{ x, y }]);
      }
      await dispatch('touchEnd', []);
    },
  };
}
