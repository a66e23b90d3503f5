import { hex } from '@scure/base';

import { DecryptionError } from '../errors';
import { UINT32_BYTES } from '../primitives/bytes';

/** A cursor over untrusted input. Reading past the end throws `DecryptionError`. */
export interface ByteReader {
  /** Returns a copy, so that a parsed value neither aliases nor retains the input. */
  readBytes(length: number): Uint8Array;
  readHex(length: number): string;
  readUint8(): number;
  readUint32(): number;
  getOffset(): number;
}

export function createByteReader(input: Uint8Array): ByteReader {
  let offset = 0;

  function readView(length: number): Uint8Array {
    if (offset + length > input.length) {
      const message = `input must be at least ${offset + length} bytes, received ${input.length}`;
      throw new DecryptionError('malformedInput', message);
    }
    offset += length;
    return input.subarray(offset - length, offset);
  }

  function readInteger(length: number): number {
    return readView(length).reduce((value, byte) => value * 256 + byte, 0);
  }

  return {
    readBytes: (length) => new Uint8Array(readView(length)),
    readHex: (length) => hex.encode(readView(length)),
    readUint8: () => readInteger(1),
    readUint32: () => readInteger(UINT32_BYTES),
    getOffset: () => offset,
  };
}
