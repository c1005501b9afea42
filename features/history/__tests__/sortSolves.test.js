import fc from 'fast-check';
import { getResultMs } from '../../../logbook/solve';
import { buildSessionSnapshot } from '../../../test/snapshots';
import { sortSolves } from '../sortSolves';

const sortResults = (results, historySort) =>
  sortSolves(buildSessionSnapshot(results).sessions[0].solveBlocks, historySort);

describe('sortSolves', () => {
  it.each([
    ['date', [100_000, 8900, 11_000, 10_200, 9500]],
    ['time', [8900, 9500, 10_200, 11_000, 100_000]],
  ])('orders by %s', (historySort, expected) => {
    expect(
      sortResults([9500, 10_200, 11_000, 8900, 100_000], historySort).map(getResultMs),
    ).toEqual(expected);
  });

  it('orders by time as a stable comparator sort of effective times does', () => {
    const resultArbitrary = fc.record({
      timeMs: fc.oneof(fc.nat(3), fc.nat()),
      penalty: fc.constantFrom('none', 'plus2'),
      dnf: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(resultArbitrary, { size: 'medium' }), (results) => {
        const expected = sortResults(results, 'date').sort(
          (first, second) => getResultMs(first) - getResultMs(second) || 0,
        );
        expect(sortResults(results, 'time')).toEqual(expected);
      }),
    );
  });
});
