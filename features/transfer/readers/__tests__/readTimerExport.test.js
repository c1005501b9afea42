import { detectTimerName } from '../detectFormat';
import { readTimerExport } from '../readTimerExport';
import { buildCsTimerCsv, loadSampleText, readExport, readSample } from './helpers';

const BACKUP = { schemaVersion: 1, sessions: [], solves: [{ timeMs: 1 }], settings: {} };

const decodeAsUtf8 = (text, encoding) => Buffer.from(text, encoding).toString('utf8');

describe('detectTimerName', () => {
  it.each([
    ['cstimer-2016.txt', 'csTimer'],
    ['cstimer-session.csv', 'csTimer'],
    ['twisty-backup.txt', 'Twisty Timer'],
    ['Solves_333_Normal_2026-01-01_10-30.txt', 'Twisty Timer'],
    ['cubedesk_data.txt', 'CubeDesk'],
    ['CubeTime Export (csTimer).json', 'CubeTime'],
  ])('attributes %s to %s', (fileName, timerName) => {
    expect(detectTimerName(loadSampleText(fileName))).toBe(timerName);
  });

  it.each([
    ['a backup', JSON.stringify(BACKUP)],
    ['a backup without a version', JSON.stringify({ ...BACKUP, schemaVersion: undefined })],
    ['truncated JSON', '{"session1":[[[0,'],
    ['an unrelated table', 'Name,Age,City\nAda,36,London'],
  ])('returns null for %s', (_, text) => {
    expect(detectTimerName(text)).toBeNull();
  });
});

describe('readTimerExport', () => {
  it.each([
    ['a backup', JSON.stringify(BACKUP), 'Use “Restore from backup”'],
    ['an empty file', '\uFEFF\n', 'This file is empty.'],
    ['truncated JSON', '{"session1":[[[0,', 'cut short or damaged'],
    ['a workbook', 'PK\u0003\u0004\u0014\0\0', '(.xlsx or .ods)'],
    ['UTF-16', decodeAsUtf8(`\uFEFF${buildCsTimerCsv()}`, 'utf16le'), 'Save it as UTF-8'],
    ['unmarked UTF-16', decodeAsUtf8('{"session1":[]}', 'utf16le'), 'Save it as UTF-8'],
    ['an image', '\uFFFDPNG\r\n\u001a\n\0\0\0\rIHDR', 'This is not a text file.'],
    ['other text', 'Shopping list', 'starts with “Shopping list”'],
    ['an export without solves', '{"session1":[]}', 'This csTimer file has no solves in it.'],
  ])('names the cause when given %s', (_, text, message) => {
    expect(() => readExport(text)).toThrow(message);
  });

  it('reports the line on which a legacy encoding has lost letters', () => {
    const { notices } = readExport(decodeAsUtf8(loadSampleText('twisty-backup.txt'), 'latin1'));
    expect(notices).toEqual([expect.stringMatching(/line 8: .*Entra\uFFFDnement.*UTF-8/)]);
  });

  it('has no notices for a file that has lost nothing', () => {
    expect(readSample('cstimer-current.txt').notices).toEqual([]);
  });

  it.each([
    ['JSON', JSON.stringify({ session1: Array(5000).fill([[0, 9000], '', '']) })],
    ['CSV', buildCsTimerCsv(...Array(5000).fill('1;9.00;;;N/A;9.00'))],
  ])('yields at least once per 500 solves of %s', (_, text) => {
    const steps = [...readTimerExport({ text, fileName: 'export.txt' })];
    expect(steps.length).toBeGreaterThanOrEqual(10);
  });
});
