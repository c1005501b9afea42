import { isFilledCell, parseCsvRows } from './csvRows';
import { mapRows } from './mapRecords';
import { createFieldError } from './TimerExportError';

// Square-1's "(1,0)" and the old Clock notation's "u=1,d=2", up to their first comma.
const SPLIT_SCRAMBLE_START = /[(=]-?\d$/;

const findColumnIndex = (header, title) =>
  header.cells.findIndex((cell) => cell.trim().toLowerCase() === title.toLowerCase());

export const hasColumns = (header, titles) =>
  titles.every((title) => findColumnIndex(header, title) >= 0);

/** CubeTime and early csTimer never quote a scramble, so its commas produce surplus cells. */
const rejoinScramble = (cells, header) => {
  const surplusCount = cells.findLastIndex(isFilledCell) + 1 - header.cells.length;
  if (surplusCount <= 0) {
    return cells;
  }
  const start = findColumnIndex(header, 'Scramble');
  if (start < 0 || !SPLIT_SCRAMBLE_START.test(cells[start])) {
    throw createFieldError('row', cells.join(header.delimiter), 'has more columns than the header');
  }
  const end = start + surplusCount + 1;
  return [...cells.slice(0, start), cells.slice(start, end).join(','), ...cells.slice(end)];
};

/**
 * Task that returns the rows below `header`, each with a `lineNumber` and the fields of
 * `titlesByField`. A field is '' if the file lacks its column, and undefined if the row ends early.
 */
export function* parseCsvTable(text, header, titlesByField) {
  const columns = Object.entries(titlesByField).map(([field, title]) => ({
    field,
    index: findColumnIndex(header, title),
  }));
  const rows = yield* parseCsvRows(text, header.delimiter, header.lineNumber + 1);
  return yield* mapRows(rows, (row) => {
    const cells = rejoinScramble(row.cells, header);
    const record = { lineNumber: row.lineNumber };
    for (const { field, index } of columns) {
      record[field] = index < 0 ? '' : cells[index];
    }
    return record;
  });
}
