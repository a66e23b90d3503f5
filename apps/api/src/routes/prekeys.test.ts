import { MINUTE_MS, prekeyBundleSchema } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import { it, startDedicatedServer } from '../../test/support/fixtures';
import {
  createPrekeyUploadBody,
  signUpDevice,
  type TestDevice,
} from '../../test/support/test-device';

function createRange(start: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index);
}

async function uploadPrekeys(
  device: TestDevice,
  signedId: number,
  oneTimeIds: number[],
): Promise<void> {
  await device.sendRequest(
    'PUT /prekeys',
    createPrekeyUploadBody(device.identity, signedId, oneTimeIds),
  );
}

async function fetchStatus(device: TestDevice): Promise<unknown> {
  return (await device.sendRequest('GET /prekeys')).body;
}

async function claimOneTimeId(
  caller: TestDevice,
  { deviceId }: TestDevice,
): Promise<number | null> {
  const response = await caller.sendRequest('POST /prekeys/claim', { deviceId });
  return prekeyBundleSchema.parse(response.body).oneTimePrekey?.id ?? null;
}

describe('PUT /prekeys', () => {
  it('stores the prekeys', async ({ device }) => {
    await uploadPrekeys(device, 1, [2, 3]);

    expect(await fetchStatus(device)).toEqual({ signedPrekeyId: 1, oneTimePrekeyIds: [2, 3] });
  });

  it('does not restore a claimed prekey when an upload is repeated', async ({ device, peer }) => {
    await uploadPrekeys(device, 1, [2, 3]);
    await claimOneTimeId(peer, device);

    await uploadPrekeys(device, 1, [2, 3, 4]);

    expect(await fetchStatus(device)).toMatchObject({ oneTimePrekeyIds: [3, 4] });
  });

  it('keeps the signed prekey with the highest id', async ({ device }) => {
    for (const signedId of [1, 3, 2]) await uploadPrekeys(device, signedId, []);

    expect(await fetchStatus(device)).toMatchObject({ signedPrekeyId: 3 });
  });

  it('keeps the newest 100 one-time prekeys', async ({ device }) => {
    for (let start = 0; start < 120; start += 20)
      await uploadPrekeys(device, 1, createRange(start, 20));

    expect(await fetchStatus(device)).toMatchObject({ oneTimePrekeyIds: createRange(20, 100) });
  });

  it('stores nothing that another device signed', async ({ device, peer }) => {
    const response = await device.sendRequest(
      'PUT /prekeys',
      createPrekeyUploadBody(peer.identity, 1, [2]),
    );

    expect(response.body).toMatchObject({ code: 'invalidSignature' });
    expect(await fetchStatus(device)).toEqual({ signedPrekeyId: null, oneTimePrekeyIds: [] });
  });
});

describe('POST /prekeys/claim', () => {
  it('hands each one-time prekey to one of several concurrent claims', async ({ device, peer }) => {
    await uploadPrekeys(device, 1, [2, 3, 4, 5]);

    const ids = await Promise.all(createRange(0, 6).map(() => claimOneTimeId(peer, device)));

    expect(ids.sort()).toEqual([2, 3, 4, 5, null, null]);
  });

  it('gives one account at most 10 one-time prekeys of a device', async ({ device, peer }) => {
    await uploadPrekeys(device, 1, createRange(1, 12));

    await Promise.all(createRange(0, 12).map(() => claimOneTimeId(peer, device)));

    expect(await fetchStatus(device)).toMatchObject({ oneTimePrekeyIds: [11, 12] });
  });

  it('answers 404 for a removed device', async ({ device, peer }) => {
    await uploadPrekeys(device, 1, [2]);
    await device.sendRequest(`DELETE /devices/${device.deviceId}`);

    const response = await peer.sendRequest('POST /prekeys/claim', { deviceId: device.deviceId });

    expect(response.status).toBe(404);
  });

  it('limits the claims of an account', async () => {
    const limits = { prekeyClaimsPerAccount: { points: 1, windowMs: MINUTE_MS } };
    const device = await signUpDevice(await startDedicatedServer({ limits }));
    const body = { deviceId: device.deviceId };
    await device.sendRequest('POST /prekeys/claim', body);

    expect((await device.sendRequest('POST /prekeys/claim', body)).status).toBe(429);
  });
});
