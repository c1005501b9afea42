import * as v from 'valibot';
import { PUZZLES } from '../puzzles/puzzleTable';
import { runInSteps } from '../utils/tasks';
import { recordBackup } from './backupStatus';
import {
  SCHEMA_VERSION,
  createObjectSchema,
  dateSchema,
  isNewerVersion,
  sessionSchema,
  settingsSchema,
  solveSchema,
} from './schema';
import { EMPTY_SNAPSHOT } from './snapshot';
import { buildSolve } from './solve';
import { BLOCK_CAPACITY, createSolveBlocks } from './solveBlocks';

/** `message` is the cause, worded for the user. */
export class InvalidBackupError extends Error {
  name = 'InvalidBackupError';
}

const backupSchema = createObjectSchema({
  schemaVersion: v.literal(SCHEMA_VERSION, `must be ${SCHEMA_VERSION}`),
  exportedAt: dateSchema,
  // The items are validated one at a time, so that the task can yield and errors can number them.
  sessions: v.custom(Array.isArray, 'must be a list'),
  solves: v.custom(Array.isArray, 'must be a list'),
  settings: settingsSchema,
});

const validate = (schema, input, subject) => {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const path = v.getDotPath(issue);
  throw new InvalidBackupError(
    `In ${subject}, ${path ? `“${path}”` : 'the data'} ${issue.message}.`,
  );
};

const parseJson = (text) => {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new InvalidBackupError('It is damaged, cut short, or not JSON saved as UTF-8.');
  }
};

const readSessions = (items) => {
  const sessions = items.map((item, index) =>
    validate(sessionSchema, item, `session ${index + 1}`),
  );
  if (new Set(sessions.map(({ id }) => id)).size < sessions.length) {
    throw new InvalidBackupError('Two sessions have the same id.');
  }
  for (const { id, name, sessionLimit } of PUZZLES) {
    const sessionCount = sessions.filter(({ puzzleId }) => puzzleId === id).length;
    if (sessionCount > sessionLimit) {
      throw new InvalidBackupError(
        `It has ${sessionCount} sessions for ${name}, and the limit is ${sessionLimit}.`,
      );
    }
  }
  return sessions;
};

function* readSolvesBySession(items, sessions) {
  const solvesBySession = new Map(sessions.map(({ id }) => [id, []]));
  const solveIds = new Set();
  yield* runInSteps(items.length, BLOCK_CAPACITY, (index) => {
    const solve = buildSolve(validate(solveSchema, items[index], `solve ${index + 1}`));
    if (!solvesBySession.has(solve.sessionId)) {
      throw new InvalidBackupError(`Solve ${index + 1} belongs to no session in the file.`);
    }
    if (solveIds.has(solve.id)) {
      throw new InvalidBackupError(`Solve ${index + 1} has the same id as an earlier solve.`);
    }
    solveIds.add(solve.id);
    solvesBySession.get(solve.sessionId).push(solve);
  });
  return solvesBySession;
}

/** A task that returns the snapshot in a backup file, or throws `InvalidBackupError`. */
export function* readBackup(text) {
  const document = parseJson(text);
  yield;
  if (isNewerVersion(document)) {
    throw new InvalidBackupError('It was made by a newer version of Quarterturn. Update the app.');
  }
  const backup = validate(backupSchema, document, 'the file');
  const sessionFields = readSessions(backup.sessions);
  const solvesBySession = yield* readSolvesBySession(backup.solves, sessionFields);
  const sessions = sessionFields.map((fields) => ({
    ...fields,
    solveBlocks: createSolveBlocks(solvesBySession.get(fields.id)),
  }));
  const snapshot = { ...EMPTY_SNAPSHOT, sessions, settings: backup.settings };
  return recordBackup(snapshot, backup.exportedAt);
}
