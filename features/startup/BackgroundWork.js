import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useLogbook, useSetting, useSnapshot } from '../../contexts/LogbookContext';
import useTaskResult from '../../hooks/useTaskResult';
import { listPuzzleSessions } from '../../logbook/snapshot';
import { METRICS } from '../../logbook/statistics/metrics';
import { listWindowGroups } from '../../logbook/statistics/series';
import { encodeStoreDocument } from '../../logbook/storeDocument';

/** Fills the per-block caches, so that the first stop costs no more than any later one. */
function* warmCaches(snapshot, puzzleId) {
  yield* encodeStoreDocument(snapshot);
  for (const metric of METRICS) {
    yield* listWindowGroups(listPuzzleSessions(snapshot, puzzleId), metric);
  }
}

const CacheWarmer = () => {
  const { snapshot } = useLogbook();
  const puzzleId = useSetting('activePuzzle');
  useTaskResult(useCallback(() => warmCaches(snapshot.getValue(), puzzleId), [snapshot, puzzleId]));
  return null;
};

/** The work that starts after the first paint: drawing scrambles, warming caches, retrying writes. */
const BackgroundWork = ({ reserve }) => {
  const { savePendingChanges } = useLogbook();
  const transferId = useSnapshot(({ lastTransfer }) => lastTransfer?.id);

  useEffect(() => {
    reserve.startRefilling();
    return reserve.stopRefilling;
  }, [reserve]);

  // The system may end a backgrounded app, so a failed write gets one more attempt.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', savePendingChanges);
    return () => subscription.remove();
  }, [savePendingChanges]);

  // An import or a restore brings new blocks, so its id restarts the warm-up.
  return <CacheWarmer key={transferId} />;
};

export default BackgroundWork;
