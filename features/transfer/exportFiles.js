import { listPuzzleSessions } from '../../logbook/snapshot';
import { listSolves } from '../../logbook/solveBlocks';
import { PUZZLE_IDS } from '../../puzzles/puzzleTable';
import { formatFileDate, getCurrentIsoDate } from '../../utils/dateText';
import { runInForeground } from '../../utils/tasks';
import { writeCsTimerExport } from './writers/csTimerWriter';
import { writeSpreadsheetCsv } from './writers/spreadsheetWriter';

export const CSTIMER_FORMAT = {
  write: writeCsTimerExport,
  stem: 'for-cstimer',
  extension: 'txt',
  mimeType: 'text/plain',
};
export const SPREADSHEET_FORMAT = {
  write: writeSpreadsheetCsv,
  stem: 'solves',
  extension: 'csv',
  mimeType: 'text/csv',
};

/** Resolves with a file of every session that has solves, in one of the formats above. */
export const createExportFile = async (snapshot, { write, stem, extension, mimeType }) => {
  const sessions = PUZZLE_IDS.flatMap((puzzleId) => listPuzzleSessions(snapshot, puzzleId))
    .filter(({ solveBlocks }) => solveBlocks.length > 0)
    .map(({ name, puzzleId, solveBlocks }) => ({
      name,
      puzzleId,
      solves: listSolves(solveBlocks),
    }));
  return {
    name: `quarterturn-${stem}-${formatFileDate(getCurrentIsoDate())}.${extension}`,
    mimeType,
    chunks: await runInForeground(write(sessions)),
  };
};
