import { pluckField, readAllSolves, readExport, readSample } from './helpers';

const RECORD = { raw_time: 9, cube_type: '333', session_id: 'a', started_at: 1767261600123 };
const SESSIONS = [
  { id: 'a', name: 'Evening', order: 1 },
  { id: 'b', name: 'Morning', order: 0 },
];

const buildFile = (...records) =>
  JSON.stringify({
    sessions: SESSIONS,
    solves: records.map((record) => ({ ...RECORD, ...record })),
  });

describe('CubeDesk’s export', () => {
  it.each([
    ['rounds seconds to milliseconds', { raw_time: 4.015 }, { timeMs: 4015 }],
    ['keeps a +2 on a DNF', { dnf: true, plus_two: true }, { dnf: true, penalty: 'plus2' }],
    ['gives 0 ms to a DNF without a time', { raw_time: -1, dnf: true }, { timeMs: 0 }],
    ['derives a missing raw time', { raw_time: null, time: 11, plus_two: true }, { timeMs: 9000 }],
    ['dates a solve by its start', {}, { createdAt: '2026-01-01T10:00:00.123Z' }],
    ['keeps a note', { notes: 'PLL skip' }, { note: 'PLL skip' }],
  ])('%s', (_, record, expected) => {
    expect(readAllSolves(buildFile(record))).toMatchObject([expected]);
  });

  it('splits a session by event', () => {
    expect(readSample('cubedesk_data.txt').sessions).toMatchObject([
      { name: 'Evening', puzzleId: '3x3', kind: 'ordinary' },
      { name: 'Evening', puzzleId: '2x2', kind: 'ordinary' },
      { name: 'Evening', puzzleId: '3x3', kind: 'otherEvent', eventName: 'One-handed' },
    ]);
  });

  it('lists solves oldest first', () => {
    const [{ solves }] = readSample('cubedesk_data.txt').sessions;
    expect(pluckField(solves, 'timeMs')).toEqual([16002, 13250, 15500]);
  });

  it('lists sessions in display order, followed by any that only a solve names', () => {
    const { sessions } = readExport(buildFile({ session_id: 'b' }, {}, { session_id: 'deleted' }));
    expect(pluckField(sessions, 'name')).toEqual(['Morning', 'Evening', 'CubeDesk']);
  });

  it('treats a user-defined event as another puzzle', () => {
    const { sessions } = readExport(buildFile({ cube_type: 'Gear cube' }));
    expect(sessions).toMatchObject([{ kind: 'otherPuzzle', eventName: 'Gear cube' }]);
  });

  it('reports an unreadable solve by its number', () => {
    const text = buildFile({}, { raw_time: 'fast' });
    expect(() => readExport(text)).toThrow('Solve 2: the time “fast” is not a number.');
  });
});

describe('CubeDesk’s legacy export', () => {
  const ROW = [11.5, 9.5, '222', 'R U', 'a', 1767261600000, 1767261609500, 's', false, true, 'pop'];

  const readLegacySessions = (...rows) => {
    const sessionMap = { a: { name: 'Old', order: 0, solves: { 222: rows } } };
    return readExport(JSON.stringify({ timer: { sessionMap } })).sessions;
  };

  it('reads positional rows', () => {
    const solve = { timeMs: 9500, penalty: 'plus2', dnf: false, scramble: 'R U', note: 'pop' };
    expect(readLegacySessions(ROW)).toMatchObject([
      { name: 'Old', puzzleId: '2x2', solves: [solve] },
    ]);
  });

  it('separates trainer solves from ordinary ones', () => {
    const sessions = readLegacySessions(ROW, [...ROW, 'CLL']);
    expect(pluckField(sessions, 'kind').sort()).toEqual(['ordinary', 'otherEvent']);
  });
});
