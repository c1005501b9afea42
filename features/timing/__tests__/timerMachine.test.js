import fc from 'fast-check';
import { IDLE_STATE, transitionTimer } from '../timerMachine';

const HOUR_MS = 3_600_000;
/** A hold that is released at time 0. */
const HOLD = [
  ['press', -500],
  ['release', 0],
];

/** Each event is `[type, atMs, wallMs]`; the wall clock follows `atMs` unless it is given. */
const runEvents = (events, inspectionLimitMs = null, initialState = IDLE_STATE) =>
  events.reduce(
    ({ state, results, discardCount }, [type, atMs, wallMs = atMs]) => {
      const next = transitionTimer(state, { type, atMs, wallMs, inspectionLimitMs });
      return {
        state: next.state,
        results: next.result ? [...results, next.result] : results,
        discardCount: discardCount + (next.isDiscarded ? 1 : 0),
      };
    },
    { state: initialState, results: [], discardCount: 0 },
  );

const runInspection = (events) => runEvents([...HOLD, ...events], 15_000);

describe('starting', () => {
  it.each([
    [499, 'idle'],
    [500, 'running'],
  ])('a release after %i ms leaves it %s', (heldMs, expectedPhase) => {
    expect(
      runEvents([
        ['press', 0],
        ['release', heldMs],
      ]).state.phase,
    ).toBe(expectedPhase);
  });

  it.each([
    [499, false],
    [500, true],
  ])('after %i ms of holding, armed is %s', (heldMs, expected) => {
    expect(
      runEvents([
        ['press', 0],
        ['tick', heldMs],
      ]).state.isArmed,
    ).toBe(expected);
  });

  it('a second finger does not restart the hold', () => {
    expect(
      runEvents([
        ['press', 0],
        ['press', 400],
        ['release', 500],
      ]).state.phase,
    ).toBe('running');
  });

  it.each(['cancel', 'suspend'])('a hold that ends with %s starts nothing', (type) => {
    expect(
      runEvents([
        ['press', 0],
        [type, 900],
        ['release', 1000],
      ]).state.phase,
    ).toBe('idle');
  });
});

describe('stopping', () => {
  const TWO_FINGER_STOP = [...HOLD, ['press', 10_000], ['press', 10_020], ['release', 10_300]];

  it('two fingers give one solve, timed to the first', () => {
    expect(runEvents(TWO_FINGER_STOP).results).toEqual([
      { timeMs: 10_000, penalty: 'none', dnf: false, inspectionMs: null },
    ]);
  });

  it('the next hold works after a two-finger stop', () => {
    expect(
      runEvents([...TWO_FINGER_STOP, ['press', 11_000], ['release', 11_500]]).state.phase,
    ).toBe('running');
  });

  it('a hand left down after the stop starts nothing when it lifts', () => {
    const outcome = runEvents([...HOLD, ['press', 5000], ['tick', 5600], ['release', 6000]]);
    expect(outcome).toMatchObject({ state: IDLE_STATE, results: [{ timeMs: 5000 }] });
  });

  it('discards 299 ms', () => {
    expect(runEvents([...HOLD, ['press', 299]])).toMatchObject({ results: [], discardCount: 1 });
  });

  it('saves 300 ms', () => {
    expect(runEvents([...HOLD, ['press', 300]]).results).toMatchObject([{ timeMs: 300 }]);
  });

  it('a screen reader starts and stops with one activation each', () => {
    expect(
      runEvents([
        ['activate', 0],
        ['activate', 8000],
      ]),
    ).toMatchObject({ state: IDLE_STATE, results: [{ timeMs: 8000 }] });
  });
});

describe('clocks', () => {
  it.each([
    [
      'adds the time for which the device slept',
      [
        ['suspend', 10_000],
        ['resume', 10_000, 70_000],
      ],
      75_000,
    ],
    [
      'counts sleep once when iOS reports two suspensions',
      [
        ['suspend', 9000],
        ['suspend', 10_000, 70_000],
        ['resume', 10_000, 70_000],
      ],
      75_000,
    ],
    [
      'adds nothing when the monotonic clock kept running',
      [
        ['suspend', 5000],
        ['resume', 12_000, 12_001],
      ],
      15_000,
    ],
    [
      'ignores a wall clock set back in the background',
      [
        ['suspend', 5000],
        ['resume', 6000, -HOUR_MS],
      ],
      15_000,
    ],
    [
      'ignores a wall clock jump in the foreground',
      [
        ['tick', 5000, HOUR_MS],
        ['resume', 6000, HOUR_MS],
      ],
      15_000,
    ],
  ])('%s', (_, events, expectedMs) => {
    expect(runEvents([...HOLD, ...events, ['press', 15_000, HOUR_MS]]).results).toMatchObject([
      { timeMs: expectedMs },
    ]);
  });
});

