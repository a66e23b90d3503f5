import { useCallback } from 'react';
import { useServices } from '../../store/account-context';
import { useAsyncValue } from '../../store/use-async-value';

/** The decrypted image, which stays in memory. Undefined while it loads. */
export function useImageUri(blobId: string | undefined): string | undefined {
  const { attachments } = useServices();
  return useAsyncValue(
    useCallback(async () => blobId && attachments.readImageUri(blobId), [attachments, blobId]),
  );
}
