import { chunk } from 'es-toolkit/array';
import type { BackgroundModel } from '../../src/features/voice-verification/recognition/background-model';
import { runToCompletion } from '../../src/features/voice-verification/recognition/computation';
import { computeEmbedding } from '../../src/features/voice-verification/recognition/embedding';
import { FRAMES_PER_SECOND } from '../../src/features/voice-verification/recognition/framing';
import { computeSupervector } from '../../src/features/voice-verification/recognition/map-adaptation';
import { HANDSET, simulateChannel, SPEAKERPHONE } from './channel-simulation';
import { trainMixture } from './mixture-training';
import { trainNuisanceDirections } from './nuisance-training';
import type { DrawUniform } from './random';
import { extractRecordingFeatures } from './speech-corpus';

const COMPONENT_COUNT = 64;
const NUISANCE_DIRECTION_COUNT = 20;
const SIMULATED_CHANNELS = [HANDSET, HANDSET, HANDSET, SPEAKERPHONE, SPEAKERPHONE];
/** The copies of a recording are redundant, so the mixture trains on every third frame. */
const MIXTURE_FRAME_STRIDE = 3;
/** Shorter recordings train the mixture only, because their supervectors are mostly noise. */
const MIN_SUPERVECTOR_FRAME_COUNT = 7 * FRAMES_PER_SECOND;

/** `recordings` has one recording for each speaker. */
export function trainBackgroundModel(
  recordings: Float32Array[],
  drawUniform: DrawUniform,
): BackgroundModel {
  const speakers = recordings.map((samples) => extractAugmentedFeatures(samples, drawUniform));
  const cohortSpeakers = speakers.filter(
    ([original = []]) => original.length >= MIN_SUPERVECTOR_FRAME_COUNT,
  );
  if (cohortSpeakers.length < NUISANCE_DIRECTION_COUNT) {
    throw new RangeError(
      `training needs ${NUISANCE_DIRECTION_COUNT} speakers with ${MIN_SUPERVECTOR_FRAME_COUNT} speech frames, received ${cohortSpeakers.length}`,
    );
  }

  const frames = speakers.flat(2).filter((_, index) => index % MIXTURE_FRAME_STRIDE === 0);
  const mixture = trainMixture(frames, COMPONENT_COUNT, drawUniform);

  // The halves of a recording differ in their words, and its copies in their channel.
  const supervectors = cohortSpeakers.map((copies) =>
    copies
      .flatMap((features) => chunk(features, Math.floor(features.length / 2) + 1))
      .map((features) => runToCompletion(computeSupervector(mixture, features))),
  );
  const nuisanceDirections = trainNuisanceDirections(
    supervectors,
    NUISANCE_DIRECTION_COUNT,
    drawUniform,
  );

  const cohort = cohortSpeakers.map((copies) =>
    runToCompletion(computeEmbedding({ mixture, nuisanceDirections }, copies.flat())),
  );
  return { mixture, nuisanceDirections, cohort };
}

/** Returns the features of the recording, then those of its copy through each simulated channel. */
function extractAugmentedFeatures(
  samples: Float32Array,
  drawUniform: DrawUniform,
): Float32Array[][] {
  const copies = SIMULATED_CHANNELS.map((channel) =>
    simulateChannel(samples, channel, drawUniform),
  );
  return [samples, ...copies].map(extractRecordingFeatures);
}
