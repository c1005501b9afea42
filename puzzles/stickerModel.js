import {
  derivePermutation,
  listCubeStickerPoints,
  listSkewbStickerPoints,
  turnCubePoint,
  turnSkewbPoint,
} from './geometry';
import { CUBE_FACES, readMove, SKEWB_FACES, splitMoves } from './notation';
import { getPuzzle } from './puzzleTable';

const createCubeModel = (size) => ({
  points: listCubeStickerPoints(size),
  supportsMove: ({ layerCount }) => layerCount <= size || layerCount === Infinity,
  turnPoint: (point, move) => turnCubePoint(point, move, size),
});

const createSkewbModel = () => ({
  points: listSkewbStickerPoints(),
  supportsMove: ({ face, layerCount, amount }) =>
    SKEWB_FACES.includes(face) && layerCount === 1 && amount !== 2,
  turnPoint: turnSkewbPoint,
});

/**
 * Returns the face letter of each sticker after `scrambleText`, or null if the text holds a move
 * that the puzzle lacks. Faces run U R F D L B, each row by row as drawn on the net.
 */
export const computeStickers = (puzzleId, scrambleText) => {
  const { size } = getPuzzle(puzzleId);
  const { points, supportsMove, turnPoint } = size ? createCubeModel(size) : createSkewbModel();
  const sequence = splitMoves(scrambleText).map(readMove);
  if (!sequence.every((move) => move && supportsMove(move))) {
    return null;
  }

  const destinations = derivePermutation(points, (point) => sequence.reduce(turnPoint, point));
  const stickersPerFace = points.length / CUBE_FACES.length;
  const stickers = new Array(points.length);
  destinations.forEach((destination, origin) => {
    stickers[destination] = CUBE_FACES[Math.floor(origin / stickersPerFace)];
  });
  return stickers;
};
