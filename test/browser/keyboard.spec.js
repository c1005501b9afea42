import { expect, test } from './fixtures';

const holdSpace = async ({ page, getById }) => {
  await expect(getById('scramble')).toBeVisible();
  await page.keyboard.down('Space');
  await expect(getById('timer-hint')).toHaveText('Release to start');
};

const startWithSpace = async (app) => {
  await holdSpace(app);
  await app.page.keyboard.up('Space');
  await app.page.waitForTimeout(400);
};

test('a solve started with Space and stopped with any key survives a reload', async ({
  app,
  page,
}) => {
  await startWithSpace(app);
  await page.keyboard.press('k');
  await app.expectStoredSolves([{ dnf: false }]);
  await app.openApp();
  await expect(app.getById('stat-count')).toHaveText('1');
});

test('key repeat does not restart the hold', async ({ app, page }) => {
  await holdSpace(app);
  await page.keyboard.down('Space');
  await page.keyboard.up('Space');
  await expect(app.getById('running-time')).toBeVisible();
});

test('Space does not press the focused button', async ({ app, page }) => {
  await app.timeSolve();
  await app.getById('toggle-dnf').focus();
  await page.keyboard.press('Space');
  await startWithSpace(app);
  await page.keyboard.press('Space');
  await expect(app.getById(/^stat-(count|dnf)$/)).toHaveText(['2', '0']);
});

test('a space typed in a field does not reach the timer', async ({ app, page }) => {
  await app.tapById('open-sessions');
  await page.getByLabel('Rename Session 1').tap();
  await app.getById('dialog-input').fill('a');
  await page.keyboard.press('Space', { delay: 700 });
  await expect(app.getById('dialog-input')).toHaveValue('a ');
  await expect(app.getById('running-time')).toHaveCount(0);
});

test('Escape leaves inspection', async ({ app, page }) => {
  await app.tapById('open-settings', 'inspection-switch', 'back');
  await startWithSpace(app);
  await expect(app.getById('inspection-countdown')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.getById('last-result')).toHaveText('0.00');
});

test('Escape closes a dialog first, then the sheet', async ({ app, page }) => {
  await app.tapById('open-sessions');
  await page.getByLabel('Rename Session 1').tap();
  await app.getById('dialog-input').press('Escape');
  await app.tapById('add-session');
  await expect(app.getById('session-row')).toHaveCount(2);
  await page.keyboard.press('Escape');
  await expect(app.getById('session-row')).toHaveCount(0);
});

test('Tab, Enter and Space reach and change a setting', async ({ app, page }) => {
  await app.getById('open-records').focus();
  for (const key of ['Tab', 'Enter']) {
    await page.keyboard.press(key);
  }
  await app.getById('inspection-switch').press('Space');
  await expect(app.getById('inspection-switch')).toBeChecked();
});

test('a screen reader’s click starts and stops the timer', async ({ app, page }) => {
  await app.getById('timer-pad').dispatchEvent('click');
  await page.waitForTimeout(400);
  await app.getById('timer-pad').dispatchEvent('click');
  await expect(app.getById('spoken-status')).toHaveText(/^Last result: \d+\.\d\d seconds/);
});
