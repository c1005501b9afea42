import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import { useDialog } from '../../../components/modals/DialogProvider';
import { useLogbook } from '../../../contexts/LogbookContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToastActions } from '../../../contexts/ToastContext';
import { countAllSolves } from '../../../logbook/snapshot';
import { formatCount } from '../../../utils/countText';
import { readBackupFile } from '../readPickedFile';
import { restoreBackup } from '../transferOperations';
import useBlockingOperation from '../useBlockingOperation';

const formatSolveCount = (snapshot) => formatCount(countAllSolves(snapshot), 'solve');

const RestoreButton = () => {
  const logbook = useLogbook();
  const services = useServices();
  const { showDialog } = useDialog();
  const { showToast } = useToastActions();
  const { runOperation, pickAndRead } = useBlockingOperation();

  const replaceData = (backupSnapshot) =>
    runOperation({
      label: `Restoring ${formatSolveCount(backupSnapshot)}…`,
      failureTitle: 'Could not restore the backup',
      operation: () => restoreBackup(logbook, services, backupSnapshot),
      onSuccess: () => showToast({ message: `Restored ${formatSolveCount(backupSnapshot)}` }),
    });

  const confirmReplacement = (backupSnapshot) =>
    showDialog(
      <ConfirmDialog
        title="Replace all current data?"
        message={`You have ${formatSolveCount(logbook.snapshot.getValue())} now. The backup has ${formatSolveCount(backupSnapshot)}, and its own sessions and settings.`}
        confirmLabel="Replace"
        onConfirm={() => replaceData(backupSnapshot)}
      />,
    );

  const pickBackup = () =>
    pickAndRead({
      failureTitle: 'This file is not a valid backup',
      readFile: readBackupFile,
      onSuccess: confirmReplacement,
    });

  return (
    <Button
      label="Restore from backup"
      icon="backup-restore"
      onPress={pickBackup}
      testID="restore"
    />
  );
};

export default RestoreButton;
