// Domain separation. Labels are ASCII, and docs/cryptography.md lists every one.
import { concatBytes } from '@noble/hashes/utils.js';
import { ascii, utf8 } from '@scure/base';

import { encodeUint32, UINT32_BYTES } from './bytes';
import { HASH_BYTES, KEY_BYTES, type CryptoPrimitives } from './crypto-primitives';

const LABEL_PREFIX = 'alcove/v1/';
const DEFAULT_SALT = new Uint8Array(HASH_BYTES);

/** A string is encoded as UTF-8, and a number as an unsigned 32-bit integer. */
export type Field = Uint8Array | string | number;

interface KeyDerivation {
  label: string;
  /** Concatenated without length prefixes, so each must have a fixed length. */
  secrets: readonly Uint8Array[];
  salt?: Uint8Array;
  context?: readonly Field[];
}

/** Prefixes the label and each field with its length, so that field boundaries are unambiguous. */
export function encodeLabelled(label: string, fields: readonly Field[] = []): Uint8Array {
  const parts = [ascii.decode(LABEL_PREFIX + label), ...fields.map(encodeField)];
  const encoded = new Uint8Array(parts.reduce((sum, part) => sum + UINT32_BYTES + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    encoded.set(encodeUint32(part.length), offset);
    encoded.set(part, offset + UINT32_BYTES);
    offset += UINT32_BYTES + part.length;
  }
  return encoded;
}

export function hashLabelled(
  primitives: CryptoPrimitives,
  label: string,
  fields: readonly Field[],
): Uint8Array {
  return primitives.computeSha256(encodeLabelled(label, fields));
}

/** Derives one 256-bit key with HKDF-SHA-256 (RFC 5869). */
export function deriveKey(
  primitives: CryptoPrimitives,
  { label, secrets, salt = DEFAULT_SALT, context }: KeyDerivation,
): Uint8Array {
  const info = encodeLabelled(label, context);
  const secret = concatBytes(...secrets);
  try {
    return primitives.computeHkdfSha256({ secret, salt, info, length: KEY_BYTES });
  } finally {
    secret.fill(0);
  }
}

function encodeField(field: Field): Uint8Array {
  if (typeof field === 'string') return utf8.decode(field);
  if (typeof field === 'number') return encodeUint32(field);
  return field;
}
