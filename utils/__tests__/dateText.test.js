/** @jest-environment <rootDir>/test/timeZoneEnvironment.js */
import { UNDATED, formatCalendarDay, formatDate, formatDateTime } from '../dateText';

describe('date text', () => {
  it.each([
    ['America/Los_Angeles', '25 Aug 2026'],
    ['Pacific/Auckland', '26 Aug 2026'],
  ])('shows a solve’s date in %s as %s', (timeZone, expected) => {
    global.setTimeZone(timeZone);
    expect(formatDate('2026-08-26T05:19:00.000Z')).toBe(expected);
  });

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'keeps a calendar day in %s',
    (timeZone) => {
      global.setTimeZone(timeZone);
      expect(formatCalendarDay('2026-11-28')).toBe('28 Nov 2026');
    },
  );

  it('shows "No date" for an undated solve', () => {
    expect(formatDateTime(UNDATED)).toBe('No date');
  });
});
