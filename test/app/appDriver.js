/** Drives the whole app, with stand-in services and fake timers. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Modal } from 'react-native';
import App from '../../App';
import { buildSessionSnapshot, listAllSolves } from '../snapshots';
import { createStandInServices } from '../standIns/services';

const SHEET_ANIMATION_MS = 1000;
const SCRAMBLE_REFILL_MS = 200;

/** Replaces `emitter.addEventListener`, and returns the live Set of its listeners. */
const captureListeners = (emitter) => {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
};

const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const waitForScrambleRefill = () => advanceTime(SCRAMBLE_REFILL_MS);

export const waitForSheet = () => advanceTime(SHEET_ANIMATION_MS);

const renderApp = async (services) => {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
};

/** `options` are those of `createStandInServices`. Resolves with the services. */
export const launchApp = (options) => renderApp(createStandInServices(options));

export const launchWithResults = (results, settings) =>
  launchApp({ snapshot: buildSessionSnapshot(results, settings) });

export const relaunchApp = (services) => {
  screen.unmount();
  return renderApp(services);
};

export const pressElement = async (element) => {
  fireEvent.press(element);
  await advanceTime(0);
};

/** Presses each of `testIds` in turn. */
export const pressById = async (...testIds) => {
  for (const testId of testIds) {
    await pressElement(screen.getByTestId(testId));
  }
};

export const pressByLabel = (label) => pressElement(screen.getByLabelText(label));

export const pressByText = (text) => pressElement(screen.getByText(text));

export const getText = (testId) => screen.getByTestId(testId).children.join('');

export const listTexts = (testId) =>
  screen.queryAllByTestId(testId).map(({ children }) => children.join(''));

export const submitText = async (testId, text) => {
  fireEvent.changeText(screen.getByTestId(testId), text);
  fireEvent(screen.getByTestId(testId), 'submitEditing');
  await advanceTime(0);
};

export const firePadEvent = async (eventName, timestamp = performance.now()) => {
  fireEvent(screen.getByTestId('timer-pad'), eventName, {
    nativeEvent: { timestamp },
    preventDefault: () => {},
  });
  await advanceTime(0);
};

export const touchPad = async (durationMs) => {
  await firePadEvent('responderStart');
  await advanceTime(durationMs);
  await firePadEvent('responderRelease');
};

export const holdAndRelease = () => touchPad(500);

export const tapPad = () => touchPad(0);

export const timeSolve = async (durationMs) => {
  await waitForScrambleRefill();
  await holdAndRelease();
  await advanceTime(durationMs);
  await tapPad();
};

export const changeAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

/** As on Android, an open `Modal` takes the event before any `BackHandler` listener. */
export const pressHardwareBack = () =>
  act(async () => {
    const modal = screen.UNSAFE_queryByType(Modal);
    if (modal) {
      modal.props.onRequestClose();
    } else {
      [...backListeners].reverse().some((listener) => listener());
    }
  });

export const openSessionsSheet = async () => {
  await pressById('open-sessions');
  await waitForSheet();
};

export const openSolveRow = (index) => pressElement(screen.getAllByTestId('solve-row')[index]);

export const listSavedSolves = ({ store }) =>
  store.getSnapshot() ? listAllSolves(store.getSnapshot()) : [];

export const getStats = () => ({
  count: getText('stat-count'),
  dnf: getText('stat-dnf'),
  average: getText('stat-average'),
  best: getText('stat-best'),
  worst: getText('stat-worst'),
});
