import { formatCount } from './countText';

const NO_VALUE_TEXT = '—';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats as `s.cc`, or `m:ss.cc` from 60 s up, truncated to hundredths. */
export const formatDuration = (durationMs) => {
  const centiseconds = Math.floor(durationMs / 10);
  const minutes = Math.floor(centiseconds / 6000);
  const seconds = Math.floor(centiseconds / 100) % 60;
  const fraction = padTwoDigits(centiseconds % 100);
  return minutes > 0 ? `${minutes}:${padTwoDigits(seconds)}.${fraction}` : `${seconds}.${fraction}`;
};

/** Formats a result: milliseconds, `Infinity` for a DNF, or null when there is no value. */
export const formatResult = (resultMs) => {
  if (resultMs === null) {
    return NO_VALUE_TEXT;
  }
  return resultMs === Infinity ? 'DNF' : formatDuration(resultMs);
};

/** The screen reader text of a result; "1:02.50" would be read as a time of day. */
export const formatResultForSpeech = (resultMs) => {
  if (resultMs === null) {
    return 'none';
  }
  if (resultMs === Infinity) {
    return 'did not finish';
  }
  const minutes = Math.floor(resultMs / 60_000);
  const secondsText = `${formatDuration(resultMs % 60_000)} seconds`;
  return minutes > 0 ? `${formatCount(minutes, 'minute')} ${secondsText}` : secondsText;
};

const DIGITS_ONLY_PATTERN = /^\d{1,7}$/;
const PUNCTUATED_PATTERN = /^(?:(\d{1,3}):(?=\d\d(?!\d)))?(\d{0,4})(?:[.,](\d{1,3}))?$/;

/** Rewrites `1234` as `12.34` and `12345` as `1:23.45`. */
const insertPunctuation = (digits) => {
  const padded = digits.padStart(3, '0');
  const minutesPrefix = padded.length > 4 ? `${padded.slice(0, -4)}:` : '';
  return `${minutesPrefix}${padded.slice(-4, -2)}.${padded.slice(-2)}`;
};

/** Parses `12.34`, `12,34`, `1:02.50` or bare digits to milliseconds; null if `text` is invalid. */
export const parseDuration = (text) => {
  const trimmed = text.trim();
  const punctuated = DIGITS_ONLY_PATTERN.test(trimmed) ? insertPunctuation(trimmed) : trimmed;
  const match = PUNCTUATED_PATTERN.exec(punctuated);
  if (!match || punctuated === '') {
    return null;
  }
  const [, minutes = '', seconds, fraction = ''] = match;
  if (minutes !== '' && Number(seconds) >= 60) {
    return null;
  }
  return Number(minutes) * 60_000 + Number(seconds) * 1000 + Number(fraction.padEnd(3, '0'));
};
