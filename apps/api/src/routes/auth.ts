import { codeRequestSchema, credentialsSchema, verifyRequestSchema } from '@alcove/protocol';
import { sendCode, verifyCode } from '../auth/sign-in';
import type { Services } from '../services';
import { getAddressKey } from './client-address';
import type { HttpServer } from './http-server';

export function registerAuthRoutes(
  server: HttpServer,
  services: Services<'database' | 'clock' | 'hashes' | 'rateLimiter' | 'smsGateway' | 'logger'>,
): void {
  const { rateLimiter } = services;

  server.post('/auth/code', {
    config: { access: 'public' },
    schema: { body: codeRequestSchema },
    async handler(request, reply) {
      await rateLimiter.enforceLimit('codesPerAddress', getAddressKey(request.ip));
      await sendCode(services, request.body.phone);
      return reply.code(204).send();
    },
  });

  server.post('/auth/verify', {
    config: { access: 'public' },
    schema: { body: verifyRequestSchema, response: { 200: credentialsSchema } },
    async handler(request) {
      await rateLimiter.enforceLimit('anonymousRequestsPerAddress', getAddressKey(request.ip));
      return verifyCode(services, request.body.phone, request.body.code);
    },
  });
}
