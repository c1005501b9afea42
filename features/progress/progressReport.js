import { listAllBlocks } from '../../logbook/snapshot';
import { compareByCreatedAt, getPenalizedMs } from '../../logbook/solve';
import { listSolves } from '../../logbook/solveBlocks';
import { findBestAverage, getCurrentAverage } from '../../logbook/statistics/averages';
import { METRICS } from '../../logbook/statistics/metrics';
import { computeHistogram } from './histogram';
import { getTypicalRange } from './timeRange';
import { computeTrend } from './trend';
import { computeVerdict } from './verdict';

function* computeAverageRows(sessions, timeline) {
  const latestSession = sessions.find(({ id }) => id === timeline.at(-1)?.sessionId);
  const rows = [];
  for (const metric of METRICS) {
    const current = latestSession ? getCurrentAverage(latestSession, metric) : null;
    rows.push({ metric, current, best: yield* findBestAverage(sessions, metric) });
  }
  return rows;
}

function* computeCharts(sessions, timeline) {
  const times = timeline.filter((solve) => !solve.dnf).map(getPenalizedMs);
  if (times.length === 0) {
    return null;
  }
  const sortedTimes = new Float64Array(times).sort();
  yield;
  return {
    trendPoints: yield* computeTrend(sessions, timeline),
    typicalRange: getTypicalRange(sortedTimes),
    histogram: computeHistogram(sortedTimes),
  };
}

/** A task that returns what Progress shows for `sessions`. `charts` is null without a time. */
export function* computeProgressReport(sessions) {
  const timeline = listSolves(listAllBlocks(sessions));
  if (sessions.length > 1) {
    timeline.sort(compareByCreatedAt);
  }
  return {
    sessions,
    timeline,
    averageRows: yield* computeAverageRows(sessions, timeline),
    verdict: computeVerdict(timeline),
    charts: yield* computeCharts(sessions, timeline),
  };
}
