import { randomBytes } from 'node:crypto';
import { generateRandomId, hashDeviceList } from '@alcove/crypto';
import { describe, expect } from 'vitest';
import type { TestServer } from '../dev/test-server';
import { countQueuedEnvelopes, it } from '../test/support/fixtures';
import { sendRequest } from '../test/support/http';
import {
  createPrekeyUploadBody,
  createRegistrationBody,
  signIn,
  signUpDevice,
  type TestDevice,
} from '../test/support/test-device';
import { connectSocket, createEnvelope } from '../test/support/test-socket';
import { primitives } from './primitives';

/** The account at which every request is aimed. */
type Owner = TestDevice & { fileId: string };

interface RouteCase {
  route: string;
  createBody?: (owner: Owner) => unknown;
  /** The status for a valid token of another account. */
  status: number;
  /** The route takes no token, so `status` applies to every caller. */
  isPublic?: boolean;
}

const ROUTE_CASES: RouteCase[] = [
  { route: 'GET /health', status: 200, isPublic: true },
  { route: 'POST /auth/code', status: 204, isPublic: true, createBody: ({ phone }) => ({ phone }) },
  {
    route: 'POST /auth/verify',
    status: 401,
    isPublic: true,
    createBody: ({ phone }) => ({ phone, code: '000000' }),
  },
  {
    route: 'POST /devices/revoke',
    status: 400,
    isPublic: true,
    createBody: ({ deviceId }) => ({ deviceId, signature: randomBytes(64).toString('base64') }),
  },
  {
    route: 'POST /devices',
    status: 400,
    createBody: (owner) => createRegistrationBody(owner.identity, owner.sessionToken),
  },
  { route: 'GET /devices/:accountId', status: 200 },
  { route: 'GET /device-owners/:deviceId', status: 200 },
  { route: 'DELETE /devices/:deviceId', status: 404 },
  { route: 'GET /prekeys', status: 200 },
  {
    route: 'PUT /prekeys',
    status: 400,
    createBody: ({ identity }) => createPrekeyUploadBody(identity, 2, []),
  },
  { route: 'POST /prekeys/claim', status: 200, createBody: ({ deviceId }) => ({ deviceId }) },
  { route: 'POST /contacts/match', status: 200, createBody: () => ({ hashes: [] }) },
  { route: 'PUT /files/:id', status: 409, createBody: () => randomBytes(16) },
  { route: 'GET /files/:id', status: 200 },
  { route: 'DELETE /files/:id', status: 204 },
  { route: 'GET /calls/ice-servers', status: 200 },
  { route: 'DELETE /account', status: 204 },
];

interface TokenCase {
  title: string;
  createToken: (server: TestServer, owner: TestDevice) => Promise<string | undefined>;
  admittedRoute?: string;
}

const INVALID_TOKENS: TokenCase[] = [
  { title: 'no token', createToken: () => Promise.resolve(undefined) },
  {
    title: 'a token without a device',
    admittedRoute: 'POST /devices',
    createToken: async (server, owner) => (await signIn(server, owner.phone)).sessionToken,
  },
  {
    title: "a removed device's token",
    async createToken(server, owner) {
      const removed = await signUpDevice(server, owner.phone);
      await owner.sendRequest(`DELETE /devices/${removed.deviceId}`);
      return removed.sessionToken;
    },
  },
];

async function createOwner(server: TestServer): Promise<Owner> {
  const owner = { ...(await signUpDevice(server)), fileId: generateRandomId(primitives) };
  await owner.sendRequest('PUT /prekeys', createPrekeyUploadBody(owner.identity, 1, []));
  await owner.sendRequest(`PUT /files/${owner.fileId}`, randomBytes(16));
  return owner;
}

/** Leaves out `sign_ins`, because anybody may ask for a code. */
async function readOwnerRows(server: TestServer, owner: Owner): Promise<string[]> {
  const isOwnerRow = new RegExp(`^(?!sign_ins).*(${owner.accountId}|${owner.deviceId})`);
  return (await server.dumpDatabase()).split('\n').filter((row) => isOwnerRow.test(row));
}

async function callRoute(
  server: TestServer,
  owner: Owner,
  { route, createBody }: RouteCase,
  sessionToken?: string,
) {
  const target = route
    .replace(':accountId', owner.accountId)
    .replace(':deviceId', owner.deviceId)
    .replace(':id', owner.fileId);
  const rowsBefore = await readOwnerRows(server, owner);
  const { status } = await sendRequest(server, target, { sessionToken, body: createBody?.(owner) });
  const rowsAfter = await readOwnerRows(server, owner);
  return { status, isOwnerChanged: rowsAfter.join() !== rowsBefore.join() };
}

const itWithOwner = it.extend('owner', { scope: 'file' }, ({ server }) => createOwner(server));

describe.for(INVALID_TOKENS)('with $title', ({ createToken, admittedRoute }) => {
  itWithOwner.for(ROUTE_CASES)('$route changes nothing', async (routeCase, { server, owner }) => {
    const result = await callRoute(server, owner, routeCase, await createToken(server, owner));

    const isAdmitted = routeCase.isPublic ?? routeCase.route === admittedRoute;
    expect(result).toEqual({ status: isAdmitted ? routeCase.status : 401, isOwnerChanged: false });
  });

  it('the socket is refused, and with it every event', async ({ server, device }) => {
    const sessionToken = await createToken(server, device);

    await expect(connectSocket(server, { sessionToken })).rejects.toThrow('unauthorized');
  });
});

describe("with another account's token", () => {
  itWithOwner.for(ROUTE_CASES)(
    '$route answers $status',
    async (routeCase, { server, owner, peer }) => {
      const result = await callRoute(server, owner, routeCase, peer.sessionToken);

      expect(result).toEqual({ status: routeCase.status, isOwnerChanged: false });
    },
  );

  it('envelope cannot name another sender', async ({ server, device, peer }) => {
    const { sendEnvelope } = await connectSocket(server, peer);

    expect(await sendEnvelope(createEnvelope(device, peer))).toBe('rejected');
  });

  it("ack cannot delete another device's envelope", async ({ server, device, peer }) => {
    const { socket, sendEnvelope } = await connectSocket(server, peer);
    const envelope = createEnvelope(peer, device);
    await sendEnvelope(envelope);

    socket.emit('ack', envelope);
    await sendEnvelope(createEnvelope(peer, device));

    expect(await countQueuedEnvelopes(server, device)).toBe(2);
  });

  it('presence reveals only the hash of the device list', async ({ server, device, peer }) => {
    const { subscribePresence } = await connectSocket(server, peer);
    const deviceListHash = hashDeviceList(primitives, [device.deviceId]);

    expect(await subscribePresence([device.accountId])).toEqual({
      presences: [{ accountId: device.accountId, deviceListHash }],
    });
  });
});
