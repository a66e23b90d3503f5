import { SAMPLE_RATE_HZ } from '../../src/features/voice-verification/recognition/framing';
import {
  addScaledVector,
  computeDotProduct,
} from '../../src/features/voice-verification/recognition/vectors';
import type { DrawUniform } from './random';

type Range = [min: number, max: number];

export interface Channel {
  reverberationTimeSeconds: Range;
  directToReverberantRatioDb: Range;
  highPassHz: Range;
  lowPassHz: Range;
  signalToNoiseRatioDb: Range;
}

export const HANDSET: Channel = {
  reverberationTimeSeconds: [0.1, 0.35],
  directToReverberantRatioDb: [8, 20],
  highPassHz: [20, 120],
  lowPassHz: [7000, 7900],
  signalToNoiseRatioDb: [25, 45],
};

export const SPEAKERPHONE: Channel = {
  reverberationTimeSeconds: [0.2, 0.6],
  directToReverberantRatioDb: [0, 8],
  highPassHz: [100, 350],
  lowPassHz: [3400, 7000],
  signalToNoiseRatioDb: [15, 30],
};

const RESONANCE_COUNT = 4;
const MAX_RESONANCE_GAIN_DB = 9;
const COMB_FILTER_COUNT = 12;

/** Passes `samples` through a room, a microphone and background noise drawn from `channel`. */
export function simulateChannel(
  samples: Float32Array,
  channel: Channel,
  drawUniform: DrawUniform,
): Float32Array {
  const output = samples.slice();
  const echoes = generateEchoes(
    samples,
    drawUniform(...channel.reverberationTimeSeconds),
    drawUniform,
  );
  mixSignal(output, echoes, drawUniform(...channel.directToReverberantRatioDb));

  for (let count = 0; count < RESONANCE_COUNT; count++) {
    const amplitude = 10 ** (drawUniform(-MAX_RESONANCE_GAIN_DB, MAX_RESONANCE_GAIN_DB) / 40);
    const frequencyHz = Math.exp(drawUniform(Math.log(100), Math.log(7000)));
    const gains = { low: 1, band: amplitude ** 2, high: 1 };
    applyFilter(output, frequencyHz, gains, drawUniform(0.5, 2) * amplitude);
  }
  applyFilter(output, drawUniform(...channel.highPassHz), { low: 0, band: 0, high: 1 });
  applyFilter(output, drawUniform(...channel.lowPassHz), { low: 1, band: 0, high: 0 });

  const noise = samples.map(() => drawUniform(-1, 1));
  const lowGain = drawUniform(1, 30);
  applyFilter(noise, drawUniform(50, 1000), { low: lowGain, band: lowGain, high: 1 });
  mixSignal(output, noise, drawUniform(...channel.signalToNoiseRatioDb));
  return output;
}

/** Adds `interference` to `signal`, at a level `ratioDb` below it. */
function mixSignal(signal: Float32Array, interference: Float32Array, ratioDb: number): void {
  const powerRatio =
    computeDotProduct(signal, signal) / computeDotProduct(interference, interference);
  addScaledVector(signal, interference, Math.sqrt(powerRatio) * 10 ** (-ratioDb / 20));
}

/** Parallel feedback comb filters (Schroeder, 1962) that decay by 60 dB in `decaySeconds`. */
function generateEchoes(
  samples: Float32Array,
  decaySeconds: number,
  drawUniform: DrawUniform,
): Float32Array {
  const echoes = new Float32Array(samples.length);
  for (let count = 0; count < COMB_FILTER_COUNT; count++) {
    const delaySeconds = drawUniform(0.002, 0.04);
    const delay = Math.round(delaySeconds * SAMPLE_RATE_HZ);
    const feedback = 10 ** ((-3 * delaySeconds) / decaySeconds);
    const comb = new Float32Array(samples.length);
    for (let index = delay; index < comb.length; index++) {
      comb[index] = feedback * ((samples[index - delay] ?? 0) + (comb[index - delay] ?? 0));
    }
    addScaledVector(echoes, comb, drawUniform(-1, 1) * Math.sqrt(delaySeconds));
  }
  return echoes;
}

/** A second-order state variable filter, in place. `gains` weights its three outputs. */
function applyFilter(
  samples: Float32Array,
  frequencyHz: number,
  gains: { low: number; band: number; high: number },
  qualityFactor = Math.SQRT1_2,
): void {
  const step = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const feedback = 1 / qualityFactor + step;
  let bandState = 0;
  let lowState = 0;
  for (let index = 0; index < samples.length; index++) {
    const high = ((samples[index] ?? 0) - feedback * bandState - lowState) / (1 + feedback * step);
    const band = bandState + step * high;
    const low = lowState + step * band;
    bandState = band + step * high;
    lowState = low + step * band;
    samples[index] = gains.low * low + (gains.band * band) / qualityFactor + gains.high * high;
  }
}
