import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { findPartitionIndex } from '../../utils/arrays';
import { UNDATED } from '../../utils/dateText';

const countUndated = (timeline) =>
  findPartitionIndex(timeline, ({ createdAt }) => createdAt <= UNDATED);

const countBefore = (timeline, date) =>
  findPartitionIndex(
    timeline,
    ({ createdAt }) => createdAt <= UNDATED || new Date(createdAt) < date,
  );

/** Returns the local months of the first and last dated solve, or null if there is none. */
export const getPracticeMonths = (timeline) => {
  const firstDated = timeline[countUndated(timeline)];
  if (!firstDated) {
    return null;
  }
  return {
    firstMonth: startOfMonth(firstDated.createdAt),
    lastMonth: startOfMonth(timeline.at(-1).createdAt),
  };
};

/** Returns `{ date, count }` for each local day of the month that starts at `month`. */
export const countSolvesPerDay = (timeline, month) =>
  eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((date) => ({
    date,
    count: countBefore(timeline, startOfDay(addDays(date, 1))) - countBefore(timeline, date),
  }));
