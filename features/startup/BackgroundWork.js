import { useCallback, useEffect } from 'react';
import { useLogbook, useSetting } from '../../contexts/LogbookContext';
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

/** The work that starts after the first paint: drawing scrambles and warming the caches. */
const BackgroundWork = ({ reserve }) => {
  const { snapshot } = useLogbook();
  const puzzleId = useSetting('activePuzzle');

  useTaskResult(useCallback(() => warmCaches(snapshot.getValue(), puzzleId), [snapshot, puzzleId]));

  useEffect(() => {
    reserve.startRefilling();
    return reserve.stopRefilling;
  }, [reserve]);

  return null;
};

export default BackgroundWork;
