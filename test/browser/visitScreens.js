/** Visits every screen and state, and awaits `onState(name)` at each. */
import path from 'node:path';
import { expect } from '@playwright/test';
import { createSampleSnapshot } from '../../dev/sampleHistory';
import { changeSettings } from '../../logbook/settings';
import { buildSessionSnapshot } from '../snapshots';

const IMPORT_SAMPLE = path.join(__dirname, '../fixtures/imports/cstimer-current.txt');

const visitEmptyStates = async (app, onState) => {
  await onState('timer-empty');
  for (const screenName of ['history', 'progress']) {
    await app.tapById(`open-${screenName}`);
    await onState(`${screenName}-empty`);
    await app.tapById('back');
  }
};

const visitTiming = async (app, onState) => {
  await app.armTimer();
  await onState('timer-ready');
  await app.sendTouch('touchEnd');
  await onState('inspection');
  await app.tapById('timer-pad');
  await onState('timer-running');
  await app.tapById('timer-pad');
};

const visitTimer = async (app, onState) => {
  await expect(app.getById('scramble')).toBeVisible();
  await onState('timer');
  await app.tapById('open-preview');
  await onState('preview');
  await app.tapById('back');
  await app.tapById('puzzle-7x7');
  await onState('timer-7x7');
  await app.tapById('puzzle-3x3');
  await app.tapById('toggle-scramble');
  await onState('timer-hidden');
  await app.tapById('toggle-scramble');
};

const visitSessions = async (app, onState) => {
  await app.tapById('open-sessions');
  await app.page.getByLabel('Rename Comp prep').tap();
  await onState('session-rename');
  await app.tapById('dialog-cancel');
  await onState('sessions');
  await app.tapById('close-sheet');
};

const visitHistory = async (app, onState) => {
  await app.tapById('open-history');
  await onState('history');
  await app.tapById('type-time');
  await app.fillField('dialog-input', '1:75');
  await onState('history-type-time');
  await app.tapById('dialog-cancel');
  await app.getById('solve-row').first().tap();
  await app.tapById('solve-plus2');
  await onState('history-solve');
  await app.tapById('solve-delete');
  await onState('history-delete');
  await app.tapById('dialog-confirm');
  await onState('history-undo');
  await app.openApp();
};

const visitProgress = async (app, onState) => {
  await app.tapById('open-progress');
  await expect(app.getById('best-ao5')).toBeVisible();
  await onState('progress');
  await app.tapById('best-ao5');
  await onState('progress-average');
  await app.tapById('dialog-cancel');
  await app.tapById('back');
  await app.tapById('open-records');
  await onState('records');
  await app.tapById('back');
};

const visitSettings = async (app, onState) => {
  await app.tapById('open-settings');
  await onState('settings');
  await app.chooseFile('restore', IMPORT_SAMPLE);
  await expect(app.getById('dialog-confirm')).toBeVisible();
  await onState('restore-refused');
  await app.tapById('dialog-confirm');
  await app.chooseFile('import', IMPORT_SAMPLE);
  await expect(app.getById('import-confirm')).toBeVisible();
  await onState('import');
  await app.tapById('import-confirm');
  await expect(app.getById('undo-transfer')).toHaveText(/Undo import/);
  await expect(app.getById('import-confirm')).toBeHidden();
  await onState('import-done');
};

const visitFaults = async (app, onState) => {
  await app.relaunchWithStoreText('{"schemaVersion":2}');
  await expect(app.getById('retry-load')).toBeVisible();
  await onState('store-newer');
  await app.relaunchWithStoreText('{"damaged');
  await expect(app.getById('share-damaged')).toBeVisible();
  await onState('store-damaged');
  await app.setDiskFull(true);
  await app.tapById('dialog-confirm', 'puzzle-7x7');
  await expect(app.getById('retry-save')).toBeVisible();
  await onState('save-failed');
};

export const visitScreens = async (app, backgroundColor, onState) => {
  await app.loadSnapshot(
    buildSessionSnapshot([], { backgroundColor, inspectionEnabled: true, inspectionSec: 60 }),
  );
  await visitEmptyStates(app, onState);
  await visitTiming(app, onState);
  const sampleSnapshot = createSampleSnapshot(new Date('2026-12-29T12:00:00'));
  await app.loadSnapshot(changeSettings(sampleSnapshot, { backgroundColor }));
  for (const visitStates of [
    visitTimer,
    visitSessions,
    visitHistory,
    visitProgress,
    visitSettings,
    visitFaults,
  ]) {
    await visitStates(app, onState);
  }
};
