/**
 * Stickers and pieces are integer points [x, y, z], with x towards R, y towards U and z towards F.
 * A layer is two units thick. Every permutation in `puzzles/` is derived by moving such points.
 */
import { CUBE_FACES } from './notation';

/** `right` and `down` are the directions of a face's rows and columns on the net. */
const FACE_FRAMES = {
  U: { normal: [0, 1, 0], right: [1, 0, 0], down: [0, 0, 1] },
  R: { normal: [1, 0, 0], right: [0, 0, -1], down: [0, -1, 0] },
  F: { normal: [0, 0, 1], right: [1, 0, 0], down: [0, -1, 0] },
  D: { normal: [0, -1, 0], right: [1, 0, 0], down: [0, 0, -1] },
  L: { normal: [-1, 0, 0], right: [0, 0, 1], down: [0, -1, 0] },
  B: { normal: [0, 0, -1], right: [-1, 0, 0], down: [0, -1, 0] },
};

/** The corner that each skewb move turns around in WCA notation. The URF corner never moves. */
const SKEWB_AXES = { R: [1, -1, -1], L: [-1, -1, 1], U: [-1, 1, -1], B: [-1, -1, -1] };

const getDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

const getCrossProduct = (first, second) => [
  first[1] * second[2] - first[2] * second[1],
  first[2] * second[0] - first[0] * second[2],
  first[0] * second[1] - first[1] * second[0],
];

/** Rodrigues' formula. `angle` is clockwise as seen from the tip of `axis`. */
const rotatePoint = (point, axis, angle) => {
  const unitAxis = axis.map((component) => component / Math.hypot(...axis));
  const tangent = getCrossProduct(point, unitAxis);
  const axialLength = getDotProduct(point, unitAxis) * (1 - Math.cos(angle));
  return point.map((component, index) =>
    Math.round(
      component * Math.cos(angle) +
        tangent[index] * Math.sin(angle) +
        unitAxis[index] * axialLength,
    ),
  );
};

export const turnCubePoint = (point, { face, layerCount, amount }, size) => {
  const { normal } = FACE_FRAMES[face];
  const isTurned = getDotProduct(point, normal) >= size - 2 * layerCount;
  return isTurned ? rotatePoint(point, normal, (amount * Math.PI) / 2) : point;
};

export const turnSkewbPoint = (point, { face, amount }) => {
  const axis = SKEWB_AXES[face];
  const isTurned = getDotProduct(point, axis) > 0;
  return isTurned ? rotatePoint(point, axis, (amount * 2 * Math.PI) / 3) : point;
};

/** Returns where `face` points after the whole cube is rotated in the direction of `move`. */
export const rotateFace = (face, move) => {
  const normal = turnCubePoint(FACE_FRAMES[face].normal, { ...move, layerCount: Infinity }, 1);
  return CUBE_FACES.find((candidate) => getDotProduct(FACE_FRAMES[candidate].normal, normal) === 1);
};

/** Tells whether three points run clockwise as seen from outside the puzzle. */
export const isClockwise = (first, second, third) =>
  getDotProduct(getCrossProduct(first, second), third) < 0;

/** Faces run U R F D L B, each row by row as drawn on the net. */
export const listCubeStickerPoints = (size) =>
  CUBE_FACES.flatMap((face) => {
    const { normal, right, down } = FACE_FRAMES[face];
    return Array.from({ length: size * size }, (_, index) => {
      const rightOffset = 2 * (index % size) - (size - 1);
      const downOffset = 2 * Math.floor(index / size) - (size - 1);
      return normal.map(
        (component, axis) => component * size + right[axis] * rightOffset + down[axis] * downOffset,
      );
    });
  });

/** A skewb face has the corner and centre stickers of a 3x3 face. */
export const listSkewbStickerPoints = () =>
  listCubeStickerPoints(3).filter((_, index) => (index % 9) % 2 === 0);

/** Returns, for each index of `points`, the index to which `transformPoint` takes that point. */
export const derivePermutation = (points, transformPoint) => {
  const indexByPoint = new Map(points.map((point, index) => [point.join(), index]));
  return points.map((point) => indexByPoint.get(transformPoint(point).join()));
};
