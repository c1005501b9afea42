import { getResultMs } from '../../logbook/solve';
import { findTrimmedSolves } from '../../logbook/statistics/rollingAverage';
import { formatResult } from '../../utils/timeText';

export const formatAverageTitle = ({ metric, resultMs }) =>
  `${metric.id}: ${formatResult(resultMs)}`;

/** Returns `{ solve, label }` per solve. A label reads "2. 14.34+", or "3. (DNF)" if trimmed. */
export const listAverageEntries = ({ metric, solves }) => {
  const trimmedSolves = findTrimmedSolves(solves, metric);
  return solves.map((solve, index) => {
    const penaltyMark = solve.penalty === 'plus2' && !solve.dnf ? '+' : '';
    const result = `${formatResult(getResultMs(solve))}${penaltyMark}`;
    return { solve, label: `${index + 1}. ${trimmedSolves.has(solve) ? `(${result})` : result}` };
  });
};

/** The text that cubers post: the average, then numbered times with their scrambles. */
export const formatAverageForSharing = (average) => {
  const lines = listAverageEntries(average).map(({ solve, label }) =>
    `${label}   ${solve.scramble}`.trimEnd(),
  );
  return [formatAverageTitle(average), '', ...lines].join('\n');
};
