import { createObservable } from '../../utils/observable';

const getRequest = ({ settings }) => ({
  puzzleId: settings.activePuzzle,
  length: settings.lengths[settings.activePuzzle],
});

/**
 * Owns the scramble on screen, `{ text, isRetry }`, whose `text` is null while one is being drawn.
 * It follows the active puzzle and its length in `snapshot`, an observable.
 */
export const createScrambleController = ({ snapshot, reserve }) => {
  const scramble = createObservable(null);
  let request = getRequest(snapshot.getValue());

  const advanceScramble = () => {
    const next = { text: reserve.takeScramble(request.puzzleId, request.length), isRetry: false };
    scramble.setValue(next);
    if (next.text === null) {
      reserve.waitForScramble(request.puzzleId).then(() => {
        if (scramble.getValue() === next) {
          advanceScramble();
        }
      });
    }
  };

  const retryScramble = (text) => scramble.setValue({ text, isRetry: true });

  snapshot.subscribe(() => {
    const nextRequest = getRequest(snapshot.getValue());
    if (nextRequest.puzzleId !== request.puzzleId || nextRequest.length !== request.length) {
      request = nextRequest;
      advanceScramble();
    }
  });
  advanceScramble();

  return { scramble, advanceScramble, retryScramble };
};
