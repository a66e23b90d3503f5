import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { createFramer } from './framing';

const ramp = Float32Array.from(range(40_000));

describe('createFramer', () => {
  it.each([1, 160, 1601, 40_000])('cuts a frame every 320 samples from chunks of %d', (size) => {
    const framer = createFramer();

    const frames = range(0, ramp.length, size).flatMap((offset) =>
      framer.appendSamples(ramp.subarray(offset, offset + size)).flat(),
    );

    expect(frames.map((frame) => [frame[0], frame.at(-1)])).toEqual(
      range(0, 32_000, 320).map((offset) => [offset, offset + 511]),
    );
  });
});
