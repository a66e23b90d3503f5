import type { ApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/api-error';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { AccountFlags } from './local-account';

/** `pending`: the outcome is unknown, and the next launch repeats the request. */
export type AccountDeletionResult = 'deleted' | 'pending' | 'failed';

interface AccountDeletionDependencies {
  api: Pick<ApiClient, 'deleteAccount'>;
  diagnostics: Diagnostics;
  updateAccount: (flags: AccountFlags) => Promise<void>;
}

/** Records the request before sending it, because the reply can be lost. It never rejects. */
export async function requestAccountDeletion(
  dependencies: AccountDeletionDependencies,
): Promise<AccountDeletionResult> {
  const { diagnostics, updateAccount } = dependencies;
  try {
    await updateAccount({ isDeletionPending: true });
    const result = await sendDeletionRequest(dependencies);
    if (result === 'failed') await updateAccount({ isDeletionPending: false });
    return result;
  } catch (error) {
    diagnostics.recordError('account.recordDeletion', error);
    return 'failed';
  }
}

async function sendDeletionRequest({
  api,
  diagnostics,
}: AccountDeletionDependencies): Promise<AccountDeletionResult> {
  try {
    await api.deleteAccount();
    return 'deleted';
  } catch (error) {
    diagnostics.recordError('account.requestDeletion', error);
    return hasErrorCode(error, 'unauthorized') ? 'failed' : 'pending';
  }
}
