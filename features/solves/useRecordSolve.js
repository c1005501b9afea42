import { useCallback } from 'react';
import { useLogbook } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import { createIdentity } from '../../logbook/identity';
import { recordSolve } from '../../logbook/solveEdits';
import { useScrambleController } from '../scramble/ScrambleContext';

/** Returns a function that saves a result with the current scramble, then shows the next one. */
const useRecordSolve = () => {
  const { applyEdit } = useLogbook();
  const { createId } = useServices();
  const { scramble, advanceScramble } = useScrambleController();

  return useCallback(
    (result) => {
      const { text, isRetry } = scramble.getValue();
      applyEdit(recordSolve, { ...createIdentity(createId), ...result, scramble: text, isRetry });
      advanceScramble();
    },
    [applyEdit, createId, scramble, advanceScramble],
  );
};

export default useRecordSolve;
