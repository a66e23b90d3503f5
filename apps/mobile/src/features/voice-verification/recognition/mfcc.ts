// Mel-frequency cepstral coefficients (Davis and Mermelstein, 1980) and their deltas.
import { mapInSteps, type Computation } from './computation';
import { BAND_COUNT } from './filter-bank';
import type { FrameBlock } from './framing';
import { detectSpeech } from './speech-detection';
import { addScaledVector, computeDotProduct, computeMeanVector } from './vectors';

/** Coefficients 1 to 30. Coefficient 0 is the level, so only its delta is a feature. */
const STATIC_FEATURE_COUNT = 30;
const DELTA_FEATURE_COUNT = 20;
export const FEATURE_COUNT = STATIC_FEATURE_COUNT + DELTA_FEATURE_COUNT;

/** The cepstral mean describes both the microphone and the voice, so only part of it is removed. */
const MEAN_SUBTRACTION_RATIO = 0.5;
const MIN_BAND_POWER = 1e-9;

const dctBasis = Array.from({ length: STATIC_FEATURE_COUNT + 1 }, (_, order) =>
  Float32Array.from({ length: BAND_COUNT }, (_, bandIndex) =>
    Math.cos((Math.PI * order * (bandIndex + 0.5)) / BAND_COUNT),
  ),
);

/** Returns one feature vector for each speech frame in `blocks`. */
export function* extractFeatures(blocks: FrameBlock[]): Computation<Float32Array[]> {
  const features: Float32Array[] = [];
  for (const block of blocks) features.push(...(yield* extractBlockFeatures(block)));
  return features;
}

function* extractBlockFeatures(block: FrameBlock): Computation<Float32Array[]> {
  const cepstra = yield* mapInSteps(yield* detectSpeech(block), computeCepstrum);
  const staticMean = computeMeanVector(cepstra).subarray(1);
  return cepstra.map((cepstrum, index) => {
    const feature = new Float32Array(FEATURE_COUNT);
    const statics = feature.subarray(0, STATIC_FEATURE_COUNT);
    statics.set(cepstrum.subarray(1));
    addScaledVector(statics, staticMean, -MEAN_SUBTRACTION_RATIO);
    const deltas = feature.subarray(STATIC_FEATURE_COUNT);
    addScaledVector(deltas, cepstra[index + 1] ?? cepstrum, 1);
    addScaledVector(deltas, cepstra[index - 1] ?? cepstrum, -1);
    return feature;
  });
}

function computeCepstrum(bandPowers: number[]): Float32Array {
  const logPowers = new Float32Array(bandPowers.map((power) => Math.log(power + MIN_BAND_POWER)));
  return new Float32Array(dctBasis.map((basis) => computeDotProduct(basis, logPowers)));
}
