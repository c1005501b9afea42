import fc from 'fast-check';
import { formatDuration, formatResult, formatResultForSpeech, parseDuration } from '../timeText';

describe('formatDuration', () => {
  it.each([
    [0, '0.00'],
    [4350, '4.35'],
    [16_008, '16.00'],
    [59_997, '59.99'],
    [60_000, '1:00.00'],
    [119_999, '1:59.99'],
    [3_723_450, '62:03.45'],
  ])('truncates %i ms to %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatResult', () => {
  it.each([
    [Infinity, 'DNF'],
    [null, '—'],
  ])('shows %s as %s', (resultMs, expected) => {
    expect(formatResult(resultMs)).toBe(expected);
  });

  it('speaks minutes and seconds as words', () => {
    expect(formatResultForSpeech(62_500)).toBe('1 minute 2.50 seconds');
  });
});

describe('parseDuration', () => {
  it.each([
    ['12.34', 12_340],
    ['12,34', 12_340],
    [' 12.3 ', 12_300],
    ['12.345', 12_345],
    ['1:02.50', 62_500],
    ['1:02', 62_000],
    ['75.20', 75_200],
    ['1234', 12_340],
    ['12345', 83_450],
    ['98', 980],
  ])('reads %j as %i ms', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(['', '.', 'abc', '-5', '1:75.00', '17500', '1:2', '1:234', '1.2.3', '1e3'])(
    'rejects %j',
    (text) => {
      expect(parseDuration(text)).toBeNull();
    },
  );

  it('reads back every formatted time, with or without its punctuation', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 3_599_999 }), (centiseconds) => {
        const text = formatDuration(centiseconds * 10);
        expect(parseDuration(text)).toBe(centiseconds * 10);
        expect(parseDuration(text.replace(/\D/g, ''))).toBe(centiseconds * 10);
      }),
    );
  });
});
