import { mapRows } from './mapRecords';
import { createFieldError } from './TimerExportError';

const RECORD_START = /^"([^"\n]*)";"([^\n]*?)";"(-?\d+)";"(-?\d+)";"/;
const DAMAGED_RECORD_START = /^"\w+";/;
const PENALTY_FIELD = /";"(\d+)";"/;
const RECORD_END = /^"[\s;]*$/;

export const isTwistyRecordStart = (line) => RECORD_START.test(line);

// Without this check, a damaged record would be read as part of the preceding comment.
const isDamagedRecordStart = (line, previousRecord) =>
  DAMAGED_RECORD_START.test(line) && previousRecord.lastFilledLine.trimEnd().endsWith('"');

function* iterateRecords(lines, firstLineNumber) {
  let record = null;
  for (let index = firstLineNumber - 1; index < lines.length; index += 1) {
    const line = lines[index];
    if (line.trim() === '') {
      record?.lines.push(line);
    } else if (record && !isTwistyRecordStart(line) && !isDamagedRecordStart(line, record)) {
      record.lines.push(line);
      record.lastFilledLine = line;
    } else {
      if (record) {
        yield record;
      }
      record = { lines: [line], lastFilledLine: line, lineNumber: index + 1 };
    }
  }
  if (record) {
    yield record;
  }
}

const splitRecord = ({ lines, lineNumber }) => {
  const source = lines.join('\n');
  const start = RECORD_START.exec(source);
  if (!start) {
    throw createFieldError('row', source, 'does not start with a puzzle, category, time and date');
  }
  const remainder = source.slice(start[0].length);
  const penalty = PENALTY_FIELD.exec(remainder);
  const tail = penalty ? remainder.slice(penalty.index + penalty[0].length) : '';
  const commentLength = tail.lastIndexOf('"');
  if (commentLength < 0) {
    throw createFieldError('row', source, 'does not end with a penalty and a comment');
  }
  if (!RECORD_END.test(tail.slice(commentLength))) {
    const surplus = tail.slice(commentLength + 1).trim();
    throw createFieldError('text', surplus, 'after this row is not a solve');
  }
  const scramble = remainder.slice(0, penalty.index);
  const cells = [...start.slice(1), scramble, penalty[1], tail.slice(0, commentLength)];
  return { cells, lineNumber };
};

/**
 * Task that splits a backup as Twisty Timer writes it. That is not CSV, since neither quotes nor
 * newlines are escaped: a record is found by its start, and its comment runs to its last quote.
 */
export const parseTwistyRows = (text, firstLineNumber) =>
  mapRows(iterateRecords(text.split('\n'), firstLineNumber), splitRecord);
