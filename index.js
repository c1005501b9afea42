import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import App from './App';
import { createBrowserPlatform } from './services/browser/browserPlatform';
import { createServices } from './services/createServices';
import { createPhonePlatform } from './services/phone/phonePlatform';

preventAutoHideAsync();

const platform = Platform.OS === 'web' ? createBrowserPlatform() : createPhonePlatform();
const services = createServices(platform);

registerRootComponent(() => <App services={services} />);
