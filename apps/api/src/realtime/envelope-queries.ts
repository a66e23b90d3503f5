import { ENVELOPE_TTL_MS, type AckStatus, type Envelope, type RelayLimits } from '@alcove/protocol';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

const EXPIRY_BATCH_SIZE = 5000;

export interface StoredEnvelope extends Envelope {
  /** The row's id. The driver returns a bigint as a string. */
  id: string;
}

/** Asks for the oldest envelopes of one device, apart from those that its socket already has. */
export interface QueueRead {
  deviceId: string;
  excludedIds: string[];
  maxCount: number;
  /** The envelope that crosses this size is the last one returned. */
  maxBytes: number;
}

const INSERT_ENVELOPES = `
  with submitted as (
    select envelope.*, sender.account_id as from_account,
      case
        when recipient.id is null or sender.id is null then 'rejected'
        when coalesce(share.envelope_count < $7 and share.size_bytes < $8, true) then 'stored'
        when share.envelope_count >= $9 or share.size_bytes >= $10 then 'retry'
        when (
          select sum(envelope_count) >= $11 or sum(size_bytes) >= $12
          from queue_usage where to_device = envelope.to_device
        ) then 'retry'
        else 'stored'
      end as status
    from unnest($1::text[], $2::text[], $3::text[], $4::text[], $5::bytea[], $6::bigint[])
      with ordinality as envelope (to_device, from_device, type, nonce, ciphertext, expires_at, index)
    left join devices recipient on recipient.id = envelope.to_device and recipient.removed_at is null
    left join devices sender on sender.id = envelope.from_device and sender.removed_at is null
    left join queue_usage share
      on share.to_device = envelope.to_device and share.from_account = sender.account_id
  ), inserted as (
    insert into envelopes (to_device, from_device, from_account, type, nonce, ciphertext, expires_at)
    select to_device, from_device, from_account, type, nonce, ciphertext, expires_at
    from submitted where status = 'stored' order by index
    on conflict (nonce, from_device, to_device) do nothing
  )
  select status from submitted order by index`;

// No cursor is kept: rows commit out of id order, so a cursor could pass an uncommitted row.
const READ_QUEUES = `
  select (queue.index - 1)::int as "readIndex", id, to_device as "to", from_device as "fromDevice",
    type, nonce, ciphertext
  from rows from (
    json_to_recordset($1)
      as ("deviceId" text, "excludedIds" bigint[], "maxCount" int, "maxBytes" int)
  ) with ordinality as queue (device_id, excluded_ids, max_count, max_bytes, index)
  cross join lateral (
    select *, sum(length(ciphertext)) over (order by id) - length(ciphertext) as preceding_bytes
    from envelopes
    where to_device = queue.device_id and expires_at > $2 and id <> all (queue.excluded_ids)
    order by id limit queue.max_count
  ) as envelope
  where preceding_bytes < queue.max_bytes
  order by id`;

const DELETE_ENVELOPES = `
  delete from envelopes using unnest($1::text[], $2::bigint[]) as acknowledged (to_device, id)
  where envelopes.to_device = acknowledged.to_device and envelopes.id = acknowledged.id`;

/** Stores `envelopes` in order, and resolves with the status of each. A repeat is stored once. */
export async function insertEnvelopes(
  database: Database,
  envelopes: Envelope[],
  { senderQueueReserve, senderQueueShare, deviceQueue }: RelayLimits,
  now: number,
): Promise<AckStatus[]> {
  const { rows } = await database.$client.query<{ status: AckStatus }>(INSERT_ENVELOPES, [
    envelopes.map((envelope) => envelope.to),
    envelopes.map((envelope) => envelope.fromDevice),
    envelopes.map((envelope) => envelope.type),
    envelopes.map((envelope) => envelope.nonce),
    envelopes.map((envelope) => envelope.ciphertext),
    envelopes.map((envelope) => now + ENVELOPE_TTL_MS[envelope.type]),
    senderQueueReserve.envelopeCount,
    senderQueueReserve.sizeBytes,
    senderQueueShare.envelopeCount,
    senderQueueShare.sizeBytes,
    deviceQueue.envelopeCount,
    deviceQueue.sizeBytes,
  ]);
  return rows.map((row) => row.status);
}

/** Resolves with one list for each element of `reads`. */
export async function readQueues(
  database: Database,
  reads: QueueRead[],
  now: number,
): Promise<StoredEnvelope[][]> {
  const { rows } = await database.$client.query<StoredEnvelope & { readIndex: number }>(
    READ_QUEUES,
    [JSON.stringify(reads), now],
  );
  const queues = reads.map((): StoredEnvelope[] => []);
  for (const row of rows) queues[row.readIndex]?.push(row);
  return queues;
}

export async function deleteEnvelopes(
  database: Database,
  envelopes: Pick<StoredEnvelope, 'to' | 'id'>[],
): Promise<void> {
  await database.$client.query(DELETE_ENVELOPES, [
    envelopes.map((envelope) => envelope.to),
    envelopes.map((envelope) => envelope.id),
  ]);
}

/** Skips locked rows, so that it never deadlocks with delivery or with another instance. */
export async function deleteExpiredEnvelopes(database: Database, now: number): Promise<void> {
  for (;;) {
    const { rowCount } = await database.execute(sql`
      delete from envelopes where (to_device, id) in (
        select to_device, id from envelopes where expires_at <= ${now}
        limit ${EXPIRY_BATCH_SIZE} for update skip locked
      )`);
    if (rowCount === 0) break;
  }
  // An empty total would still record who wrote to whom.
  await database.execute(sql`
    delete from queue_usage where (to_device, from_account) in (
      select to_device, from_account from queue_usage where envelope_count = 0
      for update skip locked
    )`);
}
