import { runInSteps } from './taskHelpers';

const NODES_PER_STEP = 32;

/**
 * A pruning table that holds only the nodes within `radius` moves of the goal, under integer keys.
 * A sparse bit set rejects most other nodes; a smaller byte table holds the distances below
 * `radius`. Both are indexed by the key modulo their size. A collision can only lower a distance,
 * so `getLowerBound` never overestimates.
 */
export const createNearGoalTable = ({ radius, bitCount, byteCount }) => {
  const bits = new Uint8Array(Math.ceil(bitCount / 8));
  // Holds `radius` minus the distance, so that the initial zeros already mean `radius`.
  const margins = new Uint8Array(byteCount);

  const recordDistance = (key, moveDistance) => {
    const bitIndex = key % bitCount;
    bits[bitIndex >> 3] |= 1 << (bitIndex & 7);
    if (moveDistance < radius) {
      margins[key % byteCount] = Math.max(margins[key % byteCount], radius - moveDistance);
    }
  };

  const getLowerBound = (key) => {
    const bitIndex = key % bitCount;
    return bits[bitIndex >> 3] & (1 << (bitIndex & 7))
      ? radius - margins[key % byteCount]
      : radius + 1;
  };

  return { recordDistance, getLowerBound };
};

/**
 * Calls `visitNode(first, second, third, moveDistance)` breadth-first on the nodes within `radius`
 * moves of the goal, on some of them repeatedly. It returns a key, and of the nodes that share a
 * key only the first is expanded.
 */
export function* visitNodesNearGoal({ moveSet, coordinates }, radius, visitNode) {
  const [firstTable, secondTable, thirdTable] = coordinates.map(({ moveTable }) => moveTable);
  const rowLength = moveSet.length;
  const visitedKeys = new Set([visitNode(0, 0, 0, 0)]);
  // Three values per node, flat, because an object per node makes garbage collection stutter.
  let frontier = [0, 0, 0];

  for (let moveDistance = 1; moveDistance <= radius; moveDistance += 1) {
    const parents = frontier;
    const children = [];
    const isLastLevel = moveDistance === radius;
    yield* runInSteps(parents.length / 3, NODES_PER_STEP, (nodeIndex) => {
      const firstRow = parents[3 * nodeIndex] * rowLength;
      const secondRow = parents[3 * nodeIndex + 1] * rowLength;
      const thirdRow = parents[3 * nodeIndex + 2] * rowLength;
      for (let moveIndex = 0; moveIndex < rowLength; moveIndex += 1) {
        const first = firstTable[firstRow + moveIndex];
        const second = secondTable[secondRow + moveIndex];
        const third = thirdTable[thirdRow + moveIndex];
        const key = visitNode(first, second, third, moveDistance);
        if (!isLastLevel && !visitedKeys.has(key)) {
          visitedKeys.add(key);
          children.push(first, second, third);
        }
      }
    });
    frontier = children;
  }
}
