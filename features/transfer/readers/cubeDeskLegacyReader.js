import { readCubeDeskJson } from './cubeDeskReader';
import { isJsonObject } from './jsonValues';

const ROW_FIELDS = [
  'time',
  'raw_time',
  'cube_type',
  'scramble',
  'session_id',
  'started_at',
  'ended_at',
  'id',
  'dnf',
  'plus_two',
  'notes',
  'trainer_name',
];

const convertRow = (row, sessionId, eventId) => {
  const record = Object.fromEntries(ROW_FIELDS.map((field, index) => [field, row[index]]));
  return { ...record, session_id: sessionId, cube_type: record.cube_type ?? eventId };
};

// A value that is not a row passes through, so that readCubeDeskJson reports it.
const convertSolves = (sessionId, rowsByEvent) =>
  Object.entries(rowsByEvent ?? {}).flatMap(([eventId, rows]) =>
    [rows ?? []]
      .flat()
      .map((row) => (Array.isArray(row) ? convertRow(row, sessionId, eventId) : row)),
  );

export const isCubeDeskLegacyJson = (json) => isJsonObject(json.timer?.sessionMap);

/** Converts the legacy layout, whose solves are positional rows, to the current one. */
export function* readCubeDeskLegacyJson(json) {
  const entries = Object.entries(json.timer.sessionMap);
  return yield* readCubeDeskJson({
    sessions: entries.map(([id, session]) => ({ ...session, id })),
    solves: entries.flatMap(([id, session]) => convertSolves(id, session?.solves)),
  });
}
