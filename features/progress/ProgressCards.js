import { useCallback } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Spinner from '../../components/Spinner';
import { useSnapshot } from '../../contexts/LogbookContext';
import useTaskResult from '../../hooks/useTaskResult';
import { getActiveSession, listAllTimeSessions } from '../../logbook/snapshot';
import { FOREGROUND_SLICE_MS } from '../../utils/tasks';
import AllTimeSessionsCard from './AllTimeSessionsCard';
import AveragesCard from './AveragesCard';
import CalendarCard from './CalendarCard';
import HistogramCard from './HistogramCard';
import PersonalBestsCard from './PersonalBestsCard';
import { computeProgressReport } from './progressReport';
import TrendCard from './TrendCard';
import VerdictCard from './VerdictCard';

const listScopeSessions = (snapshot, scope) =>
  scope === 'session'
    ? [getActiveSession(snapshot)]
    : listAllTimeSessions(snapshot, snapshot.settings.activePuzzle);

/** `scope` is 'session' or 'allTime'. */
const ProgressCards = ({ scope }) => {
  const snapshot = useSnapshot();
  const { result: report } = useTaskResult(
    useCallback(() => computeProgressReport(listScopeSessions(snapshot, scope)), [snapshot, scope]),
    FOREGROUND_SLICE_MS,
  );

  if (!report) {
    return <Spinner label="Working out your averages…" />;
  }
  const { sessions, timeline, averageRows, verdict, charts } = report;

  return (
    <>
      {!charts && (
        <Card title="No times yet" icon="timer-outline">
          <AppText>Finish a solve, and your charts and personal bests appear here.</AppText>
        </Card>
      )}
      <AveragesCard rows={averageRows} />
      {charts && (
        <>
          <TrendCard points={charts.trendPoints} typicalRange={charts.typicalRange} />
          <VerdictCard verdict={verdict} solveCount={timeline.length} />
          <HistogramCard histogram={charts.histogram} />
          <PersonalBestsCard sessions={sessions} />
        </>
      )}
      <CalendarCard timeline={timeline} />
      <AllTimeSessionsCard />
    </>
  );
};

export default ProgressCards;
