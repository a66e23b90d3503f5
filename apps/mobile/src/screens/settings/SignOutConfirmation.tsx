import type { ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { NoticeCard } from '../../components/NoticeCard';
import { useServices } from '../../store/account-context';
import { useLifecycle } from '../../store/app-context';
import { useAsyncValue } from '../../store/use-async-value';

interface SignOutConfirmationProps {
  isVisible: boolean;
  onCancel: () => void;
}

export function SignOutConfirmation({
  isVisible,
  onCancel,
}: SignOutConfirmationProps): ReactElement {
  const lifecycle = useLifecycle();
  return (
    <Confirmation
      isVisible={isVisible}
      isDestructive
      title="Sign out and erase this phone’s keys?"
      message="Your keys, messages, files and voice profiles are erased from this phone. No one can restore them. Contacts who verified you will need to verify you again."
      confirmLabel="Sign out and erase"
      cancelLabel="Stay signed in"
      onConfirm={() => void lifecycle.signOut()}
      onCancel={onCancel}
    >
      <UnsentMessagesNotice />
    </Confirmation>
  );
}

/** Mounts, and so counts, each time the confirmation opens. */
function UnsentMessagesNotice(): ReactElement | null {
  const unsentCount = useAsyncValue(useServices().messaging.countUnsentMessages) ?? 0;
  if (unsentCount === 0) return null;
  const subject = unsentCount === 1 ? '1 message hasn’t' : `${unsentCount} messages haven’t`;
  return <NoticeCard message={`${subject} been sent yet.`} />;
}
