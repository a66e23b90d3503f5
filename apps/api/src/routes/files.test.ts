import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { generateRandomId } from '@alcove/crypto';
import { BLOB_TTL_MS, MAX_BLOB_SIZE_BYTES, UPLOAD_TIMEOUT_MS } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import type { TestServer } from '../../dev/test-server';
import { it, startDedicatedServer } from '../../test/support/fixtures';
import { sendRequest } from '../../test/support/http';
import { startUpload } from '../../test/support/start-upload';
import { signUpDevice, type TestDevice } from '../../test/support/test-device';
import { primitives } from '../primitives';

const CONTENT = randomBytes(1000);

async function uploadBlob(device: TestDevice, { content = CONTENT, query = '' } = {}) {
  const id = generateRandomId(primitives);
  const { status } = await device.sendRequest(`PUT /files/${id}${query}`, content);
  return { id, status };
}

async function countBlobs(server: TestServer): Promise<number> {
  return (await readdir(server.fileStorageDirectory)).length;
}

describe('PUT and GET /files/:id', () => {
  it.for([0, 2 * 1024 * 1024])(
    'returns a blob of %i bytes intact',
    async (size, { device, peer }) => {
      const content = randomBytes(size);
      const { id } = await uploadBlob(device, { content });

      const { body } = await peer.sendRequest(`GET /files/${id}`);

      expect(body instanceof Uint8Array && content.equals(body)).toBe(true);
    },
  );

  it('does not parse a body, whatever its content type', async ({ server, device }) => {
    const id = generateRandomId(primitives);
    const headers = { 'content-type': 'application/json' };

    await sendRequest(server, `PUT /files/${id}`, { ...device, body: CONTENT, headers });

    expect((await device.sendRequest(`GET /files/${id}`)).body).toEqual(CONTENT);
  });

  it('accepts a repeated upload and keeps the first content', async ({ device }) => {
    const { id } = await uploadBlob(device);

    const response = await device.sendRequest(`PUT /files/${id}`, randomBytes(CONTENT.length));

    expect(response.status).toBe(204);
    expect((await device.sendRequest(`GET /files/${id}`)).body).toEqual(CONTENT);
  });

  it('refuses an oversized upload before its body arrives', async ({ server, device }) => {
    const { status } = startUpload(server, device, { 'content-length': MAX_BLOB_SIZE_BYTES + 1 });

    expect(await status).toBe(413);
  });

  it('refuses an upload of unknown length', async ({ server, device }) => {
    const { status } = startUpload(server, device, { 'transfer-encoding': 'chunked' });

    expect(await status).toBe(400);
  });

  it('deletes the partial blob of an aborted upload', async ({ server, device }) => {
    const initialCount = await countBlobs(server);
    const { upload } = startUpload(server, device, { 'content-length': 1000 });
    await expect.poll(() => countBlobs(server)).toBe(initialCount + 1);

    upload.destroy();

    await expect.poll(() => countBlobs(server)).toBe(initialCount);
  });

  it('accepts a retry while the first attempt is stalled', async ({ server, device }) => {
    const { id } = startUpload(server, device, { 'content-length': CONTENT.length });
    await expect.poll(server.dumpDatabase).toContain(id);

    await device.sendRequest(`PUT /files/${id}`, CONTENT);

    expect((await device.sendRequest(`GET /files/${id}`)).body).toEqual(CONTENT);
  });

  it('expires an upload that never finishes', async ({ server, device }) => {
    const { id } = startUpload(server, device, { 'content-length': 1000 });
    await expect.poll(server.dumpDatabase).toContain(id);

    await server.clock.advanceTime(UPLOAD_TIMEOUT_MS);

    expect(await server.dumpDatabase()).not.toContain(id);
  });

  it('holds concurrent uploads to the quota', async () => {
    const device = await signUpDevice(await startDedicatedServer({ fileQuotaBytes: 250_000 }));
    const content = randomBytes(100_000);

    const uploads = await Promise.all([1, 2, 3, 4].map(() => uploadBlob(device, { content })));

    expect(uploads.map(({ status }) => status).sort()).toEqual([204, 204, 507, 507]);
  });

  it('deletes a blob after 30 days', async ({ server, device }) => {
    const { id } = await uploadBlob(device);
    const blobPath = await server.getBlobPath(id);

    await server.clock.advanceTime(BLOB_TTL_MS);

    expect((await device.sendRequest(`GET /files/${id}`)).status).toBe(404);
    expect(existsSync(blobPath)).toBe(false);
  });

  it('counts the 30 days from a repeated upload', async ({ server, device }) => {
    const { id } = await uploadBlob(device);
    await server.clock.advanceTime(BLOB_TTL_MS / 2);

    await device.sendRequest(`PUT /files/${id}`, CONTENT);
    await server.clock.advanceTime(BLOB_TTL_MS / 2);

    expect((await device.sendRequest(`GET /files/${id}`)).status).toBe(200);
  });

  it('sets no expiry on an avatar whose upload is repeated', async ({ server, device }) => {
    const { id } = await uploadBlob(device, { query: '?purpose=avatar' });

    await device.sendRequest(`PUT /files/${id}?purpose=avatar`, CONTENT);
    await server.clock.advanceTime(BLOB_TTL_MS);

    expect((await device.sendRequest(`GET /files/${id}`)).status).toBe(200);
  });

  it('keeps only the current avatar past 30 days', async ({ server, device }) => {
    const previous = await uploadBlob(device, { query: '?purpose=avatar' });
    const current = await uploadBlob(device, { query: '?purpose=avatar' });

    await server.clock.advanceTime(BLOB_TTL_MS);

    expect((await device.sendRequest(`GET /files/${previous.id}`)).status).toBe(404);
    expect((await device.sendRequest(`GET /files/${current.id}`)).status).toBe(200);
  });
});

describe('DELETE /files/:id', () => {
  it('deletes the blob', async ({ server, device }) => {
    const blobCount = await countBlobs(server);
    const { id } = await uploadBlob(device);

    await device.sendRequest(`DELETE /files/${id}`);

    expect(await countBlobs(server)).toBe(blobCount);
  });

  it('leaves no row that names a deleted avatar', async ({ server, device }) => {
    const { id } = await uploadBlob(device, { query: '?purpose=avatar' });
    expect(await server.dumpDatabase()).toContain(id);

    await device.sendRequest(`DELETE /files/${id}`);

    expect(await server.dumpDatabase()).not.toContain(id);
  });

  it('can be repeated', async ({ device }) => {
    const { id } = await uploadBlob(device);
    await device.sendRequest(`DELETE /files/${id}`);

    expect((await device.sendRequest(`DELETE /files/${id}`)).status).toBe(204);
  });
});
