import { rotateFace } from './geometry';
import { getOppositeFace } from './notation';

/**
 * Writes each 2x2 move as the opposite face's with probability 1/2. That turns the same halves
 * against each other but also rotates the cube, so later moves are renamed to follow it. The result
 * reaches the same state in another orientation, and neighbours on different axes remain so.
 */
export const substituteOppositeFaces = (sequence, random) => {
  const rotations = [];
  return sequence.map((move) => {
    const face = rotations.reduce(rotateFace, move.face);
    if (random() < 0.5) {
      return { ...move, face };
    }
    const oppositeMove = { ...move, face: getOppositeFace(face) };
    rotations.push(oppositeMove);
    return oppositeMove;
  });
};
