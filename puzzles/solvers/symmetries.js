/**
 * The 16 rotations and reflections of the cube that keep the U-D axis. Symmetric nodes are equally
 * far from the goal of either phase, so a pruning table needs only one of them.
 */
import { derivePermutation } from '../geometry';
import { runInSteps } from '../../utils/tasks';

export const SYMMETRY_COUNT = 16;
const VALUES_PER_STEP = 128;

/** Bits 0 to 2 of a symmetry's index mirror x, y and z; bit 3 exchanges x and z. */
export const exchangesAxes = (symmetry) => (symmetry & 8) !== 0;

const applySymmetry = ([x, y, z], symmetry) =>
  (exchangesAxes(symmetry) ? [z, y, x] : [x, y, z]).map((component, axis) =>
    symmetry & (1 << axis) ? -component : component,
  );

/** Returns the sticker permutation of each symmetry. */
export function* buildSymmetries(points) {
  const symmetries = [];
  yield* runInSteps(SYMMETRY_COUNT, 1, (symmetry) => {
    symmetries.push(derivePermutation(points, (point) => applySymmetry(point, symmetry)));
  });
  return symmetries;
}

const findSymmetricMove = (moveSet, move, symmetry) =>
  moveSet.findIndex(({ permutation }) =>
    symmetry.every((image, sticker) => permutation[image] === symmetry[move.permutation[sticker]]),
  );

/**
 * Tabulates the image of each value of a coordinate at `value * SYMMETRY_COUNT + symmetry`. The
 * solved value is its own image, and the image of a move leads from image to image.
 */
export function* buildSymmetryTable({ size, moveTable }, moveSet, symmetries) {
  const rowLength = moveSet.length;
  const moveImages = [];
  yield* runInSteps(rowLength, 1, (moveIndex) => {
    moveImages.push(
      symmetries.map((symmetry) => findSymmetricMove(moveSet, moveSet[moveIndex], symmetry)),
    );
  });

  const images = new Uint16Array(size * SYMMETRY_COUNT);
  const queue = [0];
  yield* runInSteps(size, VALUES_PER_STEP, (queueIndex) => {
    const value = queue[queueIndex];
    const row = value * SYMMETRY_COUNT;
    for (let moveIndex = 0; moveIndex < rowLength; moveIndex += 1) {
      const nextValue = moveTable[value * rowLength + moveIndex];
      const nextRow = nextValue * SYMMETRY_COUNT;
      // Symmetry 0 is the identity, so a row that is already filled starts with its own value.
      if (images[nextRow] !== nextValue) {
        const symmetricMoves = moveImages[moveIndex];
        for (let symmetry = 0; symmetry < SYMMETRY_COUNT; symmetry += 1) {
          images[nextRow + symmetry] =
            moveTable[images[row + symmetry] * rowLength + symmetricMoves[symmetry]];
        }
        queue.push(nextValue);
      }
    }
  });
  return images;
}

/**
 * Groups the symmetric values of `coordinate` into classes. Returns, by value, its class, a bit
 * mask of the symmetries that take it to the lowest value of that class, and the first of those.
 */
export function* buildSymmetryClasses(coordinate, moveSet, symmetries) {
  const { size } = coordinate;
  const images = yield* buildSymmetryTable(coordinate, moveSet, symmetries);
  const classByRepresentative = new Map();
  const classIndexes = new Uint16Array(size);
  const symmetryMasks = new Uint16Array(size);
  const firstSymmetries = new Uint8Array(size);
  yield* runInSteps(size, VALUES_PER_STEP, (value) => {
    const row = value * SYMMETRY_COUNT;
    let representative = images[row];
    for (let symmetry = 0; symmetry < SYMMETRY_COUNT; symmetry += 1) {
      const image = images[row + symmetry];
      if (image < representative) {
        representative = image;
        firstSymmetries[value] = symmetry;
        symmetryMasks[value] = 1 << symmetry;
      } else if (image === representative) {
        symmetryMasks[value] |= 1 << symmetry;
      }
    }
    if (!classByRepresentative.has(representative)) {
      classByRepresentative.set(representative, classByRepresentative.size);
    }
    classIndexes[value] = classByRepresentative.get(representative);
  });
  return { classIndexes, symmetryMasks, firstSymmetries };
}
