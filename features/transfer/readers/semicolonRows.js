import Papa from 'papaparse';

// A Twisty Timer row or a csTimer row inside one quoted cell.
const WRAPPED_ROW_START = /^"(?:[\w:.-]+;""|\d+;[^;"\n]+;)/m;
const UNQUOTED_FIRST_FIELD = /^[\w:.-]+(?=;")/;

const restoreLine = (cells) =>
  cells
    .slice(0, cells.findLastIndex((cell) => cell !== '') + 1)
    .join(',')
    .replace(UNQUOTED_FIRST_FIELD, '"$&"');

/**
 * A spreadsheet that expects commas loads each line of a semicolon-separated file as text, drops
 * the quotes of its first field, and saves it as quoted cells. This reverses that, and returns any
 * other `text` as it is.
 */
export const restoreSemicolonRows = (text) =>
  WRAPPED_ROW_START.test(text)
    ? Papa.parse(text, { delimiter: ',', newline: '\n' }).data.map(restoreLine).join('\n')
    : text;
