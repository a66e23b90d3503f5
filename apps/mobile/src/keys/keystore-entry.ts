// Format: version (1 byte) ‖ nonce ‖ AES-256-GCM(installation secret, MessagePack of KeyMaterial).
import { sealBytes, unsealBytes, type CryptoPrimitives } from '@alcove/crypto';
import { createBytesSchema } from '@alcove/protocol';
import { decode, encode } from '@msgpack/msgpack';
import { z } from 'zod';
import {
  DATABASE_KEY_BYTES,
  deriveDeviceKeys,
  type DeviceKeys,
  type KeyMaterial,
} from './device-keys';

const FORMAT_VERSION = 1;
const LABEL = 'keystore-entry';

const keyMaterialSchema = z.object({
  signingSeed: createBytesSchema(),
  agreementPrivateKey: createBytesSchema(),
  pqSeed: createBytesSchema(),
  databaseKey: createBytesSchema(DATABASE_KEY_BYTES),
  createdAt: z.number(),
});

export class NewerEntryError extends Error {
  override readonly name = 'NewerEntryError';
}

export class InvalidEntryError extends Error {
  override readonly name = 'InvalidEntryError';

  constructor(readonly code: 'missing' | 'undecryptable' | 'mismatch' | 'inconsistent') {
    super(`keystore entry is invalid: ${code}`);
  }
}

export function encodeEntry(
  crypto: CryptoPrimitives,
  installationSecret: Uint8Array,
  material: KeyMaterial,
): Uint8Array {
  const plaintext = encode(material);
  try {
    return Uint8Array.of(
      FORMAT_VERSION,
      ...sealBytes(crypto, installationSecret, LABEL, plaintext),
    );
  } finally {
    plaintext.fill(0);
  }
}

/** Needs no installation secret, which a newer format may keep elsewhere. */
export function assertSupportedVersion([version = 0]: Uint8Array): void {
  if (version > FORMAT_VERSION) {
    throw new NewerEntryError(
      `entry version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
}

export function decodeEntry(
  crypto: CryptoPrimitives,
  installationSecret: Uint8Array,
  entry: Uint8Array,
): DeviceKeys {
  const plaintext = unsealBytes(crypto, installationSecret, LABEL, entry.subarray(1));
  if (!plaintext) throw new InvalidEntryError('undecryptable');
  try {
    return deriveDeviceKeys(crypto, keyMaterialSchema.parse(decode(plaintext)));
  } finally {
    // The decoded seeds are views of `plaintext`.
    plaintext.fill(0);
  }
}
