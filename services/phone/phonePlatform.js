import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { writeChunks } from '../writeChunks';
import { createPhoneFileSystem } from './phoneFileSystem';

/** Resolves with the file's URI as `unsharedUri` if the device has no share sheet. */
const shareFile = async ({ name, mimeType, chunks }) => {
  await writeChunks(await createPhoneFileSystem(Paths.cache).openWriter(name), chunks);
  const { uri } = new File(Paths.cache, name);
  if (!(await isAvailableAsync())) {
    return { unsharedUri: uri };
  }
  await shareAsync(uri, { mimeType });
  return { unsharedUri: null };
};

export const createPhonePlatform = () => ({
  fileSystem: createPhoneFileSystem(Paths.document),
  openAsset: (asset) => new File(asset.uri),
  shareFile,
  canShareText: true,
});
