import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './account-context';

/** The account's decrypted photo, or null while it loads and if there is none. */
export function useAvatarUri(accountId: string | null): string | null {
  const { store, loadImage } = useServices().avatars;
  const blobId = useStore(store, (state) => accountId && state.blobIdsByAccountId[accountId]);
  const uri = useStore(store, (state) => blobId && state.imageUrisByBlobId[blobId]);

  useEffect(() => {
    if (blobId && !uri) void loadImage(blobId);
  }, [blobId, loadImage, uri]);

  return uri ?? null;
}
