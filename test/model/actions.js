/**
 * The actions of the model-based test. Each performs one user action on the real logic and returns
 * the reference state that must follow. The reference is a flat list of sessions and of solves,
 * each solve identified by its unique `timeMs`, plus what the last transfer's undo does.
 */
import { planImport } from '../../features/transfer/import/importPlan';
import { readBackupFile, readImportFile } from '../../features/transfer/readPickedFile';
import {
  importSolves,
  restoreBackup,
  undoLastTransfer,
} from '../../features/transfer/transferOperations';
import { addSession, clearSession, deleteSession, selectSession } from '../../logbook/sessionEdits';
import { discardSolve, moveSolve, patchSolve, recordSolve } from '../../logbook/solveEdits';
import { buildBackupText, buildCsTimerText, getTestDate, listAllSolves } from '../snapshots';

const SESSION_LIMIT = 10;

const toFile = (text) => ({ size: text.length, readText: async () => text });

const keepSolves = (reference, predicate) => ({
  ...reference,
  solves: reference.solves.filter(predicate),
});

const changeSolve = (reference, timeMs, changes) => ({
  ...reference,
  solves: reference.solves.map((solve) =>
    solve.timeMs === timeMs ? { ...solve, ...changes } : solve,
  ),
});

/** Wraps an action on a random stored solve. It does nothing while there are no solves. */
const withRandomSolve = (action) => (context) => {
  const solve = context.pickItem(listAllSolves(context.logbook.snapshot.getValue()));
  return solve ? action(solve, context) : context.reference;
};

const timeSolve = ({ logbook, services, reference, pickItem, createTimeMs }) => {
  const timeMs = createTimeMs();
  const sessionId = pickItem(reference.sessionIds);
  logbook.applyEdit(selectSession, sessionId);
  logbook.applyEdit(recordSolve, {
    id: services.createId(),
    createdAt: getTestDate(timeMs),
    scramble: '',
    timeMs,
  });
  return { ...reference, solves: [...reference.solves, { timeMs, sessionId, dnf: false }] };
};

const toggleDnf = withRandomSolve((solve, { logbook, reference }) => {
  logbook.applyEdit(patchSolve, solve, { dnf: !solve.dnf });
  return changeSolve(reference, solve.timeMs, { dnf: !solve.dnf });
});

const moveToSession = withRandomSolve((solve, { logbook, reference, pickItem }) => {
  const sessionId = pickItem(reference.sessionIds);
  logbook.applyEdit(moveSolve, solve, sessionId);
  return changeSolve(reference, solve.timeMs, { sessionId });
});

const discardOneSolve = withRandomSolve((solve, { logbook, reference }) => {
  logbook.applyEdit(discardSolve, solve);
  return keepSolves(reference, ({ timeMs }) => timeMs !== solve.timeMs);
});

const addOneSession = ({ logbook, services, reference }) => {
  const id = services.createId();
  logbook.applyEdit(addSession, { id, puzzleId: '3x3', createdAt: getTestDate(0) });
  return { ...reference, sessionIds: [...reference.sessionIds, id].slice(0, SESSION_LIMIT) };
};

const deleteOrClearSession = ({ logbook, reference, pickItem }) => {
  const id = pickItem(reference.sessionIds);
  const isLast = reference.sessionIds.length === 1;
  logbook.applyEdit(isLast ? clearSession : deleteSession, id);
  return {
    ...keepSolves(reference, ({ sessionId }) => sessionId !== id),
    sessionIds: reference.sessionIds.filter((sessionId) => isLast || sessionId !== id),
  };
};

/**
 * Which session takes an imported or reinstated solve has its own tests. The reference predicts
 * which solves exist, and adopts their sessions from the real result.
 */
const adoptSessions = (solves, logbook) => {
  const snapshot = logbook.snapshot.getValue();
  const sessionIdByTime = new Map(
    listAllSolves(snapshot).map((solve) => [solve.timeMs, solve.sessionId]),
  );
  return {
    transferId: snapshot.lastTransfer?.id,
    sessionIds: snapshot.sessions.map(({ id }) => id),
    solves: solves.map((solve) => ({ sessionId: sessionIdByTime.get(solve.timeMs), ...solve })),
  };
};

const excludeSolves = (solves, excluded) =>
  solves.filter((solve) => !excluded.some(({ timeMs }) => timeMs === solve.timeMs));

const importFile = async ({ logbook, services, reference, createTimeMs }) => {
  const added = [createTimeMs(), createTimeMs()].map((timeMs) => ({ timeMs, dnf: false }));
  const snapshot = logbook.snapshot.getValue();
  const { sources } = await readImportFile(
    toFile(buildCsTimerText(added.map((solve) => ({ results: [solve] })))),
    snapshot,
  );
  await importSolves(logbook, services, planImport(snapshot, sources));
  return {
    ...adoptSessions([...reference.solves, ...added], logbook),
    revertSolves: (solves) => excludeSolves(solves, added),
  };
};

const makeBackup = ({ logbook, reference, backups }) => {
  backups.push({ text: buildBackupText(logbook.snapshot.getValue()), reference });
  return reference;
};

const restoreFile = async ({ logbook, services, reference, backups, pickItem }) => {
  const backup = pickItem(backups);
  if (!backup) {
    return reference;
  }
  await restoreBackup(logbook, services, await readBackupFile(toFile(backup.text)));
  const revertSolves = (solves) => [
    ...reference.solves,
    ...excludeSolves(solves, backup.reference.solves).map(({ sessionId, ...solve }) => solve),
  ];
  return {
    ...backup.reference,
    transferId: logbook.snapshot.getValue().lastTransfer.id,
    revertSolves,
  };
};

const undoTransfer = async ({ logbook, services, reference }) => {
  if (!reference.revertSolves) {
    return reference;
  }
  await undoLastTransfer(logbook, services);
  return adoptSessions(reference.revertSolves(reference.solves), logbook);
};

/** An action's frequency is the number of times that it is listed. */
export const MODEL_ACTIONS = [
  ...Array(8).fill(timeSolve),
  toggleDnf,
  moveToSession,
  discardOneSolve,
  addOneSession,
  deleteOrClearSession,
  importFile,
  makeBackup,
  restoreFile,
  undoTransfer,
];
