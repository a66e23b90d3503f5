// Encryption and decryption of envelopes. No function changes its arguments, so a forged envelope
// or a rolled-back transaction leaves the stored session valid.
import { concatBytes } from '@noble/hashes/utils.js';
import { ascii, hex } from '@scure/base';

import { DecryptionError, KeyExchangeError } from '../errors';
import { decryptAead } from '../primitives/aead';
import {
  NONCE_BYTES,
  type AesGcmParameters,
  type CryptoPrimitives,
} from '../primitives/crypto-primitives';
import { deriveKey, encodeLabelled } from '../primitives/labelled';
import { runInSecretScope } from '../primitives/secret-scope';
import { createResponderSession, type ResponderContext } from './handshake';
import { encodeHeader, parseHeader } from './header';
import { addPadding, removePadding } from './padding';
import { takeReceivingKey, takeSendingKey } from './ratchet';
import { pruneSession, type Session } from './session';

const NONCE_PATTERN = /^[0-9a-f]{24}$/;

export interface Envelope<Type extends string = string> {
  to: string;
  fromDevice: string;
  type: Type;
  nonce: string;
  /** The header, followed by the AES-256-GCM output. */
  ciphertext: Uint8Array;
}

/** A secret from a call's key exchange, mixed into the keys of messages sent during that call. */
export interface ChatKey {
  id: string;
  key: Uint8Array;
}

interface EncryptionInput<Type extends string> {
  type: Type;
  plaintext: Uint8Array;
  now: number;
  chatKey?: ChatKey | null;
}

interface DecryptionInput {
  envelope: Envelope;
  now: number;
  /** The chat key that the header's `chatKeyId` names, if there is one. */
  chatKey?: ChatKey | null;
}

interface DecryptionResult {
  session: Session;
  plaintext: Uint8Array;
}

/** Store the returned session before the envelope leaves the device. */
export function encryptEnvelope<Type extends string>(
  primitives: CryptoPrimitives,
  session: Session,
  { type, plaintext, now, chatKey = null }: EncryptionInput<Type>,
): { session: Session; envelope: Envelope<Type> } {
  return runInSecretScope((track) => {
    const next = takeSendingKey(primitives, pruneSession(session, now), now);
    const key = track(mixChatKey(primitives, track(next.messageKey), chatKey));
    // The spreads come last, because V8 is slow to add a property to an object cloned by a spread.
    const header = encodeHeader({ chatKeyId: chatKey?.id ?? null, ...next.header });
    // Each key is used once. The random nonce keeps GCM safe even if a session is rolled back.
    const nonce = hex.encode(primitives.generateRandomBytes(NONCE_BYTES));
    const fields = { to: session.peerDeviceId, fromDevice: session.localDeviceId, type, nonce };
    const parameters = createAeadParameters(key, fields, header);
    const encrypted = primitives.encryptAesGcm(parameters, addPadding(plaintext));
    const ciphertext = concatBytes(header, encrypted.ciphertext, encrypted.tag);
    return { session: next.session, envelope: { ciphertext, ...fields } };
  });
}

/** @throws DecryptionError for every envelope that `session` cannot decrypt. */
export function decryptEnvelope(
  primitives: CryptoPrimitives,
  session: Session,
  { envelope, now, chatKey = null }: DecryptionInput,
): DecryptionResult {
  const header = parseHeader(envelope.ciphertext);
  assertEnvelopeFields(session, envelope, header.sessionId);
  const namedChatKey = selectChatKey(header.chatKeyId, chatKey);
  const headerBytes = envelope.ciphertext.subarray(0, header.byteLength);
  const encrypted = envelope.ciphertext.subarray(header.byteLength);

  return runInSecretScope((track) => {
    const next = mapKeyExchangeError(() =>
      takeReceivingKey(primitives, pruneSession(session, now), header, now),
    );
    const key = track(mixChatKey(primitives, track(next.messageKey), namedChatKey));
    const parameters = createAeadParameters(key, envelope, headerBytes);
    const padded = decryptAead(primitives, parameters, encrypted);
    if (!padded) throw new DecryptionError('authenticationFailed', 'envelope tag is invalid');
    return { session: next.session, plaintext: removePadding(padded) };
  });
}

/**
 * Opens a session as the responder, from any envelope whose header holds the handshake. The caller
 * must reject a session id that it has accepted before: only that detects a replayed handshake.
 * @throws DecryptionError
 */
export function acceptSession(
  primitives: CryptoPrimitives,
  input: ResponderContext & DecryptionInput,
): DecryptionResult {
  const { handshake } = parseHeader(input.envelope.ciphertext);
  if (!handshake) throw new DecryptionError('missingKey', 'header has no handshake');
  const session = mapKeyExchangeError(() => createResponderSession(primitives, input, handshake));
  return decryptEnvelope(primitives, session, input);
}

/** The associated data alone would let the peer name any device as `fromDevice`. */
function assertEnvelopeFields(session: Session, envelope: Envelope, sessionId: string): void {
  if (!NONCE_PATTERN.test(envelope.nonce)) {
    throw new DecryptionError('malformedInput', 'nonce must be 24 lower-case hex digits');
  }
  if (
    sessionId !== session.id ||
    envelope.fromDevice !== session.peerDeviceId ||
    envelope.to !== session.localDeviceId
  ) {
    const message = 'sessionId, fromDevice or to does not match the session';
    throw new DecryptionError('authenticationFailed', message);
  }
}

function selectChatKey(chatKeyId: string | null, chatKey: ChatKey | null): ChatKey | null {
  if (chatKeyId === null) return null;
  if (chatKey?.id === chatKeyId) return chatKey;
  throw new DecryptionError('missingKey', 'chatKey is not the one that the header names');
}

function mixChatKey(
  primitives: CryptoPrimitives,
  messageKey: Uint8Array,
  chatKey: ChatKey | null,
): Uint8Array {
  if (!chatKey) return messageKey;
  return deriveKey(primitives, { label: 'envelope/call-key', secrets: [messageKey, chatKey.key] });
}

function createAeadParameters(
  key: Uint8Array,
  { to, fromDevice, type, nonce }: Omit<Envelope, 'ciphertext'>,
  header: Uint8Array,
): AesGcmParameters {
  // Hex digits are the same bytes in ASCII as in UTF-8, and `ascii` is faster on short strings.
  const fields = [ascii.decode(to), ascii.decode(fromDevice), type, ascii.decode(nonce), header];
  const associatedData = encodeLabelled('envelope/associated-data', fields);
  return { key, nonce: hex.decode(nonce), associatedData };
}

/** An invalid public key in a header is one more way for an envelope to be undecryptable. */
function mapKeyExchangeError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    if (!(error instanceof KeyExchangeError)) throw error;
    throw new DecryptionError('malformedInput', error.message, { cause: error });
  }
}
