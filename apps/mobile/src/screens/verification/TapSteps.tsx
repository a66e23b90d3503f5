import { NFC_TAP_TIMEOUT_MS, SECOND_MS } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { VerificationRun } from '../../features/verification/verification-run';
import { PhonePair } from './PhonePair';
import { VerificationStep } from './VerificationStep';

export function TapStep(): ReactElement {
  return (
    <VerificationStep
      stepNumber={2}
      title="Tap the phones together."
      description="Hold them back to back, and slide them slowly until this screen changes."
      caption={`If nothing happens in ${NFC_TAP_TIMEOUT_MS / SECOND_MS} seconds, you can finish with the code alone.`}
    >
      <PhonePair state="touching" />
    </VerificationStep>
  );
}

interface TapUnavailableStepProps {
  canRetry: boolean;
  run: VerificationRun;
}

export function TapUnavailableStep({ canRetry, run }: TapUnavailableStepProps): ReactElement {
  const cause = canRetry
    ? 'A thick case can get in the way.'
    : 'A tap needs NFC turned on in both phones, and doesn’t work between two iPhones.';
  return (
    <VerificationStep
      stepNumber={2}
      title={canRetry ? 'The tap didn’t work.' : 'These phones can’t tap.'}
      description={`${cause} The code you compared is enough to verify each other.`}
      buttons={
        <>
          {canRetry && <Button variant="secondary" label="Tap again" onPress={run.retryTap} />}
          <Button label="Verify with the code alone" onPress={run.finishWithoutTap} />
        </>
      }
    >
      <PhonePair state="equal" />
    </VerificationStep>
  );
}
