import { getPuzzle } from '../../../puzzles/puzzleTable';
import { formatCount, formatInteger } from '../../../utils/countText';
import { formatDuration } from '../../../utils/timeText';

const DESTINATION_TEXTS = {
  new: (name) => `Goes to a new session, “${name}”.`,
  merged: (name) => `Past the session limit, so it shares the new session “${name}”.`,
  joined: (name) => `No session is free, so it joins “${name}”.`,
  continued: (name) => `Goes to “${name}”, as before.`,
};

export const describeContents = ({ source, puzzleId, solves, bestMs }) =>
  [
    getPuzzle(puzzleId).name,
    source.eventName,
    formatCount(solves.length, source.duplicateCount > 0 ? 'new solve' : 'solve'),
    bestMs !== Infinity && `best ${formatDuration(bestMs)}`,
    source.duplicateCount > 0 && `${formatInteger(source.duplicateCount)} already here`,
  ]
    .filter(Boolean)
    .join(' · ');

/** Says where a row of the import plan goes, or why it is left out. */
export const describeOutcome = ({ source, isSelected, destination }) => {
  if (destination) {
    return DESTINATION_TEXTS[destination.kind](destination.name);
  }
  if (source.solves.length === 0) {
    return 'Nothing new to add.';
  }
  if (isSelected) {
    return 'Left out: all its new solves are doubtful.';
  }
  return source.kind === 'otherEvent'
    ? 'Left out unless ticked: it is another event.'
    : 'Left out.';
};
