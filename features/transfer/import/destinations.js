/**
 * A destination is `{ kind, name, session, seriesIndex }`. `session` is the stored session, if any.
 *
 * - 'new': a session of the row's own
 * - 'merged': one new session that several rows share; they hold the same destination object
 * - 'joined': a stored session, because the puzzle is at its session limit
 * - 'continued': the stored session and series that hold the row's earlier solves
 */
import { MAX_SESSION_NAME_LENGTH, countFreeSessionSlots } from '../../../logbook/session';
import { findSession, getActiveSession, listPuzzleSessions } from '../../../logbook/snapshot';
import { compareByCreatedAt } from '../../../logbook/solve';

const MERGED_SESSION_NAME = 'Merged import';

const truncateName = (name, maxLength) => {
  const characters = Array.from(name);
  return characters.length <= maxLength
    ? name
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
};

/** Fits `name` to one line within the length limit, and numbers it if `usedNames` has it. */
const fitSessionName = (name, usedNames) => {
  const singleLine = name.replace(/\s+/g, ' ');
  let fitted = truncateName(singleLine, MAX_SESSION_NAME_LENGTH);
  for (let number = 2; usedNames.has(fitted); number += 1) {
    const suffix = ` (${number})`;
    fitted = truncateName(singleLine, MAX_SESSION_NAME_LENGTH - suffix.length) + suffix;
  }
  return fitted;
};

/** The most recent rows; among equally recent ones, those later in the file. */
const selectRowsWithOwnSession = (rows, freeSlotCount) => {
  const count = rows.length <= freeSlotCount ? rows.length : Math.max(0, freeSlotCount - 1);
  const oldestFirst = [...rows].sort((first, second) =>
    compareByCreatedAt(first.newestSolve, second.newestSolve),
  );
  return new Set(oldestFirst.slice(rows.length - count));
};

/** Returns a Map from each of `rows`, all of `puzzleId`, to its destination. */
export const assignDestinations = (snapshot, puzzleId, rows, joinSessionId) => {
  const isContinued = (row) => row.source.previousTarget?.session.puzzleId === puzzleId;
  const freeSlotCount = countFreeSessionSlots(snapshot, puzzleId);
  const rowsWithOwnSession = selectRowsWithOwnSession(
    rows.filter((row) => !isContinued(row)),
    freeSlotCount,
  );
  const usedNames = new Set(listPuzzleSessions(snapshot, puzzleId).map(({ name }) => name));

  const createDestination = (kind, requestedName) => {
    const name = fitSessionName(requestedName, usedNames);
    usedNames.add(name);
    return { kind, name };
  };

  const createOverflowDestination = () => {
    if (freeSlotCount > 0) {
      return createDestination('merged', MERGED_SESSION_NAME);
    }
    const session = findSession(snapshot, joinSessionId) ?? getActiveSession(snapshot, puzzleId);
    return { kind: 'joined', name: session.name, session };
  };

  const destinations = new Map();
  let overflowDestination = null;
  for (const row of rows) {
    if (isContinued(row)) {
      const { previousTarget } = row.source;
      destinations.set(row, {
        kind: 'continued',
        name: previousTarget.session.name,
        ...previousTarget,
      });
    } else if (rowsWithOwnSession.has(row)) {
      destinations.set(row, createDestination('new', row.source.name));
    } else {
      overflowDestination ??= createOverflowDestination();
      destinations.set(row, overflowDestination);
    }
  }
  return destinations;
};
