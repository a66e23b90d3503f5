import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  const message = error ?? hint;
  if (message === undefined) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="bodySmall"
      color={error ? 'danger' : 'textSecondary'}
    >
      {message}
    </Text>
  );
}
