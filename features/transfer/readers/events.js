/** An event is the part of an imported session that says what was solved. */

const createEvent = (kind, puzzleId, eventName) => ({
  kind,
  eventName,
  puzzleId,
  isPuzzleSuggested: false,
});

export const createOrdinaryEvent = (puzzleId) => createEvent('ordinary', puzzleId, null);
export const createOtherEvent = (puzzleId, name) => createEvent('otherEvent', puzzleId, name);
export const createTrainerEvent = (puzzleId) => createOtherEvent(puzzleId, 'Trainer');
export const createOtherPuzzleEvent = (name) => createEvent('otherPuzzle', null, name);

/** The events that several timers have. */
export const EVENTS = {
  cube2: createOrdinaryEvent('2x2'),
  cube3: createOrdinaryEvent('3x3'),
  cube4: createOrdinaryEvent('4x4'),
  cube5: createOrdinaryEvent('5x5'),
  cube6: createOrdinaryEvent('6x6'),
  cube7: createOrdinaryEvent('7x7'),
  skewb: createOrdinaryEvent('skewb'),
  oneHanded: createOtherEvent('3x3', 'One-handed'),
  fewestMoves: createOtherEvent('3x3', 'Fewest moves'),
  blindfolded3: createOtherEvent('3x3', 'Blindfolded'),
  blindfolded4: createOtherEvent('4x4', 'Blindfolded'),
  blindfolded5: createOtherEvent('5x5', 'Blindfolded'),
  clock: createOtherPuzzleEvent('Clock'),
  megaminx: createOtherPuzzleEvent('Megaminx'),
  mirrorBlocks: createOtherPuzzleEvent('Mirror blocks'),
  pyraminx: createOtherPuzzleEvent('Pyraminx'),
  relay: createOtherPuzzleEvent('Relay'),
  square1: createOtherPuzzleEvent('Square-1'),
};

/** The ids that Twisty Timer and CubeDesk have in common, as input for `createEventLookup`. */
export const COMMON_EVENT_IDS = [
  [EVENTS.cube2, '222'],
  [EVENTS.cube3, '333'],
  [EVENTS.cube4, '444'],
  [EVENTS.cube5, '555'],
  [EVENTS.cube6, '666'],
  [EVENTS.cube7, '777'],
  [EVENTS.skewb, 'skewb'],
  [EVENTS.oneHanded, '333oh'],
  [EVENTS.clock, 'clock'],
  [EVENTS.square1, 'sq1'],
];

/**
 * Returns a function from a timer's event id to the event, given `[event, space-separated ids]`
 * pairs. An unlisted id is another puzzle, named by that id.
 */
export const createEventLookup = (pairs) => {
  const eventsById = new Map(
    pairs.flatMap(([event, ids]) => ids.split(/\s+/).map((id) => [id, event])),
  );
  return (id) => eventsById.get(id) ?? createOtherPuzzleEvent(id);
};
