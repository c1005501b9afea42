import { createFieldError } from './TimerExportError';

const ROUNDED_CAUSE = 'has lost digits, probably in a spreadsheet';

const INTEGER = /^(\d+)(?:[.,]0{1,2})?$/;
const GROUPED_INTEGER = /^\d{1,3}(?:[.,'\s]\d{3})+$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d+))?E\+?(\d+)$/i;
const DECIMAL_SECONDS = /^(\d+)(?:[.,](\d+))?$/;
const CLOCK_TIME = /^(?:(\d+)(?::|h ?))?(\d+):([0-5]?\d)(?:[.,](\d{1,3}))?$/;
// 11.824 in a locale that groups thousands with a point, or 12.05 as the serial number of a date.
const SECONDS_WITHOUT_POINT = /^\d{4,}$/;
// A spreadsheet stores 1:02.50 as 0.000723 days.
const DAY_FRACTION = /^0[.,]0\d{3,}$/;

/** Converts the digits after a decimal point to whole milliseconds, without floating point. */
export const parseFractionMs = (digits = '') => Number(digits.slice(0, 3).padEnd(3, '0'));

/** Parses a non-negative integer in any spreadsheet format that has preserved its digits. */
export const parseIntegerCell = (cell, fieldName) => {
  const text = cell?.trim() ?? '';
  const integer = INTEGER.exec(text);
  if (integer) {
    return Number(integer[1]);
  }
  if (GROUPED_INTEGER.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  const [isScientific, decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  if (isScientific && decimals.length < Number(exponent)) {
    throw createFieldError(fieldName, text, ROUNDED_CAUSE);
  }
  const number = Number(text.replace(',', '.'));
  if (!isScientific || !Number.isInteger(number)) {
    throw createFieldError(fieldName, text, 'is not a whole number of 0 or more');
  }
  return number;
};

/** Parses decimal seconds, truncated to milliseconds. */
export const parseSecondsCell = (cell = '') => {
  const text = cell.trim();
  const match = DECIMAL_SECONDS.exec(text);
  if (!match) {
    throw createFieldError('time', text, 'is not a solve time such as 12.34');
  }
  if (SECONDS_WITHOUT_POINT.test(text)) {
    throw createFieldError('time', text, 'has lost its decimal point, probably in a spreadsheet');
  }
  return Number(match[1]) * 1000 + parseFractionMs(match[2]);
};

/** Parses `s.cc`, `m:ss.cc`, `h:mm:ss.cc` or `1h m:ss.cc` to milliseconds. */
export const parseClockCell = (cell = '') => {
  const text = cell.trim();
  if (DAY_FRACTION.test(text)) {
    throw createFieldError('time', text, 'was turned into a fraction of a day by a spreadsheet');
  }
  const match = CLOCK_TIME.exec(text);
  if (!match) {
    return parseSecondsCell(text);
  }
  const [, hours = '0', minutes, seconds, fraction = ''] = match;
  // Spreadsheets save 1:02.57 as 01:02.6 or as 0:01:03.
  if (fraction === '' || (fraction.length === 1 && minutes.length > 1)) {
    throw createFieldError('time', text, ROUNDED_CAUSE);
  }
  const wholeSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
  return wholeSeconds * 1000 + parseFractionMs(fraction);
};
