import { range } from 'es-toolkit/math';
import { expect, it, vi } from 'vitest';
import { mapInSlices, SLICE_LENGTH } from './map-in-slices';

it('yields to the event loop after each whole slice', async () => {
  const yieldToEventLoop = vi.fn(() => Promise.resolve());
  const items = range(2 * SLICE_LENGTH + 1);

  const results = await mapInSlices({ yieldToEventLoop }, items, String);

  expect(results).toEqual(items.map(String));
  expect(yieldToEventLoop).toHaveBeenCalledTimes(2);
});
