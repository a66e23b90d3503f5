import {
  deriveIdentity,
  generateIdentitySeeds,
  zeroIdentity,
  zeroIdentitySeeds,
  type CryptoPrimitives,
  type Identity,
  type IdentitySeeds,
} from '@alcove/crypto';

export const DATABASE_KEY_BYTES = 32;

/** The contents of the keystore entry. */
export interface KeyMaterial extends IdentitySeeds {
  databaseKey: Uint8Array;
  createdAt: number;
}

/** The keys in the form that the running app uses. */
export interface DeviceKeys {
  identity: Identity;
  databaseKey: Uint8Array;
  createdAt: number;
}

export function generateKeyMaterial(crypto: CryptoPrimitives, createdAt: number): KeyMaterial {
  const databaseKey = crypto.generateRandomBytes(DATABASE_KEY_BYTES);
  return { ...generateIdentitySeeds(crypto), databaseKey, createdAt };
}

/** The result shares no buffer with `material`. */
export function deriveDeviceKeys(crypto: CryptoPrimitives, material: KeyMaterial): DeviceKeys {
  return {
    identity: deriveIdentity(crypto, material),
    databaseKey: Uint8Array.from(material.databaseKey),
    createdAt: material.createdAt,
  };
}

/** The fingerprint covers every public key, and each public key is derived from its private key. */
export function areKeysEqual(first: DeviceKeys, second: DeviceKeys): boolean {
  return (
    first.identity.fingerprint === second.identity.fingerprint &&
    first.databaseKey.every((byte, index) => byte === second.databaseKey[index])
  );
}

export function zeroKeyMaterial(material: KeyMaterial): void {
  zeroIdentitySeeds(material);
  material.databaseKey.fill(0);
}

export function zeroDeviceKeys(keys: DeviceKeys): void {
  zeroIdentity(keys.identity);
  keys.databaseKey.fill(0);
}
