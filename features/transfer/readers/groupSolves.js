import { groupBy } from '../../../utils/arrays';

/**
 * Groups `{ groupKey, solve, ...fields }` entries in order of first appearance. Each group has the
 * other fields of its first entry, and `solves`.
 */
export const groupSolves = (entries) =>
  [...groupBy(entries, (entry) => entry.groupKey).values()].map((group) => {
    const { solve, ...fields } = group[0];
    return { ...fields, solves: group.map((entry) => entry.solve) };
  });
