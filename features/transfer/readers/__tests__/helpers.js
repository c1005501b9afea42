import fs from 'node:fs';
import path from 'node:path';

import { runToCompletion } from '../../../../utils/tasks';
import { readTimerExport } from '../readTimerExport';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/imports');

export const SCRAMBLE_3X3 = "D2 F' U2 B L2 F2 R2 B' D2 F R' U L' B2 D F' R2 U' B L2";

export const loadSampleText = (fileName) =>
  fs.readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8');

export const EXPECTED_TOTALS = JSON.parse(loadSampleText('expected.json'));
export const SAMPLE_NAMES = Object.keys(EXPECTED_TOTALS);

export const readExport = (text, fileName = 'export.txt') =>
  runToCompletion(readTimerExport({ text, fileName }));

export const readSample = (fileName) => readExport(loadSampleText(fileName), fileName);

export const readAllSolves = (text) => readExport(text).sessions.flatMap(({ solves }) => solves);

export const pluckField = (items, fieldName) => items.map((item) => item[fieldName]);

export const buildCsTimerCsv = (...rows) =>
  ['No.;Time;Comment;Scramble;Date;P.1', ...rows].join('\r\n');
