import {
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_REQUEST_BODY_BYTES,
  MINUTE_MS,
  SECOND_MS,
  UPLOAD_TIMEOUT_MS,
  type ErrorResponse,
} from '@alcove/protocol';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { createLoggerOptions, type LogStream } from '../logging';
import { RequestError } from '../request-error';

const IDLE_CONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_ERROR_MESSAGE_LENGTH = 300;

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpServerOptions {
  logStream: LogStream;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
}

function createErrorResponse(error: FastifyError | RequestError): ErrorResponse {
  if (error instanceof RequestError) return error.response;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return { code: 'serverError', message: 'internal error' };
  return {
    code: statusCode === 413 ? 'payloadTooLarge' : 'invalidRequest',
    message: message.slice(0, MAX_ERROR_MESSAGE_LENGTH),
  };
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const response = createErrorResponse(error);
  const hasClientAborted = reply.raw.destroyed;
  if (response.code === 'serverError' && !hasClientAborted) {
    request.log.error({ err: error }, 'request failed');
  }
  if (response.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(response.retryAfterMs / SECOND_MS));
  }
  reply.code(HTTP_STATUS_BY_ERROR_CODE[response.code]).send(response);
}

export function createHttpServer({ logStream, trustedProxies }: HttpServerOptions): HttpServer {
  return Fastify({
    logger: createLoggerOptions(logStream),
    trustProxy: trustedProxies,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  })
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(sendError)
    .setNotFoundHandler(() => {
      throw new RequestError('notFound', 'no such route');
    })
    .addHook('onRequest', (_request, reply, done) => {
      // A phone's HTTP cache is not encrypted, and replies show who its contacts are.
      reply.header('cache-control', 'no-store');
      done();
    })
    .addHook('onResponse', (request, _reply, done) => {
      // `close` ends only the connections that are idle then, and waits for the others.
      const nodeServer = request.server.server;
      if (!nodeServer.listening) nodeServer.closeIdleConnections();
      done();
    })
    .withTypeProvider<ZodTypeProvider>();
}
