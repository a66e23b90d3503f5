import { and, eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/database';
import { voiceProfiles } from '../../database/schema/voice-profiles';
import { BACKGROUND_MODEL_ID } from './recognition/background-model';
import { decodeDirection, encodeDirection, type Direction } from './recognition/vectors';

/** Counts a profile of another background model too, so that the user can still delete it. */
export async function hasVoiceProfile(reader: Reader, accountId: string): Promise<boolean> {
  return (await reader.$count(voiceProfiles, eq(voiceProfiles.accountId, accountId))) > 0;
}

/** Ignores a profile of another background model, which learning then replaces. */
export async function findVoiceProfile(
  reader: Reader,
  accountId: string,
): Promise<Direction | null> {
  const [row] = await reader
    .select({ embedding: voiceProfiles.embedding })
    .from(voiceProfiles)
    .where(
      and(eq(voiceProfiles.accountId, accountId), eq(voiceProfiles.modelId, BACKGROUND_MODEL_ID)),
    );
  return row ? decodeDirection(row.embedding) : null;
}

export async function saveVoiceProfile(
  transaction: Transaction,
  accountId: string,
  embedding: Direction,
): Promise<void> {
  const profile = { modelId: BACKGROUND_MODEL_ID, embedding: encodeDirection(embedding) };
  await transaction
    .insert(voiceProfiles)
    .values({ accountId, ...profile })
    .onConflictDoUpdate({ target: voiceProfiles.accountId, set: profile });
}

export async function deleteVoiceProfile(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  await transaction.delete(voiceProfiles).where(eq(voiceProfiles.accountId, accountId));
}
