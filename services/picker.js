import { getDocumentAsync } from 'expo-document-picker';

/**
 * `openAsset(asset)` returns a Blob-like `{ size, text() }` for a picked asset. `pickFile` resolves
 * with `{ name, size, readText() }`, or with null if the user cancels.
 */
export const createPicker = (openAsset) => ({
  pickFile: async () => {
    // Android providers disagree on MIME types, so the content decides what a file is.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (canceled) {
      return null;
    }
    // The asset's own `size` is optional on Android.
    const file = openAsset(assets[0]);
    return { name: assets[0].name, size: file.size, readText: () => file.text() };
  },
});
