import fc from 'fast-check';
import Papa from 'papaparse';

import { UNDATED } from '../../../../utils/dateText';
import { runToCompletion } from '../../../../utils/tasks';
import { readAllSolves, readExport } from '../../readers/__tests__/helpers';
import { detectTimerName } from '../../readers/detectFormat';
import { writeSpreadsheetCsv } from '../spreadsheetWriter';
import { buildSession, PROPERTY_OPTIONS, sessionsArbitrary } from './helpers';

const writeText = (...sessions) => runToCompletion(writeSpreadsheetCsv(sessions)).join('');
const writeRow = (fields) =>
  Papa.parse(writeText(buildSession(fields)), { delimiter: ',', header: true }).data[0];

describe('writeSpreadsheetCsv', () => {
  it('starts with a byte-order mark, so that Excel decodes it as UTF-8', () => {
    expect(writeText(buildSession())).toMatch(/^\uFEFFPuzzle,Session,/);
  });

  it('includes a +2 in the result but not in the raw time', () => {
    const expected = { 'Result (s)': '14.345', 'Raw time (ms)': '12345', 'Plus 2': 'yes' };
    expect(writeRow({ penalty: 'plus2' })).toMatchObject(expected);
  });

  it('writes DNF as the result of a DNF', () => {
    expect(writeRow({ dnf: true })).toMatchObject({ 'Result (s)': 'DNF', DNF: 'yes' });
  });

  it('writes the date in local time', () => {
    const createdAt = new Date(2026, 1, 3, 18, 30, 5).toISOString();
    expect(writeRow({ createdAt }).Date).toBe('2026-02-03 18:30:05');
  });

  it('leaves the dates of an undated solve empty', () => {
    expect(writeRow({ createdAt: UNDATED })).toMatchObject({ Date: '', 'Timestamp (UTC)': '' });
  });

  it.each(['=1+1', '+2 again', '-x', '@SUM(A1)', '=A1\n+B1', ' =1', '\t1', '＝1', '007', '3/4'])(
    'marks %j as text in a name, a scramble and a note',
    (text) => {
      const expected = { Session: `'${text}`, Scramble: `'${text}`, Note: `'${text}` };
      expect(writeRow({ name: text, scramble: text, note: text })).toMatchObject(expected);
    },
  );

  it.each(['a;=1+1', 'a\t=1+1'])('quotes %j, which holds another delimiter', (note) => {
    expect(writeText(buildSession({ note }))).toContain(`,"${note}"\r\n`);
  });

  it('leaves other text as it is', () => {
    expect(writeRow({ note: '三阶, "PB" = 9\n2nd' }).Note).toBe('三阶, "PB" = 9\n2nd');
  });
});

describe('the spreadsheet CSV on import', () => {
  it('is attributed to Quarterturn', () => {
    expect(detectTimerName(writeText(buildSession()))).toBe('Quarterturn CSV');
  });

  it('returns every session and solve unchanged', () => {
    const property = fc.property(sessionsArbitrary, (sessions) => {
      expect(readExport(writeText(...sessions)).sessions).toMatchObject(sessions);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns every solve of a session that spans several parts', () => {
    expect(readAllSolves(writeText(buildSession({ solveCount: 1201 })))).toHaveLength(1201);
  });

  it('keeps sessions of the same name apart', () => {
    expect(readExport(writeText(buildSession(), buildSession())).sessions).toHaveLength(2);
  });

  it('reads the same with semicolons and reordered columns', () => {
    const text = writeText(buildSession({ note: '=a;b' }));
    const rows = Papa.parse(text).data.map((row) => row.reverse());
    expect(readExport(Papa.unparse(rows, { delimiter: ';' }))).toEqual(readExport(text));
  });

  it.each([
    ['3x3', '8x8', 'the puzzle “8x8” is not one of'],
    [',12345,', ',12.3,', 'the raw time “12.3” is not a whole number'],
    [',yes,', ',maybe,', 'the DNF mark “maybe” is neither “yes” nor empty'],
  ])('reports %s edited to %s', (cell, editedCell, problem) => {
    const text = writeText(buildSession({ dnf: true })).replace(cell, editedCell);
    expect(() => readExport(text)).toThrow(`Line 2: ${problem}`);
  });
});