describe('inspection', () => {
  const createSolveEvents = (startMs, timeMs) => [
    ['press', startMs - 50],
    ['release', startMs],
    ['press', startMs + timeMs],
    ['release', startMs + timeMs],
  ];

  it.each([
    [14_900, 'none'],
    [15_000, 'none'],
    [15_100, 'plus2'],
    [17_000, 'plus2'],
  ])('a start at %i ms has the penalty %s', (startMs, penalty) => {
    expect(runInspection(createSolveEvents(startMs, 10_000)).results).toEqual([
      { timeMs: 10_000, penalty, dnf: false, inspectionMs: startMs },
    ]);
  });

  it('no start by 17.1 s saves a DNF with no time', () => {
    expect(runInspection([['tick', 17_100]]).results).toMatchObject([{ timeMs: 0, dnf: true }]);
  });

  it('a late release is a DNF even if no tick came first', () => {
    expect(
      runInspection([
        ['press', 16_000],
        ['release', 17_100],
      ]),
    ).toMatchObject({ state: IDLE_STATE, results: [{ dnf: true }] });
  });

  it('expiring under a finger saves one DNF, and lifting starts nothing', () => {
    expect(
      runInspection([
        ['press', 16_000],
        ['tick', 17_100],
        ['release', 18_000],
      ]),
    ).toMatchObject({ state: IDLE_STATE, results: [{ dnf: true }] });
  });

  it('keeps counting down under resting fingers', () => {
    expect(
      runInspection([
        ['press', 1000],
        ['tick', 8000],
      ]).state,
    ).toMatchObject({ phase: 'inspecting', remainingSec: 7 });
  });

  it('a cancelled touch starts nothing', () => {
    expect(
      runInspection([
        ['press', 1000],
        ['cancel', 1100],
        ['release', 1200],
      ]).state.phase,
    ).toBe('inspecting');
  });

  it('aborting saves nothing', () => {
    expect(
      runInspection([
        ['abort', 5000],
        ['tick', 20_000],
      ]),
    ).toMatchObject({ state: IDLE_STATE, results: [] });
  });

  it('the 0.3 s rule applies before the +2', () => {
    expect(runInspection(createSolveEvents(16_000, 299))).toMatchObject({
      results: [],
      discardCount: 1,
    });
  });

  it('an overrun does not carry over to a solve without inspection', () => {
    const { state } = runInspection(createSolveEvents(16_000, 5000));
    expect(runEvents([...HOLD, ['press', 10_000]], null, state).results).toMatchObject([
      { penalty: 'none', inspectionMs: null },
    ]);
  });
});

describe('any event sequence', () => {
  const typeArbitrary = fc.constantFrom(
    'press',
    'release',
    'cancel',
    'tick',
    'abort',
    'activate',
    'suspend',
    'resume',
  );
  const stepsArbitrary = fc.array(fc.tuple(typeArbitrary, fc.nat(3000)), { size: 'large' });

  it('times each solve from the event that started it to the event that stopped it', () => {
    fc.assert(
      fc.property(stepsArbitrary, fc.constantFrom(null, 5000), (steps, inspectionLimitMs) => {
        let state = IDLE_STATE;
        let atMs = 0;
        let startedAtMs = null;
        for (const [type, delayMs] of steps) {
          atMs += delayMs;
          const next = transitionTimer(state, { type, atMs, wallMs: atMs, inspectionLimitMs });
          const hasStopped = state.phase === 'running' && next.state.phase !== 'running';
          const expectedMs = hasStopped && atMs - startedAtMs >= 300 ? atMs - startedAtMs : 0;
          expect(next.result?.timeMs ?? 0).toBe(expectedMs);
          startedAtMs = state.phase === 'running' ? startedAtMs : atMs;
          state = next.state;
        }
      }),
    );
  });
});
