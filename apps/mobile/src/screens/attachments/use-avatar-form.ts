import { useState } from 'react';
import { useAccount, useServices } from '../../store/account-context';
import { useAvatarUri } from '../../store/use-avatar-uri';
import { useFileDraft } from './use-file-draft';
import { useImageUri } from './use-image-uri';

export interface AvatarForm {
  /** The photo that saving would leave, or null for none. */
  photoUri: string | null;
  error: string | null;
  hasChanges: boolean;
  isPreparing: boolean;
  choosePhoto: () => void;
  removePhoto: () => void;
  saveAvatar: () => Promise<void>;
}

export function useAvatarForm(): AvatarForm {
  const { avatars } = useServices();
  const { state, pickFile, discardDraft } = useFileDraft(avatars.prepareAvatar);
  const [isSavedPhotoRemoved, setIsSavedPhotoRemoved] = useState(false);
  const draft = state?.status === 'ready' ? state.draft : null;
  const draftUri = useImageUri(draft?.blobId);
  const savedUri = useAvatarUri(useAccount().accountId);
  const hasChanges = draft !== null || isSavedPhotoRemoved;

  return {
    photoUri: draftUri ?? (isSavedPhotoRemoved ? null : savedUri),
    error: state?.status === 'failed' ? state.message : null,
    hasChanges,
    isPreparing: state?.status === 'preparing',
    choosePhoto: () => pickFile('photos'),
    removePhoto() {
      discardDraft();
      setIsSavedPhotoRemoved(savedUri !== null);
    },
    async saveAvatar() {
      if (!hasChanges) return;
      await avatars.setOwnAvatar(draft);
      discardDraft();
      setIsSavedPhotoRemoved(false);
    },
  };
}
