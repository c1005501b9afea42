/**
 * A session's solves, in solve order, as an immutable array of immutable non-empty blocks. An edit
 * replaces one block, so statistics and JSON that are cached per block survive for all the others.
 */
import { findPartitionIndex, splitIntoChunks, sumBy } from '../utils/arrays';
import { compareByCreatedAt } from './solve';

export const BLOCK_CAPACITY = 512;

const isInSolveOrder = (solves) =>
  solves.every((solve, index) => index === 0 || solves[index - 1].createdAt <= solve.createdAt);

/** Sorts `solves` by date. Ties keep their order in `solves`. */
export const createSolveBlocks = (solves) => {
  // Stored solves are already in order, and not every engine's `sort` is linear for such input.
  const ordered = isInSolveOrder(solves) ? solves : [...solves].sort(compareByCreatedAt);
  return splitIntoChunks(ordered, BLOCK_CAPACITY);
};

// `concat` copies whole arrays at once, which is many times faster than `flat`.
export const listSolves = (blocks) => [].concat(...blocks);

export const countSolves = (blocks) => sumBy(blocks, (block) => block.length);

export const getNewestSolve = (blocks) => blocks.at(-1)?.at(-1) ?? null;

const replaceBlock = (blocks, blockIndex, solves) => {
  const chunkSize = solves.length > BLOCK_CAPACITY ? Math.ceil(solves.length / 2) : BLOCK_CAPACITY;
  return [
    ...blocks.slice(0, blockIndex),
    ...splitIntoChunks(solves, chunkSize),
    ...blocks.slice(blockIndex + 1),
  ];
};

const insertAfter = (blocks, solve, isPredecessor) => {
  const blockIndex = Math.max(0, findPartitionIndex(blocks, ([first]) => isPredecessor(first)) - 1);
  const solves = [...(blocks[blockIndex] ?? [])];
  solves.splice(findPartitionIndex(solves, isPredecessor), 0, solve);
  return replaceBlock(blocks, blockIndex, solves);
};

/** Inserts `solve` after every solve with the same or an earlier date. */
export const insertIntoBlocks = (blocks, solve) =>
  insertAfter(blocks, solve, (other) => other.createdAt <= solve.createdAt);

/** Inserts `solve` where it stood in `previousBlocks` among the solves with the same date. */
export const reinsertIntoBlocks = (blocks, solve, previousBlocks) => {
  const tiedIds = listSolves(previousBlocks)
    .filter(({ createdAt }) => createdAt === solve.createdAt)
    .map(({ id }) => id);
  const earlierIds = new Set(tiedIds.slice(0, tiedIds.indexOf(solve.id)));
  const isPredecessor = (other) => other.createdAt < solve.createdAt || earlierIds.has(other.id);
  return insertAfter(blocks, solve, isPredecessor);
};

const findBlockIndex = (blocks, { id, createdAt }) =>
  blocks.findIndex(
    (block) =>
      block[0].createdAt <= createdAt &&
      createdAt <= block.at(-1).createdAt &&
      block.some((solve) => solve.id === id),
  );

/** Returns the stored version of `solve`, or null if `blocks` does not hold it. */
export const findInBlocks = (blocks, solve) =>
  blocks[findBlockIndex(blocks, solve)]?.find(({ id }) => id === solve.id) ?? null;

const transformContainingBlock = (blocks, solve, transform) => {
  const blockIndex = findBlockIndex(blocks, solve);
  return blockIndex < 0 ? blocks : replaceBlock(blocks, blockIndex, transform(blocks[blockIndex]));
};

/** `changes` must not include `createdAt`, which determines the position. */
export const patchInBlocks = (blocks, solve, changes) =>
  transformContainingBlock(blocks, solve, (block) =>
    block.map((stored) => (stored.id === solve.id ? { ...stored, ...changes } : stored)),
  );

export const removeFromBlocks = (blocks, solve) =>
  transformContainingBlock(blocks, solve, (block) => block.filter(({ id }) => id !== solve.id));

/** Inserts many solves at once. Ties keep the stored solves first. */
export const mergeIntoBlocks = (blocks, solves) =>
  createSolveBlocks(listSolves(blocks).concat(solves));
