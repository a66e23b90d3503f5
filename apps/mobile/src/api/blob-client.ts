import { MINUTE_MS } from '@alcove/protocol';
import { attempt } from 'es-toolkit/util';
import { waitForAbort } from '../platform/abort-signal';
import type { FileTransfer, TransferRequest } from '../platform/attachments';
import type { Clock } from '../platform/clock';
import { ApiError, parseErrorResponse } from './api-error';

/** An upload on Android has no timeout of its own, and reports progress once for each percent. */
const STALL_TIMEOUT_MS = 2 * MINUTE_MS;

interface BlobRequest extends Omit<TransferRequest, 'url' | 'headers'> {
  storageId: string;
}

/** Both methods reject with an `ApiError`. */
export interface BlobClient {
  uploadBlob: (request: BlobRequest & { isAvatar: boolean }) => Promise<void>;
  downloadBlob: (request: BlobRequest) => Promise<void>;
}

export interface BlobClientOptions {
  clock: Clock;
  fileTransfer: FileTransfer;
  serverUrl: string;
  sessionToken: string;
}

export function createBlobClient(options: BlobClientOptions): BlobClient {
  const { clock, fileTransfer, serverUrl, sessionToken } = options;

  async function sendRequest(
    method: keyof FileTransfer,
    { storageId, path, signal, onProgress }: BlobRequest,
    query = '',
  ): Promise<void> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let cancelStallTimer = clock.startTimer(STALL_TIMEOUT_MS, abortRequest);
    void waitForAbort(signal).then(abortRequest);

    const response = await fileTransfer[method]({
      url: `${serverUrl}/files/${storageId}${query}`,
      headers: { Authorization: `Bearer ${sessionToken}` },
      path,
      signal: controller.signal,
      onProgress(transferredBytes) {
        if (controller.signal.aborted) return;
        cancelStallTimer();
        cancelStallTimer = clock.startTimer(STALL_TIMEOUT_MS, abortRequest);
        onProgress(transferredBytes);
      },
    }).catch(() => null);
    // A progress event can still arrive after the response.
    abortRequest();
    cancelStallTimer();

    if (!response) throw new ApiError('noConnection');
    if (response.statusCode < 200 || response.statusCode >= 300) {
      const [, body] = attempt((): unknown => JSON.parse(response.body));
      throw parseErrorResponse(response.statusCode, body);
    }
  }

  return {
    uploadBlob: (request) =>
      sendRequest('uploadFile', request, request.isAvatar ? '?purpose=avatar' : ''),
    downloadBlob: (request) => sendRequest('downloadFile', request),
  };
}
