// A frame starts in a new packet, with its length as a big-endian 32-bit integer.
const LENGTH_PREFIX_BYTES = 4;

export class FramingError extends Error {
  override readonly name = 'FramingError';
}

export function fragmentFrame(frame: Uint8Array, maxPacketBytes: number): Uint8Array[] {
  const bytes = new Uint8Array(LENGTH_PREFIX_BYTES + frame.length);
  new DataView(bytes.buffer).setUint32(0, frame.length);
  bytes.set(frame, LENGTH_PREFIX_BYTES);
  return Array.from({ length: Math.ceil(bytes.length / maxPacketBytes) }, (_, index) =>
    bytes.subarray(index * maxPacketBytes, (index + 1) * maxPacketBytes),
  );
}

interface Reassembler {
  /**
   * Returns the frame that `packet` completes, or null.
   * @throws FramingError, before allocating, if the announced length exceeds `maxFrameBytes`.
   */
  addPacket: (packet: Uint8Array, maxFrameBytes: number) => Uint8Array | null;
}

export function createReassembler(): Reassembler {
  let partialFrame: { bytes: Uint8Array; offset: number } | undefined;

  return {
    addPacket(packet, maxFrameBytes) {
      const fragment = partialFrame ? packet : packet.subarray(LENGTH_PREFIX_BYTES);
      const { bytes, offset } = partialFrame ?? {
        bytes: new Uint8Array(readFrameLength(packet, maxFrameBytes)),
        offset: 0,
      };
      const endOffset = offset + fragment.length;
      if (endOffset > bytes.length) {
        throw new FramingError(`frame must be ${bytes.length} bytes, received ${endOffset}`);
      }
      bytes.set(fragment, offset);
      partialFrame = endOffset < bytes.length ? { bytes, offset: endOffset } : undefined;
      return partialFrame ? null : bytes;
    },
  };
}

function readFrameLength(packet: Uint8Array, maxFrameBytes: number): number {
  if (packet.length < LENGTH_PREFIX_BYTES) {
    throw new FramingError(
      `first packet must be at least ${LENGTH_PREFIX_BYTES} bytes, received ${packet.length}`,
    );
  }
  const length = new DataView(packet.buffer, packet.byteOffset).getUint32(0);
  if (length > maxFrameBytes) {
    throw new FramingError(`frame length must be at most ${maxFrameBytes}, received ${length}`);
  }
  return length;
}
