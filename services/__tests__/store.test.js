import { patchSolve } from '../../logbook/solveEdits';
import { NewerStoreError } from '../../logbook/storeErrors';
import { buildSessionSnapshot, buildSnapshot, listAllSolves } from '../../test/snapshots';
import { createFault, createMemoryFileSystem } from '../../test/standIns/memoryFileSystem';
import { PREVIOUS_FILE, STORE_FILE, TEMPORARY_FILE, createStore } from '../store';

const [OLDEST, OLD, NEW] = [[1000], [1000, 2000], [1000, 2000, 3000]].map((results) =>
  buildSessionSnapshot(results),
);
const DAMAGED_TEXT = '{"schemaVersion":1,"sess';

const openStore = (files, beforeStep) => createStore(createMemoryFileSystem(files, beforeStep));

const saveAll = async (...snapshots) => {
  const files = new Map();
  for (const snapshot of snapshots) {
    await openStore(files).save(snapshot);
  }
  return files;
};

/** Returns the files that `operation(store)` leaves behind when it fails at each of its steps. */
const listFaultOutcomes = async (initialFiles, operation, failureCount) => {
  const outcomes = [];
  for (let successCount = 0; ; successCount += 1) {
    const files = new Map(initialFiles);
    const [{ status }] = await Promise.allSettled([
      operation(openStore(files, createFault(successCount, failureCount))),
    ]);
    if (status === 'fulfilled') {
      return outcomes;
    }
    outcomes.push(files);
  }
};

const loadSnapshot = async (files) => (await openStore(new Map(files)).load()).snapshot;

describe('the store', () => {
  it('loads nothing on a fresh install', async () => {
    expect(await openStore(new Map()).load()).toEqual({ snapshot: null, damagedFileName: null });
  });

  it('loads what was saved, across several blocks and write batches', async () => {
    const results = Array.from({ length: 9000 }, (_, index) => index);
    const snapshot = buildSnapshot([{ results }, {}, { puzzleId: 'skewb', results: [1] }]);
    expect(await loadSnapshot(await saveAll(snapshot))).toEqual(snapshot);
  });

  it('writes only ASCII, so that a truncated file is still readable text', async () => {
    const files = await saveAll(
      buildSnapshot([{ name: '三阶 🧊', results: [{ timeMs: 1, note: 'é' }] }]),
    );
    expect(files.get(STORE_FILE)).toMatch(/^[ -~]+$/);
  });

  it('does not serialise an unchanged block again', async () => {
    const snapshot = buildSessionSnapshot(Array(2000).fill(1000));
    const solves = listAllSolves(snapshot);
    const readNote = jest.fn(() => '');
    Object.defineProperty(solves[0], 'note', { get: readNote });
    await saveAll(snapshot, patchSolve(snapshot, solves.at(-1), { dnf: true }));
    expect(readNote).toHaveBeenCalledTimes(1);
  });

  it('leaves no document after clear', async () => {
    const files = await saveAll(OLD, NEW);
    await openStore(files).clear();
    expect([...files.keys()]).toEqual([]);
  });
});

describe.each([
  ['the first write', [], null],
  ['the second write', [OLD], OLD],
  ['a later write', [OLDEST, OLD], OLD],
])('a fault in %s', (_, savedSnapshots, oldSnapshot) => {
  const listWriteOutcomes = async (failureCount) =>
    listFaultOutcomes(await saveAll(...savedSnapshots), (store) => store.save(NEW), failureCount);

  it('leaves the old or the new data after a crash at any step', async () => {
    const outcomes = await listWriteOutcomes();
    expect(outcomes.length).toBeGreaterThanOrEqual(5);
    for (const files of outcomes) {
      expect([oldSnapshot, NEW]).toContainEqual(await loadSnapshot(files));
    }
  });

  it('gives the same data after a further crash at any step of the recovery', async () => {
    expect.hasAssertions();
    for (const files of await listWriteOutcomes()) {
      for (const recoveryFiles of await listFaultOutcomes(files, (store) => store.load())) {
        expect(await loadSnapshot(recoveryFiles)).toEqual(await loadSnapshot(files));
      }
    }
  });

  it('leaves the old data when the write reports a failure', async () => {
    for (const files of await listWriteOutcomes(1)) {
      expect(await loadSnapshot(files)).toEqual(oldSnapshot);
    }
  });

  it('leaves the old or the new data when the retry of a failed write crashes', async () => {
    for (const files of await listWriteOutcomes(1)) {
      for (const retryFiles of await listFaultOutcomes(files, (store) => store.save(NEW))) {
        expect([oldSnapshot, NEW]).toContainEqual(await loadSnapshot(retryFiles));
      }
    }
  });
});

describe('a damaged store file', () => {
  const createDamagedFiles = async (text = DAMAGED_TEXT) =>
    (await saveAll(OLD, NEW)).set(STORE_FILE, text);

  it.each([DAMAGED_TEXT, '', 'null', '{"schemaVersion":1}'])(
    '%j is renamed aside intact',
    async (text) => {
      const files = await createDamagedFiles(text);
      const { damagedFileName } = await openStore(files).load();
      await openStore(files).save(NEW);
      expect(files.get(damagedFileName)).toBe(text);
    },
  );

  it('is recognised by a malformed solve', async () => {
    const text = (await saveAll(NEW)).get(STORE_FILE).replace(',3000,', ',"3000",');
    expect(await loadSnapshot(await createDamagedFiles(text))).toEqual(OLD);
  });

  it('is replaced by a whole temporary file in preference to the previous document', async () => {
    const files = (await createDamagedFiles()).set(
      TEMPORARY_FILE,
      (await saveAll(NEW)).get(STORE_FILE),
    );
    expect(await loadSnapshot(files)).toEqual(NEW);
  });

  it('does not overwrite another damaged file', async () => {
    const files = (await createDamagedFiles('first')).set(PREVIOUS_FILE, 'second');
    await openStore(files).load();
    expect([...files.values()].sort()).toEqual(['first', 'second']);
  });

  it('survives, with the previous document, a crash at any step of the recovery', async () => {
    for (const files of await listFaultOutcomes(await createDamagedFiles(), (store) =>
      store.load(),
    )) {
      expect((await openStore(files).load()).snapshot).toEqual(OLD);
      expect([...files.values()]).toContain(DAMAGED_TEXT);
    }
  });
});

describe('a store file that must not be replaced', () => {
  it('stops the load without a write when it is from a newer version', async () => {
    const files = (await saveAll(OLD, NEW)).set(STORE_FILE, '{"schemaVersion":2}');
    await expect(openStore(files, createFault(0)).load()).rejects.toThrow(NewerStoreError);
  });

  it('stops the load without a write when reading it fails', async () => {
    const fileSystem = createMemoryFileSystem(await saveAll(OLD, NEW), createFault(0));
    const readText = () => Promise.reject(new Error('Simulated read failure'));
    await expect(createStore({ ...fileSystem, readText }).load()).rejects.toThrow(
      'Simulated read failure',
    );
  });
});
