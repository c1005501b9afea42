import { splitMoves } from '../../../puzzles/notation';
import { MIN_MOVE_COUNTS } from './doubtfulSolves';
import { EVENTS } from './events';

const MAX_SAMPLE_SIZE = 200;

const DISTINCTIVE_NOTATIONS = [
  [/^\d\) /, EVENTS.relay],
  [/[RD](?:\+\+|--)/, EVENTS.megaminx],
  [/[UDRL]\d[+-]/, EVENTS.clock],
  [/\(-?\d, ?-?\d\)/, EVENTS.square1],
];
const CORNER_MOVE = /^[RLUB]'?$/i;
const PYRAMINX_TIP = /[rlub]/;
const TWO_BY_TWO_MOVE = /^[RUF]['2]?$/;
const INNER_LAYER_MOVE = /^\d|[wudlrfb]/;

const findLargestPlausibleCube = (scrambleLength) => {
  const [puzzleId] =
    MIN_MOVE_COUNTS.findLast(([, count]) => scrambleLength >= count) ?? MIN_MOVE_COUNTS[0];
  return Object.values(EVENTS).find(
    (event) => event.kind === 'ordinary' && event.puzzleId === puzzleId,
  );
};

const classifyScramble = (scramble) => {
  const [, event] = DISTINCTIVE_NOTATIONS.find(([pattern]) => pattern.test(scramble)) ?? [];
  if (event) {
    return event;
  }
  const moves = splitMoves(scramble);
  if (moves.every((move) => TWO_BY_TWO_MOVE.test(move))) {
    return EVENTS.cube2;
  }
  if (moves.every((move) => CORNER_MOVE.test(move))) {
    return PYRAMINX_TIP.test(scramble) ? EVENTS.pyraminx : EVENTS.skewb;
  }
  return moves.some((move) => INNER_LAYER_MOVE.test(move))
    ? findLargestPlausibleCube(moves.length)
    : EVENTS.cube3;
};

/** Returns the event that most scrambles in an even sample of `solves` belong to, or else 3x3. */
export const suggestEvent = (solves) => {
  const scrambledSolves = solves.filter(({ scramble }) => scramble !== '');
  const stride = Math.ceil(scrambledSolves.length / MAX_SAMPLE_SIZE);
  const countsByEvent = new Map([[EVENTS.cube3, 0]]);
  for (let index = 0; index < scrambledSolves.length; index += stride) {
    const event = classifyScramble(scrambledSolves[index].scramble);
    countsByEvent.set(event, (countsByEvent.get(event) ?? 0) + 1);
  }
  const [[commonestEvent]] = [...countsByEvent].sort(([, a], [, b]) => b - a);
  return { ...commonestEvent, isPuzzleSuggested: commonestEvent.puzzleId !== null };
};
