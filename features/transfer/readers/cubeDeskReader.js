import { compareByCreatedAt } from '../../../logbook/solve';
import {
  COMMON_EVENT_IDS,
  createEventLookup,
  createOtherEvent,
  createTrainerEvent,
  EVENTS,
} from './events';
import { groupSolves } from './groupSolves';
import { buildImportedSolve, subtractPlusTwo, UNDATED_EPOCH_MS } from './importedSolve';
import { isJsonObject, readLabel, readNumber, readText } from './jsonValues';
import { mapRecords } from './mapRecords';
import { suggestEvent } from './suggestEvent';
import { createFieldError } from './TimerExportError';

const getEvent = createEventLookup([
  ...COMMON_EVENT_IDS,
  [createOtherEvent('2x2', 'One-handed'), '222oh'],
  [EVENTS.blindfolded3, '333bl'],
  [EVENTS.megaminx, 'minx'],
  [EVENTS.mirrorBlocks, '333mirror'],
  [EVENTS.pyraminx, 'pyram'],
]);

const readRawTimeMs = (record) => {
  const seconds = record.raw_time ?? record.time;
  const timeMs = Math.round(readNumber(seconds, 'time') * 1000);
  if (record.dnf && timeMs < 0) {
    return 0;
  }
  const includesPlusTwo = record.plus_two && seconds !== record.raw_time;
  return includesPlusTwo ? subtractPlusTwo(timeMs) : timeMs;
};

const readEntry = (record) => {
  if (!isJsonObject(record)) {
    throw createFieldError('entry', record, 'is not a solve');
  }
  const sessionId = readLabel(record.session_id);
  const eventId = readLabel(record.event_type ?? record.cube_type);
  const isTrainer = Boolean(record.trainer_name);
  const timestamp = record.started_at || record.ended_at || UNDATED_EPOCH_MS;
  return {
    // A CubeDesk session has no puzzle and can mix several events.
    groupKey: `${sessionId}/${eventId}${isTrainer ? '/trainer' : ''}`,
    sessionId,
    eventId,
    isTrainer,
    solve: buildImportedSolve({
      timeMs: readRawTimeMs(record),
      hasPlusTwo: Boolean(record.plus_two),
      dnf: Boolean(record.dnf),
      scramble: readText(record.scramble, 'scramble'),
      note: readText(record.notes, 'note'),
      epochMs: Math.round(readNumber(timestamp, 'date')),
    }),
  };
};

const resolveEvent = ({ eventId, isTrainer, solves }) => {
  const event = eventId === '' ? suggestEvent(solves) : getEvent(eventId);
  return isTrainer && event.kind === 'ordinary' ? createTrainerEvent(event.puzzleId) : event;
};

/** A Quarterturn backup that has lost its `schemaVersion` has both arrays too, but no such solves. */
export const isCubeDeskJson = ({ sessions, solves, settings }) =>
  Array.isArray(sessions) &&
  Array.isArray(solves) &&
  (solves.length === 0 ? !settings : solves.some((record) => record?.raw_time !== undefined));

export function* readCubeDeskJson(json) {
  const headersById = new Map(
    json.sessions.filter(isJsonObject).map((header) => [readLabel(header.id), header]),
  );
  const getOrder = ({ sessionId }) => {
    const order = headersById.get(sessionId)?.order;
    return Number.isFinite(order) ? order : Number.MAX_SAFE_INTEGER;
  };
  const entries = yield* mapRecords(json.solves, readEntry, (_, index) => `Solve ${index + 1}`);
  // The file is newest first, so reversing it orders the solves that share a timestamp.
  const groups = groupSolves(entries.reverse()).sort((a, b) => getOrder(a) - getOrder(b));
  return {
    sessions: groups.map((group) => ({
      key: group.groupKey,
      name: readLabel(headersById.get(group.sessionId)?.name),
      ...resolveEvent(group),
      solves: group.solves.sort(compareByCreatedAt),
    })),
  };
}
