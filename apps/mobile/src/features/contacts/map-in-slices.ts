import type { Clock } from '../../platform/clock';

/** Keeps a slice of phone number parsing near one frame on Hermes. */
export const SLICE_LENGTH = 20;

/** Like `items.map`, but lets input and rendering run after every `SLICE_LENGTH` items. */
export async function mapInSlices<Item, Result>(
  clock: Pick<Clock, 'yieldToEventLoop'>,
  items: Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    if (results.length % SLICE_LENGTH === 0) await clock.yieldToEventLoop();
  }
  return results;
}
