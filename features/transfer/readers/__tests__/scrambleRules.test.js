import { isDoubtfulSolve } from '../doubtfulSolves';
import { suggestEvent } from '../suggestEvent';
import { SCRAMBLE_3X3 } from './helpers';

const buildScramble = (length) =>
  Array.from({ length }, (_, index) => ['Rw', 'D2', "F'"][index % 3]).join(' ');

describe('isDoubtfulSolve', () => {
  const checkSolve = (fields, puzzleId = '3x3') =>
    isDoubtfulSolve({ timeMs: 9000, dnf: false, scramble: '', ...fields }, puzzleId);

  it('doubts a time under 0.3 s', () => {
    expect([299, 300].map((timeMs) => checkSolve({ timeMs }))).toEqual([true, false]);
  });

  it('accepts a DNF without a time', () => {
    expect(checkSolve({ timeMs: 0, dnf: true })).toBe(false);
  });

  it.each(['(1,0)', 'R / U', 'R++ D--'])('doubts the scramble %s', (scramble) => {
    expect(checkSolve({ scramble }, '2x2')).toBe(true);
  });

  it.each([
    ['3x3', 15],
    ['4x4', 30],
    ['5x5', 50],
    ['6x6', 70],
    ['7x7', 85],
  ])('doubts a non-empty %s scramble of fewer than %i moves', (puzzleId, minimum) => {
    const results = [0, 1, minimum - 1, minimum, 100].map((length) =>
      checkSolve({ scramble: buildScramble(length) }, puzzleId),
    );
    expect(results).toEqual([false, true, true, false, false]);
  });

  it.each(['2x2', 'skewb'])('accepts a short %s scramble', (puzzleId) => {
    expect(checkSolve({ scramble: 'R' }, puzzleId)).toBe(false);
  });
});

describe('suggestEvent', () => {
  const suggestForScrambles = (...scrambles) =>
    suggestEvent(scrambles.map((scramble) => ({ scramble })));

  it.each([
    ['2x2', "R U2 F' R2 U' F R' U F2 R' U'"],
    ['3x3', SCRAMBLE_3X3],
    ['4x4', buildScramble(45)],
    ['5x5', buildScramble(60).replaceAll('Rw', 'r')],
    ['6x6', buildScramble(80)],
    ['7x7', buildScramble(100)],
    ['skewb', "R U' B L' U R' B' L U' R B"],
  ])('suggests %s for its scramble', (puzzleId, scramble) => {
    const expected = { kind: 'ordinary', puzzleId, isPuzzleSuggested: true };
    expect(suggestForScrambles(scramble)).toMatchObject(expected);
  });

  it.each([
    ['Pyraminx', "U L' B R' l u'"],
    ['Megaminx', "R++ D-- R-- D++ U'"],
    ['Square-1', '(1, 0) / (-3, 2) /'],
    ['Clock', 'UR2+ DR3- DL0+ y2 ALL4-'],
    ['Relay', `1) ${SCRAMBLE_3X3} 2) ${SCRAMBLE_3X3}`],
  ])('recognises a %s scramble as another puzzle’s', (eventName, scramble) => {
    const expected = { kind: 'otherPuzzle', puzzleId: null, eventName };
    expect(suggestForScrambles(scramble)).toMatchObject(expected);
  });

  it('follows the majority of the non-empty scrambles', () => {
    expect(suggestForScrambles(SCRAMBLE_3X3, '', '', 'R U2', 'F2 R').puzzleId).toBe('2x2');
  });

  it('suggests 3x3 when there are no scrambles', () => {
    expect(suggestForScrambles('').puzzleId).toBe('3x3');
  });
});
