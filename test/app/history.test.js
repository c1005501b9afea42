import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildSnapshot, listTimesBySession } from '../snapshots';
import {
  getText,
  launchApp,
  launchWithResults,
  listSavedSolves,
  listTexts,
  openSolveRow,
  pressById,
  pressByText,
  pressHardwareBack,
  submitText,
} from './appDriver';

const openNewestSolve = async (sessions) => {
  const services = await launchApp({ snapshot: buildSnapshot(sessions) });
  await pressById('open-history');
  await openSolveRow(0);
  return services;
};

describe('History', () => {
  it('renders only a window of a long session', async () => {
    await launchWithResults(Array(5000).fill(9000));
    await pressById('open-history');
    expect(listTexts('solve-time').length).toBeLessThan(50);
  });

  it('deletes a solve only after confirmation', async () => {
    const services = await openNewestSolve([{ results: [1000, 2000] }]);
    await pressById('solve-delete');
    expect(listSavedSolves(services)).toHaveLength(2);
    await pressById('dialog-confirm');
    expect(listTexts('solve-time')).toEqual(['1.00']);
  });

  it('undoes a deletion', async () => {
    await openNewestSolve([{ results: [1000, 2000] }]);
    await pressById('solve-plus2', 'solve-delete', 'dialog-confirm', 'undo');
    expect(listTexts('solve-time')).toEqual(['4.00', '1.00']);
  });

  it('badges a retry', async () => {
    await launchWithResults([{ timeMs: 1000, isRetry: true }]);
    await pressById('open-history');
    expect(within(screen.getByTestId('solve-row')).getByText('Retry')).toBeVisible();
  });

  it('copies a scramble', async () => {
    const { sharing } = await openNewestSolve([{ results: [{ timeMs: 1000, scramble: 'F U2' }] }]);
    await pressById('solve-copy');
    expect(sharing.copiedTexts).toEqual(['F U2']);
  });

  it('moves a solve to another session of its puzzle', async () => {
    const { store } = await openNewestSolve([{ results: [1000] }, {}, { puzzleId: '2x2' }]);
    await pressById('solve-move', 'dialog-option');
    expect(listTimesBySession(store.getSnapshot())).toEqual([[], [1000], []]);
  });

  it('says that a retried scramble in other notation cannot be previewed', async () => {
    await openNewestSolve([{ results: [{ timeMs: 1000, scramble: '(1,0)/ (3,3)' }] }]);
    await pressById('solve-retry', 'open-preview');
    expect(screen.getByText('This scramble cannot be previewed')).toBeVisible();
  });
});

describe('a note', () => {
  const typeNote = async () => {
    await openNewestSolve([{ results: [1000] }]);
    await pressById('solve-note');
    fireEvent.changeText(screen.getByTestId('dialog-input'), '<b>PLL skip</b>');
  };

  it('shows on its solve once saved', async () => {
    await typeNote();
    await pressById('dialog-confirm');
    expect(getText('solve-note-text')).toBe('<b>PLL skip</b>');
  });

  it('is not lost to Back without a question', async () => {
    await typeNote();
    await pressHardwareBack();
    await pressByText('Keep editing');
    expect(screen.getByTestId('dialog-input')).toHaveDisplayValue('<b>PLL skip</b>');
  });
});

describe('typing a time', () => {
  it('saves it with the current scramble', async () => {
    const services = await launchApp();
    const scramble = getText('scramble');
    await pressById('open-history', 'type-time');
    await submitText('dialog-input', '12345');
    expect(listSavedSolves(services)).toMatchObject([{ timeMs: 83_450, scramble }]);
  });

  it.each(['abc', '0.29'])('refuses %j with a message', async (text) => {
    await launchApp();
    await pressById('open-history', 'type-time');
    await submitText('dialog-input', text);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a time/);
  });
});
