import { readFileSync } from 'node:fs';
import { REMOTE_AUDIO_SAMPLE_RATE_HZ } from '../src/platform/peer-connection';

const WAV_HEADER_SIZE_BYTES = 44;

/** 12 seconds of synthesized speech. `speed` also scales pitch and formants, giving another voice. */
export function readSpeechClip(speed = 1): Float32Array {
  const wav = readFileSync(new URL('../e2e/fixtures/speech.wav', import.meta.url));
  const pcm = new Int16Array(new Uint8Array(wav).buffer, WAV_HEADER_SIZE_BYTES);
  return new Float32Array(Math.floor(pcm.length / speed)).map((_, index) => {
    const sourceIndex = Math.floor(index * speed);
    const fraction = index * speed - sourceIndex;
    return (
      ((pcm[sourceIndex] ?? 0) * (1 - fraction) + (pcm[sourceIndex + 1] ?? 0) * fraction) / 2 ** 15
    );
  });
}

export function synthesizeAudio(
  durationSeconds: number,
  computeSample: (timeSeconds: number) => number,
): Float32Array {
  return new Float32Array(durationSeconds * REMOTE_AUDIO_SAMPLE_RATE_HZ).map((_, index) =>
    computeSample(index / REMOTE_AUDIO_SAMPLE_RATE_HZ),
  );
}
