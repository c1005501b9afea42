import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const isTextField = (element) => element.tagName === 'INPUT' || element.tagName === 'TEXTAREA';

/** Keeps the focused button from also reacting to the key. */
const consumeEvent = (event) => {
  event.preventDefault();
  event.stopPropagation();
};

/** Space is the timer button, and any key stops. React Native has key events in browsers only. */
const useTimerKeyboard = ({ getState, sendEvent }, isEnabled) => {
  const heldKeysRef = useRef(new Set());

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') {
      return undefined;
    }
    const heldKeys = heldKeysRef.current;

    const handleKeyDown = (event) => {
      const { phase } = getState();
      const isTimerKey = event.code === 'Space' || phase === 'running' || phase === 'stopped';
      if (!isTimerKey || isTextField(event.target)) {
        return;
      }
      consumeEvent(event);
      if (!event.repeat) {
        heldKeys.add(event.code);
        sendEvent('press', event.timeStamp);
      }
    };

    const handleKeyUp = (event) => {
      if (!heldKeys.delete(event.code)) {
        return;
      }
      consumeEvent(event);
      // macOS sends no keyup for a key that is released while Meta is down.
      if (event.key === 'Meta') {
        heldKeys.clear();
      }
      if (heldKeys.size === 0) {
        sendEvent('release', event.timeStamp);
      }
    };

    const handleBlur = () => {
      heldKeys.clear();
      sendEvent('cancel');
    };

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('keydown', handleKeyDown, { capture: true, signal });
    window.addEventListener('keyup', handleKeyUp, { capture: true, signal });
    window.addEventListener('blur', handleBlur, { signal });
    return () => controller.abort();
  }, [getState, sendEvent, isEnabled]);
};

export default useTimerKeyboard;
