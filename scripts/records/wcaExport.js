/** Reads the files of an unpacked WCA results export, format version 2. */
const { createReadStream } = require('node:fs');
const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { createInterface } = require('node:readline');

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
    } else if (line.trim() !== '') {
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

/** Returns a function from an id to its row. */
const readRowsById = async (directory, tableName) => {
  const rows = new Map();
  for await (const getCell of readRows(directory, tableName)) {
    rows.set(getCell('id'), getCell);
  }
  return (id) => {
    if (!rows.has(id)) {
      throw new Error(`Table ${tableName} has no row with id "${id}"`);
    }
    return rows.get(id);
  };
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

module.exports = { readExportDay, readRows, readRowsById };
