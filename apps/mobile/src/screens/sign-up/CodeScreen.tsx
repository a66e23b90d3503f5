import { formatPhoneNumber, ONE_TIME_CODE_LENGTH, SECOND_MS } from '@alcove/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { formatDuration } from '../../components/formatting/quantities';
import { StepScreen } from '../../components/StepScreen';
import type { SignUpScreenProps } from '../../navigation/routes';
import { useAuth } from '../../store/auth-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useCurrentTime } from '../../store/use-current-time';
import { EraseButton } from '../startup/EraseButton';
import { getAuthFailureMessage, type SignInFailure } from './auth-failure-message';
import { CodeField } from './CodeField';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function CodeScreen({ route }: SignUpScreenProps<'Code'>): ReactElement {
  const { phoneE164 } = route.params;
  const auth = useAuth();
  const now = useCurrentTime(SECOND_MS);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(now);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  const [verifyCode, isVerifying] = useAsyncAction(async (completeCode: string) => {
    setFailure(null);
    const result = await auth.verifyCode(phoneE164, completeCode);
    if (result.status === 'signedIn') {
      return;
    }
    setFailure(result);
    // After these two failures the code may still be valid, so it is kept for another attempt.
    if (result.status !== 'offline' && result.status !== 'failed') {
      setCode('');
    }
  });

  const [resendCode, isResending] = useAsyncAction(async () => {
    const result = await auth.requestCode(phoneE164);
    if (result.status !== 'sent') {
      setFailure(result);
      return;
    }
    setFailure(null);
    setCode('');
    setSentAt(now);
  });

  function handleCodeChange(nextCode: string): void {
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === ONE_TIME_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  const isRateLimited = failure?.status === 'rateLimited';
  const resendDelayMs = (isRateLimited ? failure.retryAt : sentAt + RESEND_DELAY_MS) - now;
  const canResend = resendDelayMs <= 0;
  const currentFailure = isRateLimited && canResend ? null : failure;

  return (
    <StepScreen
      hasBackButton
      overline="Step 2 of 3"
      title="Enter the code."
      description={`Sent to ${formatPhoneNumber(phoneE164)}`}
      footer={
        <>
          <Button
            variant="text"
            label={
              canResend ? 'Send a new code' : `Send a new code in ${formatDuration(resendDelayMs)}`
            }
            isDisabled={!canResend || isVerifying}
            isLoading={isResending}
            onPress={resendCode}
          />
          {failure?.status === 'deviceRejected' && <EraseButton />}
          {failure && code.length === ONE_TIME_CODE_LENGTH && (
            <Button label="Try again" onPress={() => verifyCode(code)} />
          )}
        </>
      }
    >
      <CodeField
        value={code}
        hint={isVerifying ? 'Checking the code…' : undefined}
        error={currentFailure && getAuthFailureMessage(currentFailure, now)}
        onChange={handleCodeChange}
      />
    </StepScreen>
  );
}
