import { splitMoves } from '../../puzzles/notation';
import { MONO_ADVANCE, SPACING } from '../../utils/tokens';

const MAX_FONT_SIZE = 22;
const MIN_FONT_SIZE = 14;
export const SCRAMBLE_PADDING = SPACING.small;
export const CAPTION_HEIGHT = 23;
const BORDER_WIDTHS = 2;
const HORIZONTAL_INSET = 2 * SCRAMBLE_PADDING + BORDER_WIDTHS;
const VERTICAL_INSET = SCRAMBLE_PADDING + CAPTION_HEIGHT + BORDER_WIDTHS;

export const getLineHeight = (fontSize) => Math.round(fontSize * 1.3);

/** Slightly above the mean length of a move and its space, for each range of cube sizes. */
const getCharactersPerMove = ({ size }) => {
  if (size >= 6) {
    return 3.9;
  }
  return size >= 4 ? 3.4 : 2.9;
};

const getColumnCount = ({ width, fontScale }, fontSize) =>
  Math.floor((width - HORIZONTAL_INSET) / (fontSize * fontScale * MONO_ADVANCE));

const getCardHeight = ({ fontScale }, fontSize, lineCount) =>
  Math.ceil(lineCount * getLineHeight(fontSize) * fontScale) + VERTICAL_INSET;

const findLargestFontSize = (maxFontSize, isFitting) => {
  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && !isFitting(fontSize)) {
    fontSize -= 1;
  }
  return fontSize;
};

const countLines = (text, columnCount) => {
  let lineCount = 1;
  let usedColumns = 0;
  for (const { length } of splitMoves(text)) {
    if (usedColumns + length > columnCount) {
      lineCount += 1;
      usedColumns = 0;
    }
    usedColumns += length + 1;
  }
  return lineCount;
};

/**
 * Sizes the card for a typical scramble of `length` moves, not for the actual text, so that the pad
 * below it stays in place from one scramble to the next.
 */
export const computeScrambleLayout = ({ puzzle, length, width, maxHeight, fontScale }) => {
  const frame = { width, fontScale };
  const getTypicalHeight = (fontSize) => {
    const characterCount = length * getCharactersPerMove(puzzle);
    const lineCount = Math.ceil(characterCount / (getColumnCount(frame, fontSize) + 1));
    return getCardHeight(frame, fontSize, lineCount);
  };
  const fontSize = findLargestFontSize(
    MAX_FONT_SIZE,
    (size) => getTypicalHeight(size) <= maxHeight,
  );
  return {
    ...frame,
    fontSize,
    height: Math.min(getTypicalHeight(fontSize), Math.floor(maxHeight)),
  };
};

/** Returns the largest `fontSize` at which `text` fits the card, and whether none does. */
export const fitScrambleText = (layout, text) => {
  const isFitting = (fontSize) => {
    const lineCount = countLines(text, getColumnCount(layout, fontSize));
    return getCardHeight(layout, fontSize, lineCount) <= layout.height;
  };
  const fontSize = findLargestFontSize(layout.fontSize, isFitting);
  return { fontSize, isOverflowing: !isFitting(fontSize) };
};
