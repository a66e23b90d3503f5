import {
  deviceReferenceSchema,
  prekeyBundleSchema,
  prekeyStatusSchema,
  prekeyUploadSchema,
} from '@alcove/protocol';
import { claimPrekeyBundle, getPrekeyStatus, storePrekeys } from '../devices/prekeys';
import type { Services } from '../services';
import { getCaller } from './authentication';
import type { HttpServer } from './http-server';

export function registerPrekeyRoutes(
  server: HttpServer,
  services: Services<'database' | 'rateLimiter'>,
): void {
  const { database, rateLimiter } = services;

  server.get('/prekeys', {
    schema: { response: { 200: prekeyStatusSchema } },
    handler: (request) => getPrekeyStatus(database, getCaller(request).deviceId),
  });

  server.put('/prekeys', {
    schema: { body: prekeyUploadSchema },
    async handler(request, reply) {
      const { accountId, deviceId } = getCaller(request);
      await rateLimiter.enforceLimit('prekeyUploadsPerAccount', accountId);
      await storePrekeys(database, deviceId, request.body);
      return reply.code(204).send();
    },
  });

  server.post('/prekeys/claim', {
    schema: { body: deviceReferenceSchema, response: { 200: prekeyBundleSchema } },
    async handler(request) {
      const { accountId } = getCaller(request);
      await rateLimiter.enforceLimit('prekeyClaimsPerAccount', accountId);
      return claimPrekeyBundle(services, accountId, request.body.deviceId);
    },
  });
}
