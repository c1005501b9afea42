import { CUBE_FACES, getOppositeFace, SKEWB_FACES } from './notation';

/** Lists every move that a scramble of `puzzle` may hold, grouped by face. */
export const listScrambleMoves = ({ size }) => {
  if (size === null) {
    return SKEWB_FACES.flatMap((face) =>
      [1, -1].map((amount) => ({ face, layerCount: 1, amount })),
    );
  }
  const layerCounts = [1, 2, 3].filter((layerCount) => layerCount <= size / 2);
  return CUBE_FACES.flatMap((face) =>
    layerCounts.flatMap((layerCount) => [1, 2, -1].map((amount) => ({ face, layerCount, amount }))),
  );
};

/** Tells whether a scramble of `puzzle` that starts with `sequence` may continue with `move`. */
export const canAppendMove = ({ size }, sequence, move) => {
  const lastMove = sequence[sequence.length - 1];
  if (move.face === lastMove?.face) {
    return false;
  }
  if (size === null || getOppositeFace(move.face) !== lastMove?.face) {
    return true;
  }
  const turnsBothHalves = move.layerCount + lastMove.layerCount === size;
  const isThirdOnAxis = move.face === sequence[sequence.length - 2]?.face;
  return !turnsBothHalves && !isThirdOnAxis;
};

export const obeysScrambleRules = (puzzle, sequence) => {
  const moveSet = listScrambleMoves(puzzle);
  const isInMoveSet = ({ face, layerCount, amount }) =>
    moveSet.some(
      (move) => move.face === face && move.layerCount === layerCount && move.amount === amount,
    );
  return sequence.every(
    (move, index) => isInMoveSet(move) && canAppendMove(puzzle, sequence.slice(0, index), move),
  );
};
