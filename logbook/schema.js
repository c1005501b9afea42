/** The validation rules that the store document and the backup file share. */
import * as v from 'valibot';
import { MAX_SCRAMBLE_LENGTH, MIN_SCRAMBLE_LENGTH, PUZZLE_IDS } from '../puzzles/puzzleTable';
import { MAX_SESSION_NAME_LENGTH, isValidSessionName } from './session';
import { DEFAULT_SETTINGS, MAX_INSPECTION_SEC, MIN_INSPECTION_SEC } from './settings';
import { MAX_SOLVE_MS } from './solve';

export const SCHEMA_VERSION = 1;

export const isNewerVersion = (document) =>
  Number.isInteger(document?.schemaVersion) && document.schemaVersion > SCHEMA_VERSION;

// Messages are shown to the user after the name of the field.
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/;

const textSchema = v.string('must be text');
const flagSchema = v.boolean('must be true or false');
const integerSchema = v.pipe(v.number('must be a number'), v.safeInteger('must be a whole number'));

const createChoiceSchema = (options) => v.picklist(options, `must be one of ${options.join(', ')}`);

const createRangeSchema = (min, max) => {
  const message = `must be from ${min} to ${max}`;
  return v.pipe(integerSchema, v.minValue(min, message), v.maxValue(max, message));
};

export const createObjectSchema = (entries) =>
  v.object(entries, (issue) => (issue.input === undefined ? 'is missing' : 'has the wrong form'));

export const idSchema = v.pipe(textSchema, v.nonEmpty('must not be empty'));

export const countSchema = v.pipe(integerSchema, v.minValue(0, 'must not be negative'));

/** Outputs the canonical form of `Date#toISOString`. */
export const dateSchema = v.pipe(
  textSchema,
  v.check(
    (text) => ISO_DATE_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
    'must be an ISO date',
  ),
  v.transform((text) => new Date(text).toISOString()),
  v.regex(ISO_DATE_PATTERN, 'must have a four-digit year'),
);

const puzzleIdSchema = createChoiceSchema(PUZZLE_IDS);

export const sessionSchema = createObjectSchema({
  id: idSchema,
  puzzleId: puzzleIdSchema,
  name: v.pipe(
    textSchema,
    v.check(isValidSessionName, `must have 1 to ${MAX_SESSION_NAME_LENGTH} characters`),
  ),
  createdAt: dateSchema,
  sortOrder: integerSchema,
  excludedFromAllTime: v.optional(flagSchema, false),
});

export const solveSchema = createObjectSchema({
  id: idSchema,
  sessionId: idSchema,
  scramble: textSchema,
  scrambleLength: countSchema,
  timeMs: v.pipe(countSchema, v.maxValue(MAX_SOLVE_MS, 'is too large')),
  penalty: createChoiceSchema(['none', 'plus2']),
  dnf: flagSchema,
  inspectionMs: v.nullable(countSchema),
  createdAt: dateSchema,
  isRetry: flagSchema,
  note: v.optional(textSchema),
  seriesIndex: v.optional(countSchema),
});

export const settingsSchema = createObjectSchema({
  lengths: v.pipe(
    v.record(
      puzzleIdSchema,
      createRangeSchema(MIN_SCRAMBLE_LENGTH, MAX_SCRAMBLE_LENGTH),
      'has the wrong form',
    ),
    v.transform((lengths) => ({ ...DEFAULT_SETTINGS.lengths, ...lengths })),
  ),
  inspectionEnabled: flagSchema,
  inspectionSec: createRangeSchema(MIN_INSPECTION_SEC, MAX_INSPECTION_SEC),
  backgroundColor: v.pipe(textSchema, v.regex(/^#[0-9a-f]{6}$/i, 'must look like #RRGGBB')),
  scrambleVisible: flagSchema,
  activePuzzle: puzzleIdSchema,
  activeSessionByPuzzle: v.record(puzzleIdSchema, idSchema, 'has the wrong form'),
  historySort: createChoiceSchema(['date', 'time']),
  runningTimeHidden: v.optional(flagSchema, false),
});
