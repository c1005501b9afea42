import { pluckField, readAllSolves, readExport } from './helpers';

const HEADER = 'Puzzle,Category,Time(millis),Date(millis),Scramble,Penalty,Comment';
const DEFAULT_FIELDS = {
  puzzle: '333',
  category: 'Normal',
  time: 12000,
  date: 1767261600123,
  scramble: 'R U',
  penalty: 0,
  note: '',
};

const joinQuoted = (fields) => `"${fields.join('";"')}"`;
const buildRow = (fields) => joinQuoted(Object.values({ ...DEFAULT_FIELDS, ...fields }));
const buildBackup = (...rows) => [HEADER, ...rows.map(buildRow), ''].join('\n');

describe('Twisty Timer’s backup', () => {
  it.each([
    ['subtracts the +2 from the time', { penalty: 1 }, { timeMs: 10000, penalty: 'plus2' }],
    ['never gives a negative time', { penalty: 1, time: 1500 }, { timeMs: 0, penalty: 'plus2' }],
    ['keeps a DNF without a time', { penalty: 2, time: 0 }, { timeMs: 0, dnf: true }],
    ['keeps the milliseconds of a date', {}, { createdAt: '2026-01-01T10:00:00.123Z' }],
    ['joins a multi-line scramble', { scramble: 'R++ U\nD-- U' }, { scramble: 'R++ U D-- U' }],
  ])('%s', (_, fields, expected) => {
    expect(readAllSolves(buildBackup(fields))).toMatchObject([expected]);
  });

  it.each(['"quoted"', 'a""b', 'a";"1";"b', 'first"\n\n"second', 'ends in a newline\n'])(
    'keeps the unescaped comment %j',
    (note) => {
      expect(pluckField(readAllSolves(buildBackup({ note }, {})), 'note')).toEqual([note, '']);
    },
  );

  it('groups interleaved rows by puzzle and category', () => {
    const text = buildBackup({}, { puzzle: '222' }, { category: '__proto__' }, {});
    expect(readExport(text).sessions).toMatchObject([
      { puzzleId: '3x3', name: 'Normal', solves: [{}, {}] },
      { puzzleId: '2x2', name: 'Normal', solves: [{}] },
      { puzzleId: '3x3', name: '__proto__', solves: [{}] },
    ]);
  });

  it.each(['OH', '5x5', 'The "good" ones'])('treats the category %s as ordinary', (category) => {
    const { sessions } = readExport(buildBackup({ category }));
    expect(sessions).toMatchObject([{ name: category, kind: 'ordinary', puzzleId: '3x3' }]);
  });

  it('skips the placeholder row of a category', () => {
    expect(readAllSolves(buildBackup({ penalty: 10, time: 1, date: 0 }, {}))).toHaveLength(1);
  });

  it('accepts the header and events of Cubic Timer', () => {
    const rows = [{ puzzle: '333oh' }, { puzzle: '333mbld', time: 97003540100 }].map(buildRow);
    const { sessions } = readExport([joinQuoted(HEADER.split(',')), ...rows].join('\n'));
    expect(pluckField(sessions, 'kind')).toEqual(['otherEvent', 'otherPuzzle']);
  });

  it.each([
    [buildRow({ time: 'fast' }), /Line 3: .* does not start with a puzzle, category, time/],
    [buildRow({ penalty: 7 }), /Line 3: the penalty “7”/],
    ['"333";"Normal";"9000";"1767261600000";"R U', /Line 3: .* does not end with a penalty/],
    ['333;Normal;9000', /Line 2: the text “333;Normal;9000” after this row/],
  ])('reports the damaged row %s', (row, message) => {
    expect(() => readExport(buildBackup({}) + row)).toThrow(message);
  });

  it.each(['1767261600123.0', '1,767,261,600,123', '1.767261600123E+12'])(
    'reads a date that a spreadsheet formatted as %s',
    (date) => {
      const solves = readAllSolves(`${HEADER}\n333;Normal;9000;${date};R U;0;`);
      expect(solves).toMatchObject([{ createdAt: '2026-01-01T10:00:00.123Z' }]);
    },
  );

  it('reports a date that a spreadsheet rounded', () => {
    expect(() => readExport(`${HEADER}\n333;Normal;9000;1,76726E+12;R U;0;`)).toThrow(
      'Line 2: the date “1,76726E+12” has lost digits',
    );
  });
});

describe('Twisty Timer’s external file', () => {
  const buildExternal = (time, ...extraFields) =>
    joinQuoted([time, "R U2 F'", '2017-06-19T00:52:50.614-07:00', ...extraFields]);

  it.each([
    ['1:12.77', 72770],
    ['1h 2:03.45', 3723450],
    ['--', 0],
  ])('reads the time %s as %i ms', (time, timeMs) => {
    expect(readAllSolves(buildExternal(time))).toMatchObject([{ timeMs, dnf: false }]);
  });

  it('applies the offset of a date', () => {
    expect(readAllSolves(buildExternal('9.00'))[0].createdAt).toBe('2017-06-19T07:52:50.614Z');
  });

  it('is recognised when its first solve has no scramble', () => {
    expect(readAllSolves('"9.00";"";"2017-06-19T00:52:50.614Z"')).toHaveLength(1);
  });

  it('reports a fourth field other than DNF', () => {
    expect(() => readExport(buildExternal('9.00', '+2'))).toThrow('Line 1: the penalty “+2”');
  });

  it('takes the puzzle and category from the file name', () => {
    const { sessions } = readExport(
      buildExternal('9.00'),
      'Solves_444_Big_Yau_2020-08-01_21-39.txt',
    );
    expect(sessions).toMatchObject([
      { puzzleId: '4x4', name: 'Big_Yau', isPuzzleSuggested: false },
    ]);
  });

  it('gets a suggested puzzle once it is renamed', () => {
    const { sessions } = readExport(buildExternal('9.00'));
    expect(sessions).toMatchObject([{ puzzleId: '2x2', isPuzzleSuggested: true }]);
  });

  it('comes with a notice about its lost +2s', () => {
    expect(readExport(buildExternal('9.00')).notices).toEqual([expect.stringContaining('+2')]);
  });
});
