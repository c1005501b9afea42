import { useDialog } from '../../../components/modals/DialogProvider';
import MessageDialog from '../../../components/modals/MessageDialog';
import { useLogbook } from '../../../contexts/LogbookContext';
import { recordBackup } from '../../../logbook/backupStatus';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, encodeBackup } from '../../../logbook/backupWriter';
import { sumBy } from '../../../utils/arrays';
import { formatFileDate, getCurrentIsoDate } from '../../../utils/dateText';
import { mapInSteps, runInForeground } from '../../../utils/tasks';
import ShareFileButton from '../ShareFileButton';

const OVERSIZE_MESSAGE = `It holds all your solves, but Restore accepts at most ${MAX_FILE_MEGABYTES} MB. Export and delete some old sessions, then back up again.`;

const BackupButton = () => {
  const { snapshot, applyEdit } = useLogbook();
  const { showDialog } = useDialog();

  const createFile = async () => {
    const exportedAt = getCurrentIsoDate();
    const chunks = await runInForeground(mapInSteps(encodeBackup(snapshot.getValue(), exportedAt)));
    const name = `quarterturn-backup-${formatFileDate(exportedAt)}.json`;
    return { name, mimeType: 'application/json', chunks, exportedAt };
  };

  const handleShared = ({ chunks, exportedAt }) => {
    applyEdit(recordBackup, exportedAt);
    if (sumBy(chunks, (chunk) => chunk.length) > MAX_FILE_BYTES) {
      showDialog(
        <MessageDialog title="This backup is too large to restore" message={OVERSIZE_MESSAGE} />,
      );
    }
  };

  return (
    <ShareFileButton
      label="Back up database"
      icon="tray-arrow-up"
      isPrimary
      createFile={createFile}
      onShared={handleShared}
      testID="back-up"
    />
  );
};

export default BackupButton;
