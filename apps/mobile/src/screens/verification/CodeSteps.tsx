import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CodeBoxes } from '../../components/CodeBoxes';
import { isolateText } from '../../components/formatting/names';
import type { Contact } from '../../features/contacts/contact-queries';
import type { VerificationRun } from '../../features/verification/verification-run';
import { useServices } from '../../store/account-context';
import { PhonePair } from './PhonePair';
import { VerificationStep } from './VerificationStep';

export function WaitingStep({ contact }: { contact: Contact }): ReactElement {
  const { connection } = useServices();
  const isOffline = useStore(connection.store, ({ status }) => status === 'disconnected');
  return (
    <VerificationStep
      stepNumber={1}
      title={`Ask ${isolateText(contact.displayName)} to open this screen.`}
      description="On their phone, they choose you in Contacts, then Verify in person."
      caption={
        isOffline
          ? 'No connection. Go online, or choose a Bluetooth transport in Settings on both phones.'
          : 'Waiting for their phone…'
      }
    >
      <PhonePair state="waiting" />
    </VerificationStep>
  );
}

interface CompareStepProps {
  contact: Contact;
  digits: string;
  isConfirmed: boolean;
  run: VerificationRun;
}

export function CompareStep({ contact, digits, isConfirmed, run }: CompareStepProps): ReactElement {
  return (
    <VerificationStep
      stepNumber={1}
      title={`Does ${isolateText(contact.displayName)} see the same code?`}
      caption={'Hold the phones side by side.\nCompare every digit.'}
      buttons={
        <>
          <Button variant="secondary" label="They’re different" onPress={run.rejectCodes} />
          <Button
            label={isConfirmed ? 'Waiting for their answer' : 'Codes match'}
            isLoading={isConfirmed}
            onPress={run.confirmCodes}
          />
        </>
      }
    >
      <CodeBoxes label="Verification code" digits={digits} size="large" />
    </VerificationStep>
  );
}
