/** In the order of the sticker array. Opposite faces are three apart. */
export const CUBE_FACES = ['U', 'R', 'F', 'D', 'L', 'B'];
export const SKEWB_FACES = ['R', 'L', 'U', 'B'];

const FACE_TURN_PATTERN = /^(?:([URFDLB])|([2-9])?([URFDLB]w|[urfdlb]))$/;
const SUFFIX_PATTERN = /^(.+?)(2)?(['’′])?$/;
const FACE_BY_ROTATION = new Map([
  ['x', 'R'],
  ['y', 'U'],
  ['z', 'F'],
]);
const SUFFIX_BY_AMOUNT = { 1: '', 2: '2', [-1]: "'" };

export const getOppositeFace = (face) => CUBE_FACES[(CUBE_FACES.indexOf(face) + 3) % 6];

export const splitMoves = (scrambleText) => scrambleText.match(/\S+/g) ?? [];

/**
 * Returns the move `{ face, layerCount, amount }` that `token` denotes, or null. `amount` is 1
 * (clockwise), -1 or 2. `layerCount` is Infinity for a whole-cube rotation.
 */
export const readMove = (token) => {
  const [, base, double, prime] = SUFFIX_PATTERN.exec(token);
  const direction = prime ? -1 : 1;
  const amount = double ? 2 : direction;
  if (FACE_BY_ROTATION.has(base)) {
    return { face: FACE_BY_ROTATION.get(base), layerCount: Infinity, amount };
  }
  const match = FACE_TURN_PATTERN.exec(base);
  if (!match) {
    return null;
  }
  const [, outerFace, wideLayerCount = 2, wideFace] = match;
  return outerFace
    ? { face: outerFace, layerCount: 1, amount }
    : { face: wideFace[0].toUpperCase(), layerCount: Number(wideLayerCount), amount };
};

const formatMove = ({ face, layerCount, amount }) =>
  `${layerCount > 2 ? layerCount : ''}${face}${layerCount > 1 ? 'w' : ''}${SUFFIX_BY_AMOUNT[amount]}`;

export const formatMoves = (sequence) => sequence.map(formatMove).join(' ');

/** Returns the sequence that undoes `sequence`. */
export const invertMoves = (sequence) =>
  sequence.map((move) => (move.amount === 2 ? move : { ...move, amount: -move.amount })).reverse();

const describeMoveForSpeech = (token) => {
  const move = readMove(token);
  if (!move) {
    return token;
  }
  const { face, layerCount, amount } = move;
  const baseWords =
    layerCount === Infinity
      ? [token[0]]
      : [layerCount > 2 && layerCount, face, layerCount > 1 && 'wide'];
  return [...baseWords, amount === 2 && '2', amount === -1 && 'prime'].filter(Boolean).join(' ');
};

/** Spells the moves out, because screen readers skip apostrophes and mispronounce "Rw". */
export const describeMovesForSpeech = (scrambleText) =>
  splitMoves(scrambleText).map(describeMoveForSpeech).join(', ');
