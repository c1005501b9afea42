/** A picker that returns the file given to `setFile`, or a cancel while there is none. */
export const createPickerStandIn = () => {
  let file = null;

  return {
    pickFile: async () => file,
    setFile: ({ text, name = 'picked.json', size = text.length }) => {
      file = { name, size, readText: async () => text };
    },
  };
};
