/** Builds the world record table from an unpacked WCA results export, format version 2. */
const { createReadStream } = require('node:fs');
const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { createInterface } = require('node:readline');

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
const ESCAPED_CHARACTERS = { t: '\t', n: '\n', '\\': '\\' };

const unescapeCell = (cell) => cell.replace(/\\([tn\\])/g, (_, code) => ESCAPED_CHARACTERS[code]);

/** Streams a table's rows. Each is a function from a column name to its cell; nothing is quoted. */
async function* readRows(directory, tableName) {
  const input = createReadStream(path.join(directory, `WCA_export_${tableName}.tsv`), 'utf8');
  let header = null;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    const cells = line.split('\t');
    if (header === null) {
      header = cells.map((cell) => cell.trim());
    } else if (line !== '') {
      yield (column) => {
        const cell = cells[header.indexOf(column)];
        if (cell === undefined) {
          throw new Error(`Table ${tableName} has no value for column ${column} in: ${line}`);
        }
        return unescapeCell(cell);
      };
    }
  }
}

const readRowsById = async (directory, tableName) => {
  const rows = new Map();
  for await (const getCell of readRows(directory, tableName)) {
    rows.set(getCell('id'), getCell);
  }
  return rows;
};

const readExportDay = async (directory) => {
  const metadata = JSON.parse(await readFile(path.join(directory, 'metadata.json'), 'utf8'));
  if (!/^v?2\./.test(metadata.export_format_version)) {
    throw new Error(
      `export_format_version must be 2.x; received ${metadata.export_format_version}`,
    );
  }
  return metadata.export_date.slice(0, 10);
};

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
  const competitions = await readRowsById(directory, 'competitions');
  const countries = await readRowsById(directory, 'countries');

  const describeResult = (getCell) => {
    const getCompetitionCell = competitions.get(getCell('competition_id'));
    return {
      holder: getCell('person_name'),
      country: countries.get(getCell('person_country_id'))('name'),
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
