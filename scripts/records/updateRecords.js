const { writeFile } = require('node:fs/promises');
const path = require('node:path');
const { buildRecords } = require('./buildRecords');

const TABLE_PATH = path.join(__dirname, '../../features/records/worldRecords.json');

const updateRecords = async (exportDirectory) => {
  if (!exportDirectory) {
    throw new Error('Usage: npm run records -- <directory of an unpacked WCA TSV export>');
  }
  const records = await buildRecords(exportDirectory);
  await writeFile(TABLE_PATH, `${JSON.stringify(records, null, 2)}\n`);
  console.log(`Wrote ${records.length} records as of ${records[0].asOf}`);
};

updateRecords(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
