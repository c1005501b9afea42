import { ORIGINAL_FILE_ADVICE, TimerExportError } from './TimerExportError';

const RECORDS_PER_STEP = 500;

/**
 * Task that maps the iterable `records` through `readRecord`. A field error is rethrown as a whole
 * message that starts with `describeLocation(record, index)`.
 */
export function* mapRecords(records, readRecord, describeLocation) {
  const results = [];
  for (const record of records) {
    if (results.length % RECORDS_PER_STEP === 0) {
      yield;
    }
    try {
      results.push(readRecord(record));
    } catch (error) {
      if (!(error instanceof TimerExportError)) {
        throw error;
      }
      const location = describeLocation(record, results.length);
      throw new TimerExportError(`${location}: ${error.message}. ${ORIGINAL_FILE_ADVICE}`);
    }
  }
  return results;
}

/** `mapRecords` for the rows of a text file, which carry a `lineNumber`. */
export const mapRows = (rows, readRow) =>
  mapRecords(rows, readRow, (row) => `Line ${row.lineNumber}`);
