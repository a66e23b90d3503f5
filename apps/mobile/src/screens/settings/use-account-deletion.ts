import { useState } from 'react';
import { useLifecycle } from '../../store/app-context';
import { NO_CONNECTION_MESSAGE, UNEXPECTED_ERROR_MESSAGE } from '../../store/error-message';
import { useAsyncAction } from '../../store/use-async-action';

const ERRORS = { deleted: null, pending: NO_CONNECTION_MESSAGE, failed: UNEXPECTED_ERROR_MESSAGE };

interface AccountDeletion {
  deleteAccount: () => void;
  isDeleting: boolean;
  error: string | null;
  clearError: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const lifecycle = useLifecycle();
  const [error, setError] = useState<string | null>(null);
  const clearError = (): void => setError(null);
  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    clearError();
    setError(ERRORS[await lifecycle.deleteAccount()]);
  }, setError);
  return { deleteAccount, isDeleting, error, clearError };
}
