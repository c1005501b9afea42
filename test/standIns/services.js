import { createScrambleStore } from '../../services/scrambleStore';
import { createUndoStore } from '../../services/undoStore';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryStore } from './memoryStore';
import { createPickerStandIn } from './picker';
import { createSeededIds, createSeededRandom } from './seededRandom';
import { createSharingStandIn } from './sharing';

/** Every service that `App` takes, in memory. Other options replace the service of that name. */
export const createStandInServices = ({ snapshot = null, seed = 1, ...overrides } = {}) => {
  const sideFileSystem = createMemoryFileSystem();
  return {
    store: createMemoryStore(snapshot),
    undoStore: createUndoStore(sideFileSystem),
    scrambleStore: createScrambleStore(sideFileSystem),
    picker: createPickerStandIn(),
    sharing: createSharingStandIn(),
    createId: createSeededIds(seed),
    random: createSeededRandom(seed),
    waitForPaint: async () => {},
    ...overrides,
  };
};
