import { createContext, useContext, useSyncExternalStore } from 'react';

/** Holds the controller that `createScrambleController` returns. */
export const ScrambleContext = createContext(null);

export const useScrambleController = () => useContext(ScrambleContext);

export const useScramble = () => {
  const { scramble } = useScrambleController();
  return useSyncExternalStore(scramble.subscribe, scramble.getValue);
};
