export const recordBackup = (snapshot, createdAt) => ({
  ...snapshot,
  lastBackup: { createdAt, addedSolveCount: 0 },
});

/** Adds `delta` to the number of solves that arrived after the last backup. */
export const adjustSolvesSinceBackup = (snapshot, delta) => {
  const { lastBackup } = snapshot;
  if (!lastBackup) {
    return snapshot;
  }
  const addedSolveCount = Math.max(0, lastBackup.addedSolveCount + delta);
  return { ...snapshot, lastBackup: { ...lastBackup, addedSolveCount } };
};
