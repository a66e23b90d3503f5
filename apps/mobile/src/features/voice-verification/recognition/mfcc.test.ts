import { range, sumBy } from 'es-toolkit/math';
import { beforeEach, describe, expect, it } from 'vitest';
import { readSpeechClip, synthesizeAudio } from '../../../../dev/test-audio';
import { createRandomSource, type DrawUniform } from '../../../../scripts/voice-model/random';
import { extractRecordingFeatures } from '../../../../scripts/voice-model/speech-corpus';
import { FRAMES_PER_SECOND } from './framing';

const speech = readSpeechClip();
let drawUniform: DrawUniform;

beforeEach(() => {
  drawUniform = createRandomSource(1);
});

const sampleNoise = () => drawUniform(-0.2, 0.2);
const sampleTone = (frequencyHz: number, time: number) =>
  0.2 * Math.sin(2 * Math.PI * frequencyHz * time);
const sampleSawtooth = (frequencyHz: number, time: number) =>
  sumBy(range(1, 12), (harmonic) => sampleTone(frequencyHz * harmonic, time) / harmonic);
const sampleEnvelope = (time: number) => Math.sin(4 * Math.PI * time) ** 2;
const sampleGate = (time: number) => Number((4 * time) % 1 < 0.7);
const selectNote = (baseHz: number, time: number) => baseHz * (1 + (Math.floor(4 * time) % 3) / 10);

const NON_SPEECH_SIGNALS: Record<string, (time: number) => number> = {
  silence: () => 0,
  'steady noise': sampleNoise,
  'noise modulated at the syllable rate': (time) => sampleNoise() * sampleEnvelope(time),
  'a steady tone': (time) => sampleTone(440, time),
  beeps: (time) => sampleTone(440, time) * sampleGate(time),
  'keypad tones': (time) =>
    (sampleTone(selectNote(697, time), time) + sampleTone(selectNote(1209, time), time)) *
    sampleGate(time),
  'a swept tone in noise': (time) =>
    sampleTone(300 + 100 * time, time) * sampleEnvelope(time) + sampleNoise() / 5,
  'a modulated buzz': (time) => sampleSawtooth(120, time) * sampleEnvelope(time),
  'a ringtone melody': (time) => sampleSawtooth(selectNote(220, time), time) * sampleGate(time),
  'NaN samples': () => NaN,
};

describe('extractFeatures', () => {
  it.each(Object.entries(NON_SPEECH_SIGNALS))('finds no speech in %s', (_, computeSample) => {
    expect(extractRecordingFeatures(synthesizeAudio(6, computeSample))).toHaveLength(0);
  });

  it.each<[string, (sample: number) => number]>([
    ['clean speech', (sample) => sample],
    ['speech attenuated by 30 dB', (sample) => sample / 32],
    ['speech in noise', (sample) => sample + sampleNoise() / 10],
  ])('keeps most frames of %s', (_, transformSample) => {
    const features = extractRecordingFeatures(speech.map(transformSample));

    expect(features.length / FRAMES_PER_SECOND).toBeGreaterThan(7);
  });

  it.each([NaN, Infinity])('returns only finite features when a sample is %d', (value) => {
    const features = extractRecordingFeatures(speech.slice().fill(value, 20_000, 20_001));

    expect(features).not.toHaveLength(0);
    expect(features.filter((feature) => !feature.every(Number.isFinite))).toEqual([]);
  });
});
