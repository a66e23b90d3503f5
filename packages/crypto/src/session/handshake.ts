// PQXDH (https://signal.org/docs/specifications/pqxdh/) with a second encapsulation, to the
// responder's identity key, so that forging a prekey signature does not reveal the session.
import { hex } from '@scure/base';

import { DecryptionError, KeyExchangeError } from '../errors';
import {
  getPublicParty,
  listPartyFields,
  type LocalParty,
  type PeerParty,
} from '../identity/party';
import { computeFingerprint, deriveDeviceId, getAgreementPublicKey } from '../identity/public-keys';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import {
  assertAgreementPublicKey,
  assertPqPublicKey,
  computeAgreementSecret,
  decapsulateSecret,
  derivePqKeyPair,
  encapsulateSecret,
  generateAgreementKeyPair,
  generateHybridKeyPair,
} from '../primitives/key-agreement';
import { deriveKey, hashLabelled } from '../primitives/labelled';
import { runInSecretScope } from '../primitives/secret-scope';
import type { Chain } from './chain';
import { listHandshakeFields, type Handshake } from './header';
import { decodePrivatePrekey, hashPrekey, verifyPrekey, type PrekeyBundle } from './prekeys';
import type { Session } from './session';

const NO_BYTES = new Uint8Array(0);

interface HandshakeContext {
  local: LocalParty;
  peer: PeerParty;
  now: number;
}

export interface ResponderContext extends HandshakeContext {
  /** The private prekeys whose ids the handshake names; `null` for one that is not stored. */
  signedPrekey: Uint8Array | null;
  oneTimePrekey: Uint8Array | null;
}

interface Transcript {
  initiator: PeerParty;
  responder: PeerParty;
  signedPrekeyHash: Uint8Array;
  oneTimePrekeyHash: Uint8Array | null;
  handshake: Handshake;
}

/** `dh1` to `dh4` are named as in PQXDH, section 3.3. */
interface HandshakeSecrets {
  dh1: Uint8Array;
  dh2: Uint8Array;
  dh3: Uint8Array;
  dh4: Uint8Array | null;
  pqPrekeySecret: Uint8Array;
  pqIdentitySecret: Uint8Array;
}

interface HandshakeKeys {
  sessionId: string;
  rootKey: Uint8Array;
  initiatorChain: Chain;
}

/**
 * Starts a session as the initiator.
 * @throws KeyExchangeError if a signature or public key in `bundle` or `peer` is invalid.
 */
