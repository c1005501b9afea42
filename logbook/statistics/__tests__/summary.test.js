import { DNF, buildSessionSnapshot } from '../../../test/snapshots';
import { summarizeSolves } from '../summary';

const summarizeResults = (results) =>
  summarizeSolves(buildSessionSnapshot(results).sessions[0].solveBlocks);

describe('summarizeSolves', () => {
  it('counts a DNF but leaves it out of the times', () => {
    expect(summarizeResults([10_000, 12_000, DNF])).toEqual({
      count: 3,
      dnfCount: 1,
      meanMs: 11_000,
      bestMs: 10_000,
      worstMs: 12_000,
    });
  });

  it('includes the +2', () => {
    expect(summarizeResults([{ timeMs: 10_000, penalty: 'plus2' }]).bestMs).toBe(12_000);
  });

  it.each([[[]], [[DNF]]])('has no times for %j', (results) => {
    expect(summarizeResults(results)).toMatchObject({ meanMs: null, bestMs: null, worstMs: null });
  });
});
