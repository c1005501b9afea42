import { runInSteps } from '../../utils/tasks';

const NODES_PER_STEP = 32;
/** A single Set of 100,000 keys blocks for several milliseconds each time it grows. */
const KEY_SET_COUNT = 31;

/**
 * Calls `visitNode(first, second, third, moveDistance)` breadth-first on the nodes within `radius`
 * moves of the goal, on some of them repeatedly. It returns a key, and of the nodes that share a
 * key only the first is expanded.
 */
function* visitNodesNearGoal({ moveSet, coordinates, radius }, visitNode) {
  const [firstTable, secondTable, thirdTable] = coordinates.map(({ moveTable }) => moveTable);
  const rowLength = moveSet.length;
  const keySets = Array.from({ length: KEY_SET_COUNT }, () => new Set());

  const addKeyIfNew = (key) => {
    const keySet = keySets[key % KEY_SET_COUNT];
    const isNew = !keySet.has(key);
    keySet.add(key);
    return isNew;
  };

  addKeyIfNew(visitNode(0, 0, 0, 0));
  // Three values per node, flat, because an object per node makes garbage collection stutter.
  let frontier = [0, 0, 0];
  for (let moveDistance = 1; moveDistance <= radius; moveDistance += 1) {
    const parents = frontier;
    const children = [];
    yield* runInSteps(parents.length / 3, NODES_PER_STEP, (nodeIndex) => {
      const firstRow = parents[3 * nodeIndex] * rowLength;
      const secondRow = parents[3 * nodeIndex + 1] * rowLength;
      const thirdRow = parents[3 * nodeIndex + 2] * rowLength;
      for (let moveIndex = 0; moveIndex < rowLength; moveIndex += 1) {
        const first = firstTable[firstRow + moveIndex];
        const second = secondTable[secondRow + moveIndex];
        const third = thirdTable[thirdRow + moveIndex];
        const key = visitNode(first, second, third, moveDistance);
        if (moveDistance < radius && addKeyIfNew(key)) {
          children.push(first, second, third);
        }
      }
    });
    frontier = children;
  }
}

/**
 * Builds a pruning table of the nodes within `radius` moves of the goal, and returns it as a search
 * space's `mayReachGoal`. A sparse bit set rejects most other nodes; a smaller byte table holds the
 * distances below `radius`. Both are indexed by a node's key modulo their size, `bitCount` and
 * `byteCount`, which should be primes. A collision can only make a node seem nearer.
 *
 * `computeNodeKey(first, second, third, symmetry)` is the key of a node's image under `symmetry`.
 * `symmetryMasks` and `firstSymmetries` are from the first coordinate's symmetry classes.
 */
export function* buildNearGoalTable(options) {
  const { computeNodeKey, symmetryMasks, firstSymmetries, radius, bitCount, byteCount } = options;
  const bits = new Uint8Array(Math.ceil(bitCount / 8));
  // Holds `radius` minus the distance, so that the initial zeros already mean `radius`.
  const margins = new Uint8Array(byteCount);

  // A look-up tries only the first symmetry of the mask, so a node is recorded under all of them.
  const recordNode = (first, second, third, moveDistance) => {
    const mask = symmetryMasks[first];
    const margin = radius - moveDistance;
    let highestKey = 0;
    for (let symmetry = firstSymmetries[first]; mask >> symmetry !== 0; symmetry += 1) {
      if ((mask >> symmetry) & 1) {
        const key = computeNodeKey(first, second, third, symmetry);
        const bitIndex = key % bitCount;
        bits[bitIndex >> 3] |= 1 << (bitIndex & 7);
        if (margin > 0 && margin > margins[key % byteCount]) {
          margins[key % byteCount] = margin;
        }
        highestKey = key > highestKey ? key : highestKey;
      }
    }
    return highestKey;
  };
  yield* visitNodesNearGoal(options, recordNode);

  return (first, second, third, maxDistance) => {
    if (maxDistance > radius) {
      return true;
    }
    const key = computeNodeKey(first, second, third, firstSymmetries[first]);
    const bitIndex = key % bitCount;
    return (
      (bits[bitIndex >> 3] & (1 << (bitIndex & 7))) !== 0 &&
      radius - margins[key % byteCount] <= maxDistance
    );
  };
}
