/** Large enough to keep native calls few, small enough that one write stays within a frame. */
const BATCH_LENGTH = 512 * 1024;

/** Writes an iterable of strings to `writer` (`{ write, close }`) in batches, then closes it. */
export const writeChunks = async (writer, chunks) => {
  try {
    let batch = '';
    for (const chunk of chunks) {
      batch += chunk;
      if (batch.length >= BATCH_LENGTH) {
        await writer.write(batch);
        batch = '';
      }
    }
    await writer.write(batch);
  } finally {
    await writer.close();
  }
};
