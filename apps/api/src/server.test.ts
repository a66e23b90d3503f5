import { hashPhoneNumber } from '@alcove/crypto';
import { errorResponseSchema, MAX_REQUEST_BODY_BYTES } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import { it, startDedicatedServer } from '../test/support/fixtures';
import { sendRequest } from '../test/support/http';
import { signUpDevice } from '../test/support/test-device';
import { primitives } from './primitives';

describe('malformed requests', () => {
  it.for([
    { fault: 'broken JSON', route: 'POST /auth/code', body: '{"phone":', status: 400 },
    { fault: 'a null body', route: 'POST /auth/code', body: 'null', status: 400 },
    { fault: 'a malformed id', route: 'GET /files/..%2fconfig', status: 400 },
    { fault: 'a malformed escape', route: 'GET /files/%zz', status: 400 },
    { fault: 'an unknown route', route: 'GET /admin', status: 404 },
    {
      fault: 'keys that are not base64',
      route: 'POST /devices',
      body: '{"identityPublicKey":"!","pqPublicKey":"AA==","signature":1}',
      status: 400,
    },
    {
      fault: 'an oversized body',
      route: 'POST /auth/code',
      body: ' '.repeat(MAX_REQUEST_BODY_BYTES + 1),
      status: 413,
    },
  ])('answers $status to $fault', async ({ route, body, status }, { server, device }) => {
    const headers = { 'content-type': 'application/json' };

    const response = await sendRequest(server, route, { ...device, body, headers });

    expect(response.status).toBe(status);
    expect(errorResponseSchema.safeParse(response.body).success).toBe(true);
  });
});

describe('GET /health', () => {
  it('recovers after its database connections were cut', async () => {
    const server = await startDedicatedServer();

    const termination = server.executeSql('select pg_terminate_backend(pg_backend_pid())');

    await expect(termination).rejects.toThrow('terminating connection');
    await expect.poll(() => sendRequest(server, 'GET /health')).toMatchObject({ status: 200 });
  });
});

describe('privacy', () => {
  it('stores no number, unkeyed hash or token', async ({ server, device }) => {
    const hash = hashPhoneNumber(primitives, device.phone);
    await device.sendRequest('POST /contacts/match', { hashes: [hash] });

    const dump = await server.dumpDatabase();

    expect(dump).toContain(device.accountId);
    for (const secret of [device.phone.slice(1), hash, device.sessionToken])
      expect(dump).not.toContain(secret);
  });

  it('logs the route of a request and none of its values', async ({ server, device }) => {
    await device.sendRequest(`GET /devices/${device.accountId}`);
    await device.sendRequest(`GET /unknown/${device.accountId}`);

    expect(server.getLog()).toContain('/devices/:accountId');
    for (const value of [device.phone, device.accountId, device.sessionToken]) {
      expect(server.getLog()).not.toContain(value);
    }
  });

  it('logs a failed statement without its parameters', async () => {
    const server = await startDedicatedServer();
    const device = await signUpDevice(server);
    await server.executeSql('drop table signed_prekeys');

    const response = await device.sendRequest('GET /prekeys');

    expect(response.body).toEqual({ code: 'serverError', message: 'internal error' });
    expect(server.getLog()).toContain('signed_prekeys');
    expect(server.getLog()).not.toContain(device.deviceId);
  });

  it('forbids caching of replies', async ({ device }) => {
    const { headers } = await device.sendRequest(`GET /devices/${device.accountId}`);

    expect(headers.get('cache-control')).toBe('no-store');
  });
});
