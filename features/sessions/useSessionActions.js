import ConfirmDialog from '../../components/modals/ConfirmDialog';
import { useDialog } from '../../components/modals/DialogProvider';
import PromptDialog from '../../components/modals/PromptDialog';
import { useLogbook } from '../../contexts/LogbookContext';
import { useToastActions } from '../../contexts/ToastContext';
import { MAX_SESSION_NAME_LENGTH, isValidSessionName } from '../../logbook/session';
import {
  clearSession,
  deleteSession,
  patchSession,
  reinstateSession,
} from '../../logbook/sessionEdits';
import { countSolves } from '../../logbook/solveBlocks';
import { formatCount } from '../../utils/countText';

const parseSessionName = (text) => (isValidSessionName(text.trim()) ? text.trim() : null);

const useSessionActions = (session) => {
  const { applyEdit } = useLogbook();
  const { showDialog } = useDialog();
  const { showToast } = useToastActions();
  const solveCountText = formatCount(countSolves(session.solveBlocks), 'solve');

  const promptRename = () =>
    showDialog(
      <PromptDialog
        title="Rename session"
        label="Name"
        initialText={session.name}
        selectTextOnFocus
        parse={parseSessionName}
        errorMessage={`Enter 1 to ${MAX_SESSION_NAME_LENGTH} characters`}
        onSubmit={(name) => applyEdit(patchSession, session.id, { name })}
      />,
    );

  const confirmRemoval = ({ edit, verb, message, toastMessage }) => {
    const removeSolves = () => {
      applyEdit(edit, session.id);
      showToast({ message: toastMessage, onUndo: () => applyEdit(reinstateSession, session) });
    };
    showDialog(
      <ConfirmDialog
        title={`${verb} “${session.name}”?`}
        message={message}
        confirmLabel={verb}
        onConfirm={removeSolves}
      />,
    );
  };

  const confirmClear = () =>
    confirmRemoval({
      edit: clearSession,
      verb: 'Clear',
      message: `This removes its ${solveCountText} and keeps the session.`,
      toastMessage: 'Session cleared',
    });

  const confirmDelete = () =>
    confirmRemoval({
      edit: deleteSession,
      verb: 'Delete',
      message: `This removes the session and its ${solveCountText}.`,
      toastMessage: 'Session deleted',
    });

  return { promptRename, confirmClear, confirmDelete };
};

export default useSessionActions;
