/** Drives the web export as a user does: real touches, keys, downloads and file choosers. */
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { decodeStoreDocument } from '../../logbook/storeDocument';
import { STORE_FILE } from '../../services/store';
import { buildBackupText, listAllSolves } from '../snapshots';

const getEpochMs = () => performance.timeOrigin + performance.now();

const readStoreFile = async (fileName) => {
  try {
    const handle = await (await navigator.storage.getDirectory()).getFileHandle(fileName);
    return await (await handle.getFile()).text();
  } catch {
    // The file is absent before the first save, and for a moment during each one.
    return null;
  }
};

const overwriteFile = async ([fileName, text]) => {
  const handle = await (await navigator.storage.getDirectory()).getFileHandle(fileName);
  const writable = await handle.createWritable();
  await writable.write(text);
  await writable.close();
};

export const createAppDriver = async (page) => {
  const cdp = await page.context().newCDPSession(page);
  const getById = (testId) => page.getByTestId(testId);

  /** Taps each of `testIds` in turn. */
  const tapById = async (...testIds) => {
    for (const testId of testIds) {
      await getById(testId).tap();
    }
  };

  const openApp = async () => {
    await page.goto('/');
    await expect(getById('timer-pad')).toBeVisible();
  };

  const getCenter = async (testId) => {
    const { x, y, width, height } = await getById(testId).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };

  /** Sends a touch event with the timestamp `atMs`, and resolves with that time. */
  const sendTouch = async (type, touchPoints = [], atMs = getEpochMs()) => {
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: atMs / 1000 });
    return atMs;
  };

  const armTimer = async () => {
    await expect(getById('timer-hint')).not.toHaveText('Waiting for the scramble');
    await sendTouch('touchStart', [await getCenter('timer-pad')]);
    await expect(getById('timer-hint')).toHaveText('Release to start');
  };

  const startTimer = async () => {
    await armTimer();
    return sendTouch('touchEnd');
  };

  const timeSolve = async (durationMs = 400) => {
    const startMs = await startTimer();
    await sleep(durationMs);
    await sendTouch('touchStart', [await getCenter('timer-pad')], startMs + durationMs);
    await sendTouch('touchEnd');
  };

  const chooseFile = async (buttonId, file) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapById(buttonId)]);
    await chooser.setFiles(file);
  };

  const chooseText = (buttonId, text) =>
    chooseFile(buttonId, { name: 'picked.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });

  const downloadText = async (buttonId) => {
    const [download] = await Promise.all([page.waitForEvent('download'), tapById(buttonId)]);
    return readFile(await download.path(), 'utf8');
  };

  /** Replaces the data through Restore, then relaunches. */
  const loadSnapshot = async (snapshot) => {
    await tapById('open-settings');
    await chooseText('restore', buildBackupText(snapshot));
    await tapById('dialog-confirm');
    await expect(page.getByText(/^Restored /)).toBeVisible();
    await openApp();
  };

  /** Resolves with the solves on disk, or with null while there is no store file. */
  const readStoredSolves = async () => {
    const text = await page.evaluate(readStoreFile, STORE_FILE);
    return text && listAllSolves(decodeStoreDocument(JSON.parse(text)));
  };

  const expectStoredSolves = (expectedSolves) =>
    expect.poll(readStoredSolves).toMatchObject(expectedSolves);

  const relaunchWithStoreText = async (text) => {
    await page.evaluate(overwriteFile, [STORE_FILE, text]);
    await page.reload();
  };

  const setDiskFull = (isFull) =>
    cdp.send('Storage.overrideQuotaForOrigin', {
      origin: new URL(page.url()).origin,
      quotaSize: isFull ? 1 : undefined,
    });

  const fillField = async (testId, text) => {
    await getById(testId).fill(text);
    await getById(testId).press('Enter');
  };

  return {
    page,
    cdp,
    getById,
    tapById,
    openApp,
    getCenter,
    sendTouch,
    armTimer,
    startTimer,
    timeSolve,
    chooseFile,
    chooseText,
    downloadText,
    loadSnapshot,
    readStoredSolves,
    expectStoredSolves,
    relaunchWithStoreText,
    setDiskFull,
    fillField,
  };
};
