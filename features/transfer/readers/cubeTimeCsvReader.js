import { compareByCreatedAt } from '../../../logbook/solve';
import { hasColumns, parseCsvTable } from './csvTable';
import { parseDateColumn } from './dateCells';
import { buildImportedSolve } from './importedSolve';
import { mapRows } from './mapRecords';
import { parseSecondsCell } from './numberCells';
import { suggestEvent } from './suggestEvent';

const COLUMN_TITLES = { time: 'Time', note: 'Comment', scramble: 'Scramble', date: 'Date' };
const FILE_NAME = /^CubeTime - (.*)\.csv$/i;

const LOST_PENALTIES_NOTICE =
  'CubeTime’s CSV has no penalties, so every +2 and DNF comes in as a plain solve. To keep ' +
  'them, export from CubeTime in its csTimer (JSON) format instead.';

const readSolve = ({ time, note, scramble, epochMs }) =>
  buildImportedSolve({ timeMs: parseSecondsCell(time), scramble, note, epochMs });

export const isCubeTimeCsv = ({ firstRow }) => hasColumns(firstRow, Object.values(COLUMN_TITLES));

export function* readCubeTimeCsv({ text, firstRow }, fileName) {
  const rows = yield* parseCsvTable(text, firstRow, COLUMN_TITLES);
  const { datedRows, notices } = yield* parseDateColumn(rows, 'Z');
  const solves = (yield* mapRows(datedRows, readSolve)).sort(compareByCreatedAt);
  const name = FILE_NAME.exec(fileName)?.[1] ?? '';
  return {
    notices: [LOST_PENALTIES_NOTICE, ...notices],
    sessions: [{ key: name || 'csv', name, ...suggestEvent(solves), solves }],
  };
}
