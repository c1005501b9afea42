/**
 * A search space is `{ moveSet, coordinates, mayReachGoal }`. A node is the values of its three
 * coordinates, and the goal is (0, 0, 0). `mayReachGoal(first, second, third, maxDistance)` is
 * false only if the node is more than `maxDistance` moves from the goal.
 */

const NODES_PER_STEP = 64;

/**
 * Advances `search` by at most NODES_PER_STEP nodes. Returns true if it stopped at the goal, with
 * the moves in `search.path`. A plain function, because interpreters run generators more slowly.
 */
const advanceSearch = ({ space, stack, path, firstMoves, successors }) => {
  const { moveSet, coordinates, mayReachGoal } = space;
  const firstTable = coordinates[0].moveTable;
  const secondTable = coordinates[1].moveTable;
  const thirdTable = coordinates[2].moveTable;
  const rowLength = moveSet.length;
  const { length } = path;

  for (let nodeCount = 0; nodeCount < NODES_PER_STEP && stack.length > 0; nodeCount += 1) {
    const node = stack.pop();
    const { depth } = node;
    let moveIndexes = firstMoves;
    if (depth > 0) {
      path[depth - 1] = node.moveIndex;
      moveIndexes = successors[node.moveIndex];
    }
    if (depth < length) {
      const firstRow = node.first * rowLength;
      const secondRow = node.second * rowLength;
      const thirdRow = node.third * rowLength;
      const remainingLength = length - depth - 1;
      for (let index = moveIndexes.length - 1; index >= 0; index -= 1) {
        const moveIndex = moveIndexes[index];
        const first = firstTable[firstRow + moveIndex];
        const second = secondTable[secondRow + moveIndex];
        const third = thirdTable[thirdRow + moveIndex];
        if (mayReachGoal(first, second, third, remainingLength)) {
          stack.push({ first, second, third, moveIndex, depth: depth + 1 });
        }
      }
    } else if (node.first === 0 && node.second === 0 && node.third === 0) {
      return true;
    }
  }
  return false;
};

/**
 * Searches depth-first for a path of exactly `length` move indexes from `state` to the goal of
 * `space`. Returns the first one, or null if there is none. If `completePath` is given, that task
 * runs on each path found, and the search returns its first result that is not null.
 */
export function* searchExactLength(space, state, length, { firstMoves, successors, completePath }) {
  const first = space.coordinates[0].readValue(state);
  const second = space.coordinates[1].readValue(state);
  const third = space.coordinates[2].readValue(state);
  if (!space.mayReachGoal(first, second, third, length)) {
    return null;
  }
  const stack = [{ first, second, third, moveIndex: -1, depth: 0 }];
  const path = new Array(length).fill(0);
  const search = { space, stack, path, firstMoves, successors };
  while (stack.length > 0) {
    if (advanceSearch(search)) {
      const result = completePath ? yield* completePath(path) : path;
      if (result) {
        return result;
      }
    }
    yield;
  }
  return null;
}
