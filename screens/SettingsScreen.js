import Page from '../components/Page';
import BackgroundCard from '../features/settings/BackgroundCard';
import ScrambleLengthsCard from '../features/settings/ScrambleLengthsCard';
import TimerSettingsCard from '../features/settings/TimerSettingsCard';
import BackupCard from '../features/transfer/backup/BackupCard';
import LastTransferCard from '../features/transfer/LastTransferCard';
import OtherTimersCard from '../features/transfer/OtherTimersCard';

const SettingsScreen = () => (
  <Page title="Settings">
    <TimerSettingsCard />
    <BackgroundCard />
    <ScrambleLengthsCard />
    <BackupCard />
    <LastTransferCard />
    <OtherTimersCard />
  </Page>
);

export default SettingsScreen;
