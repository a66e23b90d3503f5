import axios from 'axios';
import type { FileTransfer } from '../../../src/platform/attachments';
import type { FileSystem } from '../../../src/platform/file-system';
import { readBlob, writeBlob } from './browser-blobs';

export function createBrowserFileTransfer(fileSystem: FileSystem): FileTransfer {
  const client = axios.create({ responseType: 'blob', validateStatus: null });

  return {
    async uploadFile({ url, headers, path, signal, onProgress }) {
      const { status, data } = await client.put<Blob>(url, await readBlob(fileSystem, path), {
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        signal,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { statusCode: status, body: await data.text() };
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      const { status, data } = await client.get<Blob>(url, {
        headers,
        signal,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status !== 200) return { statusCode: status, body: await data.text() };
      await writeBlob(fileSystem, path, data);
      return { statusCode: status, body: '' };
    },
  };
}
