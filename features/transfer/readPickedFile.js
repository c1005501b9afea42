import { InvalidBackupError, readBackup } from '../../logbook/backupReader';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../../logbook/backupWriter';
import { runInForeground } from '../../utils/tasks';
import { matchSolves } from './import/matchSolves';
import { detectTimerName } from './readers/detectFormat';
import { readTimerExport } from './readers/readTimerExport';
import { TransferError } from './TransferError';

const readText = async (file) => {
  if (file.size > MAX_FILE_BYTES) {
    throw new TransferError(`It is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  try {
    return await file.readText();
  } catch {
    throw new TransferError(
      'It could not be read as text. Check that it is on this device and saved as UTF-8.',
    );
  }
};

/** Resolves with the snapshot in a picked backup, or rejects with a `TransferError`. */
export const readBackupFile = async (file) => {
  const text = await readText(file);
  try {
    return await runInForeground(readBackup(text));
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) {
      throw error;
    }
    const timerName = detectTimerName(text);
    throw new TransferError(
      timerName ? `It is a ${timerName} export. Use “Import solves” to add it.` : error.message,
    );
  }
};

/** Resolves with `{ timerName, notices, sources }`, or rejects with a `TransferError`. */
export const readImportFile = async (file, snapshot) => {
  const text = await readText(file);
  const { sessions, ...details } = await runInForeground(
    readTimerExport({ text, fileName: file.name }),
  );
  return { ...details, sources: await runInForeground(matchSolves(snapshot, sessions)) };
};
