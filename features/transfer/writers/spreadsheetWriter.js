import { formatISO9075 } from 'date-fns/formatISO9075';
import Papa from 'papaparse';

import { getPenalizedMs } from '../../../logbook/solve';
import { UNDATED } from '../../../utils/dateText';
import { escapeCellText, FLAG_TEXT, SPREADSHEET_COLUMN_TITLES } from '../readers/spreadsheetFormat';
import { encodeSolves } from './encodeSolves';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const CSV_OPTIONS = {
  columns: Object.keys(SPREADSHEET_COLUMN_TITLES),
  header: false,
  newline: LINE_END,
  // Some spreadsheets also split at these, which would give "a;=1+1" a cell with a formula.
  quotes: (value) => /[;\t]/.test(value),
};

const encodeRows = (rows) => Papa.unparse(rows, CSV_OPTIONS) + LINE_END;

const buildRow = (session, sessionNumber, solve) => {
  const isDated = solve.createdAt !== UNDATED;
  return {
    puzzle: session.puzzleId,
    sessionName: escapeCellText(session.name),
    sessionNumber,
    // Plain seconds, because a spreadsheet reads 1:02.50 as a fraction of a day.
    result: solve.dnf ? 'DNF' : (getPenalizedMs(solve) / 1000).toFixed(3),
    time: solve.timeMs,
    plusTwo: solve.penalty === 'plus2' ? FLAG_TEXT : '',
    dnf: solve.dnf ? FLAG_TEXT : '',
    localDate: isDated ? formatISO9075(new Date(solve.createdAt)) : '',
    date: isDated ? solve.createdAt : '',
    scramble: escapeCellText(solve.scramble),
    note: escapeCellText(solve.note ?? ''),
  };
};

/** Task that returns the parts of a CSV of `[{ name, puzzleId, solves }]`, one row per solve. */
export function* writeSpreadsheetCsv(sessions) {
  const parts = [BYTE_ORDER_MARK + encodeRows([SPREADSHEET_COLUMN_TITLES])];
  for (const [index, session] of sessions.entries()) {
    const solveParts = yield* encodeSolves(session.solves, (chunk) =>
      encodeRows(chunk.map((solve) => buildRow(session, index + 1, solve))),
    );
    parts.push(...solveParts);
  }
  return parts;
}
