// The key exchange of one pair in a call: offer, answer, confirmation. Each side receives its media
// keys only from the function that verifies the peer's MAC. All four throw `KeyExchangeError`.
import { equalBytes } from '@noble/curves/utils.js';

import { KeyExchangeError } from '../errors';
import { getPublicParty, type LocalParty, type PeerParty } from '../identity/party';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import {
  computeAgreementSecret,
  decapsulateSecret,
  encapsulateSecret,
  generateAgreementKeyPair,
  generateHybridKeyPair,
  type HybridPrivateKey,
} from '../primitives/key-agreement';
import { runInSecretScope } from '../primitives/secret-scope';
import type { ChatKey } from '../session/envelope';
import { runKeySchedule } from './key-schedule';
import type { CallAnswer, CallConfirmation, CallOffer } from './messages';

export interface CallContext {
  callId: string;
  local: LocalParty;
  peer: PeerParty;
}

export interface CallKeys {
  sendingMediaKey: Uint8Array;
  receivingMediaKey: Uint8Array;
  chatKey: ChatKey;
}

/** The offerer's secret state. Keep it in memory only, and pass it to `acceptCallAnswer`. */
export interface PendingCallOffer {
  offer: CallOffer;
  privateKey: HybridPrivateKey;
  answererIdentitySecret: Uint8Array;
}

/** The answerer's secret state. Keep it in memory only, and pass it to `acceptCallConfirmation`. */
export interface PendingCallAnswer {
  expectedMac: Uint8Array;
  unconfirmedKeys: CallKeys;
}

export function createCallOffer(
  primitives: CryptoPrimitives,
  { peer }: CallContext,
  sessionDescription: string,
): { offer: CallOffer; pendingOffer: PendingCallOffer } {
  const toIdentity = encapsulateSecret(primitives, peer.publicKeys.pqPublicKey);
  const { publicKey, privateKey } = generateHybridKeyPair(primitives);
  const offer = { sessionDescription, ...publicKey, identityCiphertext: toIdentity.ciphertext };
  return { offer, pendingOffer: { offer, privateKey, answererIdentitySecret: toIdentity.secret } };
}

/** Store `chatKey` before sending `answer`: the offerer can use it as soon as that arrives. */
export function createCallAnswer(
  primitives: CryptoPrimitives,
  { callId, local, peer }: CallContext,
  offer: CallOffer,
  sessionDescription: string,
): { answer: CallAnswer; pendingAnswer: PendingCallAnswer; chatKey: ChatKey } {
  return runInSecretScope((track) => {
    const { publicKey, privateKey } = generateAgreementKeyPair(primitives);
    track(privateKey);
    const toFreshKey = encapsulateSecret(primitives, offer.pqPublicKey);
    const toIdentity = encapsulateSecret(primitives, peer.publicKeys.pqPublicKey);
    const secrets = {
      pqSecret: track(toFreshKey.secret),
      offererIdentitySecret: track(toIdentity.secret),
      agreementSecret: track(computeAgreementSecret(privateKey, offer.agreementPublicKey)),
      answererIdentitySecret: track(
        decapsulateSecret(local.identity.pqPrivateKey, offer.identityCiphertext),
      ),
    };
    const answer = {
      sessionDescription,
      agreementPublicKey: publicKey,
      pqCiphertext: toFreshKey.ciphertext,
      identityCiphertext: toIdentity.ciphertext,
    };

    const transcript = { callId, offerer: peer, answerer: getPublicParty(local), offer, answer };
    const { offerer, answerer, chatKey } = runKeySchedule(primitives, secrets, transcript);
    const unconfirmedKeys = {
      sendingMediaKey: answerer.mediaKey,
      receivingMediaKey: offerer.mediaKey,
      chatKey,
    };
    return {
      answer: { ...answer, mac: answerer.mac },
      pendingAnswer: { expectedMac: offerer.mac, unconfirmedKeys },
      chatKey,
    };
  });
}

/** Zeroes the secrets of `pendingOffer`, also on failure, so an offer accepts one answer at most. */
export function acceptCallAnswer(
  primitives: CryptoPrimitives,
  { callId, local, peer }: CallContext,
  pendingOffer: PendingCallOffer,
  answer: CallAnswer,
): { confirmation: CallConfirmation; keys: CallKeys } {
  return runInSecretScope((track) => {
    const { offer, privateKey } = pendingOffer;
    const agreementKey = track(privateKey.agreementPrivateKey);
    const pqKey = track(privateKey.pqPrivateKey);
    const secrets = {
      answererIdentitySecret: track(pendingOffer.answererIdentitySecret),
      pqSecret: track(decapsulateSecret(pqKey, answer.pqCiphertext)),
      agreementSecret: track(computeAgreementSecret(agreementKey, answer.agreementPublicKey)),
      offererIdentitySecret: track(
        decapsulateSecret(local.identity.pqPrivateKey, answer.identityCiphertext),
      ),
    };

    const transcript = { callId, offerer: getPublicParty(local), answerer: peer, offer, answer };
    const { offerer, answerer, chatKey } = runKeySchedule(primitives, secrets, transcript);
    assertMac(answer.mac, answerer.mac);
    return {
      confirmation: { mac: offerer.mac },
      keys: { sendingMediaKey: offerer.mediaKey, receivingMediaKey: answerer.mediaKey, chatKey },
    };
  });
}

export function acceptCallConfirmation(
  pendingAnswer: PendingCallAnswer,
  confirmation: CallConfirmation,
): CallKeys {
  assertMac(confirmation.mac, pendingAnswer.expectedMac);
  return pendingAnswer.unconfirmedKeys;
}

function assertMac(mac: Uint8Array, expectedMac: Uint8Array): void {
  if (!equalBytes(mac, expectedMac)) throw new KeyExchangeError('confirmation MAC is invalid');
}
