import { buildSessionSnapshot } from '../snapshots';
import { expect, test } from './fixtures';

const RESULTS = [10_000, 11_000, 12_000, 13_000, 45_000];

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(({ app }) => app.loadSnapshot(buildSessionSnapshot(RESULTS)));

test('an average is copied to the clipboard', async ({ app, page }) => {
  await app.tapById('open-progress', 'best-ao5', 'copy-average');
  await expect(app.getById('copy-average')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'ao5: 12.00\n\n1. (10.00)',
  );
});

test('touching the trend reads off a solve', async ({ app }) => {
  await app.tapById('open-progress', 'trend-chart');
  await expect(app.getById('trend-single')).toHaveText('12.00');
});

test('a typed time can be deleted and brought back', async ({ app }) => {
  await app.tapById('open-history', 'type-time');
  await app.fillField('dialog-input', '9,87');
  await app.getById('solve-row').first().tap();
  await app.tapById('solve-delete', 'dialog-confirm');
  await expect(app.getById('solve-time').first()).toHaveText('45.00');
  await app.tapById('undo');
  await expect(app.getById('solve-time').first()).toHaveText('9.87');
});

test('a new best is announced on Timer', async ({ app }) => {
  await app.timeSolve();
  await expect(app.getById('timer-hint')).toHaveText('All-time best single');
});
