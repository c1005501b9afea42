/**
 * The timer as a pure state machine. Every event has a `type` and `atMs`, its own timestamp on the
 * monotonic clock, so a late handler never changes a result.
 *
 *   idle -press-> holding -release-> [inspecting -press, release->] running -press-> stopped
 *   stopped -release-> idle
 *
 * `release` and `activate` also carry `inspectionLimitMs` (null when inspection is off); `suspend`
 * and `resume` carry `wallMs`.
 */
import { MIN_SOLVE_MS } from '../../logbook/solve';

const ARMING_DELAY_MS = 500;
const INSPECTION_GRACE_MS = 2000;
/** The wall clock has a resolution of 1 ms, so a smaller difference is not device sleep. */
const CLOCK_TOLERANCE_MS = 2;

export const IDLE_STATE = { phase: 'idle' };
const STOPPED_STATE = { phase: 'stopped' };

const getElapsedMs = (state, atMs) => Math.round(atMs - state.startedAtMs);

const getRemainingSec = (limitMs, elapsedMs) => Math.ceil((limitMs - elapsedMs) / 1000);

const beginAttempt = ({ atMs, inspectionLimitMs }) => {
  if (inspectionLimitMs === null) {
    return { state: { phase: 'running', startedAtMs: atMs, penalty: 'none', inspectionMs: null } };
  }
  return {
    state: {
      phase: 'inspecting',
      startedAtMs: atMs,
      limitMs: inspectionLimitMs,
      remainingSec: getRemainingSec(inspectionLimitMs, 0),
      isPressed: false,
    },
  };
};

const finishInspection = (state, { atMs }) => {
  const inspectionMs = Math.max(0, getElapsedMs(state, atMs));
  const penalty = inspectionMs > state.limitMs ? 'plus2' : 'none';
  return { state: { phase: 'running', startedAtMs: atMs, penalty, inspectionMs } };
};

const finishSolve = (state, { atMs }, nextState) => {
  const timeMs = getElapsedMs(state, atMs);
  if (timeMs < MIN_SOLVE_MS) {
    return { state: nextState, isDiscarded: true };
  }
  const { penalty, inspectionMs } = state;
  return { state: nextState, result: { timeMs, penalty, dnf: false, inspectionMs } };
};

const returnToIdle = () => ({ state: IDLE_STATE });

const recordClockOffset = (state, { atMs, wallMs }) => ({
  state: { ...state, clockOffsetMs: state.clockOffsetMs ?? wallMs - atMs },
});

/** The monotonic clock stops while the device sleeps, so the wall clock's lead is that sleep. */
const addDeviceSleep = ({ clockOffsetMs, ...state }, { atMs, wallMs }) => {
  const sleepMs = clockOffsetMs === undefined ? 0 : wallMs - atMs - clockOffsetMs;
  const startedAtMs = state.startedAtMs - (sleepMs > CLOCK_TOLERANCE_MS ? sleepMs : 0);
  return { state: { ...state, startedAtMs } };
};

const HANDLERS_BY_PHASE = {
  idle: {
    press: (state, { atMs }) => ({
      state: { phase: 'holding', startedAtMs: atMs, isArmed: false },
    }),
    activate: (state, event) => beginAttempt(event),
  },
  holding: {
    tick: (state, { atMs }) => {
      const isArmed = getElapsedMs(state, atMs) >= ARMING_DELAY_MS;
      return { state: isArmed === state.isArmed ? state : { ...state, isArmed } };
    },
    release: (state, event) =>
      getElapsedMs(state, event.atMs) >= ARMING_DELAY_MS ? beginAttempt(event) : returnToIdle(),
    cancel: returnToIdle,
    suspend: returnToIdle,
  },
  inspecting: {
    tick: (state, { atMs }) => {
      const remainingSec = getRemainingSec(state.limitMs, getElapsedMs(state, atMs));
      return { state: remainingSec === state.remainingSec ? state : { ...state, remainingSec } };
    },
    press: (state) => ({ state: { ...state, isPressed: true } }),
    release: (state, event) => (state.isPressed ? finishInspection(state, event) : { state }),
    cancel: (state) => ({ state: { ...state, isPressed: false } }),
    activate: finishInspection,
    abort: returnToIdle,
    suspend: recordClockOffset,
    resume: addDeviceSleep,
  },
  running: {
    press: (state, event) => finishSolve(state, event, STOPPED_STATE),
    activate: (state, event) => finishSolve(state, event, IDLE_STATE),
    suspend: recordClockOffset,
    resume: addDeviceSleep,
  },
  stopped: { release: returnToIdle, cancel: returnToIdle, suspend: returnToIdle },
};

const hasInspectionExpired = (state, { atMs }) =>
  state.phase === 'inspecting' && getElapsedMs(state, atMs) > state.limitMs + INSPECTION_GRACE_MS;

const expireInspection = (state, { type, atMs }) => {
  const isStillPressed = type === 'press' || (type === 'tick' && state.isPressed);
  return {
    state: isStillPressed ? STOPPED_STATE : IDLE_STATE,
    result: { timeMs: 0, penalty: 'none', dnf: true, inspectionMs: getElapsedMs(state, atMs) },
  };
};

/**
 * Returns `{ state }`, plus `result` when an attempt has ended and must be saved, or `isDiscarded`
 * when it was too short. `activate` is a screen reader's tap, which needs no hold.
 */
export const transitionTimer = (state, event) => {
  if (hasInspectionExpired(state, event)) {
    return expireInspection(state, event);
  }
  return HANDLERS_BY_PHASE[state.phase][event.type]?.(state, event) ?? { state };
};

export const isAttemptActive = ({ phase }) => phase === 'inspecting' || phase === 'running';
