import {
  acceptSession,
  decryptEnvelope,
  DecryptionError,
  parseHeader,
  type CryptoPrimitives,
} from '@alcove/crypto';
import type { Envelope } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import type { Device } from '../database/schema/devices';
import { acceptedHandshakes, prekeys } from '../database/schema/sessions';
import type { LocalDevice } from '../devices/local-device';
import type { Clock } from '../platform/clock';
import { findChatKey } from './chat-keys';
import { findPrivatePrekey } from './prekey-rows';
import { deleteSurplusSessions, findSession, storeSendingSession } from './session-rows';

export interface DecryptedEnvelope {
  plaintext: Uint8Array;
  isCallProtected: boolean;
  hasUsedOneTimePrekey: boolean;
}

interface Dependencies {
  clock: Clock;
  crypto: CryptoPrimitives;
  localDevice: LocalDevice;
}

/** Decrypts and stores the new ratchet state. Throws `DecryptionError` before any write. */
export async function decryptIncoming(
  transaction: Transaction,
  { clock, crypto, localDevice }: Dependencies,
  sender: Device,
  envelope: Envelope,
): Promise<DecryptedEnvelope> {
  const { sessionId, handshake, chatKeyId } = parseHeader(envelope.ciphertext);
  const chatKey = chatKeyId ? await findChatKey(transaction, sender.id, chatKeyId) : undefined;
  const input = { envelope, chatKey, now: clock.getTime() };
  const isCallProtected = chatKeyId !== null;

  const storedSession = await findSession(transaction, sessionId);
  if (storedSession) {
    const { session, plaintext } = decryptEnvelope(crypto, storedSession, input);
    await storeSendingSession(transaction, session);
    return { plaintext, isCallProtected, hasUsedOneTimePrekey: false };
  }

  const replayCount = await transaction.$count(
    acceptedHandshakes,
    eq(acceptedHandshakes.sessionId, sessionId),
  );
  if (!handshake || replayCount > 0) {
    throw new DecryptionError('missingKey', `session ${sessionId} is not stored`);
  }
  const { signedPrekeyId, oneTimePrekeyId } = handshake;
  const { session, plaintext } = acceptSession(crypto, {
    ...input,
    local: localDevice,
    peer: { accountId: sender.accountId, publicKeys: sender },
    signedPrekey: await findPrivatePrekey(transaction, 'signed', signedPrekeyId),
    oneTimePrekey: await findPrivatePrekey(transaction, 'oneTime', oneTimePrekeyId),
  });
  await transaction.insert(acceptedHandshakes).values({ sessionId, signedPrekeyId });
  if (oneTimePrekeyId !== null)
    await transaction.delete(prekeys).where(eq(prekeys.id, oneTimePrekeyId));
  await storeSendingSession(transaction, session);
  await deleteSurplusSessions(transaction, sender.id);
  return { plaintext, isCallProtected, hasUsedOneTimePrekey: oneTimePrekeyId !== null };
}
