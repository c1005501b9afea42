import Card from '../../components/Card';
import SwitchRow from '../../components/SwitchRow';
import { useLogbook, useSetting } from '../../contexts/LogbookContext';
import { MAX_INSPECTION_SEC, MIN_INSPECTION_SEC, changeSettings } from '../../logbook/settings';
import IntegerField from './IntegerField';

const TimerSettingsCard = () => {
  const { applyEdit } = useLogbook();

  return (
    <Card title="Timer" icon="timer-outline">
      <SwitchRow
        label="Inspection"
        description="Count down before each solve"
        value={useSetting('inspectionEnabled')}
        onValueChange={(inspectionEnabled) => applyEdit(changeSettings, { inspectionEnabled })}
        testID="inspection-switch"
      />
      <IntegerField
        label="Inspection length"
        description={`${MIN_INSPECTION_SEC} to ${MAX_INSPECTION_SEC} seconds`}
        min={MIN_INSPECTION_SEC}
        max={MAX_INSPECTION_SEC}
        value={useSetting('inspectionSec')}
        onCommit={(inspectionSec) => applyEdit(changeSettings, { inspectionSec })}
        testID="inspection-length"
      />
      <SwitchRow
        label="Hide the running time"
        description="See the time only when you stop"
        value={useSetting('runningTimeHidden')}
        onValueChange={(runningTimeHidden) => applyEdit(changeSettings, { runningTimeHidden })}
        testID="hide-time-switch"
      />
    </Card>
  );
};

export default TimerSettingsCard;
