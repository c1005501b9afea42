import { StyleSheet } from 'react-native';
import ChoiceDialog from '../../components/modals/ChoiceDialog';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import { useDialog } from '../../components/modals/DialogProvider';
import PromptDialog from '../../components/modals/PromptDialog';
import { useLogbook, useSnapshot } from '../../contexts/LogbookContext';
import { useToastActions } from '../../contexts/ToastContext';
import { findSession, listPuzzleSessions } from '../../logbook/snapshot';
import { getResultMs } from '../../logbook/solve';
import { discardSolve, moveSolve, patchSolve, reinstateSolve } from '../../logbook/solveEdits';
import { formatResult } from '../../utils/timeText';

/** The actions on `solve` that open a further dialog. `promptMove` is null without a target. */
const useSolveActions = (solve) => {
  const { applyEdit } = useLogbook();
  const { showDialog } = useDialog();
  const { showToast } = useToastActions();
  const snapshot = useSnapshot();
  const session = findSession(snapshot, solve.sessionId);
  const otherSessions = listPuzzleSessions(snapshot, session.puzzleId).filter(
    (other) => other !== session,
  );

  const promptNote = (onDone) =>
    showDialog(
      <PromptDialog
        title={`Note on ${formatResult(getResultMs(solve))}`}
        label="Note"
        initialText={solve.note}
        multiline
        style={styles.noteInput}
        parse={(text) => text.trim()}
        onSubmit={(note) => {
          applyEdit(patchSolve, solve, { note });
          onDone();
        }}
        onCancel={onDone}
      />,
    );

  const promptMove = () =>
    showDialog(
      <ChoiceDialog
        title="Move to"
        options={otherSessions.map(({ id, name }) => ({ value: id, label: name }))}
        onChoose={(sessionId) => {
          applyEdit(moveSolve, solve, sessionId);
          showToast({ message: `Moved to “${findSession(snapshot, sessionId).name}”` });
        }}
      />,
    );

  const confirmDelete = () =>
    showDialog(
      <ConfirmDialog
        title="Delete this solve?"
        message={`The ${formatResult(getResultMs(solve))} will be removed from “${session.name}”.`}
        confirmLabel="Delete"
        onConfirm={() => {
          applyEdit(discardSolve, solve);
          showToast({
            message: 'Solve deleted',
            onUndo: () => applyEdit(reinstateSolve, solve, session.solveBlocks),
          });
        }}
      />,
    );

  return { promptNote, promptMove: otherSessions.length > 0 ? promptMove : null, confirmDelete };
};

const styles = StyleSheet.create({
  noteInput: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
});

export default useSolveActions;
