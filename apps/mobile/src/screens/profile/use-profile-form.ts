import { parseDisplayName } from '@alcove/protocol';
import { useState } from 'react';
import { DISPLAY_NAME_ERRORS } from '../../components/formatting/display-name-errors';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useOwnProfile } from '../../store/use-own-profile';
import { useAvatarForm, type AvatarForm } from '../attachments/use-avatar-form';

export interface ProfileForm {
  avatar: AvatarForm;
  name: string;
  error: string | null;
  hasChanges: boolean;
  isSaving: boolean;
  changeName: (name: string) => void;
  saveProfile: () => void;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { profile } = useServices();
  const savedName = useOwnProfile()?.displayName ?? '';
  const [editedName, setEditedName] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const name = editedName ?? savedName;
  const avatar = useAvatarForm();
  const hasChanges = name !== savedName || avatar.hasChanges;

  const [saveProfile, isSaving] = useAsyncAction(async () => {
    const result = parseDisplayName(name);
    if (result.status !== 'valid') {
      setError(DISPLAY_NAME_ERRORS[result.status]);
      return;
    }
    // The avatar comes first: saving the first name ends Profile setup, which discards its draft.
    await avatar.saveAvatar();
    await profile.saveProfile({ displayName: result.displayName });
    onSaved?.();
  }, setError);

  function changeName(text: string): void {
    setEditedName(text);
    setError(null);
  }

  return {
    avatar,
    name,
    error,
    hasChanges,
    isSaving: isSaving || avatar.isPreparing,
    changeName,
    saveProfile,
  };
}
