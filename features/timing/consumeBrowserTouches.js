import { Platform } from 'react-native';

/**
 * A ref callback that stops a browser from treating touches on the view as gestures. A browser
 * would otherwise click whatever has appeared under the finger when it lifts, and hold back timers,
 * and with them the save, for 100 ms. The responder system's own listeners are passive.
 */
export const consumeBrowserTouches = (view) => {
  if (Platform.OS === 'web') {
    view?.addEventListener('touchstart', (event) => event.cancelable && event.preventDefault(), {
      passive: false,
    });
  }
};
