import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0.0, for which Modalize uses listener APIs that no longer exist.
Platform.constants.reactNativeVersion.minor = Number(reactNativeVersion.split('.')[1]);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-15T12:00:00') });
  jest.spyOn(console, 'error').mockImplementation((...details) => {
    throw new Error(`Unexpected console.error: ${details.join(' ')}`);
  });
});
