import { getPuzzle } from '../../puzzles/puzzleTable';
import { generateRandomMoveScramble } from '../../puzzles/randomMoves';
import {
  createScrambleTask,
  isRandomStateLength,
  RANDOM_STATE_PUZZLE_IDS,
} from '../../puzzles/scrambleGenerator';
import { advanceTask } from '../../utils/tasks';
import { createStoredScrambles } from './storedScrambles';

/** Per puzzle: scrambles in memory only, which can be served without a write. */
const READY_CAPACITY = 4;
/** Per puzzle: scrambles in the side file. They last 15 launches with no time to refill. */
const STORED_CAPACITY = 30;
/** Scrambles enter and leave the side file this many at a time. */
const BATCH_SIZE = 2;
/** Lets the frame that shows a solve's result be painted before the solver runs. */
const REFILL_DELAY_MS = 100;

const createQueue = (puzzleId) => ({
  puzzleId,
  readyScrambles: [],
  waiters: [],
  task: null,
  allowsRandomMoves: false,
});

/**
 * Keeps random-state scrambles ready, drawing them in background time slices. `store` is the side
 * file, `{ load, save }`. Its failures only cost the head start that it gives the next launch.
 */
export const createScrambleReserve = ({ store, random = Math.random }) => {
  const storedScrambles = createStoredScrambles(store);
  const queues = RANDOM_STATE_PUZZLE_IDS.map(createQueue);
  let lastRequestedQueue = null;
  let isRefilling = false;
  let timeoutId;

  const findQueue = (puzzleId) => queues.find((queue) => queue.puzzleId === puzzleId);

  const addReadyScramble = (queue, scramble) => {
    queue.readyScrambles.push(scramble);
    queue.waiters.splice(0).forEach((resolve) => resolve());
  };

  /** Resolves with whether the side file was written. */
  const withdrawBatch = async (puzzleIds) => {
    const withdrawn = await storedScrambles.withdraw(puzzleIds, BATCH_SIZE);
    withdrawn?.forEach((scrambles, puzzleId) => {
      scrambles.forEach((scramble) => addReadyScramble(findQueue(puzzleId), scramble));
    });
    return withdrawn !== null;
  };

  const needsReadyScramble = (queue) => queue.readyScrambles.length < READY_CAPACITY;

  const findMostUrgentQueue = () =>
    queues.find((queue) => queue === lastRequestedQueue && queue.waiters.length > 0) ??
    queues.find((queue) => queue.waiters.length > 0) ??
    queues.find((queue) => queue === lastRequestedQueue && needsReadyScramble(queue)) ??
    queues.find(needsReadyScramble) ??
    queues.find(({ puzzleId }) => storedScrambles.getCount(puzzleId) < STORED_CAPACITY);

  const addDrawnScramble = (queue, scramble) => {
    if (needsReadyScramble(queue)) {
      addReadyScramble(queue, scramble);
      return;
    }
    storedScrambles.add(queue.puzzleId, scramble);
    if (storedScrambles.getCount(queue.puzzleId) % BATCH_SIZE === 0) {
      storedScrambles.save();
    }
  };

  const scheduleSlice = (delayMs) => {
    clearTimeout(timeoutId);
    if (isRefilling) {
      timeoutId = setTimeout(runSlice, delayMs);
    }
  };

  /** Each queue keeps its own task, so a more urgent puzzle suspends a draw and never drops it. */
  const runSlice = () => {
    const queue = findMostUrgentQueue();
    if (!queue) {
      return;
    }
    const { id, defaultLength } = getPuzzle(queue.puzzleId);
    queue.task ??= createScrambleTask(id, defaultLength, random);
    const step = advanceTask(queue.task);
    if (step.done) {
      queue.task = null;
      addDrawnScramble(queue, step.value);
    }
    scheduleSlice(0);
  };

  /** Reads the side file and withdraws this launch's first scrambles. Never rejects. */
  const open = async ({ isFirstLaunch }) => {
    const hadFile = await storedScrambles.load();
    const isFileWritten = await withdrawBatch(RANDOM_STATE_PUZZLE_IDS);
    // The file's existence records that the one launch that may serve random moves has happened.
    queues.forEach((queue) => {
      queue.allowsRandomMoves = isFirstLaunch && !hadFile && isFileWritten;
    });
  };

  /** Returns a scramble without running a solver, or null if the puzzle has none ready. */
  const takeScramble = (puzzleId, length) => {
    if (!isRandomStateLength(puzzleId, length)) {
      return generateRandomMoveScramble(puzzleId, length, random);
    }
    const queue = findQueue(puzzleId);
    const scramble =
      queue.readyScrambles.shift() ??
      (queue.allowsRandomMoves ? generateRandomMoveScramble(puzzleId, length, random) : null);
    queue.allowsRandomMoves = false;
    lastRequestedQueue = queue;
    if (scramble !== null) {
      scheduleSlice(REFILL_DELAY_MS);
    }
    return scramble;
  };

  /** Resolves once `takeScramble` would succeed at the puzzle's default length. */
  const waitForScramble = (puzzleId) => {
    const queue = findQueue(puzzleId);
    if (!queue || queue.readyScrambles.length > 0 || queue.allowsRandomMoves) {
      return Promise.resolve();
    }
    // A write is usually faster than a draw, above all while the tables are being built.
    if (queue.waiters.length === 0 && storedScrambles.getCount(puzzleId) > 0) {
      withdrawBatch([puzzleId]);
    }
    lastRequestedQueue = queue;
    return new Promise((resolve) => queue.waiters.push(resolve));
  };

  const startRefilling = () => {
    isRefilling = true;
    scheduleSlice(0);
  };

  const stopRefilling = () => {
    isRefilling = false;
    clearTimeout(timeoutId);
  };

  return { open, takeScramble, waitForScramble, startRefilling, stopRefilling };
};
