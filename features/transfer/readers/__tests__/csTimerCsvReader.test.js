import { UNDATED } from '../../../../utils/dateText';
import { buildCsTimerCsv, pluckField, readAllSolves, readExport } from './helpers';

const buildRow = ({ time = '9.00', note = '', scramble = 'R U', date = 'N/A' }) =>
  `1;${time};${note};${scramble};${date};9.00`;

const buildFile = (...rows) => buildCsTimerCsv(...rows.map(buildRow));
const readRows = (...rows) => readAllSolves(buildFile(...rows));

describe('a time in csTimer’s CSV', () => {
  it.each([
    ['12.34', 12340],
    ['4.015', 4015],
    ['75.5', 75500],
    ['12', 12000],
    ['1:02.50', 62500],
    ['1:02:03.45', 3723450],
    ['00:01:02,500', 62500],
  ])('written as %s is %i ms', (time, timeMs) => {
    expect(readRows({ time })).toMatchObject([{ timeMs, penalty: 'none', dnf: false }]);
  });

  it('has its +2 subtracted', () => {
    expect(readRows({ time: '1:01.34+' })).toMatchObject([{ timeMs: 59340, penalty: 'plus2' }]);
  });

  it('is kept for a DNF', () => {
    expect(readRows({ time: 'DNF(12.34)' })).toMatchObject([{ timeMs: 12340, dnf: true }]);
  });

  it('is the total, not the first phase', () => {
    const text = 'No.;Time;Comment;Scramble;Date;P.1;P.2\n1;9.00;;R U;N/A;2.00;7.00';
    expect(readAllSolves(text)).toMatchObject([{ timeMs: 9000 }]);
  });

  it.each([
    ['01:02.6', 'has lost digits'],
    ['0:01:03', 'has lost digits'],
    ['11824', 'has lost its decimal point'],
    ['0.000723', 'was turned into a fraction of a day'],
    ['12. Mai', 'is not a solve time'],
  ])('that a spreadsheet rewrote as %s is reported', (time, cause) => {
    expect(() => readRows({}, { time })).toThrow(`Line 3: the time “${time}” ${cause}`);
  });
});

describe('a date in csTimer’s CSV', () => {
  const createdAt = new Date(2026, 1, 3, 18, 30, 5).toISOString();

  it.each(['2026-02-03 18:30:05', '2026/2/3 6:30:05 PM', '03.02.26 18:30:05'])(
    'written as %s is local time',
    (date) => {
      expect(readRows({ date })).toMatchObject([{ createdAt }]);
    },
  );

  it('is undated when it is N/A', () => {
    expect(readRows({ date: 'N/A' })).toMatchObject([{ createdAt: UNDATED }]);
  });

  it.each([
    ['3/2/2026 18:30:05', '13/2/2026 9:00:00'],
    ['2/3/2026 18:30:05', '2/13/2026 9:00:00'],
  ])('written as %s takes its field order from %s', (date, laterDate) => {
    expect(readRows({ date }, { date: laterDate })[0].createdAt).toBe(createdAt);
  });

  it.each([
    ['2/3/2026 18:30', 'could have either the day or the month first'],
    ['2026-02-30 18:30:05', 'is not on the calendar'],
    ['46023.41', 'is not written like'],
  ])('written as %s is reported', (date, cause) => {
    expect(() => readRows({ date })).toThrow(`Line 2: the date “${date}” ${cause}`);
  });

  it('raises a notice when it has lost its seconds', () => {
    const { notices } = readExport(buildFile({ date: '1/31/2026 18:30' }));
    expect(notices).toEqual([expect.stringContaining('no seconds')]);
  });
});

describe('csTimer’s CSV', () => {
  it.each(['a 5" drop', '"easy" case', '"wow"', '"unclosed', '"'])(
    'keeps the quotes of the unquoted comment %s',
    (note) => {
      expect(pluckField(readRows({ note }, { note: '6"' }), 'note')).toEqual([note, '6"']);
    },
  );

  it('unquotes a comment that holds a semicolon and a newline', () => {
    expect(readRows({ note: '"a; ""b""\r\nc"' })).toMatchObject([{ note: 'a; "b"\nc' }]);
  });

  it('counts titles, blank lines and multi-line fields in a line number', () => {
    const text = `sep=;\n\n${buildFile({ scramble: '"R\nU"' }, { time: 'x' })}`;
    expect(() => readExport(text)).toThrow('Line 6: the time “x”');
  });

  it('reads multi-line rows throughout a long file', () => {
    const notes = Array.from({ length: 6000 }, (_, index) => `solve\n${index}`);
    const solves = readRows(...notes.map((note) => ({ note: `"${note}"` })));
    expect(pluckField(solves, 'note')).toEqual(notes);
  });

  it('reads a comment of 200,000 characters', () => {
    const note = 'x'.repeat(200_000);
    expect(pluckField(readRows({}, { note }, {}), 'note')).toEqual(['', note, '']);
  });

  it.each([
    ['1;9.00;"a;b;R U;N/A;9.00', /Line 2: .* quotation mark that is never closed/],
    ['1;9.00;a;b;R U;N/A;9.00', /Line 2: .* more columns than the header/],
    ['1;9.0', /Line 2: the date is missing/],
  ])('reports the damaged row %s', (row, message) => {
    expect(() => readExport(buildCsTimerCsv(row, buildRow({})))).toThrow(message);
  });

  it('rejoins an unquoted Square-1 scramble in the comma-separated form', () => {
    const text = 'No.,Time,Comment,Scramble\n1,20.00,,(1,0)/ (-3,2)/';
    expect(readAllSolves(text)).toMatchObject([{ scramble: '(1,0)/ (-3,2)/' }]);
  });
});

describe('the session key of csTimer’s CSV', () => {
  const readKey = (...rows) => readExport(buildFile(...rows)).sessions[0].key;

  it('is the same in a later export', () => {
    expect(readKey({}, { scramble: 'F R' })).toBe(readKey({}));
  });

  it('differs for another session', () => {
    expect(readKey({ scramble: 'F R' })).not.toBe(readKey({}));
  });
});
