import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldMessage } from '../../components/FieldMessage';
import { NoticeCard } from '../../components/NoticeCard';
import { useAccount } from '../../store/account-context';
import { useLifecycle } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { SignOutConfirmation } from '../settings/SignOutConfirmation';
import { useAccountDeletion } from '../settings/use-account-deletion';

/** A state of the account that only the user can resolve. */
export function AccountNotice(): ReactElement | null {
  const { isDeletionPending, isRemoved } = useAccount();
  if (isDeletionPending) return <PendingDeletionNotice />;
  return isRemoved ? <RemovedDeviceNotice /> : null;
}

function RemovedDeviceNotice(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <NoticeCard
        tone="danger"
        title="This phone was removed from your account"
        message="It can no longer send or receive. Your chats stay readable here until you sign out."
      >
        <Button
          variant="secondary"
          label="Sign out of this phone"
          onPress={() => setIsConfirming(true)}
        />
      </NoticeCard>
      <SignOutConfirmation isVisible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </>
  );
}

function PendingDeletionNotice(): ReactElement {
  const { deleteAccount, isDeleting, error } = useAccountDeletion();
  const [cancelDeletion] = useAsyncAction(useLifecycle().cancelAccountDeletion);
  return (
    <NoticeCard
      tone="danger"
      title="Account deletion isn’t finished"
      message="The server hasn’t confirmed it. Alcove asks again the next time it starts, then erases this phone."
    >
      <FieldMessage error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Keep account"
          isDisabled={isDeleting}
          onPress={cancelDeletion}
        />
        <Button
          variant="danger"
          label="Delete now"
          isLoading={isDeleting}
          onPress={deleteAccount}
        />
      </ButtonRow>
    </NoticeCard>
  );
}
