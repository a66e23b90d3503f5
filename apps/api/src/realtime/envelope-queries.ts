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

// These three statements are prepared, because planning one costs more than running it. Each takes
// its batch as JSON, whose size the planner does not estimate, so one cached plan serves every
// batch. Each looks rows up in a subquery rather than a join, which leaves the planner no choice
// but the primary key, however outdated its statistics are.

const INSERT_ENVELOPES = {
  name: 'insert_envelopes',
  text: `
    with submitted as materialized (
      select envelope.*,
        (select account_id from devices where id = from_device and removed_at is null) as sender,
        (select id from devices where id = to_device and removed_at is null) as recipient
      from rows from (
        json_to_recordset($1) as (
          "to" text, "fromDevice" text, type text, nonce text, base64 text, "expiresAt" bigint
        )
      ) with ordinality as envelope (to_device, from_device, type, nonce, base64, expires_at, index)
    ), decided as materialized (
      select submitted.*,
        case
          when sender is null or recipient is null then 'rejected'
          when coalesce(share.envelope_count < $2 and share.size_bytes < $3, true) then 'stored'
          when share.envelope_count >= $4 or share.size_bytes >= $5 then 'retry'
          when (
            select sum(envelope_count) >= $6 or sum(size_bytes) >= $7
            from queue_usage where to_device = recipient
          ) then 'retry'
          else 'stored'
        end as status
      from submitted left join lateral (
        select * from queue_usage where to_device = recipient and from_account = sender limit 1
      ) as share on true
    ), inserted as (
      insert into envelopes
        (to_device, from_device, from_account, type, nonce, ciphertext, expires_at)
      select to_device, from_device, sender, type, nonce, decode(base64, 'base64'), expires_at
      from decided where status = 'stored' order by index
      on conflict ((nonce || from_device || to_device)) do nothing
    )
    select status from decided order by index`,
};

// No cursor is kept: rows commit out of id order, so a cursor could pass an uncommitted row.
// The expiry is compared by subtraction, which the index on `expires_at` cannot serve.
const READ_QUEUES = {
  name: 'read_queues',
  text: `
    select (queue.index - 1)::int as "readIndex", id, to_device as "to",
      from_device as "fromDevice", type, nonce, ciphertext
    from rows from (
      json_to_recordset($1)
        as ("deviceId" text, "excludedIds" bigint[], "maxCount" int, "maxBytes" int)
    ) with ordinality as queue (device_id, excluded_ids, max_count, max_bytes, index)
    cross join lateral (
      select *, sum(length(ciphertext)) over (order by id) - length(ciphertext) as preceding_bytes
      from envelopes
      where to_device = queue.device_id and id <> all (queue.excluded_ids) and expires_at - $2 > 0
      order by id limit queue.max_count
    ) as envelope
    where preceding_bytes < queue.max_bytes
    order by id`,
};

const DELETE_ENVELOPES = {
  name: 'delete_envelopes',
  text: `
    delete from envelopes where ctid = any (array(
      select (select ctid from envelopes where to_device = ack."to" and id = ack.id)
      from json_to_recordset($1) as ack ("to" text, id bigint)
    ))`,
};

/** Stores `envelopes` in order, and resolves with the status of each. A repeat is stored once. */
export async function insertEnvelopes(
  database: Database,
  envelopes: Envelope[],
  { senderQueueReserve, senderQueueShare, deviceQueue }: RelayLimits,
  now: number,
): Promise<AckStatus[]> {
  const records = envelopes.map(({ to, fromDevice, type, nonce, ciphertext }) => {
    const base64 = Buffer.from(ciphertext).toString('base64');
    return { to, fromDevice, type, nonce, base64, expiresAt: now + ENVELOPE_TTL_MS[type] };
  });
  const { rows } = await database.$client.query<{ status: AckStatus }>({
    ...INSERT_ENVELOPES,
    values: [
      JSON.stringify(records),
      senderQueueReserve.envelopeCount,
      senderQueueReserve.sizeBytes,
      senderQueueShare.envelopeCount,
      senderQueueShare.sizeBytes,
      deviceQueue.envelopeCount,
      deviceQueue.sizeBytes,
    ],
  });
  return rows.map((row) => row.status);
}

/** Resolves with one list for each element of `reads`. */
export async function readQueues(
  database: Database,
  reads: QueueRead[],
  now: number,
): Promise<StoredEnvelope[][]> {
  const { rows } = await database.$client.query<StoredEnvelope & { readIndex: number }>({
    ...READ_QUEUES,
    values: [JSON.stringify(reads), now],
  });
  const queues = reads.map((): StoredEnvelope[] => []);
  for (const row of rows) queues[row.readIndex]?.push(row);
  return queues;
}

export async function deleteEnvelopes(
  database: Database,
  envelopes: Pick<StoredEnvelope, 'to' | 'id'>[],
): Promise<void> {
  const keys = envelopes.map(({ to, id }) => ({ to, id }));
  await database.$client.query({ ...DELETE_ENVELOPES, values: [JSON.stringify(keys)] });
}

/** Skips locked rows, so that it never deadlocks with delivery or with another instance. */
export async function deleteExpiredEnvelopes(database: Database, now: number): Promise<void> {
  for (;;) {
    const { rowCount } = await database.execute(sql`
      delete from envelopes where ctid = any (array(
        select ctid from envelopes where expires_at <= ${now}
        limit ${EXPIRY_BATCH_SIZE} for update skip locked
      ))`);
    if (rowCount === 0) break;
  }
  // An empty total would still record who wrote to whom.
  await database.execute(sql`
    delete from queue_usage where (to_device, from_account) in (
      select to_device, from_account from queue_usage where envelope_count = 0
      for update skip locked
    )`);
}
