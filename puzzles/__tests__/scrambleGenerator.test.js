import { createSeededRandom } from '../../test/standIns/seededRandom';
import { PUZZLES } from '../puzzleTable';
import { generateRandomMoveScramble } from '../randomMoves';
import { createScrambleTask, generateScramble, isRandomStateLength } from '../scrambleGenerator';

describe('isRandomStateLength', () => {
  it('is true at the default length for 2x2, 3x3 and skewb only', () => {
    const puzzles = PUZZLES.filter(({ id, defaultLength }) =>
      isRandomStateLength(id, defaultLength),
    );
    expect(puzzles.map(({ id }) => id)).toEqual(['2x2', '3x3', 'skewb']);
  });
});

describe('createScrambleTask', () => {
  it('returns the same scrambles when tasks are interleaved, also while tables are built', () => {
    const seeds = [1, 2, 3];
    const tasks = seeds.map((seed) => createScrambleTask('3x3', 20, createSeededRandom(seed)));
    let steps = tasks.map((task) => task.next());
    while (steps.some((step) => !step.done)) {
      steps = steps.map((step, index) => (step.done ? step : tasks[index].next()));
    }

    expect(steps.map((step) => step.value)).toEqual(
      seeds.map((seed) => generateScramble('3x3', 20, createSeededRandom(seed))),
    );
  });
});

describe('generateScramble', () => {
  it.each([
    ['2x2', 10],
    ['3x3', 21],
    ['skewb', 90],
    ['4x4', 40],
  ])('draws random moves for %s at length %i', (puzzleId, length) => {
    expect(generateScramble(puzzleId, length, createSeededRandom(1))).toBe(
      generateRandomMoveScramble(puzzleId, length, createSeededRandom(1)),
    );
  });

  it.each(PUZZLES)('needs no random function for $id', ({ id, defaultLength }) => {
    expect(generateScramble(id, defaultLength).split(' ')).toHaveLength(defaultLength);
  });

  it('throws for an unknown puzzle', () => {
    expect(() => generateScramble('megaminx', 20)).toThrow(RangeError);
  });
});
