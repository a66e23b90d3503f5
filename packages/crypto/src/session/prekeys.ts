import { concatBytes } from '@noble/hashes/utils.js';

import type { Identity } from '../identity/identity';
import { getSigningPublicKey, type DevicePublicKeys } from '../identity/public-keys';
import { assertLength, isUint32 } from '../primitives/bytes';
import { HASH_BYTES, type CryptoPrimitives } from '../primitives/crypto-primitives';
import {
  AGREEMENT_KEY_BYTES,
  deriveAgreementPublicKey,
  derivePqKeyPair,
  PQ_SEED_BYTES,
  type HybridPublicKey,
} from '../primitives/key-agreement';
import { encodeLabelled, hashLabelled } from '../primitives/labelled';
import { runInSecretScope } from '../primitives/secret-scope';
import { signMessage, verifySignature } from '../primitives/signature';

const PUBLIC_KEY_HASH_OFFSET = AGREEMENT_KEY_BYTES + PQ_SEED_BYTES;
const PRIVATE_PREKEY_BYTES = PUBLIC_KEY_HASH_OFFSET + HASH_BYTES;

/** Separate labels keep the relay from presenting a prekey of one kind as the other. */
const SIGNATURE_LABELS = { signed: 'prekey/signed', oneTime: 'prekey/one-time' };

export type PrekeyKind = keyof typeof SIGNATURE_LABELS;

export interface PublicPrekey extends HybridPublicKey {
  /** An unsigned 32-bit integer. */
  id: number;
  signature: Uint8Array;
}

export interface PrekeyBundle {
  signedPrekey: PublicPrekey;
  oneTimePrekey: PublicPrekey | null;
}

export interface GeneratedPrekey {
  publicPrekey: PublicPrekey;
  /** 128 bytes: `X25519 private key ‖ ML-KEM seed ‖ hash of both public keys`. */
  privatePrekey: Uint8Array;
}

interface DecodedPrivatePrekey {
  agreementPrivateKey: Uint8Array;
  pqSeed: Uint8Array;
  /** Lets the responder compute a handshake transcript without deriving the public keys again. */
  publicKeyHash: Uint8Array;
}

export function generatePrekey(
  primitives: CryptoPrimitives,
  identity: Identity,
  kind: PrekeyKind,
  id: number,
): GeneratedPrekey {
  return runInSecretScope((track) => {
    const agreementPrivateKey = track(primitives.generateRandomBytes(AGREEMENT_KEY_BYTES));
    const pqSeed = track(primitives.generateRandomBytes(PQ_SEED_BYTES));
    const pqKeyPair = derivePqKeyPair(pqSeed);
    track(pqKeyPair.privateKey);
    const prekey = {
      id,
      agreementPublicKey: deriveAgreementPublicKey(agreementPrivateKey),
      pqPublicKey: pqKeyPair.publicKey,
    };
    const signature = signMessage(identity.signingSeed, encodePrekey(kind, prekey));
    return {
      publicPrekey: { ...prekey, signature },
      privatePrekey: concatBytes(agreementPrivateKey, pqSeed, hashPrekey(primitives, prekey)),
    };
  });
}

export function verifyPrekey(
  publicKeys: DevicePublicKeys,
  kind: PrekeyKind,
  prekey: PublicPrekey,
): boolean {
  return (
    isUint32(prekey.id) &&
    verifySignature(getSigningPublicKey(publicKeys), encodePrekey(kind, prekey), prekey.signature)
  );
}

export function hashPrekey(primitives: CryptoPrimitives, prekey: HybridPublicKey): Uint8Array {
  return hashLabelled(primitives, 'prekey/hash', [prekey.agreementPublicKey, prekey.pqPublicKey]);
}

/** Returns views of `privatePrekey`, not copies. */
export function decodePrivatePrekey(privatePrekey: Uint8Array): DecodedPrivatePrekey {
  assertLength('privatePrekey', privatePrekey, PRIVATE_PREKEY_BYTES);
  return {
    agreementPrivateKey: privatePrekey.subarray(0, AGREEMENT_KEY_BYTES),
    pqSeed: privatePrekey.subarray(AGREEMENT_KEY_BYTES, PUBLIC_KEY_HASH_OFFSET),
    publicKeyHash: privatePrekey.subarray(PUBLIC_KEY_HASH_OFFSET),
  };
}

function encodePrekey(
  kind: PrekeyKind,
  { id, agreementPublicKey, pqPublicKey }: Omit<PublicPrekey, 'signature'>,
): Uint8Array {
  return encodeLabelled(SIGNATURE_LABELS[kind], [id, agreementPublicKey, pqPublicKey]);
}
