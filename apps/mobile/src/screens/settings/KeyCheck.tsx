import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { formatTime } from '../../components/formatting/dates';
import { NoticeCard } from '../../components/NoticeCard';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import type { KeyCheckResult } from '../../keys/check-device-keys';
import { useLifecycle } from '../../store/app-context';
import { useHourCycle } from '../../store/hour-cycle-context';
import { useAsyncAction } from '../../store/use-async-action';

const PROBLEM_MESSAGES: Record<Exclude<KeyCheckResult['status'], 'intact'>, string> = {
  serverUnreachable:
    'No connection. The keys on this phone are intact, but the server’s copy of your public keys wasn’t checked.',
  keystoreUnreadable:
    'This phone’s keystore couldn’t be read just now. Nothing was changed. Try again in a moment.',
  keysDamaged:
    'The stored keys are damaged. Copy anything you need, then sign out and in again to create new ones.',
  serverMismatch:
    'The server doesn’t list this phone’s keys for your account, so people may not be reaching you. Check your devices.',
};

export function KeyCheck(): ReactElement {
  const lifecycle = useLifecycle();
  const [result, setResult] = useState<KeyCheckResult | null>(null);
  const [checkKeys, isChecking] = useAsyncAction(async () => {
    setResult(null);
    setResult(await lifecycle.checkKeys());
  });
  return (
    <>
      {result && <KeyCheckMessage {...result} />}
      <Button
        variant="secondary"
        label="Check my keys"
        isLoading={isChecking}
        onPress={checkKeys}
      />
    </>
  );
}

function KeyCheckMessage({ status, checkedAt }: KeyCheckResult): ReactElement {
  const hourCycle = useHourCycle();
  const isIntact = status === 'intact';
  const message = isIntact
    ? `Last checked at ${formatTime(checkedAt, hourCycle)} · all keys are intact`
    : PROBLEM_MESSAGES[status];
  useAnnouncement(message);

  if (!isIntact) {
    return (
      <NoticeCard tone={status === 'serverUnreachable' ? 'accent' : 'danger'} message={message} />
    );
  }
  return (
    <Text variant="bodySmall" color="textSecondary" align="center">
      {message}
    </Text>
  );
}