export function createSession(
  primitives: CryptoPrimitives,
  context: HandshakeContext & { bundle: PrekeyBundle },
): Session {
  const { local, peer, bundle } = context;
  const { signedPrekey, oneTimePrekey } = bundle;
  assertBundleSignatures(peer, bundle);

  return runInSecretScope((track) => {
    const computeSecret = (privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array =>
      track(computeAgreementSecret(privateKey, publicKey));
    const ephemeral = generateAgreementKeyPair(primitives);
    const ephemeralKey = track(ephemeral.privateKey);
    const toPrekey = encapsulateSecret(primitives, (oneTimePrekey ?? signedPrekey).pqPublicKey);
    const toIdentity = encapsulateSecret(primitives, peer.publicKeys.pqPublicKey);
    const secrets = {
      pqPrekeySecret: track(toPrekey.secret),
      pqIdentitySecret: track(toIdentity.secret),
      dh1: computeSecret(local.identity.agreementPrivateKey, signedPrekey.agreementPublicKey),
      dh2: computeSecret(ephemeralKey, getAgreementPublicKey(peer.publicKeys)),
      dh3: computeSecret(ephemeralKey, signedPrekey.agreementPublicKey),
      dh4: oneTimePrekey && computeSecret(ephemeralKey, oneTimePrekey.agreementPublicKey),
    };

    const ratchetKeyPair = generateHybridKeyPair(primitives);
    const handshake = {
      accountId: local.accountId,
      signedPrekeyId: signedPrekey.id,
      oneTimePrekeyId: oneTimePrekey?.id ?? null,
      ephemeralPublicKey: ephemeral.publicKey,
      prekeyCiphertext: toPrekey.ciphertext,
      identityCiphertext: toIdentity.ciphertext,
      ratchetPublicKey: ratchetKeyPair.publicKey,
    };
    const keys = deriveHandshakeKeys(primitives, secrets, {
      initiator: getPublicParty(local),
      responder: peer,
      signedPrekeyHash: hashPrekey(primitives, signedPrekey),
      oneTimePrekeyHash: oneTimePrekey && hashPrekey(primitives, oneTimePrekey),
      handshake,
    });
    return {
      ...createInitialState(primitives, context, keys),
      turn: { side: 'peer', privateKey: ratchetKeyPair.privateKey },
      sendingChain: keys.initiatorChain,
      unacknowledgedHandshake: handshake,
    };
  });
}

/** The result is not authenticated until an envelope has been decrypted with it. */
export function createResponderSession(
  primitives: CryptoPrimitives,
  context: ResponderContext,
  handshake: Handshake,
): Session {
  const { local, peer } = context;
  const usesOneTimePrekey = handshake.oneTimePrekeyId !== null;
  if (!context.signedPrekey || usesOneTimePrekey !== (context.oneTimePrekey !== null)) {
    throw new DecryptionError('missingKey', 'a prekey that the handshake names is not stored');
  }
  // An invalid ratchet key would leave a session that can never send.
  assertAgreementPublicKey(handshake.ratchetPublicKey.agreementPublicKey);
  assertPqPublicKey(handshake.ratchetPublicKey.pqPublicKey);
  const signedPrekey = decodePrivatePrekey(context.signedPrekey);
  const oneTimePrekey = context.oneTimePrekey && decodePrivatePrekey(context.oneTimePrekey);

  return runInSecretScope((track) => {
    const computeSecret = (privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array =>
      track(computeAgreementSecret(privateKey, publicKey));
    const { ephemeralPublicKey, prekeyCiphertext, identityCiphertext } = handshake;
    const pqPrekey = track(derivePqKeyPair((oneTimePrekey ?? signedPrekey).pqSeed).privateKey);
    const secrets = {
      pqPrekeySecret: track(decapsulateSecret(pqPrekey, prekeyCiphertext)),
      pqIdentitySecret: track(decapsulateSecret(local.identity.pqPrivateKey, identityCiphertext)),
      dh1: computeSecret(signedPrekey.agreementPrivateKey, getAgreementPublicKey(peer.publicKeys)),
      dh2: computeSecret(local.identity.agreementPrivateKey, ephemeralPublicKey),
      dh3: computeSecret(signedPrekey.agreementPrivateKey, ephemeralPublicKey),
      dh4: oneTimePrekey && computeSecret(oneTimePrekey.agreementPrivateKey, ephemeralPublicKey),
    };

    const keys = deriveHandshakeKeys(primitives, secrets, {
      initiator: peer,
      responder: getPublicParty(local),
      signedPrekeyHash: signedPrekey.publicKeyHash,
      oneTimePrekeyHash: oneTimePrekey?.publicKeyHash ?? null,
      handshake,
    });
    return {
      ...createInitialState(primitives, context, keys),
      turn: { side: 'local', peerPublicKey: handshake.ratchetPublicKey },
      receivingChain: keys.initiatorChain,
    };
  });
}

function assertBundleSignatures({ publicKeys }: PeerParty, bundle: PrekeyBundle): void {
  if (!verifyPrekey(publicKeys, 'signed', bundle.signedPrekey)) {
    throw new KeyExchangeError('signature of signedPrekey is invalid');
  }
  if (bundle.oneTimePrekey && !verifyPrekey(publicKeys, 'oneTime', bundle.oneTimePrekey)) {
    throw new KeyExchangeError('signature of oneTimePrekey is invalid');
  }
}

function deriveHandshakeKeys(
  primitives: CryptoPrimitives,
  { dh1, dh2, dh3, dh4, pqPrekeySecret, pqIdentitySecret }: HandshakeSecrets,
  transcript: Transcript,
): HandshakeKeys {
  const salt = hashLabelled(primitives, 'handshake/transcript', [
    ...listPartyFields(primitives, transcript.initiator),
    ...listPartyFields(primitives, transcript.responder),
    transcript.signedPrekeyHash,
    transcript.oneTimePrekeyHash ?? NO_BYTES,
    ...listHandshakeFields(transcript.handshake),
  ]);
  const secrets = [dh1, dh2, dh3, dh4 ?? NO_BYTES, pqPrekeySecret, pqIdentitySecret];
  const chainKey = deriveKey(primitives, { label: 'handshake/chain-key', secrets, salt });
  return {
    sessionId: hex.encode(salt),
    rootKey: deriveKey(primitives, { label: 'handshake/root-key', secrets, salt }),
    initiatorChain: { epoch: 0, index: 0, key: chainKey },
  };
}

function createInitialState(
  primitives: CryptoPrimitives,
  { local, peer, now }: HandshakeContext,
  { sessionId, rootKey }: HandshakeKeys,
): Omit<Session, 'turn'> {
  return {
    id: sessionId,
    localDeviceId: local.identity.deviceId,
    peerDeviceId: deriveDeviceId(computeFingerprint(primitives, peer.publicKeys)),
    createdAt: now,
    rootKey,
    epoch: 0,
    lastStepAt: now,
    messageCountSinceStep: 0,
    sendingChain: null,
    previousChainLength: 0,
    receivingChain: null,
    skippedRanges: [],
    unacknowledgedHandshake: null,
    unacknowledgedStep: null,
  };
}
