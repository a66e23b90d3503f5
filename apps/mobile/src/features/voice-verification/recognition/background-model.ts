import { fromBase64 } from '@exodus/bytes/base64.js';
import encodedModel from './model-parameters.json';
import { mapInSteps, type Computation } from './computation';
import { createGaussian, type Gaussian } from './gaussian-mixture';
import { decodeDirection, type Direction } from './vectors';

/** What voices in general sound like. `npm run train:voice` writes it. */
export interface BackgroundModel {
  mixture: Gaussian[];
  /** Orthogonal supervector directions that vary with the microphone, the room and the words. */
  nuisanceDirections: Direction[];
  /** Embeddings of the training speakers, which serve as known impostors. */
  cohort: Direction[];
}

/** A hash of the model's parameters. */
export const BACKGROUND_MODEL_ID = encodedModel.id;

export function* decodeBackgroundModel(): Computation<BackgroundModel> {
  const decodeText = (text: string): Direction => decodeDirection(fromBase64(text));
  return {
    mixture: yield* mapInSteps(encodedModel.mixture, createGaussian),
    nuisanceDirections: yield* mapInSteps(encodedModel.nuisanceDirections, decodeText),
    cohort: yield* mapInSteps(encodedModel.cohort, decodeText),
  };
}
