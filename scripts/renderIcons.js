/** Renders the app icons and the splash image from assets/mark.svg. Run `npm run icons`. */
const { chromium } = require('@playwright/test');
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const DEFAULT_SIZE = 1024;
const APP_ICON = { markWidth: '74%', background: '#121318' };

/** Android masks an adaptive icon to any shape that contains the central 66 of its 108 dp. */
const ADAPTIVE_MARK_WIDTH = '52%';

const IMAGES = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: 'icon.png', ...APP_ICON },
  { fileName: 'about-icon.png', ...APP_ICON, size: 132 },
  { fileName: 'adaptive-icon.png', markWidth: ADAPTIVE_MARK_WIDTH },
  {
    fileName: 'monochrome-icon.png',
    markWidth: ADAPTIVE_MARK_WIDTH,
    filter: 'brightness(0) invert(1)',
  },
  { fileName: 'splash-icon.png', markWidth: '86%' },
];

async function renderIcons() {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();

  for (const image of IMAGES) {
    const {
      fileName,
      markWidth,
      size = DEFAULT_SIZE,
      background = 'none',
      filter = 'none',
    } = image;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${markWidth}; filter: ${filter} }
      </style>
      ${mark}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
