/**
 * A state maps the index of each sticker on the solved puzzle to the index where it lies now. A
 * piece is the list of its stickers, clockwise from its reference sticker; the same list also names
 * the slot that the piece fills on the solved puzzle.
 */
import { isClockwise } from '../geometry';
import { drawIndex, drawPermutation } from '../sampling';

/** The reference sticker is the one on U or D or, failing that, the one on F or B. */
const AXES_BY_REFERENCE_PRIORITY = [1, 2, 0];

/** Lists the pieces with `stickerCount` stickers whose centre satisfies `includesCentre`. */
export const listPieces = (points, stickerCount, includesCentre = () => true) => {
  const size = Math.max(...points.flat());
  const getPriority = (sticker) =>
    AXES_BY_REFERENCE_PRIORITY.findIndex((axis) => Math.abs(points[sticker][axis]) === size);

  const stickersByCentre = new Map();
  points.forEach((point, sticker) => {
    const centre = point.map((component) => Math.max(1 - size, Math.min(size - 1, component)));
    if (includesCentre(centre)) {
      const key = centre.join();
      stickersByCentre.set(key, [...(stickersByCentre.get(key) ?? []), sticker]);
    }
  });

  return [...stickersByCentre.values()]
    .filter((stickers) => stickers.length === stickerCount)
    .map((stickers) => {
      stickers.sort((first, second) => getPriority(first) - getPriority(second));
      const isOrdered = stickerCount < 3 || isClockwise(...stickers.map((index) => points[index]));
      return isOrdered ? stickers : [stickers[0], stickers[2], stickers[1]];
    });
};

/** Returns the `{ slot, orientation }` of a piece whose reference sticker lies at `sticker`. */
export const locateSticker = (slots, sticker) => {
  const slot = slots.findIndex((stickers) => stickers.includes(sticker));
  return { slot, orientation: slots[slot].indexOf(sticker) };
};

export const createSolvedState = (stickerCount) =>
  Array.from({ length: stickerCount }, (_, sticker) => sticker);

/** Returns `state` with each of `pieces` at the `{ slot, orientation }` given in `placements`. */
export const arrangePieces = (state, pieces, placements) => {
  const arranged = [...state];
  pieces.forEach((stickers, pieceIndex) => {
    const { slot, orientation } = placements[pieceIndex];
    stickers.forEach((sticker, offset) => {
      arranged[sticker] = pieces[slot][(orientation + offset) % stickers.length];
    });
  });
  return arranged;
};

/** Draws placements uniformly. As on a real cube, the orientations sum to whole turns. */
export const drawPlacements = (pieces, random) => {
  const orientationCount = pieces[0].length;
  const orientations = pieces.slice(1).map(() => drawIndex(orientationCount, random));
  const remainder = orientations.reduce((sum, value) => sum + value) % orientationCount;
  orientations.push((orientationCount - remainder) % orientationCount);
  return drawPermutation(Array.from(pieces.keys()), random).map((slot, pieceIndex) => ({
    slot,
    orientation: orientations[pieceIndex],
  }));
};

export const invertState = (state) => state.map((_, sticker) => state.indexOf(sticker));
