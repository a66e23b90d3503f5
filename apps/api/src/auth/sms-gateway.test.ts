import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpSmsGateway } from './sms-gateway';

const SMS = { to: '+12025550123', text: '123456' };

async function startGateway(statusCode: number) {
  const requests: unknown[] = [];
  const server = Fastify({ forceCloseConnections: true }).post('/', ({ headers, body }, reply) => {
    requests.push({ authorization: headers.authorization, body });
    return reply.code(statusCode).header('location', '/').send(body);
  });
  onTestFinished(() => server.close());
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { requests, gateway: createHttpSmsGateway({ url, token: 'gateway-token' }) };
}

describe('createHttpSmsGateway', () => {
  it('posts the message as JSON with the bearer token', async () => {
    const { gateway, requests } = await startGateway(202);

    await gateway.sendSms(SMS);

    expect(requests).toEqual([{ authorization: 'Bearer gateway-token', body: SMS }]);
  });

  it.each([307, 401, 500])(
    'fails on status %i without quoting the response',
    async (statusCode) => {
      const { gateway } = await startGateway(statusCode);

      await expect(gateway.sendSms(SMS)).rejects.toEqual(
        new Error(`SMS gateway responded with status ${statusCode}`),
      );
    },
  );
});
