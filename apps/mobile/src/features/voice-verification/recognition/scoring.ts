// Cosine scoring with symmetric normalization (S-norm; Kenny, 2010).
import { mean, meanBy } from 'es-toolkit/math';
import type { BackgroundModel } from './background-model';
import { mapInSteps, type Computation } from './computation';
import { computeEmbedding } from './embedding';
import { FRAMES_PER_SECOND } from './framing';
import { computeCosine, type Direction } from './vectors';

export const PROFILE_FRAME_COUNT = 20 * FRAMES_PER_SECOND;
/** The speech behind one result. With its pauses it lasts about 10 seconds. */
export const SEGMENT_FRAME_COUNT = 7 * FRAMES_PER_SECOND;
/** The lowest score that is a match. About 2% of held-out training impostors reach it. */
export const MATCH_THRESHOLD = 2;

/** An embedding and the distribution of its cosines with the cohort. */
export interface Voiceprint {
  embedding: Direction;
  cohortMean: number;
  cohortDeviation: number;
}

export function* computeVoiceprint(
  model: BackgroundModel,
  features: Float32Array[],
): Computation<Voiceprint> {
  return yield* calibrateEmbedding(model, yield* computeEmbedding(model, features));
}

export function* calibrateEmbedding(
  { cohort }: BackgroundModel,
  embedding: Direction,
): Computation<Voiceprint> {
  const cosines = yield* mapInSteps(cohort, (impostor) => computeCosine(embedding, impostor));
  const cohortMean = mean(cosines);
  const cohortDeviation = Math.sqrt(meanBy(cosines, (cosine) => (cosine - cohortMean) ** 2));
  return { embedding, cohortMean, cohortDeviation };
}

/** Returns the similarity of two voices, in standard deviations above that of an impostor. */
export function scoreVoiceprints(first: Voiceprint, second: Voiceprint): number {
  const cosine = computeCosine(first.embedding, second.embedding);
  return meanBy(
    [first, second],
    ({ cohortMean, cohortDeviation }) => (cosine - cohortMean) / cohortDeviation,
  );
}
