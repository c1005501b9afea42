import { decode } from 'html-entities';

import { PENALTY_MS } from '../../../logbook/solve';
import { getScrambleTypeEvent, PUZZLELESS_SCRAMBLE_TYPES } from './csTimerScrambleTypes';
import { buildImportedSolve, UNDATED_EPOCH_MS } from './importedSolve';
import { isJsonObject, readLabel, readNumber, readText, tryParseJson } from './jsonValues';
import { mapRecords } from './mapRecords';
import { suggestEvent } from './suggestEvent';
import {
  createFieldError,
  ORIGINAL_FILE_ADVICE,
  quoteValue,
  TimerExportError,
} from './TimerExportError';

export const CSTIMER_DNF_PENALTY = -1;

const SESSION_KEY = /^session(\d+)$/;
// csTimer omits every setting that equals its default.
const DEFAULT_SCRAMBLE_TYPE = '333';
// Also found in csTimer's own exports, once a CubeTime file has been imported there.
const CUBETIME_NAME_PREFIX = /^CubeTime Export - /;

/** Which values are JSON strings inside the JSON depends on the generation of the export. */
export const unwrapJson = (value) => (typeof value === 'string' ? tryParseJson(value) : value);

const readSettings = (value) => {
  const settings = unwrapJson(value ?? {});
  if (typeof settings !== 'object' || settings === null) {
    throw new TimerExportError(
      `The list of sessions, ${quoteValue(value)}, is damaged. ${ORIGINAL_FILE_ADVICE}`,
    );
  }
  return settings;
};

const readSessionName = (value, sessionNumber) => {
  if (typeof value === 'number') {
    return `Session ${value}`;
  }
  const name = decode(readLabel(value).replaceAll('&nbsp;', ' '), { scope: 'strict' });
  return name.replace(CUBETIME_NAME_PREFIX, '').trim() || `Session ${sessionNumber}`;
};

const listSessionKeys = (json) => Object.keys(json).filter((key) => SESSION_KEY.test(key));

const listSessionHeaders = (json) => {
  const properties = readSettings(json.properties);
  const sessionData = readSettings(properties.sessionData);
  const legacyNames = readSettings(properties.sessionName);
  const legacyTypes = readSettings(properties.sessionScr);

  const headers = listSessionKeys(json).map((key) => {
    const number = Number(SESSION_KEY.exec(key)[1]);
    const { name, rank, opt, scr, scrType } = sessionData[number] ?? {};
    const scrambleType = readLabel(opt?.scrType ?? scr ?? scrType ?? legacyTypes[number]);
    return {
      key,
      number,
      rank: Number.isFinite(rank) ? rank : number,
      name: readSessionName(name ?? legacyNames[number], number),
      scrambleType: scrambleType || DEFAULT_SCRAMBLE_TYPE,
    };
  });
  return headers.sort((a, b) => a.rank - b.rank || a.number - b.number);
};

const readSolve = (record) => {
  if (!Array.isArray(record) || !Array.isArray(record[0])) {
    throw createFieldError('entry', record, 'is not a solve');
  }
  // Indexed, because array destructuring runs the iterator protocol for every solve on Hermes.
  const penaltyMs = readNumber(record[0][0], 'penalty');
  const totalMs = readNumber(record[0][1], 'time');
  const dnf = penaltyMs === CSTIMER_DNF_PENALTY;
  if (penaltyMs < 0 && !dnf) {
    throw createFieldError('penalty', penaltyMs, 'is neither a +2 nor a DNF');
  }
  // A solve holds one +2 at most. Any other penalty joins the time, which preserves the result.
  const hasPlusTwo = penaltyMs >= PENALTY_MS;
  const remainingPenaltyMs = hasPlusTwo ? penaltyMs - PENALTY_MS : Math.max(0, penaltyMs);
  return buildImportedSolve({
    timeMs: Math.round(totalMs + remainingPenaltyMs),
    hasPlusTwo,
    dnf,
    scramble: readText(record[1], 'scramble'),
    note: readText(record[2], 'comment'),
    epochMs: record[3] ? Math.round(readNumber(record[3], 'date') * 1000) : UNDATED_EPOCH_MS,
  });
};

export const isCsTimerJson = (json) =>
  listSessionKeys(json).length > 0 ||
  (isJsonObject(json.properties) && 'sessionData' in json.properties);

/** Reads every generation of csTimer's "Export to file". */
export function* readCsTimerJson(json) {
  const sessions = [];
  for (const { key, name, scrambleType } of listSessionHeaders(json)) {
    const records = unwrapJson(json[key] ?? []);
    if (!Array.isArray(records)) {
      throw new TimerExportError(
        `The solves of ${quoteValue(name)} are damaged: ${quoteValue(json[key])}. ${ORIGINAL_FILE_ADVICE}`,
      );
    }
    const describeLocation = (_, index) => `Solve ${index + 1} of ${quoteValue(name)}`;
    const solves = yield* mapRecords(records, readSolve, describeLocation);
    const event = PUZZLELESS_SCRAMBLE_TYPES.includes(scrambleType)
      ? suggestEvent(solves)
      : getScrambleTypeEvent(scrambleType);
    sessions.push({ key, name, ...event, solves });
  }
  return { sessions };
}
