import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { waitForAbort } from '../../platform/abort-signal';
import type { FileTransfer, TransferResponse } from '../../platform/attachments';

const PROGRESS_INTERVAL_MS = 100;
const SOCKET_TIMEOUT_MS = 30_000;
const CONTENT_TYPE = 'application/octet-stream';

export interface TransferResult {
  /** On iOS a failed upload resolves without `statusCode`, although the library's type has one. */
  statusCode?: number;
  body?: string | null;
}

export interface TransferJob {
  jobId: number;
  promise: Promise<TransferResult>;
}

/** The part of @dr.pogodin/react-native-fs that the adapter uses. */
export interface FileTransferLibrary extends Pick<
  typeof ReactNativeFs,
  'stopDownload' | 'stopUpload'
> {
  uploadFiles(options: ReactNativeFs.UploadFileOptionsT): TransferJob;
  downloadFile(options: ReactNativeFs.DownloadFileOptionsT): TransferJob;
}

export function createFileTransfer(library: FileTransferLibrary): FileTransfer {
  return {
    uploadFile({ url, headers, path, signal, onProgress }) {
      const job = library.uploadFiles({
        toUrl: url,
        method: 'PUT',
        headers: { ...headers, 'Content-Type': CONTENT_TYPE },
        // iOS reads the whole file into memory unless it is the only part of a raw body.
        binaryStreamOnly: true,
        // Android requires `name` even for a raw body.
        files: [{ name: 'blob', filename: 'blob', filepath: path, filetype: CONTENT_TYPE }],
        progress: ({ totalBytesSent }) => onProgress(totalBytesSent),
      });
      const promise = job.promise.catch(unwrapErrorResponse);
      return waitForResponse({ ...job, promise }, signal, () => library.stopUpload(job.jobId));
    },

    downloadFile: ({ url, headers, path, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const job = library.downloadFile({
          fromUrl: url,
          toFile: path,
          headers,
          // The URL cache would store the request, with its token.
          cacheable: false,
          connectionTimeout: SOCKET_TIMEOUT_MS,
          readTimeout: SOCKET_TIMEOUT_MS,
          progressInterval: PROGRESS_INTERVAL_MS,
          progress: ({ bytesWritten }) => onProgress(bytesWritten),
          // If iOS could resume an interrupted download, the job never settles.
          resumable: () => reject(new Error('the download was interrupted')),
        });
        waitForResponse(job, signal, () => library.stopDownload(job.jobId)).then(resolve, reject);
      }),
  };
}

/** `uploadFiles` rejects for a status of 400 or above, with the response in `error.result`. */
function unwrapErrorResponse(error: unknown): TransferResult {
  if (error instanceof Error && 'result' in error) return error.result as TransferResult;
  throw error;
}

async function waitForResponse(
  job: TransferJob,
  signal: AbortSignal,
  stopJob: () => void,
): Promise<TransferResponse> {
  // A stopped job settles only after its next read or write, which a dead network delays.
  const result = await Promise.race([job.promise, waitForAbort(signal).then(() => null)]);
  if (result === null) {
    stopJob();
    throw new Error('the transfer was aborted');
  }
  if (result.statusCode === undefined) throw new Error('the transfer received no response');
  return { statusCode: result.statusCode, body: result.body ?? '' };
}
