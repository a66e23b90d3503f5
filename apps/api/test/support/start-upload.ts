import { request, type ClientRequest } from 'node:http';
import { generateRandomId } from '@alcove/crypto';
import { onTestFinished } from 'vitest';
import { primitives } from '../../src/primitives';
import type { TestDevice } from './test-device';

/** Sends the headers and the first byte of an upload. */
export function startUpload(
  { url }: { url: string },
  { sessionToken }: TestDevice,
  headers: Record<string, string | number>,
): { id: string; upload: ClientRequest; status: Promise<unknown> } {
  const id = generateRandomId(primitives);
  const upload = request(`${url}/files/${id}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${sessionToken}`, ...headers },
  });
  onTestFinished(() => {
    upload.destroy();
  });
  const status = new Promise((resolve) => {
    upload.on('response', ({ statusCode }) => resolve(statusCode)).on('error', resolve);
  });
  upload.write('x');
  return { id, upload, status };
}
