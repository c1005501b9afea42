import { TransferError } from '../TransferError';

const MAX_QUOTED_LENGTH = 40;

export const ORIGINAL_FILE_ADVICE = 'Export it from the timer again and import that file unedited.';

/** A file that cannot be imported. `message` is written for the user. */
export class TimerExportError extends TransferError {
  name = 'TimerExportError';
}

// Nested values are elided because JSON.stringify overflows the stack on deep nesting.
const stringifyItem = (item) => (typeof item === 'object' && item !== null ? '…' : String(item));

/** Formats any value from a file for a message: quoted, on one line and of bounded length. */
export const quoteValue = (value) => {
  const text = Array.isArray(value) ? `[${value.map(stringifyItem)}]` : stringifyItem(value);
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ')}${ellipsis}”`;
};

/** Creates the error for one field of a record. `mapRecords` prefixes the record's location. */
export const createFieldError = (fieldName, value, cause = 'cannot be read') => {
  const isMissing = value === undefined || value === null || value === '';
  const problem = isMissing ? 'is missing' : `${quoteValue(value)} ${cause}`;
  return new TimerExportError(`the ${fieldName} ${problem}`);
};
