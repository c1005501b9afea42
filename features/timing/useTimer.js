import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, BackHandler } from 'react-native';
import { useLogbook } from '../../contexts/LogbookContext';
import { createObservable } from '../../utils/observable';
import { useScrambleController } from '../scramble/ScrambleContext';
import { IDLE_STATE, isAttemptActive, transitionTimer } from './timerMachine';

const TICK_INTERVAL_MS = 50;

/**
 * Runs the timer machine. `sendEvent(type, atMs)` takes an input event's own timestamp; events
 * that have none read the clock. `onResult` and `onDiscard` must be memoized.
 */
const useTimer = ({ onResult, onDiscard }) => {
  const logbook = useLogbook();
  const scrambles = useScrambleController();
  const [machine] = useState(() => createObservable(IDLE_STATE));
  const state = useSyncExternalStore(machine.subscribe, machine.getValue);

  const sendEvent = useCallback(
    (type, atMs = performance.now()) => {
      if (machine.getValue().phase === 'idle' && scrambles.scramble.getValue().text === null) {
        return;
      }
      const { inspectionEnabled, inspectionSec } = logbook.snapshot.getValue().settings;
      const inspectionLimitMs = inspectionEnabled ? inspectionSec * 1000 : null;
      const event = { type, atMs, wallMs: Date.now(), inspectionLimitMs };
      const transition = transitionTimer(machine.getValue(), event);
      machine.setValue(transition.state);
      if (transition.result) {
        onResult(transition.result);
      } else if (transition.isDiscarded) {
        onDiscard();
      }
    },
    [machine, logbook, scrambles, onResult, onDiscard],
  );

  const needsTicks = state.phase === 'holding' || state.phase === 'inspecting';
  useEffect(() => {
    if (!needsTicks) {
      return undefined;
    }
    const intervalId = setInterval(() => sendEvent('tick'), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [needsTicks, sendEvent]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      sendEvent(appState === 'active' ? 'resume' : 'suspend'),
    );
    return () => subscription.remove();
  }, [sendEvent]);

  // Back leaves inspection. During a solve it is consumed, because it would close the app.
  const isActive = isAttemptActive(state);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sendEvent('abort');
      return true;
    });
    return () => subscription.remove();
  }, [isActive, sendEvent]);

  return { state, getState: machine.getValue, sendEvent };
};

export default useTimer;
