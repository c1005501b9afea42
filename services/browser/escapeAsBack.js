import { BackHandler } from 'react-native';

/**
 * Implements `BackHandler` with the Escape key. react-native-web's own version only logs an error,
 * and react-native-modalize calls it on every platform. An open `Modal` consumes the key first.
 */
export const installEscapeAsBack = () => {
  const handlers = new Set();

  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };

  window.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') {
      // As on Android, the newest handler runs first and returns true to consume the event.
      [...handlers].reverse().some((handler) => handler());
    }
  });
};
