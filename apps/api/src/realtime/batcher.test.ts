import { describe, expect, it } from 'vitest';
import { createBatcher } from './batcher';

describe('createBatcher', () => {
  it('groups concurrent items in order, up to the batch size', async () => {
    const { addItem } = createBatcher((items: number[]) => Promise.resolve(items.join()), 2);

    expect(await Promise.all([1, 2, 3].map(addItem))).toEqual(['1,2', '1,2', '3']);
  });

  it('starts a batch only after the previous one has ended', async () => {
    const events: string[] = [];
    const { addItem } = createBatcher(async (items: number[]) => {
      events.push(`start ${items.join()}`);
      await new Promise(setImmediate);
      events.push(`end ${items.join()}`);
    }, 1);

    await Promise.all([1, 2].map(addItem));

    expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  });

  it('continues after a failed batch', async () => {
    const { addItem } = createBatcher(
      ([item]: number[]) => (item === 1 ? Promise.reject(new Error('failed')) : Promise.resolve()),
      1,
    );

    const results = await Promise.allSettled([1, 2].map(addItem));

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
