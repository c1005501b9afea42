import { PUZZLES } from '../../puzzles/puzzleTable';
import {
  buildSnapshot,
  getTestDate,
  listAllSolves,
  listTimesBySession,
} from '../../test/snapshots';
import { isValidSessionName } from '../session';
import {
  addSession,
  clearSession,
  deleteSession,
  reinstateSession,
  selectPuzzle,
  selectSession,
} from '../sessionEdits';
import { EMPTY_SNAPSHOT } from '../snapshot';
import { recordSolve } from '../solveEdits';

const IDENTITY = { id: 'new', createdAt: getTestDate(0, 20) };

describe('selectPuzzle', () => {
  it('creates "Session 1" only when the puzzle is first opened', () => {
    const opened = selectPuzzle(EMPTY_SNAPSHOT, '4x4', IDENTITY);
    expect(selectPuzzle(opened, '4x4', { ...IDENTITY, id: 'unused' }).sessions).toMatchObject([
      { id: 'new', puzzleId: '4x4', name: 'Session 1' },
    ]);
  });
});

describe('addSession', () => {
  it.each(PUZZLES)('stops at $sessionLimit sessions for $id', ({ id, sessionLimit }) => {
    expect(buildSnapshot(Array(12).fill({ puzzleId: id })).sessions).toHaveLength(sessionLimit);
  });

  it('does not repeat a default name', () => {
    const snapshot = addSession(buildSnapshot([{ name: 'Session 2' }]), {
      ...IDENTITY,
      puzzleId: '3x3',
    });
    expect(snapshot.sessions[1].name).toBe('Session 3');
  });
});

describe('deleteSession', () => {
  const snapshot = selectSession(
    buildSnapshot([{ results: [1000] }, { results: [2000] }, { puzzleId: '2x2' }]),
    'session-1',
  );

  it('deletes the session’s solves', () => {
    expect(listTimesBySession(deleteSession(snapshot, 'session-1'))).toEqual([[1000], []]);
  });

  it('activates another session of the puzzle', () => {
    expect(deleteSession(snapshot, 'session-1').settings.activeSessionByPuzzle).toEqual({
      '3x3': 'session-0',
    });
  });

  it('keeps the last session of a puzzle', () => {
    expect(deleteSession(snapshot, 'session-2')).toBe(snapshot);
  });
});

describe('reinstateSession', () => {
  it('keeps a solve timed after the session was cleared', () => {
    const snapshot = buildSnapshot([{ results: [1000, 2000] }]);
    const timed = recordSolve(clearSession(snapshot, 'session-0'), {
      ...IDENTITY,
      scramble: '',
      timeMs: 3000,
    });
    expect(listTimesBySession(reinstateSession(timed, snapshot.sessions[0]))).toEqual([
      [1000, 2000, 3000],
    ]);
  });

  it('joins the active session as a separate series when the limit has been reached since', () => {
    const snapshot = buildSnapshot([
      { puzzleId: '4x4', results: [1000] },
      ...Array(4).fill({ puzzleId: '4x4' }),
    ]);
    const refilled = addSession(deleteSession(snapshot, 'session-0'), {
      ...IDENTITY,
      puzzleId: '4x4',
    });
    expect(listAllSolves(reinstateSession(refilled, snapshot.sessions[0]))).toMatchObject([
      { sessionId: 'session-1', seriesIndex: 1 },
    ]);
  });
});

describe('isValidSessionName', () => {
  it.each([
    ['', false],
    ['a'.repeat(30), true],
    ['a'.repeat(31), false],
    ['🧊'.repeat(30), true],
  ])('for %j is %s', (name, expected) => {
    expect(isValidSessionName(name)).toBe(expected);
  });
});
