import Dialog from '../../components/modals/Dialog';
import { useDialog } from '../../components/modals/DialogProvider';
import MessageDialog from '../../components/modals/MessageDialog';
import Spinner from '../../components/Spinner';
import { useServices } from '../../contexts/ServicesContext';
import { useToastActions } from '../../contexts/ToastContext';
import { TransferError } from './TransferError';

const describeFailure = (error) =>
  error instanceof TransferError
    ? error.message
    : `Nothing was changed. Check that the device has free space, then try again. (${error.message})`;

const useBlockingOperation = () => {
  const { showDialog, closeDialog } = useDialog();
  const { dismissToast } = useToastActions();
  const { picker, waitForPaint } = useServices();

  /** Runs `operation` behind a progress dialog, then calls `onSuccess` or shows the failure. */
  const runOperation = async ({ label, failureTitle, operation, onSuccess }) => {
    // A pending Undo refers to data that the operation may replace.
    dismissToast();
    showDialog(
      <Dialog title="One moment">
        <Spinner label={label} />
      </Dialog>,
    );
    try {
      await waitForPaint();
      const result = await operation();
      closeDialog();
      onSuccess(result);
    } catch (error) {
      showDialog(<MessageDialog title={failureTitle} message={describeFailure(error)} />);
    }
  };

  /** Lets the user pick a file, then runs `readFile(file)` as an operation. */
  const pickAndRead = async ({ readFile, ...options }) => {
    try {
      const file = await picker.pickFile();
      if (file) {
        await runOperation({
          label: 'Reading the file…',
          operation: () => readFile(file),
          ...options,
        });
      }
    } catch (error) {
      showDialog(
        <MessageDialog title="Could not open the file" message={describeFailure(error)} />,
      );
    }
  };

  return { runOperation, pickAndRead };
};

export default useBlockingOperation;
