import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import type { MainScreenProps } from '../../navigation/routes';
import { DeviceReview } from './DeviceReview';
import { useOwnDevices } from './use-own-devices';

/** Shown once, after signing in to an account that has other devices. */
export function DeviceReviewScreen({ navigation }: MainScreenProps<'DeviceReview'>): ReactElement {
  const devices = useOwnDevices();
  const isComplete = devices?.unconfirmed.length === 0;
  return (
    <StepScreen
      hasBackButton
      overline="Your devices"
      title={isComplete ? 'Every device is accounted for.' : 'Check your other devices.'}
      description="Earlier messages don’t transfer to this phone. They stay on the device that received them."
      footer={
        <Button
          variant={isComplete ? 'primary' : 'secondary'}
          label={isComplete ? 'Done' : 'Not now'}
          onPress={() => navigation.goBack()}
        />
      }
    >
      {devices && <DeviceReview devices={devices} />}
    </StepScreen>
  );
}
