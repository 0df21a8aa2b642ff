const CHUNK_ITEM_COUNT = 100;

/** Yields to the event loop between chunks, so that the screen keeps rendering. */
export async function processInChunks<Item>(
  items: readonly Item[],
  stopSignal: AbortSignal,
  processChunk: (chunk: Item[]) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_ITEM_COUNT) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    if (stopSignal.aborted) throw new Error('stopSignal aborted before the last chunk');
    processChunk(items.slice(startIndex, startIndex + CHUNK_ITEM_COUNT));
  }
}
