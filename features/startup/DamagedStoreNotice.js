import { useEffect } from 'react';
import AppText from '../../components/AppText';
import Dialog from '../../components/modals/Dialog';
import DialogButtons from '../../components/modals/DialogButtons';
import { useDialog } from '../../components/modals/DialogProvider';
import { useSnapshot } from '../../contexts/LogbookContext';
import { useServices } from '../../contexts/ServicesContext';
import { countAllSolves } from '../../logbook/snapshot';
import { formatCount } from '../../utils/countText';
import RestoreButton from '../transfer/backup/RestoreButton';
import ShareFileButton from '../transfer/ShareFileButton';

const DamagedStoreDialog = ({ fileName }) => {
  const { store } = useServices();
  const { closeDialog } = useDialog();
  const solveCount = useSnapshot(countAllSolves);
  const outcomeText =
    solveCount > 0
      ? `Quarterturn opened its last good copy, with ${formatCount(solveCount, 'solve')}. Your latest change may be missing.`
      : 'No solves could be recovered from it.';

  const createFile = async () => ({
    name: fileName,
    mimeType: 'application/json',
    chunks: [await store.readDamagedFile(fileName)],
  });

  return (
    <Dialog
      title="Your data file was damaged"
      onDismiss={closeDialog}
      footer={<DialogButtons confirmLabel="Continue" onConfirm={closeDialog} />}
    >
      <AppText>{`${outcomeText} The damaged file has been kept.`}</AppText>
      <ShareFileButton
        label="Share the damaged file"
        icon="tray-arrow-up"
        createFile={createFile}
        testID="share-damaged"
      />
      <RestoreButton />
    </Dialog>
  );
};

/** Says once, at launch, that the store set a corrupt file aside. */
const DamagedStoreNotice = ({ fileName }) => {
  const { showDialog } = useDialog();

  useEffect(() => {
    showDialog(<DamagedStoreDialog fileName={fileName} />);
  }, [showDialog, fileName]);

  return null;
};

export default DamagedStoreNotice;
