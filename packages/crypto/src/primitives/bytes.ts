export const UINT32_BYTES = 4;
const MAX_UINT32 = 0xffff_ffff;

export function assertLength(name: string, bytes: Uint8Array, expectedLength: number): void {
  if (bytes.length !== expectedLength) {
    throw new RangeError(`${name} must be ${expectedLength} bytes, received ${bytes.length}`);
  }
}

export function isUint32(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_UINT32;
}

/** Big-endian. Throws instead of wrapping around, so a counter cannot repeat. */
export function encodeUint32(value: number): Uint8Array {
  if (!isUint32(value)) {
    throw new RangeError(`value must be an unsigned 32-bit integer, received ${value}`);
  }
  // Assigning by index is several times faster than `Uint8Array.of` on V8.
  const bytes = new Uint8Array(UINT32_BYTES);
  bytes[0] = value >>> 24;
  bytes[1] = value >>> 16;
  bytes[2] = value >>> 8;
  bytes[3] = value;
  return bytes;
}
