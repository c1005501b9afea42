const defineTrimmedAverage = (size) => ({
  id: `ao${size}`,
  spokenName: `average of ${size}`,
  size,
  trimCount: Math.ceil(size / 20),
});

/** A metric is the mean of `size` consecutive results without the `trimCount` best and worst. */
export const METRICS = [
  { id: 'single', spokenName: 'single', size: 1, trimCount: 0 },
  { id: 'mo3', spokenName: 'mean of 3', size: 3, trimCount: 0 },
  ...[5, 12, 50, 100, 1000].map(defineTrimmedAverage),
];

export const getMetric = (metricId) => METRICS.find(({ id }) => id === metricId);
