/** What the reader and the writer of Quarterturn's spreadsheet CSV agree on. */

/** In file order. `result` and `localDate` are derived for people and are not read back. */
export const SPREADSHEET_COLUMN_TITLES = {
  puzzle: 'Puzzle',
  sessionName: 'Session',
  sessionNumber: 'Session no.',
  result: 'Result (s)',
  time: 'Raw time (ms)',
  plusTwo: 'Plus 2',
  dnf: 'DNF',
  localDate: 'Date',
  date: 'Timestamp (UTC)',
  scramble: 'Scramble',
  note: 'Note',
};

export const FLAG_TEXT = 'yes';

// Includes the full-width forms, which East Asian versions of Excel also evaluate, and the
// apostrophe itself, which makes the escaping reversible.
const FORMULA_START = /^(?:[\t\r\n']|\s*[=+\-@＝＋－＠])/;
const NUMBER_OR_DATE = /^[\d.][\d\s.,:/%eE+-]*$/;

const needsEscaping = (text) => FORMULA_START.test(text) || NUMBER_OR_DATE.test(text);

/** Prefixes an apostrophe to text that a spreadsheet would turn into a formula, number or date. */
export const escapeCellText = (text) => (needsEscaping(text) ? `'${text}` : text);

export const unescapeCellText = (cell = '') =>
  cell.startsWith("'") && needsEscaping(cell.slice(1)) ? cell.slice(1) : cell;
