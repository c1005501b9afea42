/** A generated year of practice, for the demo and the screenshots. */
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { addSession, mergeSolves } from '../logbook/sessionEdits';
import { EMPTY_SNAPSHOT } from '../logbook/snapshot';
import { buildSolve } from '../logbook/solve';
import { getPuzzle } from '../puzzles/puzzleTable';
import { generateRandomMoveScramble } from '../puzzles/randomMoves';
import { createSeededIds, createSeededRandom } from '../test/standIns/seededRandom';

const SEED = 2027;
const DAY_COUNT = 365;
const NOTES = ['PLL skip', 'Locked up on the last pair', 'Planned the whole cross', 'Corner twist'];

/** Typical times fall from `firstSec` to `lastSec` over the year. `dayShare` is of days practised. */
const PRACTICE_PLANS = [
  {
    puzzleId: '3x3',
    name: 'Daily practice',
    firstSec: 27,
    lastSec: 14.5,
    dayShare: 0.7,
    solvesPerDay: 22,
  },
  {
    puzzleId: '3x3',
    name: 'Comp prep',
    firstSec: 26,
    lastSec: 15,
    dayShare: 0.08,
    solvesPerDay: 12,
  },
  {
    puzzleId: '3x3',
    name: 'Last layer drills',
    firstSec: 7,
    lastSec: 3.8,
    dayShare: 0.1,
    solvesPerDay: 15,
    excludedFromAllTime: true,
  },
  { puzzleId: '2x2', name: 'Ortega', firstSec: 10, lastSec: 5.2, dayShare: 0.2, solvesPerDay: 15 },
  { puzzleId: '4x4', name: 'Yau', firstSec: 130, lastSec: 68, dayShare: 0.15, solvesPerDay: 6 },
  {
    puzzleId: '5x5',
    name: 'Weekends',
    firstSec: 240,
    lastSec: 140,
    dayShare: 0.07,
    solvesPerDay: 4,
  },
  {
    puzzleId: '6x6',
    name: 'Weekends',
    firstSec: 420,
    lastSec: 290,
    dayShare: 0.03,
    solvesPerDay: 3,
  },
  {
    puzzleId: '7x7',
    name: 'Weekends',
    firstSec: 640,
    lastSec: 450,
    dayShare: 0.03,
    solvesPerDay: 3,
  },
  {
    puzzleId: 'skewb',
    name: 'Just for fun',
    firstSec: 19,
    lastSec: 9,
    dayShare: 0.08,
    solvesPerDay: 12,
  },
];

const drawStandardNormal = (random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

function* drawSolveFields(plan, endDate, random) {
  const { defaultLength } = getPuzzle(plan.puzzleId);
  for (let daysAgo = DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    const solveCount = random() < plan.dayShare ? plan.solvesPerDay * (0.4 + 1.2 * random()) : 0;
    const typicalSec = plan.lastSec + (plan.firstSec - plan.lastSec) * (daysAgo / DAY_COUNT) ** 1.8;
    let clockMs = set(subDays(endDate, daysAgo), { hours: 17, minutes: random() * 180 }).getTime();
    for (let index = 0; index < solveCount; index += 1) {
      const timeMs = Math.round(1000 * typicalSec * Math.exp(0.12 * drawStandardNormal(random)));
      clockMs += timeMs + 25_000;
      yield {
        timeMs,
        createdAt: new Date(clockMs).toISOString(),
        scramble: generateRandomMoveScramble(plan.puzzleId, defaultLength, random),
        penalty: random() < 0.03 ? 'plus2' : 'none',
        dnf: random() < 0.012,
        note: random() < 0.03 ? NOTES[Math.floor(random() * NOTES.length)] : '',
      };
    }
  }
}

export const createSampleSnapshot = (endDate) => {
  const random = createSeededRandom(SEED);
  const createId = createSeededIds(SEED);
  const createdAt = subDays(endDate, DAY_COUNT).toISOString();

  return PRACTICE_PLANS.reduce((snapshot, plan) => {
    const sessionId = createId();
    const solves = Array.from(drawSolveFields(plan, endDate, random), (fields) =>
      buildSolve({ ...fields, id: createId(), sessionId }),
    );
    return mergeSolves(
      addSession(snapshot, { ...plan, id: sessionId, createdAt }),
      sessionId,
      solves,
    );
  }, EMPTY_SNAPSHOT);
};
