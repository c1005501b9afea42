import { splitIntoChunks } from '../../../utils/arrays';

const SOLVES_PER_STEP = 500;

/** Task that returns `encodeChunk(chunk, chunkIndex)` for each consecutive chunk of `solves`. */
export function* encodeSolves(solves, encodeChunk) {
  const parts = [];
  for (const chunk of splitIntoChunks(solves, SOLVES_PER_STEP)) {
    parts.push(encodeChunk(chunk, parts.length));
    yield;
  }
  return parts;
}
