import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import { useSnapshot } from '../../../contexts/LogbookContext';
import { countAllSolves } from '../../../logbook/snapshot';
import { formatCount } from '../../../utils/countText';
import { formatDateTime } from '../../../utils/dateText';
import BackupButton from './BackupButton';
import RestoreButton from './RestoreButton';

const describeBackupStatus = (snapshot) => {
  const { lastBackup } = snapshot;
  return lastBackup
    ? `Last backup: ${formatDateTime(lastBackup.createdAt)}.\n${formatCount(lastBackup.addedSolveCount, 'solve')} since.`
    : `No backup yet. ${formatCount(countAllSolves(snapshot), 'solve')} on this device only.`;
};

const BackupCard = () => (
  <Card title="Backup" icon="database-outline">
    <AppText tone="mutedInk" testID="backup-status">
      {useSnapshot(describeBackupStatus)}
    </AppText>
    <ButtonRow>
      <BackupButton />
      <RestoreButton />
    </ButtonRow>
  </Card>
);

export default BackupCard;
