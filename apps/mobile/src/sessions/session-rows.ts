import { deserializeSession, pruneSession, serializeSession, type Session } from '@alcove/crypto';
import { MAX_SESSIONS_PER_DEVICE } from '@alcove/protocol';
import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../database/database';
import { defineStatement } from '../database/prepared-statement';
import { sessions } from '../database/schema/sessions';

const selectSession = defineStatement((reader) =>
  reader
    .select({ state: sessions.state })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);
const selectSendingSession = defineStatement((reader) =>
  reader
    .select({ state: sessions.state })
    .from(sessions)
    .where(and(eq(sessions.deviceId, sql.placeholder('deviceId')), eq(sessions.canSend, true)))
    .orderBy(desc(sessions.recency))
    .limit(1),
);

export async function findSession(reader: Reader, sessionId: string): Promise<Session | undefined> {
  const row = await selectSession(reader).get({ sessionId });
  return row && deserializeSession(row.state);
}

export async function findSendingSession(
  reader: Reader,
  deviceId: string,
): Promise<Session | undefined> {
  const row = await selectSendingSession(reader).get({ deviceId });
  return row && deserializeSession(row.state);
}

export async function updateSessionState(
  transaction: Transaction,
  session: Session,
): Promise<void> {
  await transaction
    .update(sessions)
    .set({ state: serializeSession(session) })
    .where(eq(sessions.id, session.id));
}

/** Stores a session that was just created or has just decrypted, as the one to send on. */
export async function storeSendingSession(
  transaction: Transaction,
  session: Session,
): Promise<void> {
  const deviceId = session.peerDeviceId;
  const recency = sql`(select coalesce(max(recency), 0) + 1 from ${sessions} where device_id = ${deviceId})`;
  await transaction
    .insert(sessions)
    .values({ id: session.id, deviceId, recency, canSend: true, state: serializeSession(session) })
    .onConflictDoUpdate({
      target: sessions.id,
      set: { recency: sql`excluded.recency`, canSend: true, state: sql`excluded.state` },
    });
}

export async function deleteSurplusSessions(
  transaction: Transaction,
  deviceId: string,
): Promise<void> {
  const isDevice = eq(sessions.deviceId, deviceId);
  const latestIds = transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(isDevice)
    .orderBy(desc(sessions.recency))
    .limit(MAX_SESSIONS_PER_DEVICE);
  await transaction.delete(sessions).where(and(isDevice, notInArray(sessions.id, latestIds)));
}

export async function deleteExpiredSkippedKeys(
  transaction: Transaction,
  time: number,
): Promise<void> {
  for (const { id } of await transaction.select({ id: sessions.id }).from(sessions)) {
    const session = await findSession(transaction, id);
    const prunedSession = session && pruneSession(session, time);
    if (prunedSession && prunedSession !== session)
      await updateSessionState(transaction, prunedSession);
  }
}
