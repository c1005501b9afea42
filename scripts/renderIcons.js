/** Renders the app's icons from `assets/mark.svg`. Usage: node scripts/renderIcons.js */
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { getLaunchOptions } = require('../test/browser/chromium');

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const ACCENT_COLOR = '#c62828';

const ICONS = [
  { name: 'icon.png', size: 1024, background: ACCENT_COLOR, radiusPercent: 0, markPercent: 60 },
  // Android masks an adaptive icon down to the central 61% circle.
  { name: 'adaptive-icon.png', size: 1024, background: 'none', radiusPercent: 0, markPercent: 40 },
  {
    name: 'splash-icon.png',
    size: 512,
    background: ACCENT_COLOR,
    radiusPercent: 22,
    markPercent: 60,
  },
  { name: 'favicon.png', size: 96, background: ACCENT_COLOR, radiusPercent: 22, markPercent: 70 },
];

const renderIcons = async () => {
  const mark = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, background, radiusPercent, markPercent } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <div style="position: fixed; inset: 0; display: grid; place-items: center;
                  background: ${background}; border-radius: ${radiusPercent}%">
        <div style="display: grid; width: ${markPercent}%">${mark}</div>
      </div>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, name), omitBackground: true });
  }
  await browser.close();
};

renderIcons();
