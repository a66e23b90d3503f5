// The stored form of a session: a version byte, then its fields in order.
import { concatBytes } from '@noble/hashes/utils.js';

import { ID_BYTES } from '../identifiers';
import { encodeUint32 } from '../primitives/bytes';
import { HASH_BYTES, KEY_BYTES } from '../primitives/crypto-primitives';
import { AGREEMENT_KEY_BYTES, PQ_PRIVATE_KEY_BYTES } from '../primitives/key-agreement';
import {
  createCursor,
  encodeBoolean,
  encodeHex,
  encodeTime,
  listOptionalFields,
  readBoolean,
  readBytes,
  readHex,
  readOptional,
  readTime,
  readUint32,
  readVersion,
  type Cursor,
} from './binary-format';
import type { Chain } from './chain';
import {
  listHandshakeFields,
  listPublicKeyFields,
  listStepFields,
  readHandshake,
  readPublicKey,
  readStep,
} from './header';
import type { RatchetTurn, Session } from './session';
import type { SkippedRange } from './skipped-keys';

const FORMAT_VERSION = 1;

/** The result holds secret keys in plaintext. Store it only in the encrypted database. */
export function serializeSession(session: Session): Uint8Array {
  return concatBytes(
    Uint8Array.of(FORMAT_VERSION),
    encodeHex(session.id, HASH_BYTES),
    encodeHex(session.localDeviceId, ID_BYTES),
    encodeHex(session.peerDeviceId, ID_BYTES),
    encodeTime(session.createdAt),
    session.rootKey,
    encodeUint32(session.epoch),
    ...listTurnFields(session.turn),
    encodeTime(session.lastStepAt),
    encodeUint32(session.messageCountSinceStep),
    ...listOptionalFields(session.sendingChain, listChainFields),
    encodeUint32(session.previousChainLength),
    ...listOptionalFields(session.receivingChain, listChainFields),
    encodeUint32(session.skippedRanges.length),
    ...session.skippedRanges.flatMap(listRangeFields),
    ...listOptionalFields(session.unacknowledgedHandshake, listHandshakeFields),
    ...listOptionalFields(session.unacknowledgedStep, listStepFields),
  );
}

export function deserializeSession(serialized: Uint8Array): Session {
  // The keys are views of the input, so one copy detaches them all from the caller's buffer.
  const cursor = createCursor(new Uint8Array(serialized));
  readVersion(cursor, FORMAT_VERSION);
  return {
    id: readHex(cursor, HASH_BYTES),
    localDeviceId: readHex(cursor, ID_BYTES),
    peerDeviceId: readHex(cursor, ID_BYTES),
    createdAt: readTime(cursor),
    rootKey: readBytes(cursor, KEY_BYTES),
    epoch: readUint32(cursor),
    turn: readTurn(cursor),
    lastStepAt: readTime(cursor),
    messageCountSinceStep: readUint32(cursor),
    sendingChain: readOptional(cursor, readChain),
    previousChainLength: readUint32(cursor),
    receivingChain: readOptional(cursor, readChain),
    skippedRanges: Array.from({ length: readUint32(cursor) }, () => readRange(cursor)),
    unacknowledgedHandshake: readOptional(cursor, readHandshake),
    unacknowledgedStep: readOptional(cursor, readStep),
  };
}

function listTurnFields(turn: RatchetTurn): Uint8Array[] {
  const keyFields =
    turn.side === 'local'
      ? listPublicKeyFields(turn.peerPublicKey)
      : [turn.privateKey.agreementPrivateKey, turn.privateKey.pqPrivateKey];
  return [encodeBoolean(turn.side === 'local'), ...keyFields];
}

function readTurn(cursor: Cursor): RatchetTurn {
  const isLocal = readBoolean(cursor);
  if (isLocal) return { side: 'local', peerPublicKey: readPublicKey(cursor) };
  return {
    side: 'peer',
    privateKey: {
      agreementPrivateKey: readBytes(cursor, AGREEMENT_KEY_BYTES),
      pqPrivateKey: readBytes(cursor, PQ_PRIVATE_KEY_BYTES),
    },
  };
}

function listChainFields({ epoch, index, key }: Chain): Uint8Array[] {
  return [encodeUint32(epoch), encodeUint32(index), key];
}

function readChain(cursor: Cursor): Chain {
  return {
    epoch: readUint32(cursor),
    index: readUint32(cursor),
    key: readBytes(cursor, KEY_BYTES),
  };
}

function listRangeFields(range: SkippedRange): Uint8Array[] {
  return [
    encodeUint32(range.epoch),
    encodeUint32(range.startIndex),
    encodeUint32(range.endIndex),
    range.messageKeys,
    encodeTime(range.expiresAt),
  ];
}

function readRange(cursor: Cursor): SkippedRange {
  const epoch = readUint32(cursor);
  const startIndex = readUint32(cursor);
  const endIndex = readUint32(cursor);
  const messageKeys = readBytes(cursor, (endIndex - startIndex) * KEY_BYTES);
  return { epoch, startIndex, endIndex, messageKeys, expiresAt: readTime(cursor) };
}
