/**
 * A search space is `{ moveSet, coordinates, estimateDistance }`. A node is the values of its three
 * coordinates, and the goal is (0, 0, 0). `estimateDistance(first, second, third)` is a lower bound
 * on the moves from a node to the goal.
 */

const NODES_PER_STEP = 48;

/** Returns the hot loop, as a plain function because interpreters run generators more slowly. */
const createMoveFilter = ({ moveSet, coordinates, estimateDistance }) => {
  const [firstTable, secondTable, thirdTable] = coordinates.map(({ moveTable }) => moveTable);
  const rowLength = moveSet.length;

  return ({ first, second, third }, moveIndexes, maxDistance) => {
    const firstRow = first * rowLength;
    const secondRow = second * rowLength;
    const thirdRow = third * rowLength;
    const children = [];
    for (let index = moveIndexes.length - 1; index >= 0; index -= 1) {
      const moveIndex = moveIndexes[index];
      const nextFirst = firstTable[firstRow + moveIndex];
      const nextSecond = secondTable[secondRow + moveIndex];
      const nextThird = thirdTable[thirdRow + moveIndex];
      if (estimateDistance(nextFirst, nextSecond, nextThird) <= maxDistance) {
        children.push({ first: nextFirst, second: nextSecond, third: nextThird, moveIndex });
      }
    }
    return children;
  };
};

/**
 * Searches depth-first for a path of exactly `length` move indexes from `state` to the goal of
 * `space`. Returns the first one, or null if there is none. If `completePath` is given, that task
 * runs on each path found, and the search returns its first result that is not null.
 */
export function* searchExactLength(space, state, length, { firstMoves, successors, completePath }) {
  const [first, second, third] = space.coordinates.map(({ readValue }) => readValue(state));
  if (space.estimateDistance(first, second, third) > length) {
    return null;
  }
  const listChildren = createMoveFilter(space);
  const path = new Array(length).fill(0);
  let nodeCount = 0;

  function* visitNode(node, depth, moveIndexes) {
    nodeCount += 1;
    if (nodeCount % NODES_PER_STEP === 0) {
      yield;
    }
    if (depth === length) {
      if (node.first !== 0 || node.second !== 0 || node.third !== 0) {
        return null;
      }
      return completePath ? yield* completePath(path) : path;
    }
    const children = listChildren(node, moveIndexes, length - depth - 1);
    for (let index = 0; index < children.length; index += 1) {
      const child = children[index];
      path[depth] = child.moveIndex;
      const result = yield* visitNode(child, depth + 1, successors[child.moveIndex]);
      if (result) {
        return result;
      }
    }
    return null;
  }

  return yield* visitNode({ first, second, third, moveIndex: -1 }, 0, firstMoves);
}
