import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { StepScreen } from '../../components/StepScreen';
import type { Contact } from '../../features/contacts/contact-queries';
import type { VerificationRun } from '../../features/verification/verification-run';
import type { MainScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useContact } from '../contacts/use-contact';
import { DeviceReview } from '../devices/DeviceReview';
import { useOwnDevices } from '../devices/use-own-devices';
import { CompareStep, WaitingStep } from './CodeSteps';
import { LoadingStep } from './LoadingStep';
import { FailedStep, VerifiedStep } from './ResultSteps';
import { TapStep, TapUnavailableStep } from './TapSteps';

export function VerificationScreen({ route }: MainScreenProps<'Verification'>): ReactElement {
  const { accountId } = route.params;
  const { verification } = useServices();
  const { run } = useStore(verification.store);
  const contact = useContact(accountId);
  const ownDevices = useOwnDevices();

  // Never reset, so that the relay cannot restart the run by listing and unlisting a device.
  const [areDevicesReviewed, setAreDevicesReviewed] = useState(false);
  if (!areDevicesReviewed && ownDevices?.unconfirmed.length === 0) setAreDevicesReviewed(true);

  useEffect(() => {
    if (!areDevicesReviewed) return undefined;
    verification.startRun(accountId);
    return verification.stopRun;
  }, [accountId, areDevicesReviewed, verification]);

  if (ownDevices && !areDevicesReviewed) {
    return (
      <StepScreen
        hasBackButton
        overline="Verify in person"
        title="First, check your own devices."
        description="The verification covers the devices that you confirm as yours."
      >
        <DeviceReview devices={ownDevices} />
      </StepScreen>
    );
  }
  return contact && run ? <RunStep contact={contact} run={run} /> : <LoadingStep />;
}

function RunStep({ contact, run }: { contact: Contact; run: VerificationRun }): ReactElement {
  const state = useStore(run.store);
  switch (state.status) {
    case 'waiting':
    case 'exchanging':
      return <WaitingStep contact={contact} />;
    case 'comparing':
      return <CompareStep {...state} contact={contact} run={run} />;
    case 'tapping':
      return <TapStep />;
    case 'tapUnavailable':
      return <TapUnavailableStep canRetry={state.canRetry} run={run} />;
    case 'saving':
      return <LoadingStep />;
    case 'verified':
      return <VerifiedStep accountId={contact.accountId} />;
    case 'failed':
      return <FailedStep contact={contact} reason={state.reason} />;
  }
}
