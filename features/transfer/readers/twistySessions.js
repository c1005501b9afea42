import { COMMON_EVENT_IDS, createEventLookup, createOtherPuzzleEvent, EVENTS } from './events';

/** Cubic Timer packs a score into the time of this event, so it has no time to import. */
export const MULTI_BLIND_ID = '333mbld';

const getEvent = createEventLookup([
  ...COMMON_EVENT_IDS,
  [EVENTS.fewestMoves, '333fmc'],
  [EVENTS.blindfolded3, '333bld'],
  [EVENTS.blindfolded4, '444bld'],
  [EVENTS.blindfolded5, '555bld'],
  [createOtherPuzzleEvent('Multi-blind scores'), MULTI_BLIND_ID],
  [EVENTS.megaminx, 'mega'],
  [EVENTS.pyraminx, 'pyra'],
]);

export const getTwistySessionKey = (puzzle, category) => `${puzzle}/${category}`;

/** Twisty Timer has no sessions: each category of each puzzle becomes one. */
export const buildTwistySession = ({ puzzle, category, solves }) => ({
  key: getTwistySessionKey(puzzle, category),
  name: category,
  ...getEvent(puzzle),
  solves,
});
