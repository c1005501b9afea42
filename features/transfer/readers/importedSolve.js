import { PENALTY_MS } from '../../../logbook/solve';
import { createFieldError } from './TimerExportError';

export const UNDATED_EPOCH_MS = 0;

const MAX_TIME_MS = 2_000_000_000;
const MAX_EPOCH_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);
const IRREGULAR_WHITESPACE = /[^\S ]| {2}/;

export const normalizeLineEnds = (text) =>
  text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;

const normalizeScramble = (scramble) =>
  (IRREGULAR_WHITESPACE.test(scramble) ? scramble.replace(/\s+/g, ' ') : scramble).trim();

/**
 * For formats whose time includes the +2. A time below the penalty itself becomes 0, which makes
 * the solve doubtful instead of blocking the whole file.
 */
export const subtractPlusTwo = (timeMs) => Math.max(0, timeMs - PENALTY_MS);

/** Builds the solve shape that all readers share. `timeMs` and `epochMs` are integers. */
export const buildImportedSolve = ({
  timeMs,
  hasPlusTwo = false,
  dnf = false,
  scramble = '',
  epochMs,
  note = '',
}) => {
  if (!(timeMs >= 0 && timeMs <= MAX_TIME_MS)) {
    throw createFieldError('time', `${timeMs} ms`, timeMs < 0 ? 'is negative' : 'is too long');
  }
  if (!(epochMs >= 0 && epochMs <= MAX_EPOCH_MS)) {
    const dateText = new Date(epochMs).toJSON() ?? epochMs;
    throw createFieldError('date', dateText, 'is not between the years 1970 and 9999');
  }
  return {
    timeMs,
    penalty: hasPlusTwo ? 'plus2' : 'none',
    dnf,
    scramble: normalizeScramble(scramble),
    createdAt: new Date(epochMs).toISOString(),
    note: normalizeLineEnds(note),
  };
};
