import fc from 'fast-check';
import * as v from 'valibot';

import { PUZZLE_IDS } from '../../../../puzzles/puzzleTable';
import { runToCompletion } from '../../../../utils/tasks';
import { writeSpreadsheetCsv } from '../../writers/spreadsheetWriter';
import { TimerExportError } from '../TimerExportError';
import { loadSampleText, pluckField, readExport, readSample, SAMPLE_NAMES } from './helpers';

const FUZZ_OPTIONS = { seed: 20260101, numRuns: 400 };

const SEED_FILES = [
  ...SAMPLE_NAMES.map((fileName) => [fileName, loadSampleText(fileName)]),
  ['CubeTime - A.csv', 'Time,Comment,Scramble,Date\n11.42,"a",(1,0) /,2026-03-22 16:19:12 +0000\n'],
  [
    'cubedesk-legacy.txt',
    '{"timer":{"sessionMap":{"a":{"name":"A","order":0,"solves":{"333":[[9,9,"333","R","a",1,2]]}}}}}',
  ],
  [
    'unwrapped-settings.txt',
    '{"session1":[[[0,9],"R",""]],"properties":{"sessionData":{"1":{"name":1,"rank":1,"opt":{"scrType":"input"}}}}}',
  ],
  [
    'quarterturn.csv',
    runToCompletion(writeSpreadsheetCsv(readSample('cubedesk_data.txt').sessions)).join(''),
  ],
];

const importedSolveSchema = v.strictObject({
  timeMs: v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(2_000_000_000)),
  penalty: v.picklist(['none', 'plus2']),
  dnf: v.boolean(),
  scramble: v.pipe(v.string(), v.regex(/^(\S+( \S+)*)?$/)),
  createdAt: v.pipe(
    v.string(),
    v.check((text) => text >= '1970' && new Date(text).toISOString() === text),
  ),
  note: v.pipe(v.string(), v.excludes('\r')),
});

const importedSessionSchema = v.pipe(
  v.strictObject({
    key: v.string(),
    name: v.pipe(v.string(), v.regex(/^\S(.*\S)?$/s)),
    kind: v.picklist(['ordinary', 'otherEvent', 'otherPuzzle']),
    eventName: v.nullable(v.pipe(v.string(), v.nonEmpty())),
    puzzleId: v.nullable(v.picklist(PUZZLE_IDS)),
    isPuzzleSuggested: v.boolean(),
    solves: v.pipe(v.array(importedSolveSchema), v.nonEmpty()),
  }),
  v.check(({ kind, puzzleId }) => (kind === 'otherPuzzle') === (puzzleId === null)),
  v.check(({ kind, eventName }) => (kind === 'ordinary') === (eventName === null)),
);

const resultSchema = v.strictObject({
  timerName: v.string(),
  notices: v.array(v.string()),
  sessions: v.pipe(
    v.array(importedSessionSchema),
    v.check((sessions) => new Set(pluckField(sessions, 'key')).size === sessions.length),
  ),
});

/** Returns any error other than a `TimerExportError`, including that of a malformed result. */
const findUnexpectedError = (text, fileName) => {
  try {
    v.parse(resultSchema, readExport(text, fileName));
    return null;
  } catch (error) {
    return error instanceof TimerExportError ? null : error;
  }
};

const insertionArbitrary = fc.oneof(
  fc.constantFrom(...'";,:.-+/\\\t\r\n\0\uFEFF []{}09', '', '";"', 'null', 'e999', '9'.repeat(30)),
  fc.fullUnicodeString({ maxLength: 3 }),
);

const createSplicesArbitrary = (text) =>
  fc.array(
    fc.record({
      start: fc.nat(text.length).noBias(),
      length: fc.constantFrom(0, 0, 1, 1, 5, text.length),
      insertion: insertionArbitrary,
    }),
    { minLength: 1, maxLength: 3 },
  );

const spliceText = (text, { start, length, insertion }) =>
  text.slice(0, start) + insertion + text.slice(start + length);

const countJsonNodes = (value) =>
  typeof value === 'object' && value !== null
    ? Object.values(value).reduce((count, child) => count + countJsonNodes(child), 1)
    : 1;

const replaceJsonNode = (json, targetIndex, replacement) => {
  let index = -1;
  return JSON.stringify(json, (_, value) => {
    index += 1;
    return index === targetIndex ? replacement : value;
  });
};

const jsonValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('__proto__', 'null', '[]', ' ', -1, 1e300, [[]], { toString: 0, valueOf: 0 }),
);

describe('a reader returns a well-formed result or throws a TimerExportError', () => {
  it.each(SEED_FILES)('for random edits to the text of %s', (fileName, text) => {
    const property = fc.property(createSplicesArbitrary(text), (splices) => {
      expect(findUnexpectedError(splices.reduce(spliceText, text), fileName)).toBeNull();
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it.each(SEED_FILES.filter(([, text]) => text.startsWith('{')))(
    'for a random value anywhere in %s',
    (fileName, text) => {
      const json = JSON.parse(text);
      const indexArbitrary = fc.nat(countJsonNodes(json) - 1).noBias();
      const property = fc.property(indexArbitrary, jsonValueArbitrary, (index, value) => {
        expect(findUnexpectedError(replaceJsonNode(json, index, value), fileName)).toBeNull();
      });
      fc.assert(property, FUZZ_OPTIONS);
    },
  );

  it('for deeply nested arrays', () => {
    const text = `{"session1":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
    expect(findUnexpectedError(text)).toBeNull();
  });
});
