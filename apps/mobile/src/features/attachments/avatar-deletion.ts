// An avatar never expires on the relay, so its owner deletes it there.
import { eq } from 'drizzle-orm';
import type { ApiClient } from '../../api/api-client';
import type { RelayConnection } from '../../api/relay-connection';
import type { Transaction } from '../../database/database';
import { obsoleteAvatars, ownProfile } from '../../database/schema/profile';
import type { TransportMode } from '../../delivery/route';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { createQueryJob, type QueryJobDependencies } from './query-job';

export interface AvatarDeletionDependencies extends QueryJobDependencies {
  api: Pick<ApiClient, 'deleteFile'>;
  connection: Pick<RelayConnection, 'store'>;
  getTransportMode: () => TransportMode;
  onSettingsChange: (listener: () => void) => Unsubscribe;
}

/** Queues the avatar that the profile has now, if any. */
export async function queueAvatarDeletion(transaction: Transaction): Promise<void> {
  const profile = await transaction.select().from(ownProfile).get();
  if (!profile?.avatar) return;
  await transaction.insert(obsoleteAvatars).values({ storageId: profile.avatar.storageId });
}

export function startAvatarDeletion(dependencies: AvatarDeletionDependencies): Unsubscribe {
  const { api, connection, database, getTransportMode } = dependencies;
  const job = createQueryJob(dependencies, {
    name: 'avatars.deleteFromRelay',
    query: (reader) => reader.select().from(obsoleteAvatars).limit(1),
    async run([{ storageId }]) {
      if (getTransportMode() === 'bluetoothOnly') return;
      await api.deleteFile(storageId);
      await database.runTransaction((transaction) =>
        transaction.delete(obsoleteAvatars).where(eq(obsoleteAvatars.storageId, storageId)),
      );
    },
  });
  connection.store.subscribe(({ status }) => {
    if (status === 'connected') job.retryNow();
  });
  const removeSettingsListener = dependencies.onSettingsChange(job.retryNow);

  return () => {
    removeSettingsListener();
    job.dispose();
  };
}
