import { splitMoves } from '../../../puzzles/notation';
import { getPuzzle } from '../../../puzzles/puzzleTable';
import { generateRandomMoveScramble } from '../../../puzzles/randomMoves';
import { generateScramble, RANDOM_STATE_PUZZLE_IDS } from '../../../puzzles/scrambleGenerator';
import { createSeededRandom } from '../../../test/standIns/seededRandom';
import { createScrambleReserve } from '../scrambleReserve';

const createSideFile = (initialValue = null) => {
  let text = JSON.stringify(initialValue);
  return {
    load: jest.fn(async () => JSON.parse(text)),
    save: jest.fn(async (value) => {
      text = JSON.stringify(value);
    }),
  };
};

const launchReserve = async (
  store,
  { isFirstLaunch = false, random = createSeededRandom(1) } = {},
) => {
  const reserve = createScrambleReserve({ store, random });
  await reserve.open({ isFirstLaunch });
  return reserve;
};

const fillReserve = async (reserve) => {
  reserve.startRefilling();
  await jest.runAllTimersAsync();
};

const takeDefault = (reserve, puzzleId) =>
  reserve.takeScramble(puzzleId, getPuzzle(puzzleId).defaultLength);

const drainReserve = (reserve, puzzleId) => {
  const scramble = takeDefault(reserve, puzzleId);
  return scramble === null ? [] : [scramble, ...drainReserve(reserve, puzzleId)];
};

/** Makes the next write hang until the returned function is called. */
const delayNextWrite = (store) => {
  const writeValue = store.save.getMockImplementation();
  let finishWrite;
  const finished = new Promise((resolve) => {
    finishWrite = resolve;
  });
  store.save.mockImplementationOnce((value) => finished.then(() => writeValue(value)));
  return finishWrite;
};

let fullFile;

