import { parseCsvRows } from './csvRows';
import { parseDateColumn } from './dateCells';
import { buildImportedSolve } from './importedSolve';
import { mapRows } from './mapRecords';
import { parseClockCell } from './numberCells';
import { suggestEvent } from './suggestEvent';
import { createFieldError } from './TimerExportError';
import { buildTwistySession } from './twistySessions';

const ZERO_TIME = '--';
const TIME_SHAPE = /^(?:--|\d[\d:.,h ]*)$/;
const SCRAMBLE_SHAPE = /^$|[^\d.,]/;
const DATE_SHAPE = /^\d+[-/.]\d+[-/.]\d+/;
const FILE_NAME = /^Solves_([a-z\d]+)_(.*)_\d{4}-\d\d-\d\d/i;

const HIDDEN_PLUS_TWO_NOTICE =
  'This Twisty Timer file has lost its +2 penalties: they are added into the times with no ' +
  'mark. To keep them, export a backup from Twisty Timer instead.';

const nameCells = ({ cells: [time, scramble, date, penalty = ''], lineNumber }) => ({
  time: time.trim(),
  scramble,
  date,
  penalty: penalty.trim(),
  lineNumber,
});

const readSolve = ({ time, scramble, epochMs, penalty }) => {
  if (penalty !== '' && penalty !== 'DNF') {
    throw createFieldError('penalty', penalty, 'is not DNF');
  }
  const timeMs = time === ZERO_TIME ? 0 : parseClockCell(time);
  return buildImportedSolve({ timeMs, dnf: penalty === 'DNF', scramble, epochMs });
};

/** The file has no header, so it is recognised by the shape of its first row. */
export const isTwistyExternal = ({ firstRow }) =>
  [TIME_SHAPE, SCRAMBLE_SHAPE, DATE_SHAPE].every((shape, index) =>
    shape.test(firstRow.cells[index]?.trim() ?? ''),
  );

export function* readTwistyExternal({ text, firstRow }, fileName) {
  const rows = yield* mapRows(yield* parseCsvRows(text, firstRow.delimiter), nameCells);
  const { datedRows, notices } = yield* parseDateColumn(rows);
  const solves = yield* mapRows(datedRows, readSolve);
  // Only the file name holds the puzzle and the category.
  const [, puzzle, category] = FILE_NAME.exec(fileName) ?? [];
  const session = puzzle
    ? buildTwistySession({ puzzle, category, solves })
    : { key: 'external', name: '', ...suggestEvent(solves), solves };
  return { notices: [HIDDEN_PLUS_TWO_NOTICE, ...notices], sessions: [session] };
}
