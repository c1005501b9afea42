import { sumBy } from '../utils/arrays';
import { toAsciiJson, toAsciiJsonMembers } from '../utils/asciiJson';
import { UNDATED } from '../utils/dateText';
import { SCHEMA_VERSION } from './schema';
import { listAllBlocks } from './snapshot';

export const MAX_FILE_MEGABYTES = 128;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

// JSON omits undefined members, so the optional fields appear only where they hold a value.
const toBackupSolve = (solve) => ({
  ...solve,
  note: solve.note || undefined,
  seriesIndex: solve.seriesIndex || undefined,
});

const encodeHead = (snapshot, exportedAt) => {
  const sessions = snapshot.sessions.map(({ solveBlocks, ...fields }) => fields);
  return `{${toAsciiJsonMembers({ schemaVersion: SCHEMA_VERSION, exportedAt, sessions })},"solves":[`;
};

const encodeTail = (snapshot) => `],"settings":${toAsciiJson(snapshot.settings)}}`;

/** Yields the backup file's text in chunks. */
export function* encodeBackup(snapshot, exportedAt) {
  yield encodeHead(snapshot, exportedAt);
  for (const [blockIndex, block] of listAllBlocks(snapshot.sessions).entries()) {
    yield `${blockIndex > 0 ? ',' : ''}${toAsciiJsonMembers(block.map(toBackupSolve))}`;
  }
  yield encodeTail(snapshot);
}

/** Covers a solve's keys, punctuation, date, flags and numbers. */
const MAX_FIXED_BYTES_PER_SOLVE = 300;
/** The length of a `\uXXXX` escape. */
const MAX_BYTES_PER_CODE_UNIT = 6;

const getSolveBytesUpperBound = ({ id, sessionId, scramble, note }) =>
  MAX_FIXED_BYTES_PER_SOLVE +
  MAX_BYTES_PER_CODE_UNIT * (id.length + sessionId.length + scramble.length + note.length);

/** A task. Encodes the backup only if an upper bound of its size exceeds `maxBytes`. */
export function* isBackupWithinLimit(snapshot, maxBytes = MAX_FILE_BYTES) {
  let upperBound = encodeHead(snapshot, UNDATED).length + encodeTail(snapshot).length;
  for (const block of listAllBlocks(snapshot.sessions)) {
    upperBound += sumBy(block, getSolveBytesUpperBound);
    yield;
  }
  if (upperBound <= maxBytes) {
    return true;
  }
  let byteCount = 0;
  for (const chunk of encodeBackup(snapshot, UNDATED)) {
    byteCount += chunk.length;
    yield;
  }
  return byteCount <= maxBytes;
}
