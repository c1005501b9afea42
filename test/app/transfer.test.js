import { screen } from '@testing-library/react-native';
import { loadSampleText } from '../../features/transfer/readers/__tests__/helpers';
import {
  buildBackupText,
  buildCsTimerText,
  buildSessionSnapshot,
  buildSnapshot,
  listTimesBySession,
} from '../snapshots';
import { getText, launchApp, pressById, pressByText, relaunchApp, timeSolve } from './appDriver';

const EXPORT_TEXT = loadSampleText('cstimer-current.txt');
const BACKUP_TEXT = buildBackupText(buildSessionSnapshot([7000, 8000, 9000]));
const ORIGINAL = buildSessionSnapshot([5000]);

const pickFile = async (buttonId, text, snapshot = ORIGINAL) => {
  const services = await launchApp({ snapshot });
  services.picker.setFile({ text });
  await pressById('open-settings', buttonId);
  return services;
};

describe.each([
  {
    buttonId: 'import',
    confirmId: 'import-confirm',
    text: EXPORT_TEXT,
    otherText: BACKUP_TEXT,
    advice: /Use “Restore from backup”/,
  },
  {
    buttonId: 'restore',
    confirmId: 'dialog-confirm',
    text: BACKUP_TEXT,
    otherText: EXPORT_TEXT,
    advice: /Use “Import solves”/,
  },
])('$buttonId', ({ buttonId, confirmId, text, otherText, advice }) => {
  it('does nothing when the picker is cancelled', async () => {
    const { store } = await launchApp({ snapshot: ORIGINAL });
    await pressById('open-settings', buttonId);
    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(store.getSnapshot()).toBe(ORIGINAL);
  });

  it('names the right button for the other kind of file', async () => {
    await pickFile(buttonId, otherText);
    expect(screen.getByTestId('dialog')).toHaveTextContent(advice);
  });

  it('changes nothing when its write fails', async () => {
    const { store } = await pickFile(buttonId, text);
    store.failNextWrite();
    await pressById(confirmId);
    expect(screen.getByTestId('dialog')).toHaveTextContent(/Nothing was changed/);
    expect(screen.getByTestId('stat-count', { includeHiddenElements: true })).toHaveTextContent(
      '1',
    );
  });

  it('can be undone after a relaunch, keeping a solve timed since', async () => {
    const services = await pickFile(buttonId, text);
    await pressById(confirmId);
    await relaunchApp(services);
    await timeSolve(1000);
    await pressById('open-settings', 'undo-transfer', 'dialog-confirm');
    expect(listTimesBySession(services.store.getSnapshot())).toEqual([[5000, 1000]]);
  });
});

describe('the import summary', () => {
  it('shows what was found before anything changes', async () => {
    const { store } = await pickFile('import', EXPORT_TEXT);
    expect(getText('import-totals')).toBe('9 to add · 3 left out');
    expect(screen.getByText('3x3x3 · 6 solves · best 12.00')).toBeVisible();
    expect(screen.getByText('Pyra · Pyraminx · 1 solve')).toBeVisible();
    expect(store.getSnapshot()).toBe(ORIGINAL);
  });

  it.each(['Include 1 doubtful solve', 'One hand'])(
    'adds "%s" when it is ticked',
    async (label) => {
      await pickFile('import', EXPORT_TEXT);
      await pressByText(label);
      expect(screen.getByTestId('import-confirm')).toHaveTextContent('Import 10 solves');
    },
  );

  it('lets the user change a suggested puzzle', async () => {
    const { store } = await pickFile('import', loadSampleText('cstimer-session-2017.csv'));
    await pressById('import-change-puzzle');
    await pressByText('2x2x2');
    await pressById('import-confirm');
    expect(store.getSnapshot().sessions[1].puzzleId).toBe('2x2');
  });

  it('lets the user choose the session to join when none is free', async () => {
    await pickFile(
      'import',
      buildCsTimerText([{ results: [4000] }]),
      buildSnapshot(Array(10).fill({})),
    );
    await pressById('import-change-session');
    await pressByText('Session 7');
    expect(screen.getByText('No session is free, so it joins “Session 7”.')).toBeVisible();
  });

  it('leads back without a write when the file has nothing new', async () => {
    const { store } = await pickFile('import', EXPORT_TEXT);
    await pressById('import-confirm', 'import');
    const imported = store.getSnapshot();
    await pressByText('Nothing to import — go back');
    expect(screen.getByTestId('undo-transfer')).toBeVisible();
    expect(store.getSnapshot()).toBe(imported);
  });

  it('is followed by links to where the solves went', async () => {
    await pickFile('import', EXPORT_TEXT);
    await pressById('import-confirm');
    await pressByText('Skewb · Session 7');
    expect(getText('last-result')).toBe('6.54');
  });
});

describe('backups and exports', () => {
  it('shows both solve counts before a restore', async () => {
    await pickFile('restore', BACKUP_TEXT);
    expect(screen.getByTestId('dialog')).toHaveTextContent(
      /You have 1 solve now\. The backup has 3 solves/,
    );
  });

  it('says when the last backup was made and how many solves have come since', async () => {
    await launchApp();
    await pressById('open-settings', 'back-up', 'back');
    await timeSolve(1000);
    await pressById('open-settings');
    expect(getText('backup-status')).toBe('Last backup: 15 Jun 2026, 12:00.\n1 solve since.');
  });

  it('says where the file is when sharing is unavailable', async () => {
    await launchApp({
      sharing: { shareFile: async () => ({ unsharedUri: 'file:///cache/backup.json' }) },
    });
    await pressById('open-settings', 'back-up');
    expect(screen.getByText('The file was saved at file:///cache/backup.json')).toBeVisible();
  });

  it('does not count a backup that could not be written', async () => {
    await launchApp({ sharing: { shareFile: () => Promise.reject(new Error('Disk full')) } });
    await pressById('open-settings', 'back-up', 'dialog-confirm');
    expect(getText('backup-status')).toMatch(/^No backup yet/);
  });

  it.each([
    ['export-cstimer', /^\{"session1":\[\[\[0,5000\]/],
    ['export-csv', /3x3.*Session 1.*5000/],
  ])('%s shares the solves', async (testId, expectedPattern) => {
    const { sharing } = await launchApp({ snapshot: ORIGINAL });
    await pressById('open-settings', testId);
    expect(sharing.sharedFiles[0].text).toMatch(expectedPattern);
  });
});
