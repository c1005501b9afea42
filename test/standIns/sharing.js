/** Records what is shared or copied. `onFileShared` receives each `{ name, text }`. */
export const createSharingStandIn = (onFileShared = () => {}) => {
  const sharedFiles = [];
  const sharedTexts = [];
  const copiedTexts = [];

  return {
    shareFile: async ({ name, chunks }) => {
      sharedFiles.push({ name, text: chunks.join('') });
      onFileShared(sharedFiles.at(-1));
      return { unsharedUri: null };
    },
    canShareText: true,
    shareText: async (text) => {
      sharedTexts.push(text);
    },
    copyText: async (text) => {
      copiedTexts.push(text);
      return true;
    },
    sharedFiles,
    sharedTexts,
    copiedTexts,
  };
};
