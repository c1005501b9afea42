import { useDialog } from '../../components/modals/DialogProvider';
import { useLogbook } from '../../contexts/LogbookContext';
import { MIN_SOLVE_MS } from '../../logbook/solve';
import { patchSolve } from '../../logbook/solveEdits';
import TimeEntryDialog from './TimeEntryDialog';

/** Returns the `Button` props of the +2 and DNF toggles of `solve`, disabled if it is null. */
const usePenaltyToggles = (solve) => {
  const { applyEdit } = useLogbook();
  const { showDialog } = useDialog();
  const hasPlus2 = solve?.penalty === 'plus2';

  const togglePlus2 = () => applyEdit(patchSolve, solve, { penalty: hasPlus2 ? 'none' : 'plus2' });

  const toggleDnf = () => {
    // Without a time, removing the DNF would make 0.00 a best.
    if (solve.dnf && solve.timeMs < MIN_SOLVE_MS) {
      const saveTime = (timeMs) => applyEdit(patchSolve, solve, { dnf: false, timeMs });
      showDialog(<TimeEntryDialog title="This DNF has no time" onSubmit={saveTime} />);
    } else {
      applyEdit(patchSolve, solve, { dnf: !solve.dnf });
    }
  };

  const disabled = solve === null;
  return {
    plus2Props: { label: '+2', isSelected: hasPlus2, onPress: togglePlus2, disabled },
    dnfProps: { label: 'DNF', isSelected: solve?.dnf ?? false, onPress: toggleDnf, disabled },
  };
};

export default usePenaltyToggles;
