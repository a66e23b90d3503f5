import { windowed } from 'es-toolkit/array';
import { median, sum } from 'es-toolkit/math';
import { mapInSteps, type Computation } from './computation';
import { computeBandPowers } from './filter-bank';
import { FRAME_SAMPLE_COUNT, type FrameBlock } from './framing';
import { isPeriodic } from './periodicity';
import { computeDotProduct } from './vectors';

/** -65 dBFS. */
const MIN_FRAME_POWER = 3e-7;
const MIN_RATIO_TO_NOISE_FLOOR = 3;
const MIN_RATIO_TO_PEAK = 3e-4;

const MIN_VOICED_FRAME_COUNT = 3;
const MIN_SPECTRAL_CHANGE = 0.15;
/** Two simultaneous tones, each between two overlapping bands. */
const TONE_BAND_COUNT = 4;
const MIN_BROADBAND_POWER_RATIO = 0.05;

/**
 * Returns the band powers of the speech frames in `block`. A block is speech if its level varies
 * (unlike steady noise), and some loud frames are periodic (unlike modulated noise), spread over
 * many bands (unlike tones) and differ from each other (unlike a buzz).
 */
export function* detectSpeech(block: FrameBlock): Computation<number[][]> {
  const { activeFrames, noiseFloorFrame } = yield* findActiveFrames(block);
  if (!noiseFloorFrame || activeFrames.length === 0) return [];
  const noisePower = sum(computeBandPowers(noiseFloorFrame));

  const spectra: number[][] = [];
  const voicedSpectra: number[][] = [];
  for (const [index, frame] of activeFrames.entries()) {
    const bandPowers = computeBandPowers(frame);
    spectra.push(bandPowers);
    // Adjacent frames overlap, so they would understate the spectral change.
    if (index % 2 === 0 && isPeriodic(frame)) voicedSpectra.push(bandPowers);
    yield;
  }

  const broadbandFlags = yield* mapInSteps(voicedSpectra, (bandPowers) =>
    isBroadband(bandPowers, noisePower),
  );
  if (broadbandFlags.filter(Boolean).length < MIN_VOICED_FRAME_COUNT) return [];
  const changes = yield* mapInSteps(windowed(voicedSpectra, 2), computeSpectralChange);
  return median(changes) >= MIN_SPECTRAL_CHANGE ? spectra : [];
}

function* findActiveFrames(
  block: FrameBlock,
): Computation<{ activeFrames: Float32Array[]; noiseFloorFrame: Float32Array | undefined }> {
  const powers = yield* mapInSteps(
    block,
    (frame) => computeDotProduct(frame, frame) / FRAME_SAMPLE_COUNT,
  );
  const noiseFloor = Math.min(...powers);
  const threshold = Math.max(
    MIN_FRAME_POWER,
    noiseFloor * MIN_RATIO_TO_NOISE_FLOOR,
    Math.max(...powers) * MIN_RATIO_TO_PEAK,
  );
  return {
    activeFrames: block.filter((_, index) => (powers[index] ?? 0) > threshold),
    noiseFloorFrame: block[powers.indexOf(noiseFloor)],
  };
}

/** Whether the power outside the strongest bands is more than leakage or background noise. */
function isBroadband(bandPowers: number[], noisePower: number): boolean {
  const descendingPowers = [...bandPowers].sort((first, second) => second - first);
  const residualPower = sum(descendingPowers.slice(TONE_BAND_COUNT));
  return (
    residualPower > sum(bandPowers) * MIN_BROADBAND_POWER_RATIO &&
    residualPower > noisePower * MIN_RATIO_TO_NOISE_FLOOR
  );
}

/** Returns the fraction of the power that moves to other bands between two frames. */
function computeSpectralChange([previous = [], current = []]: number[][]): number {
  const previousTotal = sum(previous);
  const currentTotal = sum(current);
  const changes = current.map((power, bandIndex) =>
    Math.abs(power / currentTotal - (previous[bandIndex] ?? 0) / previousTotal),
  );
  return sum(changes) / 2;
}
