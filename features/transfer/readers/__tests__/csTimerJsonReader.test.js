import { UNDATED } from '../../../../utils/dateText';
import { pluckField, readExport, readSample, SCRAMBLE_3X3 } from './helpers';

const RECORD = [[0, 12345], SCRAMBLE_3X3, '', 1767261600];

const readSession = (header, records = [RECORD], properties = {}) => {
  const sessionData = JSON.stringify({ 1: header });
  const json = { session1: records, properties: { ...properties, sessionData } };
  return readExport(JSON.stringify(json)).sessions[0];
};

const readRecord = (record) => readSession({ name: 'Main' }, [RECORD, record]).solves[1];

describe('a csTimer solve', () => {
  it('keeps its time, penalty, scramble, comment and date', () => {
    expect(readRecord([[2000, 10000], ' R  U2\nF ', 'one\r\ntwo', 1767261600])).toEqual({
      timeMs: 10000,
      penalty: 'plus2',
      dnf: false,
      scramble: 'R U2 F',
      note: 'one\ntwo',
      createdAt: '2026-01-01T10:00:00.000Z',
    });
  });

  it.each([
    ['keeps the time of a DNF', [-1, 9000], { timeMs: 9000, dnf: true, penalty: 'none' }],
    ['rounds a fractional time', [0, 16341.999999999998], { timeMs: 16342 }],
    ['takes the total of several phases', [0, 16798, 13118, 11123, 1457], { timeMs: 16798 }],
    ['keeps the result of a +4', [4000, 10000], { timeMs: 12000, penalty: 'plus2' }],
    ['accepts numbers written as strings', ['2000', '9000'], { timeMs: 9000, penalty: 'plus2' }],
    ['is undated without a timestamp', [0, 9000], { createdAt: UNDATED }],
  ])('%s', (_, result, expected) => {
    expect(readRecord([result, '', ''])).toMatchObject(expected);
  });

  it('ignores the moves recorded by a smart cube', () => {
    expect(readRecord([...RECORD, ['R@0 U@215', null, 2]])).toEqual(readRecord(RECORD));
  });

  it.each([
    [[[0, 'fast'], '', ''], 'the time “fast” is not a number'],
    [[[0, null], '', ''], 'the time is missing'],
    [[[0, -5], '', ''], 'the time “-5 ms” is negative'],
    [[[0, 2_000_000_001], '', ''], 'the time “2000000001 ms” is too long'],
    [[[-2, 9000], '', ''], 'the penalty “-2” is neither a +2 nor a DNF'],
    [[[0, 9000], ['R', 'U'], ''], 'the scramble “[R,U]” is not text'],
    [[[0, 9000], '', '', -86400], 'the date “1969-12-31T00:00:00.000Z” is not between the years'],
    [[0, 9000], 'the entry “[0,9000]” is not a solve'],
  ])('is reported by session and number when it is %j', (record, problem) => {
    expect(() => readRecord(record)).toThrow(`Solve 2 of “Main”: ${problem}`);
  });
});

describe('csTimer sessions', () => {
  it('come in rank order without the empty ones', () => {
    expect(pluckField(readSample('cstimer-current.txt').sessions, 'name')).toEqual([
      'Session 2',
      '三阶 & <b>é',
      'One hand',
      'Seven by seven, long winter evenings',
      'Pyra',
      'Session 7',
    ]);
  });

  it('keep their solves in array order', () => {
    const { solves } = readSession({}, [RECORD, [[0, 9000], '', '', 1000]]);
    expect(pluckField(solves, 'timeMs')).toEqual([12345, 9000]);
  });

  it('take their names from the settings of 2016', () => {
    const { sessions } = readSample('cstimer-2016.txt');
    expect(pluckField(sessions, 'name')).toEqual(['Main', 'Corners']);
  });

  it.each([
    ['a&nbsp;b', 'a b'],
    ['&amp;lt;', '&lt;'],
    ['R&D &copy', 'R&D &copy'],
  ])('unescape the name %s as %s', (name, expected) => {
    expect(readSession({ name }).name).toBe(expected);
  });

  it('keep their key when renamed and reordered', () => {
    expect(readSession({ name: 'New', rank: 4 }).key).toBe(readSession({ name: 1, rank: 1 }).key);
  });

  it('are 3x3 without a type, whichever type was on screen', () => {
    expect(readSession({ opt: {} }, [RECORD], { scrType: 'skbso' }).puzzleId).toBe('3x3');
  });

  it.each([
    ['666si', 'ordinary', '6x6', null],
    ['2223', 'ordinary', '2x2', null],
    ['333oh', 'otherEvent', '3x3', 'One-handed'],
    ['555bld', 'otherEvent', '5x5', 'Blindfolded'],
    ['mteole', 'otherEvent', '3x3', 'Trainer'],
    ['pyrso', 'otherPuzzle', null, 'Pyraminx'],
    ['223', 'otherPuzzle', null, '223'],
    ['constructor', 'otherPuzzle', null, 'constructor'],
  ])('of type %s are of kind %s', (scrType, kind, puzzleId, eventName) => {
    const expected = { kind, puzzleId, eventName, isPuzzleSuggested: false };
    expect(readSession({ opt: { scrType } })).toMatchObject(expected);
  });

  it('get a suggested puzzle when their type names none', () => {
    const session = readSession({ opt: { scrType: 'input' } }, [[[0, 4000], "R U2 F'", '']]);
    expect(session).toMatchObject({ kind: 'ordinary', puzzleId: '2x2', isPuzzleSuggested: true });
  });

  it('are reported when their solves are damaged', () => {
    expect(() => readSession({ name: 'Main' }, '[[[0,')).toThrow('solves of “Main” are damaged');
  });

  it('are reported when their list is damaged', () => {
    const text = JSON.stringify({ session1: [RECORD], properties: { sessionData: '{"1":' } });
    expect(() => readExport(text)).toThrow('The list of sessions, “{"1":”, is damaged.');
  });
});
