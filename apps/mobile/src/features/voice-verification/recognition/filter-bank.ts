import FFT from 'fft.js';
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './framing';

export const BAND_COUNT = 48;

const MIN_FREQUENCY_HZ = 20;
const MAX_FREQUENCY_HZ = 7600;
/** The usual 700 Hz leaves too few bands for the upper formants, which distinguish speakers. */
const MEL_BREAK_FREQUENCY_HZ = 2000;

interface TriangularFilter {
  firstBin: number;
  weights: Float32Array;
}

const fft = new FFT(FRAME_SAMPLE_COUNT);
const filters = Array.from({ length: BAND_COUNT }, (_, bandIndex) => createFilter(bandIndex));
const hannWindow = Float32Array.from(
  { length: FRAME_SAMPLE_COUNT },
  (_, index) => Math.sin((Math.PI * index) / FRAME_SAMPLE_COUNT) ** 2,
);

/** Returns the power of `frame` in each mel band. */
export function computeBandPowers(frame: Float32Array): number[] {
  const windowedFrame = new Float32Array(FRAME_SAMPLE_COUNT);
  for (let index = 0; index < FRAME_SAMPLE_COUNT; index++) {
    windowedFrame[index] = (frame[index] ?? 0) * (hannWindow[index] ?? 0);
  }
  const spectrum = new Float32Array(2 * FRAME_SAMPLE_COUNT);
  fft.realTransform(spectrum, windowedFrame);
  return filters.map((filter) => applyFilter(filter, spectrum));
}

function applyFilter({ firstBin, weights }: TriangularFilter, spectrum: Float32Array): number {
  const { length } = weights;
  let power = 0;
  for (let index = 0; index < length; index++) {
    const real = spectrum[2 * (firstBin + index)] ?? 0;
    const imaginary = spectrum[2 * (firstBin + index) + 1] ?? 0;
    power += (weights[index] ?? 0) * (real * real + imaginary * imaginary);
  }
  return power;
}

function createFilter(bandIndex: number): TriangularFilter {
  const start = computeEdgeBin(bandIndex);
  const center = computeEdgeBin(bandIndex + 1);
  const end = computeEdgeBin(bandIndex + 2);
  const firstBin = Math.ceil(start);
  const weights = Float32Array.from({ length: Math.ceil(end) - firstBin }, (_, index) => {
    const bin = firstBin + index;
    return Math.min((bin - start) / (center - start), (end - bin) / (end - center));
  });
  return { firstBin, weights };
}

/** Returns the fractional FFT bin of a band edge. Edges are evenly spaced on the mel scale. */
function computeEdgeBin(edgeIndex: number): number {
  const minMel = Math.log1p(MIN_FREQUENCY_HZ / MEL_BREAK_FREQUENCY_HZ);
  const maxMel = Math.log1p(MAX_FREQUENCY_HZ / MEL_BREAK_FREQUENCY_HZ);
  const mel = minMel + ((maxMel - minMel) * edgeIndex) / (BAND_COUNT + 1);
  return (Math.expm1(mel) * MEL_BREAK_FREQUENCY_HZ * FRAME_SAMPLE_COUNT) / SAMPLE_RATE_HZ;
}
