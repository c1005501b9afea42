import { AppState } from 'react-native';

/**
 * Resolves when `schedule` calls back, or as soon as the app is not active. Frames and timers stop
 * in the background, where a pending write must still finish.
 */
const waitWhileActive = (schedule) =>
  new Promise((resolve) => {
    if (AppState.currentState !== 'active') {
      resolve();
      return;
    }
    const finish = () => {
      subscription.remove();
      resolve();
    };
    const subscription = AppState.addEventListener('change', finish);
    schedule(finish);
  });

export const yieldWhileActive = () => waitWhileActive((callback) => setTimeout(callback, 0));

/** Resolves after the next frame has been drawn. */
export const waitForPaint = () =>
  waitWhileActive((callback) => requestAnimationFrame(() => setTimeout(callback, 0)));
