const BATCH_SIZE = 500;

/** A part of an exported file. It is formatted on demand, so the whole text is never in memory. */
export type TextChunk = () => string;

export function createTextChunks<Item>(
  items: readonly Item[],
  formatBatch: (batch: Item[], batchIndex: number) => string,
): TextChunk[] {
  return Array.from(
    { length: Math.ceil(items.length / BATCH_SIZE) },
    (_, batchIndex) => () =>
      formatBatch(items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE), batchIndex),
  );
}
