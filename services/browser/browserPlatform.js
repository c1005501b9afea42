import { createBrowserFileSystem } from './browserFileSystem';
import { installEscapeAsBack } from './escapeAsBack';

/** A browser gives no event when a download has read its URL. */
const OBJECT_URL_LIFETIME_MS = 60_000;

const downloadFile = async ({ name, mimeType, chunks }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return { unsharedUri: null };
};

export const createBrowserPlatform = () => {
  installEscapeAsBack();
  return {
    fileSystem: createBrowserFileSystem(),
    openAsset: (asset) => asset.file,
    shareFile: downloadFile,
    canShareText: 'share' in navigator,
  };
};
