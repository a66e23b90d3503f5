import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyLoggerOptions } from 'fastify';

export type Logger = Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>;

export interface LogStream {
  write: (line: string) => void;
}

/** Drizzle's error quotes the statement's parameters; the driver's error inside it does not. */
export function unwrapQueryError(error: unknown): Error {
  const unwrapped = error instanceof DrizzleQueryError ? error.cause : error;
  return unwrapped instanceof Error ? unwrapped : new Error(String(unwrapped));
}

/** Fastify's default serializers would log URLs, which hold ids, and client addresses. */
export function createLoggerOptions(stream: LogStream): FastifyLoggerOptions {
  return {
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => {
        const { name, message, stack = '' } = unwrapQueryError(error);
        return { type: name, message, stack };
      },
    },
  };
}
