import { utf8 } from '@scure/base';

import {
  decryptEnvelope,
  deserializeSession,
  encryptEnvelope,
  serializeSession,
  type ChatKey,
  type Session,
} from '../src';
import type { Envelope } from '../src/session/envelope';
import { primitives } from './test-support';

interface MessageOptions {
  now?: number;
  chatKey?: ChatKey;
}

/** One side of a session. Like the app, it serializes the session after each successful step. */
export interface TestEndpoint {
  encryptText(text: string, options?: MessageOptions): Envelope;
  decryptText(envelope: Envelope, options?: MessageOptions): string;
  discardMessages(count: number): void;
  getSession(): Session;
}

export function createTestEndpoint(initialSession: Session): TestEndpoint {
  let serialized = serializeSession(initialSession);

  function getSession(): Session {
    return deserializeSession(serialized);
  }

  function encryptText(text: string, options?: MessageOptions): Envelope {
    const input = { type: 'message', plaintext: utf8.decode(text), now: 0, ...options };
    const { session, envelope } = encryptEnvelope(primitives, getSession(), input);
    serialized = serializeSession(session);
    return envelope;
  }

  function decryptText(envelope: Envelope, options?: MessageOptions): string {
    const input = { envelope, now: 0, ...options };
    const { session, plaintext } = decryptEnvelope(primitives, getSession(), input);
    serialized = serializeSession(session);
    return utf8.encode(plaintext);
  }

  function discardMessages(count: number): void {
    for (let index = 0; index < count; index++) encryptText('');
  }

  return { encryptText, decryptText, discardMessages, getSession };
}
