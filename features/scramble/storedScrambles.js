import { obeysScrambleRules } from '../../puzzles/moveRules';
import { readMove, splitMoves } from '../../puzzles/notation';
import { getPuzzle } from '../../puzzles/puzzleTable';
import { RANDOM_STATE_PUZZLE_IDS } from '../../puzzles/scrambleGenerator';

const FILE_VERSION = 1;

const isDefaultLengthScramble = (puzzle, value) => {
  if (typeof value !== 'string') {
    return false;
  }
  const sequence = splitMoves(value).map(readMove);
  return (
    sequence.length === puzzle.defaultLength &&
    !sequence.includes(null) &&
    obeysScrambleRules(puzzle, sequence)
  );
};

const readScrambles = (file, puzzleId) => {
  const values = file.scrambles?.[puzzleId];
  return Array.isArray(values)
    ? [...new Set(values)].filter((value) => isDefaultLengthScramble(getPuzzle(puzzleId), value))
    : [];
};

/**
 * The scrambles that the side file keeps for later launches. `withdraw` is the only way to get one
 * out, so a scramble that may still be in the file is never served. No method rejects.
 */
export const createStoredScrambles = (store) => {
  let scrambles = Object.fromEntries(RANDOM_STATE_PUZZLE_IDS.map((puzzleId) => [puzzleId, []]));
  let lastWrite = Promise.resolve();

  const setScrambles = (puzzleId, puzzleScrambles) => {
    scrambles = { ...scrambles, [puzzleId]: puzzleScrambles };
  };

  /** Resolves with whether a valid file exists. */
  const load = async () => {
    const file = await store.load().catch(() => null);
    if (file?.version !== FILE_VERSION) {
      return false;
    }
    RANDOM_STATE_PUZZLE_IDS.forEach((id) => setScrambles(id, readScrambles(file, id)));
    return true;
  };

  /**
   * Resolves with whether the write succeeded. Writes are serialised, because an older one that
   * finished last would put withdrawn scrambles back.
   */
  const save = () => {
    lastWrite = lastWrite
      .then(() => store.save({ version: FILE_VERSION, scrambles }))
      .then(
        () => true,
        () => false,
      );
    return lastWrite;
  };

  /**
   * Removes up to `count` scrambles of each of `puzzleIds`. Resolves with a Map from puzzle id to
   * those scrambles once the removal is written, or with null if the write fails.
   */
  const withdraw = async (puzzleIds, count) => {
    const withdrawn = new Map(puzzleIds.map((id) => [id, scrambles[id].slice(0, count)]));
    puzzleIds.forEach((id) => setScrambles(id, scrambles[id].slice(count)));
    return (await save()) ? withdrawn : null;
  };

  return {
    load,
    save,
    withdraw,
    add: (puzzleId, scramble) => setScrambles(puzzleId, [...scrambles[puzzleId], scramble]),
    getCount: (puzzleId) => scrambles[puzzleId].length,
  };
};
