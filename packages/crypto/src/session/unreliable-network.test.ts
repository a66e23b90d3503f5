// Two devices exchange messages while the network drops, reorders and duplicates envelopes.
import { utf8 } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createTestDevice,
  createTestPrekeys,
  type TestDevice,
  type TestPrekeys,
} from '../../dev/test-devices';
import { getFailureReason, primitives, PROPERTY_SEED } from '../../dev/test-support';
import { acceptSession, decryptEnvelope, encryptEnvelope, type Envelope } from './envelope';
import { createSession } from './handshake';
import { parseHeader } from './header';
import { STEP_INTERVAL_MS } from './limits';
import { deserializeSession, serializeSession } from './serialization';
import type { Session } from './session';

type Side = 'first' | 'second';
type Device = TestDevice & TestPrekeys;
type NetworkEvent =
  | { kind: 'send'; sender: Side; elapsedMs: number }
  | { kind: 'deliver' | 'drop' | 'duplicate'; index: number };

function createDevice(): Device {
  const device = createTestDevice(primitives);
  return { ...device, ...createTestPrekeys(primitives, device) };
}

/** Keeps every session, and sends on the one most recently created or decrypted. */
function createClient(local: Device, peer: Device) {
  const storedSessions = new Map<string, Uint8Array>();
  let currentSessionId = '';

  function loadSession(sessionId: string): Session | undefined {
    const serialized = storedSessions.get(sessionId);
    return serialized && deserializeSession(serialized);
  }

  function storeSession(session: Session): void {
    storedSessions.set(session.id, serializeSession(session));
    currentSessionId = session.id;
  }

  function encryptText(text: string, now: number): Envelope {
    const current =
      loadSession(currentSessionId) ??
      createSession(primitives, { local, peer, bundle: peer.bundle, now });
    const message = { type: 'message', plaintext: utf8.decode(text), now };
    const { session, envelope } = encryptEnvelope(primitives, current, message);
    storeSession(session);
    return envelope;
  }

  function decryptText(envelope: Envelope, now: number): string {
    const { signedPrekey, oneTimePrekey } = local;
    const stored = loadSession(parseHeader(envelope.ciphertext).sessionId);
    const { session, plaintext } = stored
      ? decryptEnvelope(primitives, stored, { envelope, now })
      : acceptSession(primitives, { local, peer, signedPrekey, oneTimePrekey, envelope, now });
    storeSession(session);
    return utf8.encode(plaintext);
  }

  return { encryptText, decryptText };
}

const firstDevice = createDevice();
const secondDevice = createDevice();

/** Runs `events`, then delivers what is left. Returns which texts arrived and which decrypted. */
function simulateNetwork(events: readonly NetworkEvent[]) {
  const first = createClient(firstDevice, secondDevice);
  const second = createClient(secondDevice, firstDevice);
  const inFlight: { recipient: typeof first; envelope: Envelope; text: string }[] = [];
  const deliveredTexts = new Set<string>();
  const decryptedTexts: string[] = [];
  let now = 0;

  function deliverPacket({ recipient, envelope, text }: (typeof inFlight)[number]): void {
    deliveredTexts.add(text);
    getFailureReason(() => decryptedTexts.push(recipient.decryptText(envelope, now)));
  }

  for (const [eventIndex, event] of events.entries()) {
    if (event.kind === 'send') {
      now += event.elapsedMs;
      const [sender, recipient] = event.sender === 'first' ? [first, second] : [second, first];
      const text = `message ${eventIndex}`;
      inFlight.push({ recipient, envelope: sender.encryptText(text, now), text });
      continue;
    }
    const [packet] = inFlight.splice(event.index % Math.max(inFlight.length, 1), 1);
    if (packet && event.kind === 'deliver') deliverPacket(packet);
    if (packet && event.kind === 'duplicate') inFlight.push(packet, packet);
  }
  inFlight.reverse().forEach(deliverPacket);
  return { deliveredTexts: [...deliveredTexts], decryptedTexts };
}

const arbitrarySend = fc.record({
  kind: fc.constant('send'),
  sender: fc.constantFrom('first', 'second'),
  elapsedMs: fc.constantFrom(0, STEP_INTERVAL_MS),
});
const arbitraryTransfer = fc.record({
  kind: fc.constantFrom('deliver', 'deliver', 'deliver', 'drop', 'duplicate'),
  index: fc.nat(),
});
const arbitraryEvents = fc.array<NetworkEvent>(fc.oneof(arbitrarySend, arbitraryTransfer), {
  minLength: 60,
  maxLength: 120,
});

describe('sessions on an unreliable network', () => {
  it.each<[string, NetworkEvent]>([
    ['one device starts', { kind: 'deliver', index: 0 }],
    ['both devices start simultaneously', { kind: 'send', sender: 'second', elapsedMs: 0 }],
  ])('decrypt each delivered message exactly once when %s', (_case, secondEvent) => {
    const firstEvent: NetworkEvent = { kind: 'send', sender: 'first', elapsedMs: 0 };
    const property = fc.property(arbitraryEvents, (events) => {
      const result = simulateNetwork([firstEvent, secondEvent, ...events]);

      expect(result.decryptedTexts).toEqual(result.deliveredTexts);
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
  });
});
