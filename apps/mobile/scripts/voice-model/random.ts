import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniformly distributed number in [`min`, `max`). */
export type DrawUniform = (min: number, max: number) => number;

export function createRandomSource(seed: number): DrawUniform {
  const generator = mersenne(seed);
  return (min, max) => min + (max - min) * uniformFloat64(generator);
}
