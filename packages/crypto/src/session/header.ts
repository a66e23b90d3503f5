// The header that precedes every encrypted payload. It is parsed before it is authenticated, so
// every field has a fixed length. docs/cryptography.md shows the layout.
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import { DecryptionError } from '../errors';
import { ID_BYTES } from '../identifiers';
import { assertLength, encodeUint32 } from '../primitives/bytes';
import { HASH_BYTES } from '../primitives/crypto-primitives';
import {
  AGREEMENT_KEY_BYTES,
  PQ_CIPHERTEXT_BYTES,
  PQ_PUBLIC_KEY_BYTES,
  type HybridPublicKey,
} from '../primitives/key-agreement';
import { createByteReader, type ByteReader } from './byte-reader';

const HEADER_VERSION = 1;
const ABSENT = 0;
const PRESENT = 1;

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
    hex.decode(header.sessionId),
    encodeUint32(header.epoch),
    encodeUint32(header.index),
    encodeUint32(header.previousChainLength),
    encodeUint32(header.acknowledgedEpoch),
    ...listOptionalFields(header.step, listStepFields),
    ...listOptionalFields(header.handshake, listHandshakeFields),
    ...listOptionalFields(header.chatKeyId, (id) => [encodeId(id)]),
  );
}

/**
 * Reads the header at the start of an envelope's `ciphertext`, without authenticating it.
 * @throws DecryptionError
 */
export function parseHeader(ciphertext: Uint8Array): EnvelopeHeader & { byteLength: number } {
  const reader = createByteReader(ciphertext);
  const version = reader.readUint8();
  if (version !== HEADER_VERSION) {
    const message = `header version must be ${HEADER_VERSION}, received ${version}`;
    throw new DecryptionError('unsupportedVersion', message);
  }
  return {
    sessionId: reader.readHex(HASH_BYTES),
    epoch: reader.readUint32(),
    index: reader.readUint32(),
    previousChainLength: reader.readUint32(),
    acknowledgedEpoch: reader.readUint32(),
    step: readPresence(reader) ? readStep(reader) : null,
    handshake: readPresence(reader) ? readHandshake(reader) : null,
    chatKeyId: readPresence(reader) ? reader.readHex(ID_BYTES) : null,
    byteLength: reader.getOffset(),
  };
}

export function listStepFields(step: RatchetStep): Uint8Array[] {
  return [...listPublicKeyFields(step.ratchetPublicKey), step.pqCiphertext];
}

function readStep(reader: ByteReader): RatchetStep {
  return {
    ratchetPublicKey: readPublicKey(reader),
    pqCiphertext: reader.readBytes(PQ_CIPHERTEXT_BYTES),
  };
}

export function listHandshakeFields(handshake: Handshake): Uint8Array[] {
  return [
    encodeId(handshake.accountId),
    encodeUint32(handshake.signedPrekeyId),
    ...listOptionalFields(handshake.oneTimePrekeyId, (id) => [encodeUint32(id)]),
    handshake.ephemeralPublicKey,
    handshake.prekeyCiphertext,
    handshake.identityCiphertext,
    ...listPublicKeyFields(handshake.ratchetPublicKey),
  ];
}

function readHandshake(reader: ByteReader): Handshake {
  return {
    accountId: reader.readHex(ID_BYTES),
    signedPrekeyId: reader.readUint32(),
    oneTimePrekeyId: readPresence(reader) ? reader.readUint32() : null,
    ephemeralPublicKey: reader.readBytes(AGREEMENT_KEY_BYTES),
    prekeyCiphertext: reader.readBytes(PQ_CIPHERTEXT_BYTES),
    identityCiphertext: reader.readBytes(PQ_CIPHERTEXT_BYTES),
    ratchetPublicKey: readPublicKey(reader),
  };
}

function listPublicKeyFields(publicKey: HybridPublicKey): Uint8Array[] {
  return [publicKey.agreementPublicKey, publicKey.pqPublicKey];
}

function readPublicKey(reader: ByteReader): HybridPublicKey {
  return {
    agreementPublicKey: reader.readBytes(AGREEMENT_KEY_BYTES),
    pqPublicKey: reader.readBytes(PQ_PUBLIC_KEY_BYTES),
  };
}

function encodeId(id: string): Uint8Array {
  const bytes = hex.decode(id);
  assertLength('id', bytes, ID_BYTES);
  return bytes;
}

function listOptionalFields<Value>(
  value: Value | null,
  listFields: (value: Value) => Uint8Array[],
): Uint8Array[] {
  return value === null ? [Uint8Array.of(ABSENT)] : [Uint8Array.of(PRESENT), ...listFields(value)];
}

function readPresence(reader: ByteReader): boolean {
  const flag = reader.readUint8();
  if (flag !== ABSENT && flag !== PRESENT) {
    throw new DecryptionError('malformedInput', `presence flag must be 0 or 1, received ${flag}`);
  }
  return flag === PRESENT;
}
