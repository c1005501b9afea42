import { obeysScrambleRules } from '../moveRules';
import { readMove, splitMoves } from '../notation';
import { getPuzzle } from '../puzzleTable';

const checkScramble = (puzzleId, scramble) =>
  obeysScrambleRules(getPuzzle(puzzleId), splitMoves(scramble).map(readMove));

describe('obeysScrambleRules', () => {
  it.each([
    ['3x3', 'R R2'],
    ['4x4', 'R Rw'],
    ['6x6', "3Rw R'"],
    ['7x7', 'Rw 3Rw'],
    ['skewb', "B B'"],
  ])('on %s rejects %s, which turns one face twice', (puzzleId, scramble) => {
    expect(checkScramble(puzzleId, scramble)).toBe(false);
  });

  it.each([
    ['3x3', 'R L R'],
    ['5x5', 'Uw D U'],
  ])('on %s rejects %s, which has three moves on one axis', (puzzleId, scramble) => {
    expect(checkScramble(puzzleId, scramble)).toBe(false);
  });

  it.each([
    ['2x2', "R L'"],
    ['2x2', 'R L2'],
    ['4x4', "Rw Lw'"],
    ['6x6', "3Rw 3Lw'"],
  ])('on %s rejects %s, which turns both halves', (puzzleId, scramble) => {
    expect(checkScramble(puzzleId, scramble)).toBe(false);
  });

  it.each([
    ['3x3', 'Rw'],
    ['5x5', '3Rw'],
    ['skewb', 'F'],
    ['skewb', 'R2'],
  ])('on %s rejects %s, which is outside the move set', (puzzleId, scramble) => {
    expect(checkScramble(puzzleId, scramble)).toBe(false);
  });

  it.each([
    ['3x3', "R L' U R"],
    ['4x4', "Rw L'"],
    ['5x5', "Rw Lw'"],
    ['6x6', "3Rw Lw'"],
    ['7x7', "3Rw 3Lw'"],
    ['skewb', 'R L R'],
  ])('on %s accepts %s', (puzzleId, scramble) => {
    expect(checkScramble(puzzleId, scramble)).toBe(true);
  });
});
