import {
  addScaledVector,
  computeDotProduct,
  computeMeanVector,
  quantizeDirection,
  removeProjection,
  type Direction,
} from '../../src/features/voice-verification/recognition/vectors';
import type { DrawUniform } from './random';

const POWER_ITERATION_COUNT = 12;

/** Returns the principal components of the variation among each speaker's own supervectors. */
export function trainNuisanceDirections(
  supervectorsBySpeaker: Float32Array[][],
  directionCount: number,
  drawUniform: DrawUniform,
): Direction[] {
  const residuals = supervectorsBySpeaker.flatMap(subtractMean);
  const directions: Direction[] = [];
  while (directions.length < directionCount) {
    const direction = findPrincipalDirection(residuals, drawUniform);
    for (const residual of residuals) removeProjection(residual, direction);
    directions.push(direction);
  }
  return directions;
}

function subtractMean(vectors: Float32Array[]): Float32Array[] {
  const meanVector = computeMeanVector(vectors);
  return vectors.map((vector) => vector.map((value, index) => value - (meanVector[index] ?? 0)));
}

function findPrincipalDirection(vectors: Float32Array[], drawUniform: DrawUniform): Direction {
  let estimate = new Float32Array(vectors[0]?.length ?? 0).map(() => drawUniform(-1, 1));
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const norm = Math.sqrt(computeDotProduct(estimate, estimate));
    const product = new Float32Array(estimate.length);
    for (const vector of vectors) {
      addScaledVector(product, vector, computeDotProduct(vector, estimate) / norm);
    }
    estimate = product;
  }
  return quantizeDirection(estimate);
}
