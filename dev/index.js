import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import { installEscapeAsBack } from '../services/browser/escapeAsBack';
import { createPickerStandIn } from '../test/standIns/picker';
import { createStandInServices } from '../test/standIns/services';
import { createSharingStandIn } from '../test/standIns/sharing';
import { createSampleSnapshot } from './sampleHistory';

if (Platform.OS === 'web') {
  installEscapeAsBack();
}

// Nothing leaves memory: Restore and Import pick the file that was last backed up or exported.
const picker = createPickerStandIn();
const services = createStandInServices({
  snapshot: createSampleSnapshot(new Date()),
  seed: Date.now(),
  picker,
  sharing: createSharingStandIn(picker.setFile),
});

registerRootComponent(() => <App services={services} />);
