import { once } from 'node:events';
import fs from 'node:fs';
import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { DownloadFileOptionsT, UploadFileOptionsT } from '@dr.pogodin/react-native-fs';
import type {
  FileTransferLibrary,
  TransferJob,
  TransferResult,
} from '../../../src/native/attachments/file-transfer';
import type { OperatingSystem } from '../../../src/platform/device-info';
import type { FaultInjector } from '../fault-injector';

/**
 * Imitates the transfers of @dr.pogodin/react-native-fs over real HTTP. After each chunk it runs the
 * operation `transfer.upload` or `transfer.download`, which a test can pause or fail.
 */
export class FakeTransferLibrary implements FileTransferLibrary {
  private readonly requests: ClientRequest[] = [];

  constructor(
    private readonly operatingSystem: OperatingSystem,
    private readonly faults: FaultInjector,
  ) {}

  /** Rejects for a status of 400 or above. On iOS an upload with no response resolves. */
  uploadFiles({ toUrl, method, headers, files, progress }: UploadFileOptionsT): TransferJob {
    const path = files[0]?.filepath ?? '';
    const request = http.request(toUrl, { method, headers });
    const jobId = this.requests.push(request) - 1;

    const sendFile = async (): TransferJob['promise'] => {
      const totalBytesExpectedToSend = fs.statSync(path).size;
      request.setHeader('Content-Length', totalBytesExpectedToSend);
      const chunks = this.countBytes(
        'transfer.upload',
        fs.createReadStream(path),
        (totalBytesSent) => progress?.({ jobId, totalBytesSent, totalBytesExpectedToSend }),
      );
      // A refusal can arrive before the body is sent. A failure here also fails the request.
      pipeline(chunks, request).catch(() => request.destroy());
      const response = await waitForResponse(request);
      return { statusCode: response.statusCode, body: await text(response) };
    };
    const upload = this.operatingSystem === 'ios' ? sendFile().catch(() => ({})) : sendFile();
    return { jobId, promise: upload.then(rejectErrorStatus) };
  }

  /** Resolves for any status. On iOS an interrupted download calls `resumable` and never settles. */
  downloadFile({
    fromUrl,
    toFile,
    headers,
    progress,
    resumable,
  }: DownloadFileOptionsT): TransferJob {
    const request = http.get(fromUrl, { headers });
    const jobId = this.requests.push(request) - 1;

    const receiveFile = async (): TransferJob['promise'] => {
      const response = await waitForResponse(request);
      const { statusCode } = response;
      if (statusCode !== 200) return { statusCode, body: await text(response) };
      const contentLength = Number(response.headers['content-length']);
      const chunks = this.countBytes('transfer.download', response, (bytesWritten) =>
        progress?.({ jobId, bytesWritten, contentLength }),
      );
      try {
        await pipeline(chunks, fs.createWriteStream(toFile));
        return { statusCode, body: null };
      } catch (error) {
        if (this.operatingSystem === 'android') throw error;
        return new Promise(() => resumable?.({ jobId }));
      }
    };
    return { jobId, promise: receiveFile() };
  }

  stopUpload(jobId: number): void {
    this.requests[jobId]?.destroy();
  }

  stopDownload(jobId: number): void {
    this.requests[jobId]?.destroy();
  }

  countRequests(): number {
    return this.requests.length;
  }

  countOpenRequests(): number {
    return this.requests.filter(({ destroyed }) => !destroyed).length;
  }

  private async *countBytes(
    operationName: string,
    chunks: AsyncIterable<Buffer>,
    onProgress: (byteCount: number) => void,
  ): AsyncIterable<Buffer> {
    let byteCount = 0;
    for await (const chunk of chunks) {
      yield chunk;
      byteCount += chunk.length;
      onProgress(byteCount);
      await this.faults.runOperation(operationName, () => undefined);
    }
  }
}

function rejectErrorStatus(result: TransferResult): TransferResult {
  const { statusCode = 0 } = result;
  if (statusCode >= 400) throw Object.assign(new Error(http.STATUS_CODES[statusCode]), { result });
  return result;
}

async function waitForResponse(request: ClientRequest): Promise<IncomingMessage> {
  // An error after the response also fails the stream that is being read.
  request.on('error', () => undefined);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return response;
}
