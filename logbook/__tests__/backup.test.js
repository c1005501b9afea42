import fc from 'fast-check';
import {
  buildBackupText,
  buildSessionSnapshot,
  buildSnapshot,
  listAllSolves,
} from '../../test/snapshots';
import { runToCompletion } from '../../utils/tasks';
import { InvalidBackupError, readBackup } from '../backupReader';
import { isBackupWithinLimit } from '../backupWriter';
import { getResultMs } from '../solve';
import { decodeStoreDocument, encodeStoreDocument } from '../storeDocument';

const readText = (text) => runToCompletion(readBackup(text));

const SNAPSHOT = buildSessionSnapshot([{ timeMs: 10_000, penalty: 'plus2' }, 11_000]);

const readModified = (modifyDocument) => {
  const document = JSON.parse(buildBackupText(SNAPSHOT));
  modifyDocument(document);
  return readText(JSON.stringify(document));
};

describe('writing a backup', () => {
  it('gives a plain solve exactly the fields of the specification', () => {
    expect(Object.keys(JSON.parse(buildBackupText(SNAPSHOT)).solves[0]).join(' ')).toBe(
      'id sessionId scramble scrambleLength timeMs penalty dnf inspectionMs createdAt isRetry',
    );
  });

  it('does not count a +2 again after two round trips', () => {
    const restored = readText(buildBackupText(readText(buildBackupText(SNAPSHOT))));
    expect(getResultMs(listAllSolves(restored)[0])).toBe(12_000);
  });

  const resultArbitrary = fc.record({
    timeMs: fc.nat(),
    penalty: fc.constantFrom('none', 'plus2'),
    dnf: fc.boolean(),
    isRetry: fc.boolean(),
    inspectionMs: fc.option(fc.maxSafeNat()),
    scramble: fc.string16bits(),
    note: fc.fullUnicodeString(),
    seriesIndex: fc.maxSafeNat(),
  });
  const snapshotArbitrary = fc
    .array(
      fc.record({
        name: fc.fullUnicodeString({ minLength: 1, maxLength: 30 }),
        excludedFromAllTime: fc.boolean(),
        results: fc.array(resultArbitrary),
      }),
    )
    .map((sessions) => buildSnapshot(sessions, { runningTimeHidden: true }));

  it('round-trips any sessions, solves and settings', () => {
    fc.assert(
      fc.property(snapshotArbitrary, ({ sessions, settings }) => {
        expect(readText(buildBackupText({ sessions, settings }))).toMatchObject({
          sessions,
          settings,
        });
      }),
    );
  });

  it('applies a size limit to the byte', () => {
    fc.assert(
      fc.property(snapshotArbitrary, (snapshot) => {
        const byteCount = Buffer.byteLength(buildBackupText(snapshot));
        expect(runToCompletion(isBackupWithinLimit(snapshot, byteCount))).toBe(true);
        expect(runToCompletion(isBackupWithinLimit(snapshot, byteCount - 1))).toBe(false);
      }),
    );
  });
});

describe('reading a backup', () => {
  it('accepts a byte-order mark, CRLF and pretty-printing', () => {
    const text = JSON.stringify(JSON.parse(buildBackupText(SNAPSHOT)), null, 2).replaceAll(
      '\n',
      '\r\n',
    );
    expect(readText(`\uFEFF${text}\r\n`).sessions).toEqual(SNAPSHOT.sessions);
  });

  it('accepts a file without the optional fields', () => {
    const restored = readModified((document) => {
      delete document.sessions[0].excludedFromAllTime;
      delete document.settings.runningTimeHidden;
    });
    expect(restored).toMatchObject({ sessions: SNAPSHOT.sessions, settings: SNAPSHOT.settings });
  });

  it('orders solves by the instant of a date with an offset', () => {
    const restored = readModified((document) => {
      document.solves[1].createdAt = '2026-01-01T13:00:00+05:00';
    });
    expect(listAllSolves(restored)[0]).toMatchObject({
      timeMs: 11_000,
      createdAt: '2026-01-01T08:00:00.000Z',
    });
  });

  const addSessions = ({ sessions }) =>
    sessions.push(
      ...Array.from({ length: 10 }, (_, index) => ({ ...sessions[0], id: `extra-${index}` })),
    );

  it.each([
    [
      'an unknown puzzle',
      ({ sessions }) => Object.assign(sessions[0], { puzzleId: 'clock' }),
      'In session 1, “puzzleId” must be one of',
    ],
    [
      'a solve with no session',
      ({ solves }) => Object.assign(solves[1], { sessionId: 'missing' }),
      'Solve 2 belongs to no session',
    ],
    ['a repeated solve id', ({ solves }) => solves.push(solves[0]), 'Solve 3 has the same id'],
    [
      'a repeated session id',
      ({ sessions }) => sessions.push(sessions[0]),
      'Two sessions have the same id',
    ],
    [
      'a negative time',
      ({ solves }) => Object.assign(solves[0], { timeMs: -1 }),
      'In solve 1, “timeMs” must not be negative',
    ],
    ['a missing field', ({ solves }) => delete solves[0].dnf, 'In solve 1, “dnf” is missing'],
    [
      'an impossible date',
      ({ solves }) => Object.assign(solves[0], { createdAt: '2026-13-45' }),
      'must be an ISO date',
    ],
    ['too many sessions', addSessions, 'It has 11 sessions for 3x3x3, and the limit is 10'],
    [
      'a newer version',
      (document) => Object.assign(document, { schemaVersion: 2 }),
      'newer version',
    ],
  ])('rejects %s and names the cause', (_, modifyDocument, expectedCause) => {
    expect(() => readModified(modifyDocument)).toThrow(expectedCause);
  });

  const expectRejectedOrStorable = (readSnapshot) => {
    let snapshot;
    try {
      snapshot = readSnapshot();
    } catch (error) {
      if (error instanceof InvalidBackupError) {
        return;
      }
      throw error;
    }
    const text = [...encodeStoreDocument(snapshot)].join('');
    expect(buildBackupText(decodeStoreDocument(JSON.parse(text)))).toBe(buildBackupText(snapshot));
  };

  it('rejects any text mutation, or returns data that the store can reopen', () => {
    const text = buildBackupText(SNAPSHOT);
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(4),
        fc.string({ maxLength: 2 }),
        (index, deleteCount, inserted) => {
          expectRejectedOrStorable(() =>
            readText(text.slice(0, index) + inserted + text.slice(index + deleteCount)),
          );
        },
      ),
      { numRuns: 3000 },
    );
  });

  it('rejects any replaced value, or returns data that the store can reopen', () => {
    const listContainers = (value) =>
      value instanceof Object ? [value, ...Object.values(value).flatMap(listContainers)] : [];
    fc.assert(
      fc.property(fc.nat(), fc.jsonValue({ maxDepth: 2 }), (index, value) => {
        expectRejectedOrStorable(() =>
          readModified((document) => {
            const members = listContainers(document).flatMap((owner) =>
              Object.keys(owner).map((name) => [owner, name]),
            );
            const [container, key] = members[index % members.length];
            container[key] = value;
          }),
        );
      }),
      { numRuns: 3000 },
    );
  });
});
