import { createLogbookController } from '../../contexts/logbookController';
import { createIdentity } from '../../logbook/identity';
import { ensureActiveSession } from '../../logbook/sessionEdits';
import { EMPTY_SNAPSHOT } from '../../logbook/snapshot';
import { createScrambleController } from '../scramble/scrambleController';
import { createScrambleReserve } from '../scramble/scrambleReserve';

/** Loads the store and builds the app's controllers. Rejects if the store cannot be opened. */
export const loadAppState = async ({ store, scrambleStore, createId, random, waitForPaint }) => {
  const { snapshot, damagedFileName } = await store.load();
  const reserve = createScrambleReserve({ store: scrambleStore, random });
  await reserve.open({ isFirstLaunch: snapshot === null });
  const initialSnapshot = ensureActiveSession(snapshot ?? EMPTY_SNAPSHOT, createIdentity(createId));
  const logbook = createLogbookController({ initialSnapshot, store, waitForPaint });
  const scrambles = createScrambleController({ snapshot: logbook.snapshot, reserve });
  return { logbook, scrambles, reserve, damagedFileName };
};
