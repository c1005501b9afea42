import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';
import { createPicker } from './picker';
import { waitForPaint } from './scheduling';
import { createScrambleStore } from './scrambleStore';
import { createStore } from './store';
import { createUndoStore } from './undoStore';

/** Builds the services that `App` takes from the operations that a platform supplies. */
export const createServices = ({ fileSystem, openAsset, shareFile, canShareText }) => ({
  store: createStore(fileSystem),
  undoStore: createUndoStore(fileSystem),
  scrambleStore: createScrambleStore(fileSystem),
  picker: createPicker(openAsset),
  sharing: {
    shareFile,
    canShareText,
    shareText: (message) => Share.share({ message }),
    copyText: setStringAsync,
  },
  createId: randomUUID,
  random: Math.random,
  waitForPaint,
});
