// Bloom filters of HMAC outputs. A tag is uniformly random, so its 16-bit words serve as hashes.

export interface FilterShape {
  /** A power of two, at most 8,192. */
  sizeBytes: number;
  /** The words of a tag that select its bits. */
  wordIndexes: readonly number[];
}

export function createFilter(shape: FilterShape, tags: readonly Uint8Array[]): Uint8Array {
  const filter = new Uint8Array(shape.sizeBytes);
  for (const tag of tags) {
    for (const wordIndex of shape.wordIndexes) {
      const bitIndex = getBitIndex(shape, tag, wordIndex);
      filter[bitIndex >>> 3] = getByte(filter, bitIndex >>> 3) | (1 << (bitIndex & 7));
    }
  }
  return filter;
}

export function matchesFilter(shape: FilterShape, filter: Uint8Array, tag: Uint8Array): boolean {
  return shape.wordIndexes.every((wordIndex) => {
    const bitIndex = getBitIndex(shape, tag, wordIndex);
    return (getByte(filter, bitIndex >>> 3) & (1 << (bitIndex & 7))) !== 0;
  });
}

function getBitIndex(shape: FilterShape, tag: Uint8Array, wordIndex: number): number {
  const word = (getByte(tag, 2 * wordIndex) << 8) | getByte(tag, 2 * wordIndex + 1);
  return word % (8 * shape.sizeBytes);
}

function getByte(bytes: Uint8Array, index: number): number {
  return bytes[index] ?? 0;
}
