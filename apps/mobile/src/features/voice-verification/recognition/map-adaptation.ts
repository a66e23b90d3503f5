// Maximum a posteriori adaptation of a mixture's means (Reynolds, Quatieri and Dunn, 2000).
import type { Computation } from './computation';
import { computePosteriors, type Gaussian } from './gaussian-mixture';
import { FEATURE_COUNT } from './mfcc';
import { addScaledVector } from './vectors';

/** The number of frames that moves a mean halfway from the background model to the data. */
const RELEVANCE_FACTOR = 2;

interface ComponentStatistics {
  gaussian: Gaussian;
  occupancy: number;
  featureSum: Float32Array;
}

/**
 * Returns the concatenated offsets of the adapted means, scaled so that Euclidean distance
 * approximates the divergence between two adapted mixtures (Campbell et al., 2006).
 */
export function* computeSupervector(
  mixture: Gaussian[],
  features: Float32Array[],
): Computation<Float32Array> {
  const statistics = yield* accumulateStatistics(mixture, features);
  const supervector = new Float32Array(mixture.length * FEATURE_COUNT);
  for (const [componentIndex, component] of statistics.entries()) {
    supervector.set(computeMeanOffsets(component), componentIndex * FEATURE_COUNT);
    yield;
  }
  return supervector;
}

function* accumulateStatistics(
  mixture: Gaussian[],
  features: Float32Array[],
): Computation<ComponentStatistics[]> {
  const statistics = mixture.map((gaussian) => ({
    gaussian,
    occupancy: 0,
    featureSum: new Float32Array(FEATURE_COUNT),
  }));
  for (const feature of features) {
    for (const { componentIndex, probability } of computePosteriors(mixture, feature)) {
      const component = statistics[componentIndex];
      if (!component) continue;
      component.occupancy += probability;
      addScaledVector(component.featureSum, feature, probability);
    }
    yield;
  }
  return statistics;
}

function computeMeanOffsets({ gaussian, occupancy, featureSum }: ComponentStatistics): number[] {
  const { weight, means, variances } = gaussian;
  return variances.map((variance, index) => {
    const centeredSum = (featureSum[index] ?? 0) - occupancy * (means[index] ?? 0);
    return (centeredSum / (occupancy + RELEVANCE_FACTOR)) * Math.sqrt(weight / variance);
  });
}
