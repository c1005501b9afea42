/** Builds the world record table from an unpacked WCA results export. */
const { readExportDay, readRows, readRowsById } = require('./wcaExport');

const PUZZLE_IDS_BY_EVENT = new Map([
  ['222', '2x2'],
  ['333', '3x3'],
  ['444', '4x4'],
  ['555', '5x5'],
  ['666', '6x6'],
  ['777', '7x7'],
  ['skewb', 'skewb'],
]);
const RESULT_COLUMNS_BY_TYPE = { single: 'best', average: 'average' };
const RECORD_TYPES = Object.keys(RESULT_COLUMNS_BY_TYPE);

/** Maps "<event> <type>" to the lowest time in centiseconds and every result row that has it. */
const findLowestResults = async (directory) => {
  const lowestByKey = new Map();
  for await (const getCell of readRows(directory, 'results')) {
    for (const type of RECORD_TYPES) {
      const key = `${getCell('event_id')} ${type}`;
      const centiseconds = Number(getCell(RESULT_COLUMNS_BY_TYPE[type]));
      const lowest = lowestByKey.get(key);
      if (centiseconds > 0 && centiseconds < (lowest?.centiseconds ?? Infinity)) {
        lowestByKey.set(key, { centiseconds, rows: [getCell] });
      } else if (centiseconds === lowest?.centiseconds) {
        lowest.rows.push(getCell);
      }
    }
  }
  return lowestByKey;
};

/** Maps "<event> <type>" to the time in centiseconds that has world rank 1. */
const readTopRanks = async (directory) => {
  const topRanks = new Map();
  for (const type of RECORD_TYPES) {
    for await (const getCell of readRows(directory, `ranks_${type}`)) {
      if (getCell('world_rank') === '1') {
        topRanks.set(`${getCell('event_id')} ${type}`, Number(getCell('best')));
      }
    }
  }
  return topRanks;
};

const buildRecords = async (directory) => {
  const asOf = await readExportDay(directory);
  const lowestByKey = await findLowestResults(directory);
  const topRanks = await readTopRanks(directory);
  const getCompetition = await readRowsById(directory, 'competitions');
  const getCountry = await readRowsById(directory, 'countries');

  const describeResult = (getCell) => {
    const getCompetitionCell = getCompetition(getCell('competition_id'));
    return {
      holder: getCell('person_name'),
      country: getCountry(getCell('person_country_id'))('name'),
      competition: getCompetitionCell('name'),
      date: ['end_year', 'end_month', 'end_day']
        .map((column) => getCompetitionCell(column).padStart(2, '0'))
        .join('-'),
    };
  };

  return [...PUZZLE_IDS_BY_EVENT].flatMap(([eventId, puzzleId]) =>
    RECORD_TYPES.map((type) => {
      const key = `${eventId} ${type}`;
      const { centiseconds, rows } = lowestByKey.get(key) ?? {};
      if (!rows || centiseconds !== topRanks.get(key)) {
        throw new Error(
          `${key}: lowest result ${centiseconds} differs from world rank 1, ${topRanks.get(key)}`,
        );
      }
      const [earliest] = rows
        .map(describeResult)
        .sort((first, second) => first.date.localeCompare(second.date));
      return { puzzleId, type, resultMs: centiseconds * 10, ...earliest, asOf };
    }),
  );
};

module.exports = { buildRecords };
