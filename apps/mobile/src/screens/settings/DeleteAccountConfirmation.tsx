import type { ReactElement } from 'react';
import { Confirmation } from '../../components/Confirmation';
import { useAccount } from '../../store/account-context';
import { useLifecycle } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { useAccountDeletion } from './use-account-deletion';

interface DeleteAccountConfirmationProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountConfirmation({
  isVisible,
  onClose,
}: DeleteAccountConfirmationProps): ReactElement {
  const lifecycle = useLifecycle();
  const { isDeletionPending } = useAccount();
  const { deleteAccount, isDeleting, error, clearError } = useAccountDeletion();

  const [keepAccount] = useAsyncAction(async () => {
    clearError();
    onClose();
    // An attempt that got no reply would otherwise be repeated at the next launch.
    if (isDeletionPending) await lifecycle.cancelAccountDeletion();
  });

  return (
    <Confirmation
      isVisible={isVisible}
      isDestructive
      title="Delete your account?"
      message="Your account and everything waiting on the server are deleted, and this phone is erased. Your other devices are disconnected. This can’t be undone."
      confirmLabel="Delete account and erase"
      cancelLabel="Keep my account"
      isPending={isDeleting}
      error={error}
      onConfirm={deleteAccount}
      onCancel={keepAccount}
    />
  );
}
