// The field types of headers and stored sessions. Numbers are big-endian.
import { createView } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import { DecryptionError } from '../errors';
import { assertLength, UINT32_BYTES } from '../primitives/bytes';

const FLOAT64_BYTES = 8;

/** A position in untrusted input. Reading past the end throws `DecryptionError`. */
export interface Cursor {
  readonly input: Uint8Array;
  readonly view: DataView;
  offset: number;
}

export function createCursor(input: Uint8Array): Cursor {
  return { input, view: createView(input), offset: 0 };
}

/** Returns a view of the input, not a copy. */
export function readBytes(cursor: Cursor, length: number): Uint8Array {
  const offset = advanceCursor(cursor, length);
  return cursor.input.subarray(offset, offset + length);
}

export function readVersion(cursor: Cursor, expectedVersion: number): void {
  const version = readUint8(cursor);
  if (version !== expectedVersion) {
    const message = `version must be ${expectedVersion}, received ${version}`;
    throw new DecryptionError('unsupportedVersion', message);
  }
}

export function readUint32(cursor: Cursor): number {
  return cursor.view.getUint32(advanceCursor(cursor, UINT32_BYTES));
}

export function encodeHex(digits: string, byteLength: number): Uint8Array {
  const bytes = hex.decode(digits);
  assertLength('digits', bytes, byteLength);
  return bytes;
}

export function readHex(cursor: Cursor, byteLength: number): string {
  return hex.encode(readBytes(cursor, byteLength));
}

export function encodeTime(time: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(FLOAT64_BYTES));
  view.setFloat64(0, time);
  return new Uint8Array(view.buffer);
}

export function readTime(cursor: Cursor): number {
  return cursor.view.getFloat64(advanceCursor(cursor, FLOAT64_BYTES));
}

export function encodeBoolean(value: boolean): Uint8Array {
  return Uint8Array.of(value ? 1 : 0);
}

export function readBoolean(cursor: Cursor): boolean {
  const value = readUint8(cursor);
  if (value > 1) {
    throw new DecryptionError('malformedInput', `boolean must be 0 or 1, received ${value}`);
  }
  return value === 1;
}

export function listOptionalFields<Value>(
  value: Value | null,
  listFields: (value: Value) => Uint8Array[],
): Uint8Array[] {
  return value === null ? [encodeBoolean(false)] : [encodeBoolean(true), ...listFields(value)];
}

export function readOptional<Value>(
  cursor: Cursor,
  readValue: (cursor: Cursor) => Value,
): Value | null {
  return readBoolean(cursor) ? readValue(cursor) : null;
}

function readUint8(cursor: Cursor): number {
  return cursor.view.getUint8(advanceCursor(cursor, 1));
}

/** Moves `cursor` past a field of `length` bytes, and returns the offset of that field. */
function advanceCursor(cursor: Cursor, length: number): number {
  const { input, offset } = cursor;
  if (offset + length > input.length) {
    const message = `input must be at least ${offset + length} bytes, received ${input.length}`;
    throw new DecryptionError('malformedInput', message);
  }
  cursor.offset += length;
  return offset;
}
