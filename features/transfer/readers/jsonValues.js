import { createFieldError } from './TimerExportError';

export const isJsonObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Returns undefined if `text` is not valid JSON. */
export const tryParseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Accepts numeric strings too, which third-party converters write and the timers preserve. */
export const readNumber = (value, fieldName) => {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  if (!Number.isFinite(number)) {
    throw createFieldError(fieldName, value, 'is not a number');
  }
  return number;
};

/** Returns a name or an id as a string, or '' if it is neither a string nor a number. */
export const readLabel = (value) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

/** Reads an optional text field of a solve. */
export const readText = (value, fieldName) => {
  if (typeof value === 'object' && value !== null) {
    throw createFieldError(fieldName, value, 'is not text');
  }
  return String(value ?? '');
};
