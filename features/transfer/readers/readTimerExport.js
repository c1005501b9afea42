import { detectFormat } from './detectFormat';
import { quoteValue, TimerExportError } from './TimerExportError';

const REPLACEMENT_CHARACTER = '\uFFFD';
const EXCERPT_RADIUS = 12;

/**
 * A UTF-8 decoder leaves U+FFFD for the bytes of another encoding. That is a notice, not an error,
 * because the times are intact and a valid file can hold the character too.
 */
const listEncodingNotices = (text) => {
  const index = text.indexOf(REPLACEMENT_CHARACTER);
  if (index < 0) {
    return [];
  }
  const lineNumber = text.slice(0, index).split(/\r\n?|\n/).length;
  const excerpt = text.slice(Math.max(0, index - EXCERPT_RADIUS), index + EXCERPT_RADIUS);
  return [
    `Some letters in this file are unreadable, first on line ${lineNumber}: ` +
      `${quoteValue(excerpt)}. It was probably not saved as UTF-8. To keep those letters, ` +
      'save it as UTF-8 or import the timer’s original file instead.',
  ];
};

const deduplicateKeys = (sessions) => {
  const usedKeys = new Set();
  return sessions.map((session) => {
    let { key } = session;
    for (let occurrence = 2; usedKeys.has(key); occurrence += 1) {
      key = `${session.key}#${occurrence}`;
    }
    usedKeys.add(key);
    return { ...session, key };
  });
};

/**
 * Task that reads another timer's export, or throws a `TimerExportError`. It returns
 * `{ timerName, notices, sessions }`, where each session has at least one solve and is
 *
 * - `key`: unique in the file and, as far as the format allows, stable between exports
 * - `name`: trimmed and not empty, of any length
 * - `kind`: 'ordinary', 'otherEvent' or 'otherPuzzle'; the last two have an `eventName`
 * - `puzzleId`: null for 'otherPuzzle'; `isPuzzleSuggested` if it was inferred from the scrambles
 * - `solves`: `{ timeMs, penalty, dnf, scramble, createdAt, note }`, `timeMs` excluding the +2
 */
export function* readTimerExport({ text, fileName = '' }) {
  const { format, content, rejection } = detectFormat(text);
  if (!format) {
    throw new TimerExportError(rejection);
  }
  const { timerName } = format;
  const { sessions, notices = [] } = yield* format.read(content, fileName);
  const namedSessions = sessions
    .filter(({ solves }) => solves.length > 0)
    .map((session) => ({ ...session, name: session.name.trim() || timerName }));
  if (namedSessions.length === 0) {
    throw new TimerExportError(`This ${timerName} file has no solves in it.`);
  }
  return {
    timerName,
    notices: [...notices, ...listEncodingNotices(text)],
    sessions: deduplicateKeys(namedSessions),
  };
}
