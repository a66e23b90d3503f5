import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import { BackgroundDeliveryNotice } from '../status/BackgroundDeliveryNotice';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen(): ReactElement {
  const form = useProfileForm();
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
