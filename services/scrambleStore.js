import { writeChunks } from './writeChunks';

const SCRAMBLE_FILE = 'cubetimer.scrambles.json';

/** Keeps the scrambles drawn in advance. They can be redrawn, so the file is written in place. */
export const createScrambleStore = (fileSystem) => ({
  load: async () => {
    const fileNames = await fileSystem.listFiles();
    return fileNames.includes(SCRAMBLE_FILE)
      ? JSON.parse(await fileSystem.readText(SCRAMBLE_FILE))
      : null;
  },

  save: async (value) =>
    writeChunks(await fileSystem.openWriter(SCRAMBLE_FILE), [JSON.stringify(value)]),
});
