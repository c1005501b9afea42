import { useCallback, useEffect, useState } from 'react';
import { useLogbook } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import { findNewBests } from '../../logbook/statistics/personalBests';
import { runInSlices } from '../../utils/tasks';
import useRecordSolve from '../solves/useRecordSolve';

const NOTICE_TIMEOUT_MS = 6000;
const DISCARD_NOTICE = { message: 'Under 0.3 s, so not saved', tone: 'accent' };
const SCOPE_LABELS = { allTime: 'All-time best', session: 'Session best' };

const describeNewBests = (newBests) =>
  Object.entries(SCOPE_LABELS)
    .flatMap(([scope, label]) => {
      const metricIds = newBests
        .filter((best) => best.scope === scope)
        .map(({ metric }) => metric.id);
      return metricIds.length > 0 ? [`${label} ${metricIds.join(', ')}`] : [];
    })
    .join(' · ');

/** Saves the timer's results, and returns the brief `{ message, tone }` that follows one. */
const useResultNotice = () => {
  const { snapshot } = useLogbook();
  const { waitForPaint } = useServices();
  const recordSolve = useRecordSolve();
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setNotice(null), NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [notice]);

  const onResult = useCallback(
    async (result) => {
      const snapshotBefore = snapshot.getValue();
      recordSolve(result);
      const snapshotAfter = snapshot.getValue();
      await waitForPaint();
      const newBests = await runInSlices(findNewBests(snapshotBefore, snapshotAfter));
      if (newBests.length > 0 && snapshot.getValue() === snapshotAfter) {
        setNotice({ message: describeNewBests(newBests), tone: 'positive' });
      }
    },
    [snapshot, recordSolve, waitForPaint],
  );

  const onDiscard = useCallback(() => setNotice({ ...DISCARD_NOTICE }), []);

  // A penalty or another session can make the notice untrue.
  useEffect(() => snapshot.subscribe(() => setNotice(null)), [snapshot]);

  return { notice, onResult, onDiscard };
};

export default useResultNotice;
