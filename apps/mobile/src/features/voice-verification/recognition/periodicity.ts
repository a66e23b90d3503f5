// The cumulative mean normalized difference of YIN (de Cheveigné and Kawahara, 2002).
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './framing';

const DECIMATION_FACTOR = 4;
const DECIMATED_SAMPLE_COUNT = FRAME_SAMPLE_COUNT / DECIMATION_FACTOR;
const MIN_PITCH_HZ = 65;
const MAX_LAG = Math.ceil(SAMPLE_RATE_HZ / DECIMATION_FACTOR / MIN_PITCH_HZ);
const MAX_APERIODICITY = 0.3;

export function isPeriodic(frame: Float32Array): boolean {
  const samples = decimateFrame(frame);
  let differenceSum = 0;
  for (let lag = 1; lag <= MAX_LAG; lag++) {
    const difference = computeSquaredDifference(samples, lag);
    differenceSum += difference;
    if (difference < (MAX_APERIODICITY * differenceSum) / lag) return true;
  }
  return false;
}

function decimateFrame(frame: Float32Array): number[] {
  const samples: number[] = [];
  for (let offset = 0; offset < FRAME_SAMPLE_COUNT; offset += DECIMATION_FACTOR) {
    let sum = 0;
    for (let index = offset; index < offset + DECIMATION_FACTOR; index++) sum += frame[index] ?? 0;
    samples.push(sum);
  }
  return samples;
}

function computeSquaredDifference(samples: number[], lag: number): number {
  const length = DECIMATED_SAMPLE_COUNT - MAX_LAG;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    const difference = (samples[index] ?? 0) - (samples[index + lag] ?? 0);
    sum += difference * difference;
  }
  return sum;
}
