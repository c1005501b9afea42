import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import { useLogbook, useSnapshot } from '../../contexts/LogbookContext';
import { countAllSolves } from '../../logbook/snapshot';
import { CSTIMER_FORMAT, SPREADSHEET_FORMAT, createExportFile } from './exportFiles';
import { useImportFile } from './import/ImportFileContext';
import { readImportFile } from './readPickedFile';
import ShareFileButton from './ShareFileButton';
import useBlockingOperation from './useBlockingOperation';

const ExportButton = ({ format, ...buttonProps }) => {
  const { snapshot } = useLogbook();
  const isEmpty = useSnapshot(countAllSolves) === 0;

  return (
    <ShareFileButton
      createFile={() => createExportFile(snapshot.getValue(), format)}
      disabled={isEmpty}
      {...buttonProps}
    />
  );
};

const OtherTimersCard = () => {
  const navigation = useNavigation();
  const { snapshot } = useLogbook();
  const { setImportFile } = useImportFile();
  const { pickAndRead } = useBlockingOperation();

  const pickExport = () =>
    pickAndRead({
      failureTitle: 'This file cannot be imported',
      readFile: (file) => readImportFile(file, snapshot.getValue()),
      onSuccess: (importFile) => {
        setImportFile(importFile);
        navigation.navigate('Import');
      },
    });

  return (
    <Card title="Other timers" icon="swap-horizontal">
      <AppText tone="mutedInk">
        Add your history from csTimer, Twisty Timer, CubeDesk or CubeTime. You see a summary first,
        and nothing is replaced.
      </AppText>
      <Button label="Import solves" icon="tray-arrow-down" onPress={pickExport} testID="import" />
      <ButtonRow>
        <ExportButton label="Export for csTimer" format={CSTIMER_FORMAT} testID="export-cstimer" />
        <ExportButton label="Export as CSV" format={SPREADSHEET_FORMAT} testID="export-csv" />
      </ButtonRow>
      <AppText variant="caption" tone="mutedInk">
        In csTimer, choose “Import session(s) from other timers”. Its “Import from file” erases your
        solves there.
      </AppText>
    </Card>
  );
};

export default OtherTimersCard;
