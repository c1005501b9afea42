/** Checks on scramble text that use neither the generators' rules nor the solvers. */
import {
  derivePermutation,
  listCubeStickerPoints,
  listSkewbStickerPoints,
  turnCubePoint,
  turnSkewbPoint,
} from '../geometry';
import { getOppositeFace, readMove } from '../notation';
import { getPuzzle } from '../puzzleTable';
import { computeStickers } from '../stickerModel';

const OUTER_TURN = /^[UDLRFB]['2]?$/;
const TWO_LAYER_TURN = /^[UDLRFB]w?['2]?$/;
const THREE_LAYER_TURN = /^([UDLRFB]w?|3[UDLRFB]w)['2]?$/;
const TOKEN_PATTERNS = {
  '2x2': OUTER_TURN,
  '3x3': OUTER_TURN,
  '4x4': TWO_LAYER_TURN,
  '5x5': TWO_LAYER_TURN,
  '6x6': THREE_LAYER_TURN,
  '7x7': THREE_LAYER_TURN,
  skewb: /^[RLUB]'?$/,
};

const countLayers = (token) => (token[0] === '3' ? 3 : 1 + Number(token.includes('w')));

export const listRuleViolations = (puzzleId, length, scramble) => {
  const { size } = getPuzzle(puzzleId);
  const tokens = scramble.split(' ');
  const faces = scramble.replace(/[^UDLRFB]/g, '');
  const turnsBothHalves = (token, index) =>
    faces[index + 1] === getOppositeFace(faces[index]) &&
    countLayers(token) + countLayers(tokens[index + 1]) === size;
  return [
    tokens.length !== length && 'length',
    !tokens.every((token) => TOKEN_PATTERNS[puzzleId].test(token)) && 'notation',
    /(.)\1/.test(faces) && 'same face twice',
    size && /[UD]{3}|[LR]{3}|[FB]{3}/.test(faces) && 'three moves on one axis',
    size && tokens.some(turnsBothHalves) && 'both halves',
  ]
    .filter(Boolean)
    .map((rule) => `${rule}: ${scramble}`);
};

const DISTANCE_METRICS = {
  '2x2': {
    tokens: "R R' R2 U U' U2 F F' F2",
    points: listCubeStickerPoints(2),
    turnPoint: (point, move) => turnCubePoint(point, move, 2),
  },
  skewb: {
    tokens: "R R' L L' U U' B B'",
    points: listSkewbStickerPoints(),
    turnPoint: turnSkewbPoint,
  },
};

/** Renames the colours so that the DBL corner, which R, U and F never move, reads as solved. */
const normalisePocketCube = (stickers) => {
  const faceByColour = {};
  Object.entries({ D: 14, L: 18, B: 23 }).forEach(([face, index]) => {
    faceByColour[stickers[index]] = face;
    faceByColour[getOppositeFace(stickers[index])] = getOppositeFace(face);
  });
  return stickers.map((colour) => faceByColour[colour]);
};

/** Returns a function from a scramble to its distance from solved, or Infinity beyond six moves. */
export const createDistanceMeter = (puzzleId) => {
  const { tokens, points, turnPoint } = DISTANCE_METRICS[puzzleId];
  const permutations = tokens
    .split(' ')
    .map((token) => derivePermutation(points, (point) => turnPoint(point, readMove(token))));
  const distanceByStickers = new Map([[computeStickers(puzzleId, '').join(''), 0]]);
  // A Map also iterates over the entries added meanwhile, which makes this breadth-first.
  for (const [stickers, moveDistance] of distanceByStickers) {
    if (moveDistance === 6) {
      break;
    }
    permutations
      .map((permutation) => permutation.map((index) => stickers[index]).join(''))
      .filter((neighbour) => !distanceByStickers.has(neighbour))
      .forEach((neighbour) => distanceByStickers.set(neighbour, moveDistance + 1));
  }
  return (scramble) => {
    const stickers = computeStickers(puzzleId, scramble);
    const key = (puzzleId === '2x2' ? normalisePocketCube(stickers) : stickers).join('');
    return distanceByStickers.get(key) ?? Infinity;
  };
};

/** For each corner and adjacent edge of a 3x3, their two pairs of side-by-side sticker indexes. */
const listCornerEdgeContacts = () => {
  const points = listCubeStickerPoints(3);
  const indexByPoint = new Map(points.map((point, index) => [point.join(), index]));
  const contactsByPair = {};
  points.forEach((point, index) => {
    point.forEach((component, axis) => {
      if (!point.includes(0) && Math.abs(component) === 2) {
        const edgeIndex = indexByPoint.get(point.with(axis, 0).join());
        (contactsByPair[[...point.map(Math.sign), axis]] ??= []).push([index, edgeIndex]);
      }
    });
  });
  return Object.values(contactsByPair);
};
const CORNER_EDGE_CONTACTS = listCornerEdgeContacts();

export const countJoinedPairs = (scramble) => {
  const stickers = computeStickers('3x3', scramble);
  return CORNER_EDGE_CONTACTS.filter((contacts) =>
    contacts.every(([cornerIndex, edgeIndex]) => stickers[cornerIndex] === stickers[edgeIndex]),
  ).length;
};
