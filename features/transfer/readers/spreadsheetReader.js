import { PUZZLE_IDS } from '../../../puzzles/puzzleTable';
import { hasColumns, parseCsvTable } from './csvTable';
import { parseDateColumn } from './dateCells';
import { createOrdinaryEvent } from './events';
import { groupSolves } from './groupSolves';
import { buildImportedSolve } from './importedSolve';
import { mapRows } from './mapRecords';
import { parseIntegerCell } from './numberCells';
import { FLAG_TEXT, SPREADSHEET_COLUMN_TITLES, unescapeCellText } from './spreadsheetFormat';
import { createFieldError } from './TimerExportError';

const REQUIRED_TITLES = ['puzzle', 'sessionName', 'time', 'plusTwo', 'dnf'].map(
  (field) => SPREADSHEET_COLUMN_TITLES[field],
);

const parseFlagCell = (cell, fieldName) => {
  const text = cell?.trim().toLowerCase();
  if (text !== FLAG_TEXT && text !== '') {
    throw createFieldError(fieldName, cell, `is neither “${FLAG_TEXT}” nor empty`);
  }
  return text === FLAG_TEXT;
};

const readEntry = (row) => {
  const puzzleId = row.puzzle?.trim().toLowerCase();
  if (!PUZZLE_IDS.includes(puzzleId)) {
    throw createFieldError('puzzle', row.puzzle, `is not one of ${PUZZLE_IDS.join(', ')}`);
  }
  const name = unescapeCellText(row.sessionName);
  const solve = buildImportedSolve({
    timeMs: parseIntegerCell(row.time, 'raw time'),
    hasPlusTwo: parseFlagCell(row.plusTwo, '+2 mark'),
    dnf: parseFlagCell(row.dnf, 'DNF mark'),
    scramble: unescapeCellText(row.scramble),
    note: unescapeCellText(row.note),
    epochMs: row.epochMs,
  });
  // The number separates sessions of the same name. It is not stable, so it is not in the key.
  return { groupKey: `${puzzleId}/${row.sessionNumber}/${name}`, puzzleId, name, solve };
};

export const isSpreadsheetCsv = ({ firstRow }) => hasColumns(firstRow, REQUIRED_TITLES);

export function* readSpreadsheetCsv({ text, firstRow }) {
  const rows = yield* parseCsvTable(text, firstRow, SPREADSHEET_COLUMN_TITLES);
  const { datedRows, notices } = yield* parseDateColumn(rows);
  const groups = groupSolves(yield* mapRows(datedRows, readEntry));
  const sessions = groups.map(({ puzzleId, name, solves }) => ({
    key: `${puzzleId}/${name}`,
    name,
    ...createOrdinaryEvent(puzzleId),
    solves,
  }));
  return { notices, sessions };
}
