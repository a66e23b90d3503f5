// Nuisance attribute projection (Solomonoff, Campbell and Boardman, 2005).
import type { BackgroundModel } from './background-model';
import type { Computation } from './computation';
import { computeSupervector } from './map-adaptation';
import { quantizeDirection, removeProjection, type Direction } from './vectors';

/** Summarizes the voice in `features`. The result has a fixed size and no time axis. */
export function* computeEmbedding(
  { mixture, nuisanceDirections }: Omit<BackgroundModel, 'cohort'>,
  features: Float32Array[],
): Computation<Direction> {
  const supervector = yield* computeSupervector(mixture, features);
  for (const direction of nuisanceDirections) {
    removeProjection(supervector, direction);
    yield;
  }
  return quantizeDirection(supervector);
}
