import { splitMoves } from '../../puzzles/notation';
import { DNF, buildSessionSnapshot, buildSnapshot, listAllSolves } from '../snapshots';
import { expect, test } from './fixtures';

const createLengthPattern = (moveCount) => new RegExp(`^\\S+( \\S+){${moveCount - 1}}$`);

test('1. a fresh install shows 3x3x3, Session 1, 20 moves, empty stats and empty History', async ({
  app,
  page,
}) => {
  await expect(app.getById('puzzle-3x3')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.getById('open-sessions')).toContainText('Session 1');
  await expect(app.getById('scramble')).toHaveText(createLengthPattern(20));
  await expect(app.getById(/^stat-(average|best|worst)$/)).toHaveText(['—', '—', '—']);
  await app.tapById('open-history');
  await expect(page.getByText('No solves yet — start the timer')).toBeVisible();
});

test('2. none of 50 scrambles turns the same face twice in a row', async ({ app }) => {
  for (let index = 0; index < 50; index += 1) {
    const scramble = await app.getById('scramble').textContent();
    expect(splitMoves(scramble)).toHaveLength(20);
    expect(scramble).not.toMatch(/([URFDLB])[2']? \1/);
    await app.tapById('new-scramble');
    await expect(app.getById('scramble')).not.toHaveText(scramble);
  }
});

test('3. a 7x7x7 length of 95 is clamped to 90', async ({ app }) => {
  await app.tapById('open-settings');
  await app.fillField('length-7x7', '50');
  await app.fillField('length-7x7', '95');
  await expect(app.getById('length-7x7')).toHaveValue('90');
  await app.tapById('back', 'puzzle-7x7');
  await expect(app.getById('scramble')).toHaveText(createLengthPattern(90));
});

test('4. Preview shows a single R turn on 2x2x2, and is absent on 5x5x5', async ({ app, page }) => {
  await app.loadSnapshot(
    buildSnapshot([{ puzzleId: '2x2', results: [{ timeMs: 3000, scramble: 'R' }] }]),
  );
  await app.tapById('puzzle-2x2', 'open-history', 'solve-row', 'solve-retry', 'open-preview');
  await expect(page.getByLabel('Up face: white, green, white, green')).toBeVisible();
  await expect(app.getById('sticker-F-1')).toHaveCSS('background-color', 'rgb(255, 213, 0)');
  await app.tapById('back', 'puzzle-5x5');
  await expect(app.getById('open-preview')).toHaveCount(0);
});

test('5. hold, release and tap saves a solve of about 3.00 and shows a new scramble', async ({
  app,
}) => {
  const scramble = await app.getById('scramble').textContent();
  await app.timeSolve(3000);
  await app.expectStoredSolves([{ scramble, timeMs: 3000 }]);
  await expect(app.getById('scramble')).not.toHaveText(scramble);
});

test('6. a +2 on 14.00 and a DNF on 10.00 give average 14.00, best 12.00, worst 16.00', async ({
  app,
}) => {
  await app.loadSnapshot(buildSessionSnapshot([10_000, 12_000, 14_000]));
  await app.tapById('toggle-plus2', 'open-history');
  await app.getById('solve-row').last().tap();
  await app.tapById('solve-dnf', 'dialog-cancel', 'back');
  await expect(app.getById(/^stat-/)).toHaveText(['3', '1', '14.00', '12.00', '16.00']);
});

test('7. letting a 15 s inspection run for 18 s records a DNF', async ({ app, page }) => {
  await app.tapById('open-settings', 'inspection-switch', 'back');
  await app.startTimer();
  await page.waitForTimeout(18_000);
  await expect(app.getById('last-result')).toHaveText('DNF');
  await app.expectStoredSolves([{ dnf: true, timeMs: 0 }]);
});

test('8. Add is disabled, with the limit message, at five 4x4x4 sessions', async ({
  app,
  page,
}) => {
  await app.tapById('puzzle-4x4', 'open-sessions', ...Array(4).fill('add-session'));
  await expect(app.getById('session-row')).toHaveCount(5);
  await expect(app.getById('add-session')).toBeDisabled();
  await expect(page.getByText('Session limit reached for this puzzle (5)')).toBeVisible();
});

test('9. sorting History by time runs fastest to slowest with DNFs last', async ({ app }) => {
  await app.loadSnapshot(buildSessionSnapshot([9000, 100_000, DNF, 12_000]));
  await app.tapById('open-history', 'sort-time');
  await expect(app.getById('solve-time')).toHaveText(['9.00', '12.00', '1:40.00', 'DNF']);
});

test('10. Retry scramble shows that scramble, and the next solve has isRetry', async ({ app }) => {
  await app.loadSnapshot(buildSessionSnapshot([{ timeMs: 9000, scramble: "F2 D' L" }]));
  await app.tapById('open-history', 'solve-row', 'solve-retry');
  await expect(app.getById('scramble')).toHaveText("F2 D' L");
  await app.timeSolve();
  await app.expectStoredSolves([{ isRetry: false }, { scramble: "F2 D' L", isRetry: true }]);
});

test('11. a backup restores 3 solves and the settings; a corrupted file changes nothing', async ({
  app,
  page,
}) => {
  const snapshot = buildSnapshot([{ results: [10_000, 11_000] }, { results: [12_000] }], {
    inspectionSec: 20,
  });
  await app.loadSnapshot(snapshot);
  await app.tapById('open-settings');
  const backupText = await app.downloadText('back-up');
  await app.fillField('inspection-length', '5');
  await app.tapById('back', 'open-sessions');
  for (const label of ['Delete Session 2', 'Clear Session 1']) {
    await page.getByLabel(label).tap();
    await app.tapById('dialog-confirm');
  }
  await app.expectStoredSolves([]);

  await app.tapById('close-sheet', 'open-settings');
  await app.chooseText('restore', backupText);
  await expect(page.getByText('Replace all current data?')).toBeVisible();
  await app.tapById('dialog-confirm');
  await expect(app.getById('inspection-length')).toHaveValue('20');

  await app.chooseText('restore', backupText.slice(0, -20));
  await expect(page.getByText('This file is not a valid backup')).toBeVisible();
  await app.expectStoredSolves(listAllSolves(snapshot));
});

test('12. the eye hides the scramble for the timer button, and a dark background gives white text', async ({
  app,
  page,
}) => {
  const { height } = await app.getById('timer-pad').boundingBox();
  await app.tapById('toggle-scramble', 'open-settings');
  await page.getByLabel('Night background').tap();
  await app.tapById('back');
  await expect(app.getById('scramble')).toHaveCount(0);
  await expect(app.getById('last-result')).toHaveCSS('color', 'rgb(255, 255, 255)');
  expect((await app.getById('timer-pad').boundingBox()).height).toBeGreaterThan(height + 80);
});
