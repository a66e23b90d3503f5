import {
  createSession,
  DecryptionError,
  encryptEnvelope,
  isHandshakeExpired,
  type ChatKey,
  type PrekeyBundle,
} from '@alcove/crypto';
import { DAY_MS, type Envelope, type EnvelopeType } from '@alcove/protocol';
import type { RelayConnection } from '../api/relay-connection';
import type { Transaction } from '../database/database';
import type { Device } from '../database/schema/devices';
import { createBackgroundJob } from '../scheduling/background-job';
import { deleteExpiredChatKeys } from './chat-keys';
import { decryptIncoming, type DecryptedEnvelope } from './decrypt-incoming';
import { createPrekeyJob, type PrekeyDependencies } from './prekey-job';
import { deleteExpiredPrekeys } from './prekey-rows';
import { resetSessions, type ResetResult } from './reset-sessions';
import {
  deleteExpiredSkippedKeys,
  deleteSurplusSessions,
  findSendingSession,
  storeSendingSession,
  updateSessionState,
} from './session-rows';

/** The ratchet sessions with other devices, and the prekeys that start them. */
export interface SessionService {
  startSession: (peer: Device, bundle: PrekeyBundle) => Promise<void>;
  /** Returns undefined if a session must be started first. */
  encryptEnvelope: (
    transaction: Transaction,
    deviceId: string,
    type: EnvelopeType,
    plaintext: Uint8Array,
  ) => Promise<{ envelope: Envelope; isCallProtected: boolean } | undefined>;
  /** Returns undefined, and writes nothing, if the envelope cannot be decrypted. */
  decryptEnvelope: (
    transaction: Transaction,
    sender: Device,
    envelope: Envelope,
  ) => Promise<DecryptedEnvelope | undefined>;
  /** Makes the next envelope to the sender start a new session, at most once an hour. */
  resetSessions: (transaction: Transaction, failedEnvelope: Envelope) => Promise<ResetResult>;
  /** Mixes a call's key into each `message` for `deviceId`, until `deactivateChatKey`. */
  activateChatKey: (deviceId: string, chatKey: ChatKey) => void;
  deactivateChatKey: (deviceId: string) => void;
  dispose: () => void;
}

interface Dependencies extends PrekeyDependencies {
  connection: Pick<RelayConnection, 'store'>;
}

export function createSessionService(dependencies: Dependencies): SessionService {
  const { clock, connection, crypto, database, diagnostics, localDevice } = dependencies;
  const activeChatKeys = new Map<string, ChatKey>();
  const prekeyJob = createPrekeyJob(dependencies);
  const expiryJob = createBackgroundJob({
    name: 'sessions.deleteExpiredKeys',
    clock,
    diagnostics,
    run: () => database.runTransaction(deleteExpiredKeys),
  });

  async function deleteExpiredKeys(transaction: Transaction): Promise<number> {
    const time = clock.getTime();
    await deleteExpiredPrekeys(transaction, time);
    await deleteExpiredChatKeys(transaction, time);
    await deleteExpiredSkippedKeys(transaction, time);
    return time + DAY_MS;
  }

  expiryJob.requestRun();
  connection.store.subscribe(({ status }) => {
    if (status === 'connected') prekeyJob.retryNow();
  });

  return {
    async startSession(device, bundle) {
      const peer = { accountId: device.accountId, publicKeys: device };
      const session = createSession(crypto, {
        local: localDevice,
        peer,
        bundle,
        now: clock.getTime(),
      });
      await database.runTransaction(async (transaction) => {
        await storeSendingSession(transaction, session);
        await deleteSurplusSessions(transaction, device.id);
      });
    },
    async encryptEnvelope(transaction, deviceId, type, plaintext) {
      const now = clock.getTime();
      const storedSession = await findSendingSession(transaction, deviceId);
      if (!storedSession || isHandshakeExpired(storedSession, now)) return undefined;

      const chatKey = type === 'message' ? activeChatKeys.get(deviceId) : undefined;
      const { session, envelope } = encryptEnvelope(crypto, storedSession, {
        type,
        plaintext,
        now,
        chatKey,
      });
      await updateSessionState(transaction, session);
      return { envelope, isCallProtected: chatKey !== undefined };
    },
    async decryptEnvelope(transaction, sender, envelope) {
      try {
        const decrypted = await decryptIncoming(transaction, dependencies, sender, envelope);
        if (decrypted.hasUsedOneTimePrekey) transaction.afterCommit(prekeyJob.requestRun);
        return decrypted;
      } catch (error) {
        if (error instanceof DecryptionError) return undefined;
        throw error;
      }
    },
    resetSessions: (transaction, envelope) => resetSessions(transaction, envelope, clock.getTime()),
    activateChatKey: (deviceId, chatKey) => activeChatKeys.set(deviceId, chatKey),
    deactivateChatKey: (deviceId) => activeChatKeys.delete(deviceId),
    dispose() {
      prekeyJob.dispose();
      expiryJob.dispose();
    },
  };
}
