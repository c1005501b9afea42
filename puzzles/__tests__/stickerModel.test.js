import fc from 'fast-check';
import stickerCases from '../../test/fixtures/sticker-cases.json';
import { createSeededRandom } from '../../test/standIns/seededRandom';
import { formatMoves, invertMoves, readMove, splitMoves } from '../notation';
import { PUZZLE_IDS } from '../puzzleTable';
import { generateRandomMoveScramble } from '../randomMoves';
import { computeStickers } from '../stickerModel';

describe('computeStickers', () => {
  it.each(stickerCases)('matches reference case %# on $puzzleId', (stickerCase) => {
    const { puzzleId, scramble, stickers } = stickerCase;
    expect(computeStickers(puzzleId, scramble)).toEqual([...stickers]);
  });

  it('returns the solved puzzle for an empty scramble', () => {
    expect(computeStickers('2x2', ' ').join('')).toBe('UUUURRRRFFFFDDDDLLLLBBBB');
  });

  it.each([
    ['2x2', 'x', "R L'"],
    ['3x3', "y'", "Uw' D"],
    ['4x4', 'z2', 'Fw2 Bw2'],
    ['4x4', "r u'", "Rw Uw'"],
    ['4x4', '3r', 'x L'],
    ['6x6', "3Rw 3Lw'", 'x'],
    ['3x3', "R2'", 'R2'],
    ['3x3', 'R’', "R'"],
  ])('on %s reads %s as %s', (puzzleId, scramble, equivalentScramble) => {
    expect(computeStickers(puzzleId, scramble).join('')).toBe(
      computeStickers(puzzleId, equivalentScramble).join(''),
    );
  });

  it.each([
    ['3x3', 'R U (1,0)'],
    ['3x3', 'R3'],
    ['2x2', '3Rw'],
    ['skewb', 'F'],
    ['skewb', 'R2'],
    ['skewb', 'Rw'],
    ['skewb', 'x'],
  ])('on %s returns null for %s', (puzzleId, scramble) => {
    expect(computeStickers(puzzleId, scramble)).toBeNull();
  });

  it('returns the solved puzzle for any scramble followed by its inverse', () => {
    fc.assert(
      fc.property(fc.constantFrom(...PUZZLE_IDS), fc.integer(), (puzzleId, seed) => {
        const scramble = generateRandomMoveScramble(puzzleId, 15, createSeededRandom(seed));
        const inverse = formatMoves(invertMoves(splitMoves(scramble).map(readMove)));
        expect(computeStickers(puzzleId, `${scramble} ${inverse}`).join('')).toBe(
          computeStickers(puzzleId, '').join(''),
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
