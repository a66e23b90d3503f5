import type { EnvelopeType } from '@alcove/protocol';
import { asc, eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { outboxEntries, outboxPayloads, outboxRecipients } from '../database/schema/delivery';
import { readTrustByAccount, type AccountTrust } from '../devices/trust';
import { deriveDeviceId } from '@alcove/crypto';
import type { LocalDevice } from '../devices/local-device';
import type { ReportProgress } from './delivery-progress';
import { closeRecipient, failPayloadIfUnused, matchAccountEntries } from './outbox-rows';

/** Signalling expires within a minute, so it does not wait behind a backlog of messages. */
const PRIORITY_BY_TYPE: Record<EnvelopeType, number> = { call: 0, transient: 0, message: 1 };

/** Every active device of each account (of the own account, the confirmed ones), or one device. */
export type Recipients = { accountIds: string[] } | { deviceId: string };

interface QueuedPayload {
  id: string;
  type: EnvelopeType;
}

/** Turns a payload's recipients into one queue entry for each device. */
export interface FanOut {
  addRecipients: (
    transaction: Transaction,
    payload: QueuedPayload,
    to: Recipients,
  ) => Promise<void>;
  /** Brings the entries of an account in line with its new device list. */
  updateAccount: (
    transaction: Transaction,
    accountId: string,
    trust: AccountTrust,
  ) => Promise<void>;
}

export function createFanOut(localDevice: LocalDevice, reportProgress: ReportProgress): FanOut {
  function listTargetDeviceIds(accountId: string, trust: AccountTrust): string[] {
    const isOwnAccount = accountId === localDevice.accountId;
    return trust.activeFingerprints
      .filter((fingerprint) => !isOwnAccount || trust.verifiedFingerprints.includes(fingerprint))
      .map(deriveDeviceId)
      .filter((deviceId) => deviceId !== localDevice.identity.deviceId);
  }

  async function addAccountEntries(
    transaction: Transaction,
    payload: QueuedPayload,
    accountId: string,
    trust: AccountTrust,
  ): Promise<void> {
    const deviceIds = listTargetDeviceIds(accountId, trust);
    for (const deviceId of deviceIds) await addEntry(transaction, payload, deviceId);
    if (deviceIds.length === 0 && trust.isDeviceListCurrent) {
      await closeRecipient(transaction, payload.id, accountId);
    }
  }

  function failIfUnused(transaction: Transaction, payloadId: string): Promise<void> {
    const failure = { payloadId, failureReason: 'noActiveDevice' } as const;
    return failPayloadIfUnused(transaction, reportProgress, failure);
  }

  return {
    async addRecipients(transaction, payload, to) {
      if ('deviceId' in to) return addEntry(transaction, payload, to.deviceId);
      // This leaves out a group member whom the user has removed, and with them their devices.
      for (const [accountId, trust] of await readTrustByAccount(transaction, to.accountIds)) {
        await transaction.insert(outboxRecipients).values({ payloadId: payload.id, accountId });
        await addAccountEntries(transaction, payload, accountId, trust);
      }
      await failIfUnused(transaction, payload.id);
    },

    async updateAccount(transaction, accountId, trust) {
      const targetDeviceIds = listTargetDeviceIds(accountId, trust);
      const deletedEntries = await transaction
        .delete(outboxEntries)
        .where(matchAccountEntries(transaction, accountId, targetDeviceIds))
        .returning({ id: outboxEntries.payloadId });
      const unsentPayloads = await transaction
        .select({ id: outboxPayloads.id, type: outboxPayloads.type })
        .from(outboxRecipients)
        .innerJoin(outboxPayloads, eq(outboxPayloads.id, outboxRecipients.payloadId))
        .where(eq(outboxRecipients.accountId, accountId))
        .orderBy(asc(outboxRecipients.id));
      for (const payload of unsentPayloads) {
        await addAccountEntries(transaction, payload, accountId, trust);
      }
      for (const { id } of [...deletedEntries, ...unsentPayloads])
        await failIfUnused(transaction, id);
    },
  };
}

async function addEntry(
  transaction: Transaction,
  payload: QueuedPayload,
  deviceId: string,
): Promise<void> {
  await transaction
    .insert(outboxEntries)
    .values({ payloadId: payload.id, deviceId, priority: PRIORITY_BY_TYPE[payload.type] })
    .onConflictDoNothing();
}
