import { splitMoves } from '../../puzzles/notation';
import { MONO_ADVANCE, SPACING } from '../../utils/tokens';

const MAX_FONT_SIZE = 22;
const MIN_FONT_SIZE = 14;
const MIN_COLUMN_COUNT = 12;
const WIDTH_TOLERANCE_COLUMNS = 0.5;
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

/** Some renderers round each character's advance to a whole pixel. */
const getCharacterWidth = ({ fontScale }, fontSize) => {
  const advance = fontSize * fontScale * MONO_ADVANCE;
  return Math.max(advance, Math.round(advance));
};

const getColumnCount = (frame, fontSize) =>
  Math.floor((frame.width - HORIZONTAL_INSET) / getCharacterWidth(frame, fontSize));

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

/** The narrowest width that needs no extra line, so that the last line is not a lone move. */
const getBalancedWidth = (layout, fontSize, text) => {
  let columnCount = getColumnCount(layout, fontSize);
  const lineCount = countLines(text, columnCount);
  while (columnCount > MIN_COLUMN_COUNT && countLines(text, columnCount - 1) === lineCount) {
    columnCount -= 1;
  }
  return (columnCount + WIDTH_TOLERANCE_COLUMNS) * getCharacterWidth(layout, fontSize);
};

/** Returns the largest `fontSize` at which `text` fits the card, and whether none does. */
export const fitScrambleText = (layout, text) => {
  const isFitting = (fontSize) => {
    const lineCount = countLines(text, getColumnCount(layout, fontSize));
    return getCardHeight(layout, fontSize, lineCount) <= layout.height;
  };
  const fontSize = findLargestFontSize(layout.fontSize, isFitting);
  return {
    fontSize,
    maxWidth: getBalancedWidth(layout, fontSize, text),
    isOverflowing: !isFitting(fontSize),
  };
};
