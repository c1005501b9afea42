import { createContext, useContext, useSyncExternalStore } from 'react';
import { getActiveSession } from '../logbook/snapshot';

/** Holds the controller that `createLogbookController` returns. */
export const LogbookContext = createContext(null);

export const useLogbook = () => useContext(LogbookContext);

/** Re-renders only when `select(snapshot)` changes, so `select` must not build a new object. */
export const useSnapshot = (select = (value) => value) => {
  const { snapshot } = useLogbook();
  return useSyncExternalStore(snapshot.subscribe, () => select(snapshot.getValue()));
};

export const useSetting = (key) => useSnapshot((snapshot) => snapshot.settings[key]);

export const useActiveSession = () => useSnapshot(getActiveSession);

export const useHasSaveFailed = () => {
  const { hasSaveFailed } = useLogbook();
  return useSyncExternalStore(hasSaveFailed.subscribe, hasSaveFailed.getValue);
};
