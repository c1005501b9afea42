const CUBE_ORIENTATION = 'White up, green front';

const defineCube = (size, { defaultLength, sessionLimit }) => ({
  id: `${size}x${size}`,
  label: `${size}x${size}`,
  name: `${size}x${size}x${size}`,
  size,
  defaultLength,
  sessionLimit,
  hasPreview: size <= 4,
  orientation: CUBE_ORIENTATION,
  competitionAverageId: size <= 5 ? 'ao5' : 'mo3',
});

/** The table that drives the interface, in display order. `size` is null for the skewb. */
export const PUZZLES = [
  defineCube(2, { defaultLength: 11, sessionLimit: 10 }),
  defineCube(3, { defaultLength: 20, sessionLimit: 10 }),
  defineCube(4, { defaultLength: 40, sessionLimit: 5 }),
  defineCube(5, { defaultLength: 60, sessionLimit: 5 }),
  defineCube(6, { defaultLength: 80, sessionLimit: 5 }),
  defineCube(7, { defaultLength: 90, sessionLimit: 5 }),
  {
    id: 'skewb',
    label: 'Skewb',
    name: 'Skewb',
    size: null,
    defaultLength: 11,
    sessionLimit: 5,
    hasPreview: false,
    orientation: 'White up, green front-left',
    competitionAverageId: 'ao5',
  },
];

export const PUZZLE_IDS = PUZZLES.map((puzzle) => puzzle.id);

export const MIN_SCRAMBLE_LENGTH = 1;
export const MAX_SCRAMBLE_LENGTH = 90;

export const getPuzzle = (puzzleId) => {
  const puzzle = PUZZLES.find(({ id }) => id === puzzleId);
  if (!puzzle) {
    throw new RangeError(`puzzleId must be one of ${PUZZLE_IDS.join(', ')}; received ${puzzleId}`);
  }
  return puzzle;
};
