import { getPuzzle } from '../puzzles/puzzleTable';
import { listPuzzleSessions } from './snapshot';

export const MAX_SESSION_NAME_LENGTH = 30;

/** Lengths count code points, so a character outside the Basic Multilingual Plane counts once. */
export const isValidSessionName = (name) =>
  name !== '' && Array.from(name).length <= MAX_SESSION_NAME_LENGTH;

export const countFreeSessionSlots = (snapshot, puzzleId) =>
  getPuzzle(puzzleId).sessionLimit - listPuzzleSessions(snapshot, puzzleId).length;

/** Returns the first unused "Session N", counting up from the number of the next session. */
export const suggestSessionName = (snapshot, puzzleId) => {
  const names = listPuzzleSessions(snapshot, puzzleId).map(({ name }) => name);
  let number = names.length + 1;
  while (names.includes(`Session ${number}`)) {
    number += 1;
  }
  return `Session ${number}`;
};

export const formatSessionTitle = ({ puzzleId, name }) => `${getPuzzle(puzzleId).name} · ${name}`;
