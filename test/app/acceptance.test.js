import { screen } from '@testing-library/react-native';
import { splitMoves } from '../../puzzles/notation';
import { CUBE_COLORS } from '../../utils/tokens';
import { DNF, buildSnapshot, listAllSolves } from '../snapshots';
import {
  advanceTime,
  getStats,
  getText,
  holdAndRelease,
  launchApp,
  launchWithResults,
  listSavedSolves,
  listTexts,
  openSessionsSheet,
  openSolveRow,
  pressById,
  pressByLabel,
  submitText,
  timeSolve,
  waitForScrambleRefill,
  waitForSheet,
} from './appDriver';

describe('acceptance checks', () => {
  it('1. a fresh install shows 3x3x3, Session 1, 20 moves, empty stats and empty History', async () => {
    await launchApp();
    expect(screen.getByTestId('puzzle-3x3')).toBeSelected();
    expect(screen.getByText('Session 1')).toBeVisible();
    expect(splitMoves(getText('scramble'))).toHaveLength(20);
    expect(getStats()).toMatchObject({ average: '—', best: '—', worst: '—' });
    await pressById('open-history');
    expect(screen.getByText('No solves yet — start the timer')).toBeVisible();
  });

  it('2. none of 50 scrambles turns the same face twice in a row', async () => {
    await launchApp();
    const scrambles = new Set();
    for (let index = 0; index < 50; index += 1) {
      await pressById('new-scramble');
      await waitForScrambleRefill();
      scrambles.add(getText('scramble'));
    }
    expect(scrambles.size).toBe(50);
    expect([...scrambles].join('\n')).not.toMatch(/([URFDLB])[2']? \1/);
  });

  it('3. a 7x7x7 length of 95 is clamped to 90', async () => {
    await launchApp();
    await pressById('open-settings');
    await submitText('length-7x7', '50');
    await submitText('length-7x7', '95');
    expect(screen.getByTestId('length-7x7')).toHaveDisplayValue('90');
    await pressById('back', 'puzzle-7x7');
    expect(splitMoves(getText('scramble'))).toHaveLength(90);
  });

  it('4. Preview shows a single R turn on 2x2x2, and is absent on 5x5x5', async () => {
    const sessions = [{ puzzleId: '2x2', results: [{ timeMs: 3000, scramble: 'R' }] }];
    await launchApp({ snapshot: buildSnapshot(sessions, { activePuzzle: '2x2' }) });
    await pressById('open-history', 'solve-row', 'solve-retry', 'open-preview');
    for (const [sticker, face] of Object.entries({
      'U-0': 'U',
      'U-1': 'F',
      'U-3': 'F',
      'F-1': 'D',
      'D-1': 'B',
      'B-0': 'U',
    })) {
      expect(screen.getByTestId(`sticker-${sticker}`)).toHaveStyle({
        backgroundColor: CUBE_COLORS[face].color,
      });
    }
    await pressById('back', 'puzzle-5x5');
    expect(screen.queryByTestId('open-preview')).toBeNull();
  });

  it('5. hold, release and tap saves a 3.00 solve and shows a new scramble', async () => {
    const services = await launchApp();
    const scramble = getText('scramble');
    await timeSolve(3000);
    expect(getText('last-result')).toBe('3.00');
    expect(listSavedSolves(services)).toMatchObject([
      { timeMs: 3000, scramble, scrambleLength: 20 },
    ]);
    expect(getText('scramble')).not.toBe(scramble);
  });

  it('6. a +2 on 14.00 and a DNF on 10.00 give average 14.00, best 12.00, worst 16.00', async () => {
    await launchWithResults([10_000, 12_000, 14_000]);
    await pressById('toggle-plus2', 'open-history');
    await openSolveRow(2);
    await pressById('solve-dnf', 'dialog-cancel', 'back');
    expect(getStats()).toEqual({
      count: '3',
      dnf: '1',
      average: '14.00',
      best: '12.00',
      worst: '16.00',
    });
  });

  it('7. letting a 15 s inspection run for 18 s records a DNF', async () => {
    const services = await launchApp();
    await pressById('open-settings', 'inspection-switch', 'back');
    await holdAndRelease();
    await advanceTime(18_000);
    expect(getText('last-result')).toBe('DNF');
    expect(listSavedSolves(services)).toMatchObject([{ dnf: true, timeMs: 0 }]);
  });

  it('8. Add is disabled, with the limit message, at five 4x4x4 sessions', async () => {
    await launchApp();
    await pressById('puzzle-4x4');
    await openSessionsSheet();
    await pressById(...Array(5).fill('add-session'));
    expect(screen.getAllByTestId('session-row')).toHaveLength(5);
    expect(screen.getByTestId('add-session')).toBeDisabled();
    expect(screen.getByText('Session limit reached for this puzzle (5)')).toBeVisible();
  });

  it('9. sorting History by time runs fastest to slowest with DNFs last', async () => {
    await launchWithResults([9000, 100_000, DNF, 12_000]);
    await pressById('open-history');
    expect(listTexts('solve-time')).toEqual(['12.00', 'DNF', '1:40.00', '9.00']);
    await pressById('sort-time');
    expect(listTexts('solve-time')).toEqual(['9.00', '12.00', '1:40.00', 'DNF']);
  });

  it('10. Retry scramble shows that scramble, and the next solve has isRetry', async () => {
    const services = await launchWithResults([{ timeMs: 9000, scramble: "F2 D' L" }]);
    await pressById('open-history', 'solve-row', 'solve-retry');
    expect(getText('scramble')).toBe("F2 D' L");
    await timeSolve(1000);
    expect(listSavedSolves(services)[1]).toMatchObject({ scramble: "F2 D' L", isRetry: true });
  });

  it('11. a backup restores 3 solves and the settings; a corrupted file changes nothing', async () => {
    const snapshot = buildSnapshot([{ results: [10_000, 11_000] }, { results: [12_000] }], {
      inspectionSec: 20,
    });
    const { store, picker, sharing } = await launchApp({ snapshot });
    await pressById('open-settings', 'back-up', 'inspection-switch', 'back');
    await openSessionsSheet();
    for (const label of ['Delete Session 2', 'Clear Session 1']) {
      await pressByLabel(label);
      await pressById('dialog-confirm');
    }
    await pressById('close-sheet');
    await waitForSheet();
    expect(listAllSolves(store.getSnapshot())).toEqual([]);

    const [{ text }] = sharing.sharedFiles;
    picker.setFile({ text });
    await pressById('open-settings', 'restore');
    expect(screen.getByText('Replace all current data?')).toBeVisible();
    await pressById('dialog-confirm');
    const restored = store.getSnapshot();
    expect(restored).toMatchObject({ sessions: snapshot.sessions, settings: snapshot.settings });

    picker.setFile({ text: text.slice(0, -20) });
    await pressById('restore');
    expect(screen.getByText('This file is not a valid backup')).toBeVisible();
    expect(store.getSnapshot()).toBe(restored);
  });

  // Jest computes no layout; the browser check measures the growth.
  it('12. the eye hides the scramble for the timer button, and a dark background gives white text', async () => {
    await launchApp();
    await pressById('toggle-scramble', 'open-settings');
    await pressByLabel('Night background');
    await pressById('back');
    expect(screen.queryByTestId('scramble')).toBeNull();
    expect(screen.getByTestId('timer-pad')).toHaveStyle({ flex: 1 });
    expect(screen.getByTestId('last-result')).toHaveStyle({ color: '#ffffff' });
  });
});
