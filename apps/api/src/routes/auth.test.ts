import { CODE_LOCKOUT_MS, MINUTE_MS, ONE_TIME_CODE_TTL_MS, RELAY_LIMITS } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import type { TestServer } from '../../dev/test-server';
import { it, startDedicatedServer } from '../../test/support/fixtures';
import { sendRequest, type HttpResponse } from '../../test/support/http';
import { generatePhoneNumber, signIn } from '../../test/support/test-device';

function requestCode(server: TestServer, phone: string, address?: string): Promise<HttpResponse> {
  const headers = address === undefined ? undefined : { 'x-forwarded-for': address };
  return sendRequest(server, 'POST /auth/code', { body: { phone }, headers });
}

async function startSignIn(server: TestServer, phone = generatePhoneNumber()) {
  await requestCode(server, phone);
  const rightCode = server.getLastCode(phone);
  const wrongCode = rightCode === '000000' ? '000001' : '000000';
  const submitCode = (code: string) =>
    sendRequest(server, 'POST /auth/verify', { body: { phone, code } });
  return {
    phone,
    submitRightCode: () => submitCode(rightCode),
    submitWrongCodes: (count: number) =>
      Promise.all(Array.from({ length: count }, () => submitCode(wrongCode))),
  };
}

describe('POST /auth/code', () => {
  it('replies the same for a known and an unknown number', async ({ server, device }) => {
    const known = await requestCode(server, device.phone);
    const unknown = await requestCode(server, generatePhoneNumber());

    expect([known.status, unknown.status]).toEqual([204, 204]);
  });

  it.for(['2025550123', '+1 202 555 0123', '+1202555', '+5212221234567'])(
    'refuses %s, which is not canonical E.164',
    async (phone, { server }) => {
      expect(await requestCode(server, phone)).toMatchObject({
        status: 400,
        body: { code: 'invalidRequest' },
      });
    },
  );

  it('sends one number at most 10 codes a day', async () => {
    const server = await startDedicatedServer({ limits: RELAY_LIMITS });
    const phone = generatePhoneNumber();

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => requestCode(server, phone)),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it('does not count a code that the gateway refused', async () => {
    const limits = { codesPerNumber: { points: 1, windowMs: MINUTE_MS } };
    const server = await startDedicatedServer({ limits });
    const phone = generatePhoneNumber();
    server.smsGateway.isAvailable = false;
    const refused = await requestCode(server, phone);
    server.smsGateway.isAvailable = true;

    const retried = await requestCode(server, phone);

    expect(refused.body).toMatchObject({ code: 'smsUnavailable' });
    expect(retried.status).toBe(204);
  });

  it.for([
    { trustedProxies: [], expectedStatus: 429 },
    { trustedProxies: ['127.0.0.1'], expectedStatus: 204 },
  ])(
    'answers $expectedStatus to a second forwarded address when the trusted proxies are $trustedProxies',
    async ({ trustedProxies, expectedStatus }) => {
      const limits = { codesPerAddress: { points: 1, windowMs: MINUTE_MS } };
      const server = await startDedicatedServer({ limits, trustedProxies });
      await requestCode(server, generatePhoneNumber(), '192.0.2.1');

      const response = await requestCode(server, generatePhoneNumber(), '192.0.2.2');

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('POST /auth/verify', () => {
  it('gives a number the same account id and a new token each time', async ({ server, device }) => {
    const credentials = await signIn(server, device.phone);

    expect(credentials.accountId).toBe(device.accountId);
    expect(credentials.sessionToken).not.toBe(device.sessionToken);
  });

  it('accepts a code once, even from concurrent requests', async ({ server }) => {
    const { submitRightCode } = await startSignIn(server);

    const responses = await Promise.all([submitRightCode(), submitRightCode()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('accepts only the newest code', async ({ server }) => {
    const first = await startSignIn(server);
    await startSignIn(server, first.phone);

    expect((await first.submitRightCode()).body).toMatchObject({ code: 'wrongCode' });
  });

  it('refuses a code after 10 minutes', async ({ server }) => {
    const { submitRightCode } = await startSignIn(server);

    await server.clock.advanceTime(ONE_TIME_CODE_TTL_MS);

    expect((await submitRightCode()).body).toMatchObject({ code: 'codeExpired' });
  });

  it('compares 5 of 20 concurrent wrong codes, and then refuses the right one', async ({
    server,
  }) => {
    const { submitWrongCodes, submitRightCode } = await startSignIn(server);

    const responses = await submitWrongCodes(20);

    // The fifth comparison starts the lockout, so it is among the 429s.
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(4);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(16);
    expect(await submitRightCode()).toMatchObject({ status: 429, body: { code: 'lockedOut' } });
  });

  it('sends no code during a lockout, and says when to retry', async ({ server }) => {
    const { phone, submitWrongCodes } = await startSignIn(server);
    await submitWrongCodes(5);

    const { status, headers } = await requestCode(server, phone);

    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeCloseTo(600, -2);
  });

  it('does not restore the locked code when the lockout ends', async ({ server }) => {
    const { submitWrongCodes, submitRightCode } = await startSignIn(server);
    await submitWrongCodes(5);

    await server.clock.advanceTime(CODE_LOCKOUT_MS);

    expect((await submitRightCode()).body).toMatchObject({ code: 'codeExpired' });
  });

  it('resets the count when the lockout ends', async ({ server }) => {
    const first = await startSignIn(server);
    await first.submitWrongCodes(5);
    await server.clock.advanceTime(CODE_LOCKOUT_MS);

    const second = await startSignIn(server, first.phone);

    expect(await second.submitWrongCodes(1)).toMatchObject([{ body: { attemptsLeft: 4 } }]);
  });

  it('resets the count after a success', async ({ server }) => {
    const first = await startSignIn(server);
    await first.submitWrongCodes(3);
    await first.submitRightCode();

    const second = await startSignIn(server, first.phone);

    expect(await second.submitWrongCodes(1)).toMatchObject([{ body: { attemptsLeft: 4 } }]);
  });

  it('keeps the count when a new code is sent', async ({ server }) => {
    const first = await startSignIn(server);
    await first.submitWrongCodes(3);

    const second = await startSignIn(server, first.phone);

    expect(await second.submitWrongCodes(1)).toMatchObject([{ body: { attemptsLeft: 1 } }]);
  });

  it('counts no attempt while there is no valid code', async ({ server }) => {
    const first = await startSignIn(server);
    await server.clock.advanceTime(ONE_TIME_CODE_TTL_MS);
    await first.submitWrongCodes(6);

    const second = await startSignIn(server, first.phone);

    expect((await second.submitRightCode()).status).toBe(200);
  });
});
