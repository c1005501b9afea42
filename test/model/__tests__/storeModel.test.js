import { createLogbookController } from '../../../contexts/logbookController';
import { createStore } from '../../../services/store';
import { createUndoStore } from '../../../services/undoStore';
import { buildSnapshot, listAllSolves } from '../../snapshots';
import { createFault, createMemoryFileSystem } from '../../standIns/memoryFileSystem';
import { createSeededRandom } from '../../standIns/seededRandom';
import { createStandInServices } from '../../standIns/services';
import { MODEL_ACTIONS } from '../actions';

const ACTION_COUNT = 600;
/** A restore takes the most file steps: its undo file, the document, and the clean-up. */
const MAX_FAULT_STEP = 11;

const normalizeState = ({ sessionIds, solves, transferId }) => ({
  transferId,
  sessionIds: [...sessionIds].sort(),
  solves: solves.map(({ timeMs, sessionId, dnf }) => `${timeMs} ${sessionId} ${dnf}`).sort(),
});

const normalizeSnapshot = (snapshot) =>
  normalizeState({
    sessionIds: snapshot.sessions.map(({ id }) => id),
    solves: listAllSolves(snapshot),
    transferId: snapshot.lastTransfer?.id,
  });

const loadFiles = (files) => createStore(createMemoryFileSystem(files)).load();

/** A device whose file steps can fail, and which records the files before each step. */
const createDevice = (seed) => {
  const files = new Map();
  const device = { files, crashImages: [], injectFault: () => {} };
  const fileSystem = createMemoryFileSystem(files, () => {
    device.crashImages.push(new Map(files));
    device.injectFault();
  });
  device.services = createStandInServices({
    seed,
    store: createStore(fileSystem),
    undoStore: createUndoStore(fileSystem),
  });
  return device;
};

const launchApp = async ({ services }) => {
  const { snapshot, damagedFileName } = await services.store.load();
  expect(damagedFileName).toBeNull();
  return createLogbookController({ ...services, initialSnapshot: snapshot });
};

/** Runs `action`, waits for its writes, and returns the next reference. A refusal changes nothing. */
const performAction = async (action, context) => {
  let { reference } = context;
  try {
    reference = await action(context);
  } catch (error) {
    if (!error.message.startsWith('Simulated fault')) {
      throw error;
    }
  }
  await context.logbook.savePendingChanges();
  return reference;
};

describe('the store under random actions, failed writes, a full disk, crashes and relaunches', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('matches the reference with seed %i', async (seed) => {
    const random = createSeededRandom(seed);
    const drawInteger = (limit) => Math.floor(random() * limit);
    const pickItem = (items) => items[drawInteger(items.length)];
    const device = createDevice(seed);
    const { services } = device;
    await services.store.save(buildSnapshot([{}]));
    let lastTimeMs = 1000;
    const createTimeMs = () => (lastTimeMs += 10);
    const backups = [];
    let logbook = await launchApp(device);
    let reference = { sessionIds: ['session-0'], solves: [] };
    // The last state whose save finished, and every later one that was shown.
    let permittedOnDisk = [reference];

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      // No fault, one failed step, or a full disk, which fails every write of the action.
      const faults = [
        createFault(0, 0),
        createFault(0, 0),
        createFault(drawInteger(MAX_FAULT_STEP), 1),
        createFault(drawInteger(3)),
      ];
      Object.assign(device, { injectFault: pickItem(faults), crashImages: [] });
      const previousReference = reference;
      reference = await performAction(pickItem(MODEL_ACTIONS), {
        logbook,
        services,
        reference,
        pickItem,
        createTimeMs,
        backups,
      });
      expect(normalizeSnapshot(logbook.snapshot.getValue())).toEqual(normalizeState(reference));

      permittedOnDisk.push(reference);
      const crashImage =
        reference !== previousReference && random() < 0.1
          ? pickItem(device.crashImages)
          : undefined;
      if (!crashImage && !logbook.hasSaveFailed.getValue()) {
        permittedOnDisk = [reference];
      }
      const { snapshot } = await loadFiles(new Map(crashImage ?? device.files));
      expect(permittedOnDisk.map(normalizeState)).toContainEqual(normalizeSnapshot(snapshot));

      if (crashImage || random() < 0.05) {
        const survivingFiles = new Map(crashImage ?? device.files);
        device.files.clear();
        survivingFiles.forEach((text, name) => device.files.set(name, text));
        device.injectFault = () => {};
        logbook = await launchApp(device);
        const loadedState = JSON.stringify(normalizeSnapshot(snapshot));
        reference = permittedOnDisk.find(
          (state) => JSON.stringify(normalizeState(state)) === loadedState,
        );
        permittedOnDisk = [reference];
      }
    }
  });
});
