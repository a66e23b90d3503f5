import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import { useAdapters } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { BackgroundDeliveryNotice } from '../status/BackgroundDeliveryNotice';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen(): ReactElement {
  const { permissions } = useAdapters();
  const [requestNotifications] = useAsyncAction(() =>
    permissions.requestPermission('notifications'),
  );
  const form = useProfileForm(requestNotifications);
  return (
    <StepScreen
      overline="Step 3 of 3"
      title="Set up your profile."
      footer={<Button label="Continue" isLoading={form.isSaving} onPress={form.saveProfile} />}
    >
      <ProfileFields form={form} />
      <BackgroundDeliveryNotice />
    </StepScreen>
  );
}
