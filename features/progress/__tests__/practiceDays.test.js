/** @jest-environment <rootDir>/test/timeZoneEnvironment.js */
import { UNDATED } from '../../../utils/dateText';
import { countSolvesPerDay, getPracticeMonths } from '../practiceDays';

/** Returns `[dayOfMonth, count]` for each practice day in the last month of `dates`. */
const listPracticeDays = (dates) => {
  const timeline = dates.map((createdAt) => ({ createdAt }));
  return countSolvesPerDay(timeline, getPracticeMonths(timeline).lastMonth)
    .filter(({ count }) => count > 0)
    .map(({ date, count }) => [date.getDate(), count]);
};

describe('practice days', () => {
  it.each([
    ['America/Los_Angeles', 25],
    ['Pacific/Auckland', 26],
  ])('groups by the day in %s', (timeZone, expectedDay) => {
    global.setTimeZone(timeZone);
    expect(listPracticeDays([UNDATED, '2026-08-26T05:19:00.000Z'])).toEqual([[expectedDay, 1]]);
  });

  it('counts all 25 hours of the day on which daylight saving ends', () => {
    global.setTimeZone('America/Los_Angeles');
    expect(
      listPracticeDays([
        '2026-11-01T07:00:00.000Z',
        '2026-11-02T07:59:00.000Z',
        '2026-11-02T08:00:00.000Z',
      ]),
    ).toEqual([
      [1, 2],
      [2, 1],
    ]);
  });

  it('has no calendar for undated solves', () => {
    expect(getPracticeMonths([{ createdAt: UNDATED }])).toBeNull();
  });
});
