import {
  describeMovesForSpeech,
  formatMoves,
  invertMoves,
  readMove,
  splitMoves,
} from '../notation';

describe('splitMoves', () => {
  it('splits on any whitespace', () => {
    expect(splitMoves(" R  U2\n3Fw'\t")).toEqual(['R', 'U2', "3Fw'"]);
  });

  it.each(['', ' \n'])('returns no tokens for %j', (scrambleText) => {
    expect(splitMoves(scrambleText)).toEqual([]);
  });
});

describe('readMove', () => {
  it('reads the face, layer count and amount', () => {
    expect(readMove("3Rw'")).toEqual({ face: 'R', layerCount: 3, amount: -1 });
  });

  it.each(['2', "'", 'M', '3R', 'rw', "R''", 'RU', 'constructor'])(
    'returns null for %s',
    (token) => {
      expect(readMove(token)).toBeNull();
    },
  );
});

describe('invertMoves', () => {
  it('reverses the order and the direction of the moves', () => {
    const sequence = splitMoves("R Uw2 3Fw'").map(readMove);
    expect(formatMoves(invertMoves(sequence))).toBe("3Fw Uw2 R'");
  });
});

describe('describeMovesForSpeech', () => {
  it('spells out primes, doubles and wide moves', () => {
    expect(describeMovesForSpeech("R' U2 Rw 3Rw'")).toBe('R prime, U 2, R wide, 3 R wide prime');
  });

  it('keeps the letter of a rotation', () => {
    expect(describeMovesForSpeech("x y2 z'")).toBe('x, y 2, z prime');
  });

  it('passes unknown tokens through', () => {
    expect(describeMovesForSpeech('(1,0) R')).toBe('(1,0), R');
  });
});