beforeAll(async () => {
  jest.useFakeTimers();
  const store = createSideFile();
  await fillReserve(await launchReserve(store, { random: createSeededRandom(99) }));
  fullFile = await store.load();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('on the first launch', () => {
  it.each(RANDOM_STATE_PUZZLE_IDS)(
    'serves exactly one random-move scramble for %s',
    async (puzzleId) => {
      const reserve = await launchReserve(createSideFile(), { isFirstLaunch: true });
      expect(drainReserve(reserve, puzzleId)).toEqual([
        generateRandomMoveScramble(
          puzzleId,
          getPuzzle(puzzleId).defaultLength,
          createSeededRandom(1),
        ),
      ]);
    },
  );

  it('serves no random-move scramble after a random-state one', async () => {
    const random = jest.fn(createSeededRandom(1));
    const reserve = await launchReserve(createSideFile(), { isFirstLaunch: true, random });
    await fillReserve(reserve);
    random.mockClear();

    drainReserve(reserve, '2x2');

    expect(random).not.toHaveBeenCalled();
  });

  it('serves no second random-move scramble if isFirstLaunch is true again', async () => {
    const store = createSideFile();
    takeDefault(await launchReserve(store, { isFirstLaunch: true }), '3x3');
    expect(takeDefault(await launchReserve(store, { isFirstLaunch: true }), '3x3')).toBeNull();
  });

  it('serves no random-move scramble if that cannot be recorded', async () => {
    const store = createSideFile();
    store.save.mockRejectedValue(new Error('disk full'));
    expect(takeDefault(await launchReserve(store, { isFirstLaunch: true }), '3x3')).toBeNull();
  });
});

describe('on a later launch', () => {
  it('opens with one read and one write', async () => {
    const store = createSideFile(fullFile);
    await launchReserve(store);
    expect(store.load).toHaveBeenCalledTimes(1);
    expect(store.save).toHaveBeenCalledTimes(1);
  });

  it.each(RANDOM_STATE_PUZZLE_IDS)(
    'serves new %s scrambles at once on 15 quick relaunches',
    async (puzzleId) => {
      const store = createSideFile(fullFile);
      const served = [];
      for (let launchCount = 0; launchCount < 15; launchCount += 1) {
        const reserve = await launchReserve(store);
        served.push(takeDefault(reserve, puzzleId), ...drainReserve(reserve, puzzleId));
      }
      expect(served).toEqual(fullFile.scrambles[puzzleId]);
    },
  );

  it.each([
    null,
    'text',
    [1, 2],
    { version: 1 },
    { version: 1, scrambles: { '2x2': 'R U' } },
    {
      version: 1,
      scrambles: { '2x2': [7, null, 'R U', 'R R R R R R R R R R R', 'a b c d e f g h i j k'] },
    },
  ])('serves nothing from the side file %j', async (file) => {
    expect(takeDefault(await launchReserve(createSideFile(file)), '2x2')).toBeNull();
  });

  it('serves a scramble once even if the side file repeats it', async () => {
    const [scramble] = fullFile.scrambles.skewb;
    const store = createSideFile({ ...fullFile, scrambles: { skewb: [scramble, scramble] } });
    expect(drainReserve(await launchReserve(store), 'skewb')).toEqual([scramble]);
  });
});

describe('with an unreliable side file', () => {
  it('serves no stored scramble whose removal failed to be written', async () => {
    const store = createSideFile(fullFile);
    store.save.mockRejectedValue(new Error('disk full'));
    expect(takeDefault(await launchReserve(store), '3x3')).toBeNull();
  });

  it('still draws random-state scrambles when every read and write fails', async () => {
    const store = createSideFile();
    store.load.mockRejectedValue(new Error('read failed'));
    store.save.mockRejectedValue(new Error('disk full'));
    const reserve = await launchReserve(store);
    await fillReserve(reserve);
    expect(takeDefault(reserve, '2x2')).toBe(generateScramble('2x2', 11, createSeededRandom(1)));
  });

  it('serves more stored scrambles only once their removal is written', async () => {
    const store = createSideFile(fullFile);
    const reserve = await launchReserve(store);
    const servedCount = drainReserve(reserve, '3x3').length;
    const finishWrite = delayNextWrite(store);

    const available = reserve.waitForScramble('3x3');
    await jest.runAllTimersAsync();
    expect(takeDefault(reserve, '3x3')).toBeNull();

    finishWrite();
    await available;
    expect(takeDefault(reserve, '3x3')).toBe(fullFile.scrambles['3x3'][servedCount]);
  });

  it('starts no write while an earlier one is pending', async () => {
    const store = createSideFile(fullFile);
    const reserve = await launchReserve(store);
    store.save.mockClear();
    delayNextWrite(store);

    await fillReserve(reserve);

    expect(store.save).toHaveBeenCalledTimes(1);
  });
});

describe('refilling', () => {
  it('does nothing before startRefilling', async () => {
    const random = jest.fn();
    const reserve = await launchReserve(createSideFile(), { random });
    takeDefault(reserve, '3x3');
    reserve.waitForScramble('3x3');

    expect(jest.getTimerCount()).toBe(0);
    expect(random).not.toHaveBeenCalled();
  });

  it('leaves no timer once the reserve is full', async () => {
    const reserve = await launchReserve(createSideFile(fullFile));
    reserve.startRefilling();
    await jest.advanceTimersByTimeAsync(1000);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no timer after stopRefilling', async () => {
    const reserve = await launchReserve(createSideFile(fullFile));
    reserve.startRefilling();
    reserve.stopRefilling();
    takeDefault(reserve, '3x3');
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    ['idle', fillReserve],
    ['in progress', (reserve) => reserve.startRefilling()],
  ])('waits 100 ms after a scramble is served while %s', async (_, prepareReserve) => {
    const random = jest.fn(createSeededRandom(1));
    const reserve = await launchReserve(createSideFile(fullFile), { random });
    await prepareReserve(reserve);
    random.mockClear();

    takeDefault(reserve, '3x3');
    await jest.advanceTimersByTimeAsync(99);
    expect(random).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(random).toHaveBeenCalled();
  });

  it('suspends a draw at the end of its time slice', async () => {
    const reserve = await launchReserve(createSideFile());
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 8));
    reserve.waitForScramble('3x3');
    reserve.startRefilling();

    jest.runOnlyPendingTimers();

    expect(takeDefault(reserve, '3x3')).toBeNull();
    expect(jest.getTimerCount()).toBe(1);
  });

  it('serves solve after solve without writing the side file', async () => {
    const store = createSideFile(fullFile);
    const reserve = await launchReserve(store);
    await fillReserve(reserve);
    store.save.mockClear();

    for (let solveCount = 0; solveCount < 30; solveCount += 1) {
      expect(splitMoves(takeDefault(reserve, '2x2'))).toHaveLength(11);
      await jest.runAllTimersAsync();
    }

    expect(store.save).not.toHaveBeenCalled();
  });
});

describe('waitForScramble', () => {
  it('draws for the awaited puzzle first', async () => {
    const reserve = await launchReserve(createSideFile());
    const scramble = reserve.waitForScramble('3x3').then(() => takeDefault(reserve, '3x3'));
    await fillReserve(reserve);
    expect(await scramble).toBe(generateScramble('3x3', 20, createSeededRandom(1)));
  });

  it.each(['3x3', '5x5'])('resolves without refilling when %s has a scramble', async (puzzleId) => {
    const reserve = await launchReserve(createSideFile(fullFile));
    await expect(reserve.waitForScramble(puzzleId)).resolves.toBeUndefined();
  });
});

describe('takeScramble', () => {
  it.each([
    ['3x3', 25],
    ['7x7', 90],
  ])('generates %s at length %i on the spot', async (puzzleId, length) => {
    const reserve = await launchReserve(createSideFile());
    expect(splitMoves(reserve.takeScramble(puzzleId, length))).toHaveLength(length);
  });
});
