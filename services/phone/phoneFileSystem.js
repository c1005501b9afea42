import { File } from 'expo-file-system';
import { yieldWhileActive } from '../scheduling';

/** The store's file operations inside `directory`, an expo-file-system `Directory`. */
export const createPhoneFileSystem = (directory) => ({
  // `list` throws when access is denied, whereas `File.exists` would report a missing file.
  listFiles: async () => directory.list().map((entry) => entry.name),

  readText: (name) => new File(directory, name).text(),

  // A handle reports a full disk as an error. `File.write` with `append` raises an Objective-C
  // exception on iOS, and ignores a short write of bytes on Android.
  openWriter: async (name) => {
    const file = new File(directory, name);
    file.create({ overwrite: true });
    const handle = file.open();
    return {
      write: async (text) => {
        handle.writeBytes(new TextEncoder().encode(text));
        // `writeBytes` is synchronous; yielding lets touches through between batches.
        await yieldWhileActive();
      },
      close: async () => handle.close(),
    };
  },

  moveFile: (source, destination) =>
    new File(directory, source).move(new File(directory, destination), { overwrite: true }),

  deleteFile: async (name) => new File(directory, name).delete(),
});
