import { findFirstRow, isFilledCell, listLeadingLines, parseCsvRows } from './csvRows';
import { groupSolves } from './groupSolves';
import { buildImportedSolve, subtractPlusTwo } from './importedSolve';
import { mapRows } from './mapRecords';
import { parseIntegerCell } from './numberCells';
import { createFieldError } from './TimerExportError';
import { isTwistyRecordStart, parseTwistyRows } from './twistyBackupRows';
import { buildTwistySession, getTwistySessionKey, MULTI_BLIND_ID } from './twistySessions';

const HEADER = /^\s*"?Puzzle\W+Category\W+Time\(millis\)/i;
// A spreadsheet keeps the comma-separated header in one cell, which it quotes or pads.
const RESAVED_HEADER = /^"Puzzle,|;;$/i;
const PENALTY_CODES = { none: 0, plusTwo: 1, dnf: 2, categoryPlaceholder: 10 };
const KNOWN_PENALTY_CODES = Object.values(PENALTY_CODES);

const parseRows = (text) => {
  const lines = listLeadingLines(text);
  const headerIndex = lines.findIndex((line) => HEADER.test(line));
  const firstLineNumber = headerIndex + 2;
  const firstRecordLine = lines.slice(headerIndex + 1).find(isFilledCell) ?? '';
  return isTwistyRecordStart(firstRecordLine) && !RESAVED_HEADER.test(lines[headerIndex])
    ? parseTwistyRows(text, firstLineNumber)
    : parseCsvRows(text, findFirstRow(text, firstLineNumber).delimiter, firstLineNumber);
};

/** Returns null for the hidden row that only records the existence of a category. */
const readEntry = ({ cells }) => {
  const [puzzleCell, category, time, date, scramble, penalty, note] = cells;
  if (penalty === undefined) {
    throw createFieldError('row', cells.join(' '), 'has too few columns');
  }
  const penaltyCode = parseIntegerCell(penalty, 'penalty');
  if (!KNOWN_PENALTY_CODES.includes(penaltyCode)) {
    throw createFieldError('penalty', penalty, 'is not 0 (none), 1 (+2) or 2 (DNF)');
  }
  if (penaltyCode === PENALTY_CODES.categoryPlaceholder) {
    return null;
  }
  const puzzle = puzzleCell.trim();
  if (puzzle === '') {
    throw createFieldError('puzzle', puzzle);
  }
  const hasPlusTwo = penaltyCode === PENALTY_CODES.plusTwo;
  const storedTimeMs = puzzle === MULTI_BLIND_ID ? 0 : parseIntegerCell(time, 'time');
  const solve = buildImportedSolve({
    timeMs: hasPlusTwo ? subtractPlusTwo(storedTimeMs) : storedTimeMs,
    hasPlusTwo,
    dnf: penaltyCode === PENALTY_CODES.dnf,
    scramble,
    note,
    epochMs: parseIntegerCell(date, 'date'),
  });
  return { groupKey: getTwistySessionKey(puzzle, category), puzzle, category, solve };
};

export const isTwistyBackup = ({ text }) =>
  listLeadingLines(text).some((line) => HEADER.test(line));

/** Reads Twisty Timer's backup, and Cubic Timer's, which differs only in its header and events. */
export function* readTwistyBackup({ text }) {
  const entries = yield* mapRows(yield* parseRows(text), readEntry);
  return { sessions: groupSolves(entries.filter(Boolean)).map(buildTwistySession) };
}
