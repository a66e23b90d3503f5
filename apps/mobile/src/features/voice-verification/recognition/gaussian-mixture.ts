import { sumBy } from 'es-toolkit/math';

/** A component this far below the best log likelihood has a posterior under 1%, and is ignored. */
const LOG_LIKELIHOOD_BEAM = 5;

/** A mixture component with diagonal covariance. */
export interface GaussianParameters {
  weight: number;
  means: number[];
  variances: number[];
}

export interface Gaussian extends GaussianParameters {
  halfPrecisions: number[];
  /** The weighted log density at the mean, without the constant that all components share. */
  peakLogLikelihood: number;
}

interface Posterior {
  componentIndex: number;
  probability: number;
}

export function createGaussian({ weight, means, variances }: GaussianParameters): Gaussian {
  return {
    weight,
    means,
    variances,
    halfPrecisions: variances.map((variance) => 0.5 / variance),
    peakLogLikelihood: Math.log(weight) - sumBy(variances, Math.log) / 2,
  };
}

/** Returns the components that plausibly produced `feature`. Their probabilities sum to 1. */
export function computePosteriors(mixture: Gaussian[], feature: Float32Array): Posterior[] {
  const candidates: { componentIndex: number; logLikelihood: number }[] = [];
  let cutoff = -Infinity;
  mixture.forEach((gaussian, componentIndex) => {
    const logLikelihood = computeLogLikelihood(gaussian, feature, cutoff);
    if (logLikelihood <= cutoff) return;
    candidates.push({ componentIndex, logLikelihood });
    cutoff = Math.max(cutoff, logLikelihood - LOG_LIKELIHOOD_BEAM);
  });

  const selected = candidates.filter(({ logLikelihood }) => logLikelihood > cutoff);
  const total = sumBy(selected, ({ logLikelihood }) => Math.exp(logLikelihood - cutoff));
  return selected.map(({ componentIndex, logLikelihood }) => ({
    componentIndex,
    probability: Math.exp(logLikelihood - cutoff) / total,
  }));
}

/** Stops once the result is at most `cutoff`, since each further dimension only lowers it. */
function computeLogLikelihood(gaussian: Gaussian, feature: Float32Array, cutoff: number): number {
  const { means, halfPrecisions } = gaussian;
  const { length } = means;
  let logLikelihood = gaussian.peakLogLikelihood;
  for (let index = 0; index < length && logLikelihood > cutoff; index++) {
    const difference = (feature[index] ?? 0) - (means[index] ?? 0);
    logLikelihood -= difference * difference * (halfPrecisions[index] ?? 0);
  }
  return logLikelihood;
}
