import { createHmac } from 'node:crypto';
import { iceServerListSchema, SECOND_MS, TURN_CREDENTIAL_TTL_MS } from '@alcove/protocol';
import { describe, expect } from 'vitest';
import { it, startDedicatedServer } from '../../test/support/fixtures';
import { signUpDevice } from '../../test/support/test-device';

describe('GET /calls/ice-servers', () => {
  it('offers no server unless one is configured', async ({ device }) => {
    expect((await device.sendRequest('GET /calls/ice-servers')).body).toEqual({ iceServers: [] });
  });

  it('signs an expiring username with the TURN secret', async () => {
    const turn = { urls: ['turn:127.0.0.1:3478'], secret: 'turn-secret' };
    const server = await startDedicatedServer({ turn });
    const device = await signUpDevice(server);

    const { body } = await device.sendRequest('GET /calls/ice-servers');

    const username = iceServerListSchema.parse(body).iceServers[0]?.username ?? '';
    const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
    const lifetimeMs = parseInt(username) * SECOND_MS - server.clock.getTime();
    expect(body).toEqual({ iceServers: [{ urls: turn.urls, username, credential }] });
    expect(lifetimeMs / TURN_CREDENTIAL_TTL_MS).toBeCloseTo(1);
  });
});
