import { expect, test } from './fixtures';

const STALL_MS = 200;

test('a solve timed by touch survives a reload', async ({ app }) => {
  await app.timeSolve(450);
  await app.expectStoredSolves([{ timeMs: 450 }]);
  await app.openApp();
  await expect(app.getById('last-result')).toHaveText('0.45');
});

test('the time is right to 1 ms when JavaScript stalls across the stop', async ({ app, page }) => {
  const startMs = await app.startTimer();
  await page.evaluate((stallMs) => {
    const blockThread = () => {
      const endMs = performance.now() + stallMs;
      while (performance.now() < endMs);
    };
    window.addEventListener('touchstart', blockThread, { capture: true });
  }, STALL_MS);
  await page.waitForTimeout(400);
  const stopMs = await app.sendTouch('touchStart', [{ x: 100, y: 300 }]);
  await app.expectStoredSolves([{}]);
  const [{ timeMs }] = await app.readStoredSolves();
  expect(Math.abs(timeMs - (stopMs - startMs))).toBeLessThanOrEqual(1);
});

test('the running timer covers the screen', async ({ app, page }) => {
  await app.startTimer();
  await expect
    .poll(() => app.getById('timer-pad').boundingBox())
    .toEqual({ x: 0, y: 0, ...page.viewportSize() });
});

const expectOneCleanSolve = async (app) => {
  await app.page.waitForTimeout(400);
  await expect(app.getById(/^stat-(count|dnf)$/)).toHaveText(['1', '0']);
  await expect(app.getById('running-time')).toHaveCount(0);
};

/** Starts a solve, lets it pass 0.3 s, and resolves with the point where DNF will appear. */
const startOverDnf = async (app) => {
  const dnfPoint = await app.getCenter('toggle-dnf');
  await app.startTimer();
  await app.page.waitForTimeout(400);
  return { ...dnfPoint, id: 1 };
};

for (const heldMs of [30, 1000]) {
  test(`a stop held for ${heldMs} ms over where DNF appears presses nothing`, async ({
    app,
    page,
  }) => {
    await app.sendTouch('touchStart', [await startOverDnf(app)]);
    await page.waitForTimeout(heldMs);
    await app.sendTouch('touchEnd');
    await expectOneCleanSolve(app);
  });
}

test('a second finger that lands on DNF after the stop and lifts last presses nothing', async ({
  app,
}) => {
  const firstFinger = { x: 100, y: 400, id: 0 };
  const secondFinger = await startOverDnf(app);
  await app.sendTouch('touchStart', [firstFinger]);
  await app.sendTouch('touchStart', [firstFinger, secondFinger]);
  await app.sendTouch('touchEnd', [firstFinger]);
  await app.sendTouch('touchEnd');
  await expectOneCleanSolve(app);
  await app.timeSolve();
  await expect(app.getById('stat-count')).toHaveText('2');
});

test('a cancelled hold starts nothing', async ({ app }) => {
  await app.armTimer();
  await app.sendTouch('touchCancel');
  await expect(app.getById('timer-hint')).toHaveText('Hold, then release to start');
});

test('a mouse times a solve', async ({ app, page }) => {
  await app.getById('timer-pad').click({ delay: 700 });
  await page.waitForTimeout(400);
  await app.getById('timer-pad').click();
  await expectOneCleanSolve(app);
});

test.describe('on a 320x568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  const dragUp = async (app, { x, y }, distance) => {
    await app.sendTouch('touchStart', [{ x, y }]);
    for (let step = 1; step <= 10; step += 1) {
      await app.page.waitForTimeout(70);
      await app.sendTouch('touchMove', [{ x, y: y - (distance * step) / 10 }]);
    }
  };

  test('dragging reveals the last move of a 7x7 scramble and does not arm the timer', async ({
    app,
    page,
  }) => {
    await app.tapById('puzzle-7x7');
    await dragUp(app, await app.getCenter('scramble'), 100);
    await expect(app.getById('timer-hint')).toHaveText('Hold, then release to start');
    const scramble = await app.getById('scramble').boundingBox();
    const caption = await page.getByText('White up, green front').boundingBox();
    expect(scramble.y + scramble.height).toBeLessThanOrEqual(caption.y + 1);
  });

  test('dragging the sessions sheet reveals the tenth session', async ({ app, page }) => {
    await app.tapById('open-sessions', ...Array(9).fill('add-session'));
    await dragUp(app, { x: 100, y: 420 }, 380);
    await expect(page.getByLabel('Rename Session 10')).toBeInViewport({ ratio: 0.9 });
  });
});
