import { derivePermutation } from '../geometry';
import { invertMoves } from '../notation';
import { invertState } from './pieces';

/** A third of a turn around the URF corner, which takes R to U, U to F and F to R. */
const cycleAxes = ([x, y, z]) => [z, x, y];
const FACE_BEFORE_CYCLE = { U: 'R', F: 'U', R: 'F', D: 'L', B: 'D', L: 'B' };

const rotateVariant = ({ state, restoreSolution }, rotation) => ({
  state: invertState(rotation).map((sticker) => rotation[state[sticker]]),
  restoreSolution: (solution) =>
    restoreSolution(solution.map((move) => ({ ...move, face: FACE_BEFORE_CYCLE[move.face] }))),
});

const invertVariant = ({ state, restoreSolution }) => ({
  state: invertState(state),
  restoreSolution: (solution) => restoreSolution(invertMoves(solution)),
});

/**
 * Lists six equivalent problems: `state` and its inverse, each with any of the three axes upright.
 * A variant's `restoreSolution` turns a solution of its `state` into a solution of the original.
 */
export const listCubeVariants = (points, state) => {
  const rotation = derivePermutation(points, cycleAxes);
  const original = { state, restoreSolution: (solution) => solution };
  const rotatedOnce = rotateVariant(original, rotation);
  const rotatedTwice = rotateVariant(rotatedOnce, rotation);
  return [original, rotatedOnce, rotatedTwice].flatMap((variant) => [
    variant,
    invertVariant(variant),
  ]);
};
