/** Visits every screen and state, and awaits `visit(name)` at each. */
import path from 'node:path';
import { expect } from '@playwright/test';
import { createSampleSnapshot } from '../../dev/sampleHistory';
import { changeSettings } from '../../logbook/settings';
import { buildSessionSnapshot } from '../snapshots';

const IMPORT_SAMPLE = path.join(__dirname, '../fixtures/imports/cstimer-current.txt');

const tourEmptyStates = async (app, visit) => {
  await visit('timer-empty');
  for (const screenName of ['history', 'progress']) {
    await app.tapById(`open-${screenName}`);
    await visit(`${screenName}-empty`);
    await app.tapById('back');
  }
};

const tourTiming = async (app, visit) => {
  await app.armTimer();
  await visit('timer-ready');
  await app.sendTouch('touchEnd');
  await visit('inspection');
  await app.tapById('timer-pad');
  await visit('timer-running');
  await app.tapById('timer-pad');
};

const tourTimer = async (app, visit) => {
  await expect(app.getById('scramble')).toBeVisible();
  await visit('timer');
  await app.tapById('open-preview');
  await visit('preview');
  await app.tapById('back');
  await app.tapById('puzzle-7x7');
  await visit('timer-7x7');
  await app.tapById('puzzle-3x3');
  await app.tapById('toggle-scramble');
  await visit('timer-hidden');
  await app.tapById('toggle-scramble');
};

const tourSessions = async (app, visit) => {
  await app.tapById('open-sessions');
  await app.page.getByLabel('Rename Comp prep').tap();
  await visit('session-rename');
  await app.tapById('dialog-cancel');
  await visit('sessions');
  await app.tapById('close-sheet');
};

const tourHistory = async (app, visit) => {
  await app.tapById('open-history');
  await visit('history');
  await app.tapById('type-time');
  await app.fillField('dialog-input', '1:75');
  await visit('history-type-time');
  await app.tapById('dialog-cancel');
  await app.getById('solve-row').first().tap();
  await app.tapById('solve-plus2');
  await visit('history-solve');
  await app.tapById('solve-delete');
  await visit('history-delete');
  await app.tapById('dialog-confirm');
  await visit('history-undo');
  await app.openApp();
};

const tourProgress = async (app, visit) => {
  await app.tapById('open-progress');
  await expect(app.getById('best-ao5')).toBeVisible();
  await visit('progress');
  await app.tapById('best-ao5');
  await visit('progress-average');
  await app.tapById('dialog-cancel');
  await app.tapById('back');
  await app.tapById('open-records');
  await visit('records');
  await app.tapById('back');
};

const tourSettings = async (app, visit) => {
  await app.tapById('open-settings');
  await visit('settings');
  await app.chooseFile('restore', IMPORT_SAMPLE);
  await expect(app.getById('dialog-confirm')).toBeVisible();
  await visit('restore-refused');
  await app.tapById('dialog-confirm');
  await app.chooseFile('import', IMPORT_SAMPLE);
  await expect(app.getById('import-confirm')).toBeVisible();
  await visit('import');
  await app.tapById('import-confirm');
  await expect(app.getById('undo-transfer')).toHaveText(/Undo import/);
  await expect(app.getById('import-confirm')).toBeHidden();
  await visit('import-done');
};

export const tourScreens = async (app, backgroundColor, visit) => {
  await app.loadSnapshot(
    buildSessionSnapshot([], { backgroundColor, inspectionEnabled: true, inspectionSec: 60 }),
  );
  await tourEmptyStates(app, visit);
  await tourTiming(app, visit);
  const sampleSnapshot = createSampleSnapshot(new Date('2026-12-29T12:00:00'));
  await app.loadSnapshot(changeSettings(sampleSnapshot, { backgroundColor }));
  for (const tour of [tourTimer, tourSessions, tourHistory, tourProgress, tourSettings]) {
    await tour(app, visit);
  }
};
