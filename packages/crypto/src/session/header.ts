// The header that precedes every encrypted payload. It is parsed before it is authenticated, so
// every field has a fixed length. docs/cryptography.md shows the layout.
import { concatBytes } from '@noble/hashes/utils.js';

import { ID_BYTES } from '../identifiers';
import { encodeUint32 } from '../primitives/bytes';
import { HASH_BYTES } from '../primitives/crypto-primitives';
import {
  AGREEMENT_KEY_BYTES,
  PQ_CIPHERTEXT_BYTES,
  PQ_PUBLIC_KEY_BYTES,
  type HybridPublicKey,
} from '../primitives/key-agreement';
import {
  createCursor,
  encodeHex,
  listOptionalFields,
  readBytes,
  readHex,
  readOptional,
  readUint32,
  readVersion,
  type Cursor,
} from './binary-format';

const HEADER_VERSION = 1;

export interface RatchetStep {
  readonly ratchetPublicKey: HybridPublicKey;
  /** An encapsulation to the recipient's current ratchet key. */
  readonly pqCiphertext: Uint8Array;
}

export interface Handshake {
  /** The initiator's claim of its account, in whose device list the responder looks it up. */
  readonly accountId: string;
  readonly signedPrekeyId: number;
  readonly oneTimePrekeyId: number | null;
  readonly ephemeralPublicKey: Uint8Array;
  /** An encapsulation to the one-time prekey, or to the signed prekey if there is none. */
  readonly prekeyCiphertext: Uint8Array;
  /** An encapsulation to the responder's `pqPublicKey`. */
  readonly identityCiphertext: Uint8Array;
  readonly ratchetPublicKey: HybridPublicKey;
}

export interface EnvelopeHeader {
  readonly sessionId: string;
  readonly epoch: number;
  readonly index: number;
  /** The number of messages in the sender's previous chain. */
  readonly previousChainLength: number;
  /** The recipient's latest epoch that the sender has received, or 0 before the first. */
  readonly acknowledgedEpoch: number;
  readonly step: RatchetStep | null;
  readonly handshake: Handshake | null;
  readonly chatKeyId: string | null;
}

export function encodeHeader(header: EnvelopeHeader): Uint8Array {
  return concatBytes(
    Uint8Array.of(HEADER_VERSION),
    encodeHex(header.sessionId, HASH_BYTES),
    encodeUint32(header.epoch),
    encodeUint32(header.index),
    encodeUint32(header.previousChainLength),
    encodeUint32(header.acknowledgedEpoch),
    ...listOptionalFields(header.step, listStepFields),
    ...listOptionalFields(header.handshake, listHandshakeFields),
    ...listOptionalFields(header.chatKeyId, (id) => [encodeHex(id, ID_BYTES)]),
  );
}

/**
 * Reads the header at the start of an envelope's `ciphertext`, without authenticating it.
 * @throws DecryptionError
 */
export function parseHeader(ciphertext: Uint8Array): EnvelopeHeader & { byteLength: number } {
  const cursor = createCursor(ciphertext);
  readVersion(cursor, HEADER_VERSION);
  return {
    sessionId: readHex(cursor, HASH_BYTES),
    epoch: readUint32(cursor),
    index: readUint32(cursor),
    previousChainLength: readUint32(cursor),
    acknowledgedEpoch: readUint32(cursor),
    step: readOptional(cursor, readStep),
    handshake: readOptional(cursor, readHandshake),
    chatKeyId: readOptional(cursor, () => readHex(cursor, ID_BYTES)),
    byteLength: cursor.offset,
  };
}

export function listStepFields(step: RatchetStep): Uint8Array[] {
  return [...listPublicKeyFields(step.ratchetPublicKey), step.pqCiphertext];
}

export function readStep(cursor: Cursor): RatchetStep {
  return {
    ratchetPublicKey: readPublicKey(cursor),
    pqCiphertext: readBytes(cursor, PQ_CIPHERTEXT_BYTES),
  };
}

export function listHandshakeFields(handshake: Handshake): Uint8Array[] {
  return [
    encodeHex(handshake.accountId, ID_BYTES),
    encodeUint32(handshake.signedPrekeyId),
    ...listOptionalFields(handshake.oneTimePrekeyId, (id) => [encodeUint32(id)]),
    handshake.ephemeralPublicKey,
    handshake.prekeyCiphertext,
    handshake.identityCiphertext,
    ...listPublicKeyFields(handshake.ratchetPublicKey),
  ];
}

export function readHandshake(cursor: Cursor): Handshake {
  return {
    accountId: readHex(cursor, ID_BYTES),
    signedPrekeyId: readUint32(cursor),
    oneTimePrekeyId: readOptional(cursor, readUint32),
    ephemeralPublicKey: readBytes(cursor, AGREEMENT_KEY_BYTES),
    prekeyCiphertext: readBytes(cursor, PQ_CIPHERTEXT_BYTES),
    identityCiphertext: readBytes(cursor, PQ_CIPHERTEXT_BYTES),
    ratchetPublicKey: readPublicKey(cursor),
  };
}

export function listPublicKeyFields(publicKey: HybridPublicKey): Uint8Array[] {
  return [publicKey.agreementPublicKey, publicKey.pqPublicKey];
}

export function readPublicKey(cursor: Cursor): HybridPublicKey {
  return {
    agreementPublicKey: readBytes(cursor, AGREEMENT_KEY_BYTES),
    pqPublicKey: readBytes(cursor, PQ_PUBLIC_KEY_BYTES),
  };
}
