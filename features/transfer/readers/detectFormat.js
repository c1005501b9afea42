import { isCsTimerCsv, readCsTimerCsv } from './csTimerCsvReader';
import { isCsTimerJson, readCsTimerJson } from './csTimerJsonReader';
import { findFirstRow } from './csvRows';
import { isCubeDeskLegacyJson, readCubeDeskLegacyJson } from './cubeDeskLegacyReader';
import { isCubeDeskJson, readCubeDeskJson } from './cubeDeskReader';
import { isCubeTimeCsv, readCubeTimeCsv } from './cubeTimeCsvReader';
import { isCubeTimeJson, readCubeTimeJson } from './cubeTimeJsonReader';
import { normalizeLineEnds } from './importedSolve';
import { tryParseJson } from './jsonValues';
import { restoreSemicolonRows } from './semicolonRows';
import { isSpreadsheetCsv, readSpreadsheetCsv } from './spreadsheetReader';
import { ORIGINAL_FILE_ADVICE, quoteValue } from './TimerExportError';
import { isTwistyBackup, readTwistyBackup } from './twistyBackupReader';
import { isTwistyExternal, readTwistyExternal } from './twistyExternalReader';

// In both lists the first match wins, so a format precedes any whose test it also passes.
const JSON_FORMATS = [
  { timerName: 'CubeTime', matches: isCubeTimeJson, read: readCubeTimeJson },
  { timerName: 'csTimer', matches: isCsTimerJson, read: readCsTimerJson },
  { timerName: 'CubeDesk', matches: isCubeDeskJson, read: readCubeDeskJson },
  { timerName: 'CubeDesk', matches: isCubeDeskLegacyJson, read: readCubeDeskLegacyJson },
];
const TABLE_FORMATS = [
  { timerName: 'Quarterturn CSV', matches: isSpreadsheetCsv, read: readSpreadsheetCsv },
  { timerName: 'csTimer', matches: isCsTimerCsv, read: readCsTimerCsv },
  { timerName: 'CubeTime', matches: isCubeTimeCsv, read: readCubeTimeCsv },
  { timerName: 'Twisty Timer', matches: isTwistyBackup, read: readTwistyBackup },
  { timerName: 'Twisty Timer', matches: isTwistyExternal, read: readTwistyExternal },
];

const ZIP_SIGNATURE = 'PK\u0003\u0004';
// UTF-16 decoded as UTF-8: an undecodable byte-order mark, then a NUL beside each ASCII character.
const UTF16_START = /^\uFFFD{0,2}\0?(?:[^\0]\0){3}/;

const describeUnknownFile = (text) => {
  if (text === '') {
    return `This file is empty. ${ORIGINAL_FILE_ADVICE}`;
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    return (
      'This is a zip archive or a spreadsheet workbook (.xlsx or .ods), not a text file. Unpack ' +
      'the archive, or export from the timer as JSON, CSV or text.'
    );
  }
  if (UTF16_START.test(text)) {
    return 'This file is saved as UTF-16 (“Unicode text”). Save it as UTF-8 and import it again.';
  }
  const finding = text.includes('\0')
    ? 'This is not a text file.'
    : `This file starts with ${quoteValue(text)} and is not an export that Quarterturn knows.`;
  return `${finding} Choose a file exported by csTimer, Twisty Timer, CubeDesk or CubeTime.`;
};

const matchFormat = (formats, content, text) => {
  const format = formats.find(({ matches }) => matches(content));
  return format ? { format, content } : { rejection: describeUnknownFile(text) };
};

const detectJsonFormat = (text) => {
  const json = tryParseJson(text);
  if (json === undefined) {
    return {
      rejection: `This file is cut short or damaged: it is not valid JSON. ${ORIGINAL_FILE_ADVICE}`,
    };
  }
  if ('schemaVersion' in json) {
    return { rejection: 'This is a Quarterturn backup. Use “Restore from backup” to open it.' };
  }
  return matchFormat(JSON_FORMATS, json, text);
};

/**
 * Returns `{ format, content }`, where `content` is the parsed input of `format.read`, or else
 * `{ rejection }`, a message for the user.
 */
export const detectFormat = (fileText) => {
  // trim() also removes a byte-order mark.
  const trimmedText = fileText.trim();
  if (trimmedText.startsWith('{') && !UTF16_START.test(trimmedText)) {
    return detectJsonFormat(trimmedText);
  }
  const text = restoreSemicolonRows(normalizeLineEnds(fileText.replace(/^\uFEFF+/, '')));
  return matchFormat(TABLE_FORMATS, { text, firstRow: findFirstRow(text) }, trimmedText);
};

/** Returns the name of the timer that wrote `text`, or null if it is no timer's export. */
export const detectTimerName = (text) => detectFormat(text).format?.timerName ?? null;
