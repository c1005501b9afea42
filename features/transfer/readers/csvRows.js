import Papa from 'papaparse';

import { mapRows } from './mapRecords';
import { createFieldError } from './TimerExportError';

const DELIMITERS = [';', ',', '\t'];
const MIN_TABLE_WIDTH = 3;
const PREAMBLE_MAX_LENGTH = 8192;
const CHUNK_LENGTH = 65536;

const splitLine = (line, delimiter) => Papa.parse(line, { delimiter, newline: '\n' }).data[0] ?? [];

export const isFilledCell = (cell) => cell.trim() !== '';

const countFilledCells = ({ cells }) => cells.filter(isFilledCell).length;

/** Returns the lines within which a header or the first row is expected. */
export const listLeadingLines = (text) => text.slice(0, PREAMBLE_MAX_LENGTH).split('\n');

/**
 * Finds the first line that is a table row, skipping blank lines, titles and Excel's `sep=` line.
 * Returns `{ cells, delimiter, lineNumber }`, with no cells if there is no such line.
 */
export const findFirstRow = (text, firstLineNumber = 1) => {
  const lines = listLeadingLines(text);
  for (let index = firstLineNumber - 1; index < lines.length; index += 1) {
    const [widestSplit] = DELIMITERS.map((delimiter) => ({
      cells: splitLine(`${lines[index]}\n`, delimiter),
      delimiter,
    })).sort((a, b) => countFilledCells(b) - countFilledCells(a));
    if (widestSplit.cells.findLastIndex(isFilledCell) + 1 >= MIN_TABLE_WIDTH) {
      return { ...widestSplit, lineNumber: index + 1 };
    }
  }
  return { cells: [], delimiter: DELIMITERS[0], lineNumber: firstLineNumber };
};

/** Parses the complete rows among the next `length` characters, or more if one row is longer. */
const parseChunk = (text, delimiter, offset, length) => {
  const chunk = text.slice(offset, offset + length);
  const rows = [];
  let rowOffset = 0;
  Papa.parse(chunk, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const source = chunk.slice(rowOffset, meta.cursor);
      rows.push({ cells: data, errors, source });
      rowOffset = meta.cursor;
    },
  });
  if (offset + length >= text.length) {
    return { rows, isLast: true };
  }
  return rows.length > 1
    ? { rows: rows.slice(0, -1), isLast: false }
    : parseChunk(text, delimiter, offset, length * 2);
};

// Papa Parse blocks until it has parsed a whole string, so it is given one chunk at a time.
function* iterateRows(text, delimiter) {
  let offset = 0;
  let lineNumber = 1;
  let chunk;
  do {
    chunk = parseChunk(text, delimiter, offset, CHUNK_LENGTH);
    for (const { cells, errors, source } of chunk.rows) {
      const lineCount = source.split('\n').length - 1;
      yield { cells, errors, source, lineCount, lineNumber };
      offset += source.length;
      lineNumber += lineCount;
    }
  } while (!chunk.isLast);
}

/** Empties the lines before `firstLineNumber`, which preserves the numbers of the others. */
const blankPreamble = (text, firstLineNumber) =>
  text.replace(new RegExp(`^(?:[^\\n]*\\n){${firstLineNumber - 1}}`), (preamble) =>
    preamble.replace(/[^\n]/g, ''),
  );

/**
 * Task that returns the non-blank rows from `firstLineNumber` on as `{ cells, lineNumber }`.
 * `text` must have LF line ends.
 */
export function* parseCsvRows(text, delimiter, firstLineNumber = 1) {
  const readRow = ({ cells, errors, source, lineCount, lineNumber }) => {
    // A stray quote is harmless within one line, but otherwise it has swallowed the next rows.
    if (errors.some(({ code }) => code === 'MissingQuotes' || lineCount > 1)) {
      throw createFieldError('row', source, 'has a quotation mark that is never closed');
    }
    return { cells, lineNumber };
  };
  const body = blankPreamble(`${text}\n`, firstLineNumber);
  const rows = yield* mapRows(iterateRows(body, delimiter), readRow);
  return rows.filter(({ cells }) => cells.some(isFilledCell));
}
