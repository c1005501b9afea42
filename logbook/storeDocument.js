/** Converts between a snapshot and the text of `cubetimer.json`. */
import * as v from 'valibot';
import { toAsciiJsonMembers } from '../utils/asciiJson';
import { memoizeByIdentity } from '../utils/memoize';
import {
  SCHEMA_VERSION,
  countSchema,
  dateSchema,
  idSchema,
  isNewerVersion,
  sessionSchema,
  settingsSchema,
} from './schema';
import { createSolveBlocks } from './solveBlocks';
import { NewerStoreError } from './storeErrors';

const documentSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  settings: settingsSchema,
  lastBackup: v.nullable(v.object({ createdAt: dateSchema, addedSolveCount: countSchema })),
  lastTransfer: v.nullable(
    v.object({
      id: idSchema,
      kind: v.picklist(['import', 'restore']),
      createdAt: dateSchema,
      destinations: v.array(v.object({ sessionId: idSchema, solveCount: countSchema })),
    }),
  ),
  // `decodeRow` checks the rows: a schema call per solve would dominate the launch time.
  sessions: v.array(v.object({ ...sessionSchema.entries, solves: v.custom(Array.isArray) })),
});

const encodeRow = (solve) => [
  solve.id,
  solve.scramble,
  solve.scrambleLength,
  solve.timeMs,
  Number(solve.penalty === 'plus2'),
  Number(solve.dnf),
  solve.inspectionMs,
  solve.createdAt,
  Number(solve.isRetry),
  solve.note,
  solve.seriesIndex,
];

const CANONICAL_DATE_LENGTH = 24;

const decodeRow = (row, sessionId) => {
  const solve = {
    id: row[0],
    sessionId,
    scramble: row[1],
    scrambleLength: row[2],
    timeMs: row[3],
    penalty: row[4] === 1 ? 'plus2' : 'none',
    dnf: row[5] === 1,
    inspectionMs: row[6],
    createdAt: row[7],
    isRetry: row[8] === 1,
    note: row[9],
    seriesIndex: row[10],
  };
  const isWellFormed =
    typeof solve.id === 'string' &&
    typeof solve.scramble === 'string' &&
    typeof solve.note === 'string' &&
    typeof solve.seriesIndex === 'number' &&
    typeof solve.timeMs === 'number' &&
    solve.timeMs >= 0 &&
    solve.createdAt?.length === CANONICAL_DATE_LENGTH;
  if (!isWellFormed) {
    throw new TypeError(`Session ${sessionId} holds a malformed solve row: ${JSON.stringify(row)}`);
  }
  return solve;
};

const encodeBlock = memoizeByIdentity((block) => toAsciiJsonMembers(block.map(encodeRow)));

/** Yields the document's text in chunks. Only blocks that are new since the last call are encoded. */
export function* encodeStoreDocument({ sessions, ...header }) {
  yield `{${toAsciiJsonMembers({ schemaVersion: SCHEMA_VERSION, ...header })},"sessions":[`;
  for (const [sessionIndex, { solveBlocks, ...fields }] of sessions.entries()) {
    yield `${sessionIndex > 0 ? ',' : ''}{${toAsciiJsonMembers(fields)},"solves":[`;
    for (const [blockIndex, block] of solveBlocks.entries()) {
      if (blockIndex > 0) {
        yield ',';
      }
      yield encodeBlock(block);
    }
    yield ']}';
  }
  yield ']}';
}

/**
 * Converts a parsed document to a snapshot. Throws `NewerStoreError` for a later schema version;
 * any other error means that `document` is corrupt.
 */
export const decodeStoreDocument = (document) => {
  if (isNewerVersion(document)) {
    throw new NewerStoreError(document.schemaVersion);
  }
  const { schemaVersion, sessions, ...header } = v.parse(documentSchema, document);
  return {
    ...header,
    sessions: sessions.map(({ solves, ...fields }) => ({
      ...fields,
      solveBlocks: createSolveBlocks(solves.map((row) => decodeRow(row, fields.id))),
    })),
  };
};
