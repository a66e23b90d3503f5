import { generateRandomId } from '@alcove/crypto';
import type { FileContent } from '@alcove/protocol';
import { eq, isNull } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Reader, Transaction } from '../../database/database';
import { blobs } from '../../database/schema/blobs';
import type { LocalDevice } from '../../devices/local-device';
import { recordFailure } from '../../diagnostics/record-failure';
import type { PickedFile } from '../../platform/attachments';
import type { ProfileService } from '../profile/profile-service';
import {
  listContactAvatarChanges,
  listOwnAvatarChanges,
  type AvatarChange,
} from './avatar-changes';
import {
  queueAvatarDeletion,
  startAvatarDeletion,
  type AvatarDeletionDependencies,
} from './avatar-deletion';
import { changeBlobState, insertBlob, isBlobReadable } from './blob-rows';
import {
  createFileDraft,
  type Draft,
  type DraftDependencies,
  type PhotoSettings,
} from './file-drafts';
import { createQueryJob } from './query-job';

const AVATAR_SETTINGS: PhotoSettings = { format: 'jpeg', maxPixelCount: 512 * 512 };

export interface AvatarState {
  /** The readable avatar of each account that has one. */
  blobIdsByAccountId: Record<string, string>;
  /** Filled by `loadImage`. */
  imageUrisByBlobId: Record<string, string>;
}

export interface AvatarService {
  store: StoreApi<AvatarState>;
  /** Never rejects: without its image, an avatar shows initials. */
  loadImage: (blobId: string) => Promise<void>;
  prepareAvatar: (picked: PickedFile) => Promise<Draft<FileContent>>;
  /** Null removes the avatar. It works offline: contacts learn of a new one after its upload. */
  setOwnAvatar: (draft: Draft | null) => Promise<void>;
  dispose: () => void;
}

interface Dependencies extends AvatarDeletionDependencies, DraftDependencies {
  localDevice: LocalDevice;
  profile: Pick<ProfileService, 'saveAvatar'>;
}

export function createAvatarService(dependencies: Dependencies): AvatarService {
  const { blobStore, crypto, database, diagnostics, localDevice, profile } = dependencies;
  const ownAccountId = localDevice.accountId;
  const store = createStore<AvatarState>(() => ({ blobIdsByAccountId: {}, imageUrisByBlobId: {} }));
  const stopDeletion = startAvatarDeletion(dependencies);

  const changeJob = createQueryJob(dependencies, {
    name: 'avatars.applyChanges',
    query: async (reader) => [
      ...(await listOwnAvatarChanges(reader, ownAccountId)),
      ...(await listContactAvatarChanges(reader, ownAccountId)),
    ],
    run: (changes) =>
      database.runTransaction(async (transaction) => {
        for (const change of changes) await applyChange(transaction, change);
      }),
  });

  async function applyChange(transaction: Transaction, change: AvatarChange): Promise<void> {
    const { accountId, file } = change;
    if (accountId === ownAccountId) {
      await queueAvatarDeletion(transaction);
      return profile.saveAvatar(transaction, file);
    }
    await releaseAvatar(transaction, accountId);
    if (!file) return;
    const id = generateRandomId(crypto);
    await insertBlob(transaction, { id, avatarAccountId: accountId, file, state: 'downloading' });
  }

  async function loadImage(blobId: string): Promise<void> {
    const uri = await blobStore.readImageUri(blobId);
    store.setState(({ imageUrisByBlobId }) => ({
      imageUrisByBlobId: { ...imageUrisByBlobId, [blobId]: uri },
    }));
  }

  const unsubscribe = database.watchQuery(readAvatarBlobIds).subscribe(
    (blobIdsByAccountId) =>
      store.setState(({ imageUrisByBlobId }) => ({
        blobIdsByAccountId,
        imageUrisByBlobId: pick(imageUrisByBlobId, Object.values(blobIdsByAccountId)),
      })),
    (error) => diagnostics.recordError('avatars.readBlobIds', error),
  );

  return {
    store,
    loadImage: (blobId) => recordFailure(diagnostics, 'avatars.loadImage', loadImage(blobId)),
    prepareAvatar: (picked) =>
      createFileDraft(dependencies, picked, { photoSettings: AVATAR_SETTINGS }),
    setOwnAvatar: (draft) =>
      database.runTransaction(async (transaction) => {
        await releaseAvatar(transaction, ownAccountId);
        if (!draft) return;
        await blobStore.assignDraft(transaction, draft.blobId, { avatarAccountId: ownAccountId });
        await changeBlobState(transaction, draft.blobId, { from: ['stored'], to: 'uploading' });
      }),
    dispose() {
      unsubscribe();
      stopDeletion();
      changeJob.dispose();
    },
  };
}

/** Leaves the account's avatar without an owner, so that the blob store deletes it. */
async function releaseAvatar(transaction: Transaction, accountId: string): Promise<void> {
  await transaction
    .update(blobs)
    .set({ avatarAccountId: null })
    .where(eq(blobs.avatarAccountId, accountId));
}

async function readAvatarBlobIds(reader: Reader): Promise<Record<string, string>> {
  const blobIds: Record<string, string> = {};
  for (const blob of await reader.select().from(blobs).where(isNull(blobs.messageSequence))) {
    if (blob.avatarAccountId && isBlobReadable(blob)) blobIds[blob.avatarAccountId] = blob.id;
  }
  return blobIds;
}
