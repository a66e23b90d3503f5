import { sessionTokenSchema } from '@alcove/protocol';
import type { FastifyRequest } from 'fastify';
import { findSession, type Session, type SessionInState } from '../auth/sessions';
import { RequestError } from '../request-error';
import type { Services } from '../services';
import type { HttpServer } from './http-server';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. By default, only a registered device. */
    access?: 'public' | Session['state'][];
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

function isInState<State extends Session['state']>(
  session: Session | null,
  states: State[],
): session is SessionInState<State> {
  return states.some((state) => state === session?.state);
}

export function requireSession<State extends Session['state']>(
  { session }: FastifyRequest,
  states: State[],
): SessionInState<State> {
  if (isInState(session, states)) return session;
  throw new RequestError('unauthorized', 'session token is missing or not valid for this route');
}

export function getCaller(request: FastifyRequest): SessionInState<'registered'> {
  return requireSession(request, ['registered']);
}

/** Checks the bearer token of every request before its body is read. */
export function registerAuthentication(
  server: HttpServer,
  { database, clock }: Services<'database' | 'clock'>,
): void {
  server.decorateRequest('session', null);
  server.addHook('preParsing', async (request) => {
    const { access = ['registered'] } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = sessionTokenSchema.safeParse(
      request.headers.authorization?.replace(/^Bearer /i, ''),
    );
    if (token.success) request.session = await findSession(database, token.data, clock.getTime());
    requireSession(request, access);
  });
}
