import type { ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import type { MainScreenProps } from '../../navigation/routes';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './use-profile-form';

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>): ReactElement {
  const form = useProfileForm(() => navigation.goBack());
  return (
    <FormScreen
      title="Profile"
      submitLabel="Save"
      hasChanges={form.hasChanges}
      isSubmitting={form.isSaving}
      onSubmit={form.saveProfile}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
