import { isExists } from 'date-fns/isExists';

import { UNDATED_EPOCH_MS } from './importedSolve';
import { mapRows } from './mapRecords';
import { parseFractionMs } from './numberCells';
import { createFieldError } from './TimerExportError';

const UNDATED_TEXTS = ['', 'N/A', '#N/A'];
const CALENDAR_DATE = /^(\d{4}|\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d?)(?:$|T|,?\s+)/;
const TIME_OF_DAY =
  /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?\s?([AP]M)?\s?(Z|[+-]\d\d:?\d\d)?$/i;

const LOST_SECONDS_NOTICE =
  'The dates in this file have no seconds, probably because a spreadsheet saved it. Solves ' +
  'that you also import from the original file may come in twice.';

const convertTo24Hours = (hours, meridiem) =>
  meridiem ? (hours % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0) : hours;

const parseOffsetMinutes = (zone) => {
  if (zone.toUpperCase() === 'Z') {
    return 0;
  }
  const minutes = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(-2));
  return zone.startsWith('-') ? -minutes : minutes;
};

/** Returns null for an undated row. `first` and `second` are the day and month in written order. */
const splitDateCell = (cell) => {
  const text = cell?.trim();
  if (UNDATED_TEXTS.includes(text)) {
    return null;
  }
  const date = CALENDAR_DATE.exec(text ?? '');
  const time = date && TIME_OF_DAY.exec(text.slice(date[0].length) || '0:00');
  if (!time) {
    throw createFieldError('date', text, 'is not written like 2026-01-31 18:30:00');
  }
  const [, left, separator, middle, right] = date;
  const [, hours, minutes, seconds, fraction, meridiem, zone] = time;
  const isYearFirst = left.length === 4;
  const year = isYearFirst ? left : right;
  return {
    year: Number(year) + (year.length === 4 ? 0 : 2000),
    first: Number(isYearFirst ? middle : left),
    second: Number(isYearFirst ? right : middle),
    isYearFirst,
    separator,
    clock: [
      convertTo24Hours(Number(hours), meridiem),
      Number(minutes),
      Number(seconds ?? 0),
      parseFractionMs(fraction),
    ],
    hasSeconds: seconds !== undefined,
    zone,
  };
};

/** Returns which of day and month comes first in the dates that end in the year, if any shows it. */
const inferFieldOrder = (dates) => {
  const yearLastDates = dates.filter((date) => date && !date.isYearFirst);
  if (yearLastDates.some(({ second }) => second > 12)) {
    return 'monthFirst';
  }
  return yearLastDates.some(({ first, separator }) => first > 12 || separator === '.')
    ? 'dayFirst'
    : null;
};

const resolveEpochMs = (cell, date, fieldOrder, defaultZone) => {
  const { year, first, second, isYearFirst, clock, zone = defaultZone } = date;
  if (!isYearFirst && fieldOrder === null && first !== second) {
    throw createFieldError('date', cell, 'could have either the day or the month first');
  }
  const isDayFirst = !isYearFirst && fieldOrder === 'dayFirst';
  const day = isDayFirst ? first : second;
  const monthIndex = (isDayFirst ? second : first) - 1;
  if (!isExists(year, monthIndex, day)) {
    throw createFieldError('date', cell, 'is not on the calendar');
  }
  return zone
    ? Date.UTC(year, monthIndex, day, ...clock) - parseOffsetMinutes(zone) * 60_000
    : new Date(year, monthIndex, day, ...clock).getTime();
};

/**
 * Task that parses the `date` cell of all `rows` together, because 01/02/2026 is ambiguous until
 * another row shows the field order. Returns `{ datedRows, notices }`; each row gains `epochMs`. A
 * date without a zone is in `defaultZone`, or else in the device's.
 */
export function* parseDateColumn(rows, defaultZone) {
  const splitRows = yield* mapRows(rows, (row) => ({
    row,
    lineNumber: row.lineNumber,
    date: splitDateCell(row.date),
  }));
  const dates = splitRows.map(({ date }) => date);
  const fieldOrder = inferFieldOrder(dates);
  const datedRows = yield* mapRows(splitRows, ({ row, date }) => ({
    epochMs: date ? resolveEpochMs(row.date, date, fieldOrder, defaultZone) : UNDATED_EPOCH_MS,
    ...row,
  }));
  const hasLostSeconds = dates.some((date) => date && !date.hasSeconds);
  return { datedRows, notices: hasLostSeconds ? [LOST_SECONDS_NOTICE] : [] };
}
