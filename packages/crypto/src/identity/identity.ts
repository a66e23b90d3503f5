import { equalBytes } from '@noble/curves/utils.js';
import { clean, concatBytes } from '@noble/hashes/utils.js';

import { KeyExchangeError } from '../errors';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import {
  AGREEMENT_KEY_BYTES,
  decapsulateSecret,
  deriveAgreementPublicKey,
  derivePqKeyPair,
  encapsulateSecret,
  PQ_SEED_BYTES,
  type HybridPrivateKey,
} from '../primitives/key-agreement';
import { encodeLabelled } from '../primitives/labelled';
import {
  deriveSigningPublicKey,
  SIGNING_KEY_BYTES,
  signMessage,
  verifySignature,
} from '../primitives/signature';
import {
  computeFingerprint,
  deriveDeviceId,
  getAgreementPublicKey,
  getSigningPublicKey,
  type DevicePublicKeys,
} from './public-keys';

/** The stored form of a device's identity: 32, 32 and 64 bytes. */
export interface IdentitySeeds {
  signingSeed: Uint8Array;
  agreementPrivateKey: Uint8Array;
  pqSeed: Uint8Array;
}

export interface Identity extends HybridPrivateKey {
  signingSeed: Uint8Array;
  publicKeys: DevicePublicKeys;
  fingerprint: string;
  deviceId: string;
}

export function generateIdentitySeeds(primitives: CryptoPrimitives): IdentitySeeds {
  return {
    signingSeed: primitives.generateRandomBytes(SIGNING_KEY_BYTES),
    agreementPrivateKey: primitives.generateRandomBytes(AGREEMENT_KEY_BYTES),
    pqSeed: primitives.generateRandomBytes(PQ_SEED_BYTES),
  };
}

/** The result shares no buffer with `seeds`, which the caller can zero afterwards. */
export function deriveIdentity(primitives: CryptoPrimitives, seeds: IdentitySeeds): Identity {
  const pqKeyPair = derivePqKeyPair(seeds.pqSeed);
  const publicKeys = {
    identityPublicKey: concatBytes(
      deriveSigningPublicKey(seeds.signingSeed),
      deriveAgreementPublicKey(seeds.agreementPrivateKey),
    ),
    pqPublicKey: pqKeyPair.publicKey,
  };
  const fingerprint = computeFingerprint(primitives, publicKeys);
  return {
    signingSeed: new Uint8Array(seeds.signingSeed),
    agreementPrivateKey: new Uint8Array(seeds.agreementPrivateKey),
    pqPrivateKey: pqKeyPair.privateKey,
    publicKeys,
    fingerprint,
    deviceId: deriveDeviceId(fingerprint),
  };
}

/** The pairwise consistency test: returns whether each private key matches its public key. */
export function verifyKeyConsistency(primitives: CryptoPrimitives, identity: Identity): boolean {
  const { signingSeed, agreementPrivateKey, pqPrivateKey, publicKeys } = identity;
  const message = encodeLabelled('consistency-test');
  const signature = signMessage(signingSeed, message);
  try {
    const { ciphertext, secret } = encapsulateSecret(primitives, publicKeys.pqPublicKey);
    return (
      verifySignature(getSigningPublicKey(publicKeys), message, signature) &&
      equalBytes(
        deriveAgreementPublicKey(agreementPrivateKey),
        getAgreementPublicKey(publicKeys),
      ) &&
      equalBytes(decapsulateSecret(pqPrivateKey, ciphertext), secret)
    );
  } catch (error) {
    if (error instanceof KeyExchangeError) return false;
    throw error;
  }
}

export function zeroIdentitySeeds(seeds: IdentitySeeds): void {
  clean(seeds.signingSeed, seeds.agreementPrivateKey, seeds.pqSeed);
}

export function zeroIdentity(identity: Identity): void {
  clean(identity.signingSeed, identity.agreementPrivateKey, identity.pqPrivateKey);
}
