import { createHmac } from 'node:crypto';
import {
  iceServerListSchema,
  SECOND_MS,
  TURN_CREDENTIAL_TTL_MS,
  type IceServer,
} from '@alcove/protocol';
import type { Services, TurnSettings } from '../services';
import { getCaller } from './authentication';
import type { HttpServer } from './http-server';

/** The scheme of coturn's `use-auth-secret` (draft-uberti-behave-turn-rest). */
function createIceServer({ urls, secret }: TurnSettings, user: string, now: number): IceServer {
  const username = `${Math.floor((now + TURN_CREDENTIAL_TTL_MS) / SECOND_MS)}:${user}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { urls, username, credential };
}

export function registerCallRoutes(
  server: HttpServer,
  { clock, hashes, turn }: Services<'clock' | 'hashes' | 'turn'>,
): void {
  server.get('/calls/ice-servers', {
    schema: { response: { 200: iceServerListSchema } },
    handler(request) {
      const user = hashes.deriveTurnUser(getCaller(request).accountId);
      return { iceServers: turn ? [createIceServer(turn, user, clock.getTime())] : [] };
    },
  });
}
