import { REMOTE_AUDIO_SAMPLE_RATE_HZ } from '../../../platform/peer-connection';

export const SAMPLE_RATE_HZ = REMOTE_AUDIO_SAMPLE_RATE_HZ;
export const FRAMES_PER_SECOND = 50;
export const FRAME_SAMPLE_COUNT = 512;

const HOP_SAMPLE_COUNT = SAMPLE_RATE_HZ / FRAMES_PER_SECOND;
const OVERLAP_SAMPLE_COUNT = FRAME_SAMPLE_COUNT - HOP_SAMPLE_COUNT;

/** The overlapping frames of one second of audio. */
export type FrameBlock = Float32Array[];

export interface Framer {
  /** Takes a chunk of any length and returns the blocks that it completes. */
  appendSamples: (samples: Float32Array) => FrameBlock[];
}

export function createFramer(): Framer {
  const buffer = new Float32Array(SAMPLE_RATE_HZ + OVERLAP_SAMPLE_COUNT);
  let bufferedCount = 0;

  return {
    appendSamples(samples) {
      const blocks: FrameBlock[] = [];
      for (let offset = 0; offset < samples.length;) {
        const part = samples.subarray(offset, offset + buffer.length - bufferedCount);
        buffer.set(part, bufferedCount);
        bufferedCount += part.length;
        offset += part.length;
        if (bufferedCount === buffer.length) {
          blocks.push(splitFrames(new Float32Array(buffer)));
          buffer.copyWithin(0, SAMPLE_RATE_HZ);
          bufferedCount = OVERLAP_SAMPLE_COUNT;
        }
      }
      return blocks;
    },
  };
}

function splitFrames(samples: Float32Array): FrameBlock {
  return Array.from({ length: FRAMES_PER_SECOND }, (_, frameIndex) => {
    const offset = frameIndex * HOP_SAMPLE_COUNT;
    return samples.subarray(offset, offset + FRAME_SAMPLE_COUNT);
  });
}
