// Devices and sessions for tests and benchmarks. No Node import, so it also runs on Hermes.
import {
  acceptSession,
  createSession,
  decryptEnvelope,
  deriveIdentity,
  encryptEnvelope,
  generateIdentitySeeds,
  generatePrekey,
  generateRandomId,
  type CryptoPrimitives,
  type LocalParty,
  type PeerParty,
  type PrekeyBundle,
  type Session,
} from '../src';

export type TestDevice = LocalParty & PeerParty;

export interface TestPrekeys {
  bundle: PrekeyBundle;
  signedPrekey: Uint8Array;
  oneTimePrekey: Uint8Array;
}

export function createTestDevice(primitives: CryptoPrimitives): TestDevice {
  const identity = deriveIdentity(primitives, generateIdentitySeeds(primitives));
  return { accountId: generateRandomId(primitives), identity, publicKeys: identity.publicKeys };
}

export function createTestPrekeys(primitives: CryptoPrimitives, device: TestDevice): TestPrekeys {
  const signed = generatePrekey(primitives, device.identity, 'signed', 1);
  const oneTime = generatePrekey(primitives, device.identity, 'oneTime', 2);
  return {
    bundle: { signedPrekey: signed.publicPrekey, oneTimePrekey: oneTime.publicPrekey },
    signedPrekey: signed.privatePrekey,
    oneTimePrekey: oneTime.privatePrekey,
  };
}

/** Returns both sides after one message each way: in epoch 1, with the initiator's turn to step. */
export function establishTestSessions(
  primitives: CryptoPrimitives,
  now: number,
): { initiator: Session; responder: Session } {
  const initiator = createTestDevice(primitives);
  const responder = createTestDevice(primitives);
  const { bundle, ...privatePrekeys } = createTestPrekeys(primitives, responder);
  const message = { type: 'message', plaintext: new Uint8Array(0), now };

  const session = createSession(primitives, { local: initiator, peer: responder, bundle, now });
  const first = encryptEnvelope(primitives, session, message);
  const accepted = acceptSession(primitives, {
    local: responder,
    peer: initiator,
    ...privatePrekeys,
    envelope: first.envelope,
    now,
  });
  const reply = encryptEnvelope(primitives, accepted.session, message);
  const answered = decryptEnvelope(primitives, first.session, { envelope: reply.envelope, now });
  return { initiator: answered.session, responder: reply.session };
}
