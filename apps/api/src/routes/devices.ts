import { verifyDeviceRevocation } from '@alcove/crypto';
import {
  accountReferenceSchema,
  deviceListSchema,
  deviceReferenceSchema,
  deviceRegistrationSchema,
  deviceRevocationSchema,
} from '@alcove/protocol';
import { runTransaction } from '../db/database';
import { findDevice, listDevices, type Device } from '../devices/device-lists';
import { registerDevice } from '../devices/register-device';
import { removeDevices } from '../devices/remove-devices';
import { RequestError } from '../request-error';
import type { Services } from '../services';
import { getCaller, requireSession } from './authentication';
import { getAddressKey } from './client-address';
import type { HttpServer } from './http-server';

export function registerDeviceRoutes(
  server: HttpServer,
  services: Services<'database' | 'clock' | 'realtime' | 'rateLimiter'>,
): void {
  const { database, clock, realtime, rateLimiter } = services;

  async function removeDevice({ id, accountId }: Device): Promise<void> {
    const now = clock.getTime();
    await runTransaction(database, (transaction) => removeDevices(transaction, [id], now));
    realtime.announceDeviceChange({ accountId, signedOutDeviceIds: [id] });
  }

  server.post('/devices', {
    config: { access: ['unregistered', 'registered'] },
    schema: { body: deviceRegistrationSchema },
    async handler(request, reply) {
      const session = requireSession(request, ['unregistered', 'registered']);
      await registerDevice(services, session, request.body);
      return reply.code(204).send();
    },
  });

  server.get('/devices/:accountId', {
    schema: { params: accountReferenceSchema, response: { 200: deviceListSchema } },
    async handler(request) {
      const query = { ...request.params, callerAccountId: getCaller(request).accountId };
      const activity = { now: clock.getTime(), isConnected: realtime.isConnected };
      return { devices: await listDevices(database, query, activity) };
    },
  });

  server.get('/device-owners/:deviceId', {
    schema: { params: deviceReferenceSchema, response: { 200: accountReferenceSchema } },
    async handler(request) {
      const device = await findDevice(database, request.params.deviceId);
      if (!device) throw new RequestError('notFound', 'deviceId is unknown');
      return { accountId: device.accountId };
    },
  });

  server.delete('/devices/:deviceId', {
    schema: { params: deviceReferenceSchema },
    async handler(request, reply) {
      const device = await findDevice(database, request.params.deviceId);
      if (device?.accountId !== getCaller(request).accountId) {
        throw new RequestError('notFound', 'deviceId is not a device of this account');
      }
      await removeDevice(device);
      return reply.code(204).send();
    },
  });

  server.post('/devices/revoke', {
    config: { access: 'public' },
    schema: { body: deviceRevocationSchema },
    async handler(request, reply) {
      await rateLimiter.enforceLimit('anonymousRequestsPerAddress', getAddressKey(request.ip));
      const device = await findDevice(database, request.body.deviceId);
      if (device?.removedAt === null) {
        if (!verifyDeviceRevocation(device, request.body)) {
          throw new RequestError('invalidSignature', 'signature was not made by deviceId');
        }
        await removeDevice(device);
      }
      return reply.code(204).send();
    },
  });
}
