import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildRecords } from '../buildRecords';

const EVENT_IDS = ['222', '333', '444', '555', '666', '777', 'skewb', 'clock'];

const createRankTable = (centiseconds) => [
  ['best', 'event_id', 'world_rank'],
  ...EVENT_IDS.flatMap((eventId) => [
    [centiseconds, eventId, 1],
    [900, eventId, 2],
  ]),
];

const TABLES = {
  results: [
    ['event_id', 'best', 'average', 'competition_id', 'person_name', 'person_country_id'],
    ...EVENT_IDS.flatMap((eventId) => [
      [eventId, 500, 650, 'Late', 'Later Tie', 'USA'],
      [eventId, -1, 0, 'Early', 'No Result', 'USA'],
      [eventId, 500, 700, 'Early', '"Ace" 王', 'USA'],
    ]),
  ],
  ranks_single: createRankTable(500),
  ranks_average: createRankTable(650),
  competitions: [
    ['id', 'name', 'end_year', 'end_month', 'end_day'],
    ['Early', 'Back\\\\slash Open', 2026, 2, 3],
    ['Late', 'Late Open', 2026, 10, 1],
  ],
  countries: [
    ['id', 'name'],
    ['USA', 'United States'],
  ],
};

const buildFromTables = async (tables, version = 'v2.0.2') => {
  const directory = mkdtempSync(path.join(tmpdir(), 'wca-export-'));
  const metadata = { export_format_version: version, export_date: '2026-11-20 00:30:01 UTC' };
  writeFileSync(path.join(directory, 'metadata.json'), JSON.stringify(metadata));
  for (const [name, rows] of Object.entries(tables)) {
    writeFileSync(
      path.join(directory, `WCA_export_${name}.tsv`),
      rows.map((row) => `${row.join('\t')}\n`).join(''),
    );
  }
  try {
    return await buildRecords(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
};

describe('buildRecords', () => {
  it('gives a single and an average for each of the seven puzzles', async () => {
    expect((await buildFromTables(TABLES)).map(({ resultMs }) => resultMs)).toEqual(
      Array(7).fill([5000, 6500]).flat(),
    );
  });

  it('credits a tied record to whoever set it first', async () => {
    expect((await buildFromTables(TABLES))[0]).toEqual({
      puzzleId: '2x2',
      type: 'single',
      resultMs: 5000,
      holder: '"Ace" 王',
      country: 'United States',
      competition: 'Back\\slash Open',
      date: '2026-02-03',
      asOf: '2026-11-20',
    });
  });

  it('names an id that its table lacks', async () => {
    await expect(buildFromTables({ ...TABLES, countries: [['id', 'name']] })).rejects.toThrow(
      'Table countries has no row with id "USA"',
    );
  });

  it('rejects another major version', async () => {
    await expect(buildFromTables(TABLES, '3.0.0')).rejects.toThrow('received 3.0.0');
  });

  it('rejects results that disagree with the rankings', async () => {
    await expect(
      buildFromTables({ ...TABLES, ranks_single: createRankTable(499) }),
    ).rejects.toThrow('differs from world rank 1');
  });
});
