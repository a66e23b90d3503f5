import {
  computePosteriors,
  createGaussian,
  type Gaussian,
} from '../../src/features/voice-verification/recognition/gaussian-mixture';
import { FEATURE_COUNT } from '../../src/features/voice-verification/recognition/mfcc';
import { addScaledVector } from '../../src/features/voice-verification/recognition/vectors';
import type { DrawUniform } from './random';

const ITERATIONS_PER_SPLIT = 8;
/** In standard deviations. */
const MAX_SPLIT_OFFSET = 0.3;
const MIN_VARIANCE = 0.5;

/** Fits by expectation maximization, doubling up to `componentCount`, which is a power of 2. */
export function trainMixture(
  features: Float32Array[],
  componentCount: number,
  drawUniform: DrawUniform,
): Gaussian[] {
  // A single component owns every frame, whatever its initial parameters.
  let mixture = reestimateMixture(
    [createGaussian({ weight: 1, means: [], variances: [] })],
    features,
  );
  while (mixture.length < componentCount) {
    mixture = mixture.flatMap((gaussian) => splitGaussian(gaussian, drawUniform));
    for (let iteration = 0; iteration < ITERATIONS_PER_SPLIT; iteration++) {
      mixture = reestimateMixture(mixture, features);
    }
  }
  return mixture;
}

function splitGaussian(
  { weight, means, variances }: Gaussian,
  drawUniform: DrawUniform,
): Gaussian[] {
  const offsets = variances.map(
    (variance) => Math.sqrt(variance) * drawUniform(-MAX_SPLIT_OFFSET, MAX_SPLIT_OFFSET),
  );
  return [-1, 1].map((sign) =>
    createGaussian({
      weight: weight / 2,
      means: means.map((mean, index) => mean + sign * (offsets[index] ?? 0)),
      variances,
    }),
  );
}

function reestimateMixture(mixture: Gaussian[], features: Float32Array[]): Gaussian[] {
  const moments = mixture.map(() => ({
    occupancy: 0,
    sums: new Float32Array(FEATURE_COUNT),
    squareSums: new Float32Array(FEATURE_COUNT),
  }));
  for (const feature of features) {
    const squares = feature.map((value) => value * value);
    for (const { componentIndex, probability } of computePosteriors(mixture, feature)) {
      const component = moments[componentIndex];
      if (!component) continue;
      component.occupancy += probability;
      addScaledVector(component.sums, feature, probability);
      addScaledVector(component.squareSums, squares, probability);
    }
  }

  return moments.map(({ occupancy, sums, squareSums }) => {
    if (occupancy === 0) {
      throw new RangeError(
        `${features.length} frames are too few for ${mixture.length} components`,
      );
    }
    const means = Array.from(sums, (sum) => sum / occupancy);
    const variances = means.map((mean, index) =>
      Math.max((squareSums[index] ?? 0) / occupancy - mean * mean, MIN_VARIANCE),
    );
    return createGaussian({ weight: occupancy / features.length, means, variances });
  });
}
