import { getGridLayout, GROUP_GAP, TILE_GAP } from '../gridLayout';

test.each([288, 358, 398])('a phone grid of width %i has four tiles in a row', (width) => {
  const { tileWidth } = getGridLayout({ width, height: 500 });
  expect(Math.floor((width + TILE_GAP) / (tileWidth + TILE_GAP))).toBe(4);
});

test.each([
  { width: 788, height: 940 },
  { width: 1148, height: 580 },
  { width: 1101, height: 510 },
])('a tablet grid of $width x $height holds all eight rows', (size) => {
  const { hasOneRowPerSection, tileHeight } = getGridLayout(size);
  expect(hasOneRowPerSection).toBe(true);
  expect(8 * tileHeight + 7 * TILE_GAP + 3 * GROUP_GAP).toBeLessThanOrEqual(size.height);
});

test('a phone in landscape scrolls instead of shrinking tiles below the touch size', () => {
  expect(getGridLayout({ width: 650, height: 240 }).tileHeight).toBeGreaterThanOrEqual(44);
});
