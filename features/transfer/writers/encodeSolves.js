import { splitIntoChunks } from '../../../utils/arrays';
import { mapInSteps } from '../../../utils/tasks';

const SOLVES_PER_STEP = 500;

/** Task that returns `encodeChunk(chunk, chunkIndex)` for each consecutive chunk of `solves`. */
export const encodeSolves = (solves, encodeChunk) =>
  mapInSteps(splitIntoChunks(solves, SOLVES_PER_STEP), encodeChunk);
