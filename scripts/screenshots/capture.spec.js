/** Saves a picture of every screen and state in `screenshots/`. Usage: npm run screenshots */
import { test } from '../../test/browser/fixtures';
import { visitScreens } from '../../test/browser/visitScreens';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 400;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1280, height: 720 },
];
const THEMES = { light: '#F8F8F8', dark: '#121212' };
const LONG_SCREENS = ['progress', 'settings', 'import'];

/** Scrolls the visible scrolling area by `pageCount` heights, and returns whether it moved. */
const scrollByPages = (pageCount) => {
  const area = [...document.querySelectorAll('div')].find(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight,
  );
  const previousTop = area?.scrollTop;
  area?.scrollBy(0, pageCount * area.clientHeight);
  return area?.scrollTop !== previousTop;
};

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [theme, backgroundColor] of Object.entries(THEMES)) {
      test(theme, async ({ app, page }) => {
        const directory = `${OUTPUT_DIRECTORY}/${viewport.width}-${theme}`;
        await visitScreens(app, backgroundColor, async (name) => {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${directory}/${name}.png` });
          for (
            let part = 2;
            LONG_SCREENS.includes(name) && (await page.evaluate(scrollByPages, 0.9));
            part += 1
          ) {
            await page.screenshot({ path: `${directory}/${name}-part${part}.png` });
          }
        });
      });
    }
  });
}
