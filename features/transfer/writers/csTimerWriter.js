import { encode } from 'html-entities';

import { PENALTY_MS } from '../../../logbook/solve';
import { toAsciiJson, toAsciiJsonMembers } from '../../../utils/asciiJson';
import { UNDATED } from '../../../utils/dateText';
import { CSTIMER_DNF_PENALTY } from '../readers/csTimerJsonReader';
import { encodeSolves } from './encodeSolves';

const SCRAMBLE_TYPES_BY_PUZZLE = {
  '2x2': '222so',
  '3x3': '333',
  '4x4': '444wca',
  '5x5': '555wca',
  '6x6': '666wca',
  '7x7': '777wca',
  skewb: 'skbso',
};

// csTimer needs at least one session.
const FALLBACK_SESSIONS = [{ name: 'Session 1', puzzleId: '3x3', solves: [] }];

const encodePenalty = ({ dnf, penalty }) => {
  if (dnf) {
    return CSTIMER_DNF_PENALTY;
  }
  return penalty === 'plus2' ? PENALTY_MS : 0;
};

const buildRecord = (solve) => {
  // Without a comment, even an empty one, csTimer numbers the row "undefined1".
  const record = [[encodePenalty(solve), solve.timeMs], solve.scramble, solve.note ?? ''];
  if (solve.createdAt !== UNDATED) {
    record.push(Math.floor(Date.parse(solve.createdAt) / 1000));
  }
  return record;
};

const buildProperties = (sessions) => {
  const entries = sessions.map(({ name, puzzleId }, index) => [
    index + 1,
    // csTimer renders names as HTML. Without scrType, even '333', its selected type is inherited.
    { name: encode(name), opt: { scrType: SCRAMBLE_TYPES_BY_PUZZLE[puzzleId] }, rank: index + 1 },
  ]);
  // Without sessionN csTimer keeps 15 sessions, and it fails to start if sessionData is an object.
  return { sessionN: sessions.length, sessionData: JSON.stringify(Object.fromEntries(entries)) };
};

/**
 * Task that returns the parts of a csTimer export of `[{ name, puzzleId, solves }]`. The text starts
 * with exactly `{"session1"`, by which csTimer's appending importer recognises it.
 */
export function* writeCsTimerExport(sessions) {
  const exportedSessions = sessions.length > 0 ? sessions : FALLBACK_SESSIONS;
  const parts = ['{'];
  for (const [index, { solves }] of exportedSessions.entries()) {
    const solveParts = yield* encodeSolves(
      solves,
      (chunk, chunkIndex) =>
        (chunkIndex > 0 ? ',' : '') + toAsciiJsonMembers(chunk.map(buildRecord)),
    );
    parts.push(`"session${index + 1}":[`, ...solveParts, '],');
  }
  parts.push(`"properties":${toAsciiJson(buildProperties(exportedSessions))}}`);
  return parts;
}
