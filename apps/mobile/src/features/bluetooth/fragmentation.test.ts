import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReassembler, fragmentFrame, FramingError } from './fragmentation';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const MAX_FRAME_BYTES = 1024;

const frameArbitrary = fc.uint8Array({ maxLength: MAX_FRAME_BYTES, size: 'max' });
const packetSizeArbitrary = fc.integer({ min: 20, max: 512 });

function reassemblePackets(packets: Uint8Array[]): Uint8Array[] {
  const reassembler = createReassembler();
  return packets
    .map((packet) => reassembler.addPacket(packet, MAX_FRAME_BYTES))
    .filter((frame) => frame !== null);
}

describe('fragmentFrame', () => {
  it('makes no packet that is empty or longer than maxPacketBytes', () => {
    const property = fc.property(frameArbitrary, packetSizeArbitrary, (frame, maxPacketBytes) =>
      fragmentFrame(frame, maxPacketBytes).every(
        ({ length }) => length > 0 && length <= maxPacketBytes,
      ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a reassembler', () => {
  it('returns consecutive frames at any packet size', () => {
    const property = fc.property(
      fc.array(frameArbitrary, { maxLength: 3 }),
      packetSizeArbitrary,
      (frames, maxPacketBytes) => {
        const packets = frames.flatMap((frame) => fragmentFrame(frame, maxPacketBytes));
        expect(reassemblePackets(packets)).toEqual(frames);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('throws nothing but FramingError for random packets', () => {
    // Mostly zeros, so that many announced lengths are within the limit.
    const packetArbitrary = fc
      .array(fc.constantFrom(0, 0, 0, 1, 7, 255))
      .map((bytes) => Uint8Array.from(bytes));
    const property = fc.property(fc.array(packetArbitrary), (packets) => {
      try {
        return reassemblePackets(packets).every(({ length }) => length <= MAX_FRAME_BYTES);
      } catch (error) {
        return error instanceof FramingError;
      }
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
  });

  it('accepts a frame of exactly maxFrameBytes', () => {
    const frame = new Uint8Array(MAX_FRAME_BYTES);

    expect(reassemblePackets(fragmentFrame(frame, 20))).toEqual([frame]);
  });

  it.each([
    ['a length of one byte past the limit', [0, 0, 4, 1]],
    ['a length of 4 GiB', [255, 255, 255, 255]],
    ['an incomplete length', [0, 0, 0]],
    ['more bytes than announced', [0, 0, 0, 1, 7, 7]],
  ])('refuses %s at the first packet', (_name, bytes) => {
    expect(() => reassemblePackets([Uint8Array.from(bytes)])).toThrow(FramingError);
  });
});
