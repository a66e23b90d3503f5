import { formatPhoneNumber } from '@alcove/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import type { DevServerClient, SmsCode } from '../dev-server-client';

const POLL_INTERVAL_MS = 1000;

export function LastSmsCode({ devServer }: { devServer: DevServerClient }): ReactElement {
  const [sms, setSms] = useState<SmsCode | null | 'unreachable'>(null);

  useEffect(() => {
    const intervalId = setInterval(() => {
      devServer.fetchLastCode().then(setSms, () => setSms('unreachable'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [devServer]);

  if (sms === 'unreachable')
    return <p className="note">The API is not answering. See the terminal.</p>;
  if (sms === null) return <p className="note">None sent yet.</p>;
  return (
    <p>
      <output>{sms.code}</output> <span className="note">to {formatPhoneNumber(sms.phone)}</span>
    </p>
  );
}
