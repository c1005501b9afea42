import { pluckField, readAllSolves, readExport, readSample } from './helpers';

describe('CubeTime’s JSON', () => {
  const readSessions = (...headers) => {
    const json = {};
    const sessionData = {};
    headers.forEach(({ name, scrType = '333' }, index) => {
      json[`session${index + 1}`] = [[[0, 9000], '', '', 1767261600]];
      sessionData[index + 1] = { name: `CubeTime Export - ${name}`, scrType };
    });
    json.properties = { sessionData: JSON.stringify(sessionData) };
    return readExport(JSON.stringify(json)).sessions;
  };

  it('drops the prefix of a session name', () => {
    expect(readSessions({ name: 'Main' })).toMatchObject([{ name: 'Main' }]);
  });

  it('lists solves oldest first', () => {
    const [{ solves }] = readSample('CubeTime Export (csTimer).json').sessions;
    expect(pluckField(solves, 'timeMs')).toEqual([6100, 4800, 5210]);
  });

  it('treats 333bld as another event', () => {
    const sessions = readSessions({ name: 'BLD', scrType: '333bld' });
    expect(sessions).toMatchObject([{ kind: 'otherEvent', puzzleId: '3x3' }]);
  });

  it('keeps the key of a session whose number has changed', () => {
    const [, laterSession] = readSessions({ name: 'New' }, { name: 'Main' });
    expect(laterSession.key).toBe(readSessions({ name: 'Main' })[0].key);
  });

  it('gives different keys to sessions of the same name', () => {
    const [first, second] = readSessions({ name: 'Main' }, { name: 'Main' });
    expect(first.key).not.toBe(second.key);
  });
});

describe('CubeTime’s CSV', () => {
  const TEXT = [
    'Time,Comment,Scramble,Date',
    '11.421927064323425,"slow, tired",R U,2026-03-22 16:19:12 +0000',
    '4.015,"",R F,2026-03-21 08:00:00 +0000',
  ].join('\n');

  it('truncates times to milliseconds', () => {
    expect(pluckField(readAllSolves(TEXT), 'timeMs')).toEqual([4015, 11421]);
  });

  it('lists solves by their UTC dates', () => {
    expect(pluckField(readAllSolves(TEXT), 'createdAt')).toEqual([
      '2026-03-21T08:00:00.000Z',
      '2026-03-22T16:19:12.000Z',
    ]);
  });

  it('takes the session name from the file name', () => {
    expect(readExport(TEXT, 'CubeTime - Pocket.csv').sessions).toMatchObject([{ name: 'Pocket' }]);
  });

  it('comes with a notice about its lost penalties', () => {
    expect(readExport(TEXT).notices).toEqual([expect.stringContaining('no penalties')]);
  });

  it('rejoins an unquoted Square-1 scramble', () => {
    const solves = readAllSolves(`${TEXT}\n20.5,"",(1,0) / (-3,2) /,2026-04-01 08:00:00 +0000`);
    expect(solves[2].scramble).toBe('(1,0) / (-3,2) /');
  });
});
