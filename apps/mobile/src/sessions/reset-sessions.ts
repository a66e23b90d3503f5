import { parseHeader } from '@alcove/crypto';
import { SESSION_RECOVERY_INTERVAL_MS, type Envelope } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import { attempt } from 'es-toolkit/util';
import type { Transaction } from '../database/database';
import { sessionResets, sessions } from '../database/schema/sessions';

export interface ResetResult {
  /** False if the device's sessions were reset within `SESSION_RECOVERY_INTERVAL_MS`. */
  wasReset: boolean;
  /**
   * The end of that interval, if a second session has failed within it. The envelope may be the
   * peer's own resend request, so a resend request before then could start an endless exchange.
   */
  retryAt?: number;
}

/** After `envelope` failed to decrypt, makes the next envelope to its sender start a new session. */
export async function resetSessions(
  transaction: Transaction,
  { fromDevice: deviceId, ciphertext }: Envelope,
  time: number,
): Promise<ResetResult> {
  const [, failedSessionId] = attempt(() => parseHeader(ciphertext).sessionId);
  const previous = await transaction
    .select()
    .from(sessionResets)
    .where(eq(sessionResets.deviceId, deviceId))
    .get();
  const retryAt = previous ? previous.resetAt + SESSION_RECOVERY_INTERVAL_MS : 0;
  if (time < retryAt) {
    const isSameSession = failedSessionId !== null && failedSessionId === previous?.failedSessionId;
    return isSameSession ? { wasReset: false } : { wasReset: false, retryAt };
  }

  const reset = { deviceId, resetAt: time, failedSessionId };
  await transaction
    .insert(sessionResets)
    .values(reset)
    .onConflictDoUpdate({ target: sessionResets.deviceId, set: reset });
  await transaction.update(sessions).set({ canSend: false }).where(eq(sessions.deviceId, deviceId));
  return { wasReset: true };
}
