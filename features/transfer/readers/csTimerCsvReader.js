import { hasColumns, parseCsvTable } from './csvTable';
import { parseDateColumn } from './dateCells';
import { buildImportedSolve, subtractPlusTwo } from './importedSolve';
import { mapRows } from './mapRecords';
import { parseClockCell } from './numberCells';
import { suggestEvent } from './suggestEvent';

const COLUMN_TITLES = { time: 'Time', note: 'Comment', scramble: 'Scramble', date: 'Date' };
const DNF_RESULT = /^DNF\((.*)\)$/;

// A comment that starts with a quote and is directly followed by the scramble and the date.
const QUOTE_LED_COMMENT =
  /^(\d+;[^;\n]*;)("[^;\n]*)(?=;(?:[^;"\n]*|"[^;"\n]*\n[^;"]*");(?:[\d-]{10} [\d:]{8}|N\/A);)/gm;

const isEscapedBySpreadsheet = (comment) => {
  const content = comment.slice(1, -1);
  return (
    comment.endsWith('"') && content.includes('""') && !content.replaceAll('""', '').includes('"')
  );
};

/**
 * csTimer quotes a field only if it holds a semicolon or a newline, so the leading quote of any
 * other comment is the user's own. Escaping those comments makes the file valid CSV.
 */
const escapeLiteralQuotes = (text) =>
  text.replace(QUOTE_LED_COMMENT, (match, prefix, comment) =>
    isEscapedBySpreadsheet(comment) ? match : `${prefix}"${comment.replaceAll('"', '""')}"`,
  );

const readSolve = ({ time = '', note, scramble, epochMs }) => {
  const result = time.trim();
  const dnfTime = DNF_RESULT.exec(result)?.[1];
  const hasPlusTwo = result.endsWith('+');
  const timeMs = hasPlusTwo
    ? subtractPlusTwo(parseClockCell(result.slice(0, -1)))
    : parseClockCell(dnfTime ?? result);
  const dnf = dnfTime !== undefined;
  return buildImportedSolve({ timeMs, hasPlusTwo, dnf, scramble, note, epochMs });
};

export const isCsTimerCsv = ({ firstRow }) => hasColumns(firstRow, ['No.', COLUMN_TITLES.time]);

export function* readCsTimerCsv({ text, firstRow }) {
  const rows = yield* parseCsvTable(escapeLiteralQuotes(text), firstRow, COLUMN_TITLES);
  const { datedRows, notices } = yield* parseDateColumn(rows);
  const solves = yield* mapRows(datedRows, readSolve);
  // The file does not name its session, but a later export of it starts with the same solve.
  const key = `csv/${solves[0]?.scramble || solves[0]?.createdAt}`;
  return { notices, sessions: [{ key, name: '', ...suggestEvent(solves), solves }] };
}
