import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

export interface Batcher<Item, Result> {
  /** Settles with the outcome of the whole batch that `item` joined. */
  addItem: (item: Item) => Promise<Result>;
  /** Resolves when every item added so far has been processed. */
  waitUntilProcessed: () => Promise<unknown>;
}

/**
 * Lets concurrent callers share one statement. Batches run one at a time and in order, and a batch
 * collects items only while the previous one runs, so a lone item never waits for a timer.
 */
export function createBatcher<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
  maxBatchSize: number,
): Batcher<Item, Result> {
  interface Batch {
    items: Item[];
    result: Promise<Result>;
  }
  let openBatch: Batch | null = null;
  let lastBatchSettled: Promise<unknown> = Promise.resolve();

  function scheduleBatch(): Batch {
    const items: Item[] = [];
    const result = lastBatchSettled.then(async () => {
      // Events that the same poll phase has already received join this batch.
      await yieldToEventLoop();
      if (openBatch?.items === items) openBatch = null;
      return processBatch(items);
    });
    lastBatchSettled = Promise.allSettled([result]);
    return { items, result };
  }

  return {
    addItem(item) {
      if (!openBatch || openBatch.items.length >= maxBatchSize) openBatch = scheduleBatch();
      openBatch.items.push(item);
      return openBatch.result;
    },
    waitUntilProcessed: () => lastBatchSettled,
  };
}
