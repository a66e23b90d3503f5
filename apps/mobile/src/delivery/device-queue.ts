import { and, asc, eq, exists, gt, inArray, lte, notExists, sql } from 'drizzle-orm';
import type { Reader } from '../database/database';
import { defineStatement } from '../database/prepared-statement';
import { contacts } from '../database/schema/contacts';
import {
  outboxEntries,
  outboxPayloads,
  type OutboxEntry,
  type OutboxPayload,
} from '../database/schema/delivery';
import { devices, type Device } from '../database/schema/devices';
import { findDevice } from '../devices/device-lists';
import { listUnacceptedFingerprints, readTrust } from '../devices/trust';
import type { Transport, TransportKind } from './transport';

/** A literal, because SQLite picks a partial index when it prepares the statement. */
const IS_UNSENT = sql`${outboxEntries.isSent} = 0`;

export interface QueueHead {
  recipient: Device;
  entry: OutboxEntry;
  payload: OutboxPayload;
}

interface QueuePosition {
  deviceId: string;
  transport: TransportKind;
  time: number;
}

const selectFirstEntry = defineStatement((reader) => {
  const blockedRecipient = reader
    .select({ accountId: contacts.accountId })
    .from(contacts)
    .where(and(eq(contacts.accountId, sql.placeholder('accountId')), eq(contacts.isBlocked, true)));
  return reader
    .select({ entry: outboxEntries, payload: outboxPayloads })
    .from(outboxEntries)
    .innerJoin(outboxPayloads, eq(outboxPayloads.id, outboxEntries.payloadId))
    .where(
      and(
        eq(outboxEntries.deviceId, sql.placeholder('deviceId')),
        IS_UNSENT,
        eq(outboxPayloads.transport, sql.placeholder('transport')),
        lte(outboxPayloads.sendAt, sql.placeholder('time')),
        gt(outboxPayloads.expiresAt, sql.placeholder('time')),
        sql`(${outboxPayloads.isVerificationStep} or not ${sql.placeholder('isHeldByKeyChange')})`,
        notExists(blockedRecipient),
      ),
    )
    .orderBy(asc(outboxEntries.priority), asc(outboxEntries.id))
    .limit(1);
});

const selectQueuedDevices = defineStatement((reader) =>
  reader.selectDistinct({ id: outboxEntries.deviceId }).from(outboxEntries).where(IS_UNSENT),
);

const selectDevicesByTransport = defineStatement((reader) => {
  const deviceIds = sql`(select value from json_each(${sql.placeholder('deviceIdsJson')}))`;
  const entries = reader
    .select({ id: outboxEntries.id })
    .from(outboxEntries)
    .innerJoin(outboxPayloads, eq(outboxPayloads.id, outboxEntries.payloadId))
    .where(
      and(
        eq(outboxEntries.deviceId, devices.id),
        IS_UNSENT,
        eq(outboxPayloads.transport, sql.placeholder('transport')),
      ),
    );
  return reader
    .select({ id: devices.id })
    .from(devices)
    .where(and(inArray(devices.id, deviceIds), exists(entries)));
});

export async function listQueuedDeviceIds(reader: Reader): Promise<string[]> {
  return (await selectQueuedDevices(reader).all()).map(({ id }) => id);
}

/** Lists the devices that `transport` can reach and has an unsent entry for. */
export async function listSendableDeviceIds(
  reader: Reader,
  transport: Transport,
): Promise<string[]> {
  // Filtering first keeps an idle transport from reading the other one's whole backlog.
  const reachableIds = (await listQueuedDeviceIds(reader)).filter(transport.isReachable);
  if (reachableIds.length === 0) return [];
  const rows = await selectDevicesByTransport(reader).all({
    deviceIdsJson: JSON.stringify(reachableIds),
    transport: transport.kind,
  });
  return rows.map(({ id }) => id);
}

/** Finds the entry that `transport` may send to a device next. Held entries are passed over. */
export async function findQueueHead(
  reader: Reader,
  { deviceId, transport, time }: QueuePosition,
  ownAccountId: string,
): Promise<QueueHead | undefined> {
  const recipient = await findDevice(reader, deviceId);
  if (!recipient) return undefined;

  const trust = await readTrust(reader, recipient.accountId);
  // An outdated list may hide a key change. A nearby peer has proved its key, and there may be
  // no network to fetch the list over.
  if (transport === 'internet' && !trust.isDeviceListCurrent) return undefined;
  // The fan-out leaves out an unconfirmed own device, so it need not hold back the confirmed ones.
  const isHeldByKeyChange =
    recipient.accountId !== ownAccountId && listUnacceptedFingerprints(trust).length > 0;

  const row = await selectFirstEntry(reader).get({
    accountId: recipient.accountId,
    deviceId,
    transport,
    time,
    isHeldByKeyChange: Number(isHeldByKeyChange),
  });
  return row && { recipient, ...row };
}
