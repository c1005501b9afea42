import { createAppDriver } from './appDriver';
import { buildSessionSnapshot, buildSnapshot } from '../snapshots';
import { expect, test } from './fixtures';

test('a second tab cannot open the data until the first closes', async ({ app, page, context }) => {
  await app.timeSolve();
  await app.expectStoredSolves([{}]);
  const secondTab = await createAppDriver(await context.newPage());
  await secondTab.page.goto('/');
  await expect(secondTab.page.getByText('Quarterturn is open in another tab')).toBeVisible();
  await page.close();
  await secondTab.tapById('retry-load');
  await expect(secondTab.getById('stat-count')).toHaveText('1');
});

test('a damaged store file is recovered from the previous document', async ({ app }) => {
  await app.timeSolve();
  await app.expectStoredSolves([{}]);
  await app.tapById('toggle-dnf');
  await app.expectStoredSolves([{ dnf: true }]);
  await app.relaunchWithStoreText('{"damaged');
  await expect(app.getById('dialog')).toContainText('last good copy, with 1 solve');
  expect(await app.downloadText('share-damaged')).toBe('{"damaged');
});

test('a solve that a full disk refused is saved by Retry', async ({ app, page }) => {
  await app.setDiskFull(true);
  await app.timeSolve();
  await expect(page.getByText('Could not save solve — try again')).toBeVisible();
  await app.setDiskFull(false);
  await app.tapById('retry-save');
  await app.expectStoredSolves([{ timeMs: 400 }]);
});

for (const exportId of ['export-cstimer', 'export-csv']) {
  test(`the download of ${exportId} imports back`, async ({ app }) => {
    const solveFields = { timeMs: 4321, penalty: 'plus2', note: '=1+1 <b>é</b>' };
    await app.loadSnapshot(buildSnapshot([{ puzzleId: '2x2', results: [solveFields] }]));
    await app.tapById('open-settings');
    const text = await app.downloadText(exportId);
    await app.tapById('undo-transfer', 'dialog-confirm');
    await app.expectStoredSolves([]);
    await app.chooseText('import', text);
    await app.tapById('import-confirm');
    await app.expectStoredSolves([solveFields]);
  });
}

test('History scrolls to the oldest of 20,000 solves', async ({ app }) => {
  await app.loadSnapshot(buildSessionSnapshot([77_770, ...Array(19_999).fill(9000)]));
  await app.tapById('open-history');
  await app.getById('solve-list').evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });
  await expect(app.getById('solve-time').filter({ hasText: '1:17.77' })).toBeInViewport();
});
