import { PUZZLES } from '../puzzles/puzzleTable';
import { DEFAULT_BACKGROUND } from '../utils/palette';

export const MIN_INSPECTION_SEC = 5;
export const MAX_INSPECTION_SEC = 60;

export const DEFAULT_SETTINGS = {
  lengths: Object.fromEntries(PUZZLES.map(({ id, defaultLength }) => [id, defaultLength])),
  inspectionEnabled: false,
  inspectionSec: 15,
  backgroundColor: DEFAULT_BACKGROUND,
  scrambleVisible: true,
  activePuzzle: '3x3',
  activeSessionByPuzzle: {},
  historySort: 'date',
  runningTimeHidden: false,
};

export const changeSettings = (snapshot, changes) => ({
  ...snapshot,
  settings: { ...snapshot.settings, ...changes },
});

export const setScrambleLength = (snapshot, puzzleId, length) =>
  changeSettings(snapshot, { lengths: { ...snapshot.settings.lengths, [puzzleId]: length } });
