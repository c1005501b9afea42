import { changeSettings, setScrambleLength } from '../../../logbook/settings';
import { EMPTY_SNAPSHOT } from '../../../logbook/snapshot';
import { createObservable } from '../../../utils/observable';
import { createScrambleController } from '../scrambleController';

/** A controller whose reserve serves `texts` in order; a null is an empty reserve. */
const createSubject = (texts) => {
  const snapshot = createObservable(EMPTY_SNAPSHOT);
  const reserve = { takeScramble: () => texts.shift(), waitForScramble: async () => {} };
  return { snapshot, ...createScrambleController({ snapshot, reserve }) };
};

describe('the scramble controller', () => {
  it.each([
    ['the puzzle', 'second', changeSettings(EMPTY_SNAPSHOT, { activePuzzle: '2x2' })],
    ['its length', 'second', setScrambleLength(EMPTY_SNAPSHOT, '3x3', 25)],
    ['another puzzle’s length', 'first', setScrambleLength(EMPTY_SNAPSHOT, '4x4', 25)],
    ['the colour', 'first', changeSettings(EMPTY_SNAPSHOT, { backgroundColor: '#121212' })],
    ['its visibility', 'first', changeSettings(EMPTY_SNAPSHOT, { scrambleVisible: false })],
  ])('after a change of %s, shows the %s scramble', (_, expected, changedSnapshot) => {
    const { snapshot, scramble } = createSubject(['first', 'second']);
    snapshot.setValue(changedSnapshot);
    expect(scramble.getValue().text).toBe(expected);
  });

  it('clears isRetry with a new scramble', () => {
    const { scramble, retryScramble, advanceScramble } = createSubject(['first', 'second']);
    retryScramble('old');
    advanceScramble();
    expect(scramble.getValue()).toEqual({ text: 'second', isRetry: false });
  });

  it('shows a scramble as soon as the empty reserve has one', async () => {
    const { scramble } = createSubject([null, 'drawn']);
    expect(scramble.getValue().text).toBeNull();
    await Promise.resolve();
    expect(scramble.getValue().text).toBe('drawn');
  });

  it('keeps a retry that was chosen while a scramble was being drawn', async () => {
    const { scramble, retryScramble } = createSubject([null, 'drawn']);
    retryScramble('old');
    await Promise.resolve();
    expect(scramble.getValue()).toEqual({ text: 'old', isRetry: true });
  });
});
