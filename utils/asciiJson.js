const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

const escapeCodeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * `JSON.stringify` with ASCII-only output. Its length equals its size in bytes, and a file that a
 * crash truncates is still valid UTF-8, which iOS requires in order to read it as text.
 */
export const toAsciiJson = (value) =>
  JSON.stringify(value).replace(NON_ASCII_PATTERN, escapeCodeUnit);

/** The JSON of an object's or array's members without the enclosing brackets. */
export const toAsciiJsonMembers = (container) => toAsciiJson(container).slice(1, -1);
