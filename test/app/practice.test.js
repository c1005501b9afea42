import { fireEvent, screen, within } from '@testing-library/react-native';
import { DNF, buildSnapshot } from '../snapshots';
import {
  advanceTime,
  getText,
  launchApp,
  launchWithResults,
  listTexts,
  pressById,
  pressByLabel,
  pressElement,
  timeSolve,
} from './appDriver';

const RESULTS = [10_000, 11_000, 12_000, 13_000, 45_000];

describe('averages on Timer', () => {
  it('shows the ao5 beside the plain average', async () => {
    await launchWithResults(RESULTS);
    expect(['timer-ao5', 'timer-ao12', 'stat-average'].map(getText)).toEqual([
      '12.00',
      '—',
      '18.20',
    ]);
  });

  it('shows the mo3 for 6x6x6', async () => {
    await launchApp({
      snapshot: buildSnapshot([{ puzzleId: '6x6', results: RESULTS }], { activePuzzle: '6x6' }),
    });
    expect(getText('timer-mo3')).toBe('23.33');
  });

  it('shows the time that would set a best ao5', async () => {
    await launchWithResults([...RESULTS].reverse());
    expect(getText('target-time')).toBe('12.98 sets a best ao5');
  });

  it.each([
    [900, 'All-time best single'],
    [1500, 'Session best single'],
  ])('announces %i ms as "%s"', async (timeMs, expected) => {
    await launchApp({ snapshot: buildSnapshot([{ results: [2000] }, { results: [1000] }]) });
    await timeSolve(timeMs);
    expect(getText('timer-hint')).toBe(expected);
  });

  it.each([
    ['after a few seconds', () => advanceTime(7000)],
    ['when the solve becomes a DNF', () => pressById('toggle-dnf')],
  ])('removes the announcement %s', async (_, performAction) => {
    await launchWithResults([2000]);
    await timeSolve(1000);
    await performAction();
    expect(getText('timer-hint')).toBe('Hold, then release to start');
  });
});

describe('Progress', () => {
  const openProgress = async (results) => {
    const services = await launchWithResults(results);
    await pressById('open-progress');
    return services;
  };

  it('shows current and best averages', async () => {
    await openProgress([...RESULTS, 20_000]);
    expect(['current-ao5', 'best-ao5', 'best-mo3', 'best-ao1000'].map(getText)).toEqual([
      '15.00',
      '12.00',
      '11.00',
      '—',
    ]);
  });

  it('lists an average’s solves with the dropped ones in parentheses', async () => {
    await openProgress(RESULTS);
    await pressById('best-ao5');
    expect(listTexts('average-entry')).toEqual([
      '1. (10.00)',
      '2. 11.00',
      '3. 12.00',
      '4. 13.00',
      '5. (45.00)',
    ]);
  });

  it.each([
    ['copy-average', 'copiedTexts'],
    ['share-average', 'sharedTexts'],
  ])('%s gives the text that cubers post', async (testId, recordName) => {
    const { sharing } = await openProgress([
      10_000,
      { timeMs: 9000, penalty: 'plus2' },
      { timeMs: 12_000, scramble: '' },
    ]);
    await pressById('current-mo3', testId);
    expect(sharing[recordName]).toEqual([
      "mo3: 11.00\n\n1. 10.00   R U R' U'\n2. 11.00+   R U R' U'\n3. 12.00",
    ]);
  });

  it('leaves a switched-off session out of all-time figures', async () => {
    await launchApp({ snapshot: buildSnapshot([{ results: RESULTS }, { results: [2000] }]) });
    await pressById('open-progress', 'scope-all');
    expect(getText('best-single')).toBe('2.00');
    await pressElement(screen.getAllByTestId('all-time-switch')[1]);
    expect(getText('best-single')).toBe('10.00');
  });

  it('reads off the solve under a touch on the trend', async () => {
    await openProgress(RESULTS);
    expect(getText('trend-single')).toBe('45.00');
    fireEvent(screen.getByTestId('trend-chart'), 'responderGrant', {
      nativeEvent: { locationX: 0 },
    });
    expect(getText('trend-single')).toBe('10.00');
  });

  it('pages the calendar back through the months', async () => {
    await openProgress(
      ['2026-04-10', '2026-05-20'].map((day) => ({
        timeMs: 9000,
        createdAt: new Date(`${day}T12:00`).toISOString(),
      })),
    );
    await pressByLabel('Previous month');
    expect(screen.getByLabelText('10 April: 1 solve')).toBeVisible();
  });

  it('lists the dated bests of the chosen average', async () => {
    await openProgress([13_000, 12_000, 11_000]);
    await pressById('choose-best-metric');
    await pressElement(within(screen.getByTestId('dialog')).getByText('mo3'));
    expect(screen.getByTestId('personal-best')).toHaveTextContent(/^12\.00\d Jan 2026$/);
  });

  it('says when the last 100 solves are faster', async () => {
    await openProgress([...Array(100).fill(20_000), ...Array(100).fill(15_000)]);
    expect(getText('verdict')).toBe('Your last 100 solves are faster than the 100 before.');
  });

  it.each([[[]], [[DNF, DNF]]])('explains that %j has no times to chart', async (results) => {
    await openProgress(results);
    expect(screen.getByText('No times yet')).toBeVisible();
  });

  it.each([1, 4])('charts %i solves and says how many more the verdict needs', async (count) => {
    await openProgress(RESULTS.slice(0, count));
    expect(screen.getByTestId('histogram')).toBeVisible();
    expect(getText('verdict')).toContain(`After ${200 - count} more solves`);
  });
});

describe('Records', () => {
  it('shows the 14 world records with the notice of the World Cube Association', async () => {
    await launchApp();
    await pressById('open-records');
    expect(screen.getAllByTestId('world-record')).toHaveLength(14);
    expect(
      screen.getByText(/maintained by the World Cube Association.+ as of \w+ \d+, \d{4}\.$/),
    ).toBeVisible();
  });

  it('shows the user’s own bests beside them', async () => {
    await launchWithResults(RESULTS);
    await pressById('open-records');
    expect(['own-single-3x3', 'own-average-3x3', 'own-single-2x2'].map(getText)).toEqual([
      '10.00',
      '12.00',
      '—',
    ]);
  });
});
