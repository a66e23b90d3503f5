// A Double Ratchet whose asymmetric steps combine X25519 with ML-KEM-1024. The sides step
// alternately, and a step starts a new chain for its sender only, so a side can postpone its step.
import { DecryptionError } from '../errors';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import {
  assertPqPublicKey,
  computeAgreementSecret,
  decapsulateSecret,
  encapsulateSecret,
  generateHybridKeyPair,
  type HybridPublicKey,
} from '../primitives/key-agreement';
import { deriveKey, hashLabelled } from '../primitives/labelled';
import { runInSecretScope } from '../primitives/secret-scope';
import { advanceChain, deriveMessageKey, type Chain } from './chain';
import { listStepFields, type EnvelopeHeader, type RatchetStep } from './header';
import { MAX_SKIPPED_MESSAGES, STEP_INTERVAL_MS, STEP_MESSAGE_COUNT } from './limits';
import type { Session } from './session';
import { skipMessages, takeSkippedKey, type SkippedRanges } from './skipped-keys';

type RatchetHeader = Omit<EnvelopeHeader, 'chatKeyId'>;

interface RatchetOutput {
  session: Session;
  messageKey: Uint8Array;
}

export function takeSendingKey(
  primitives: CryptoPrimitives,
  previous: Session,
  now: number,
): RatchetOutput & { header: RatchetHeader } {
  const session =
    previous.turn.side === 'local' && isStepDue(previous, now)
      ? applyLocalStep(primitives, previous, previous.turn.peerPublicKey, now)
      : previous;
  const chain = session.sendingChain;
  if (!chain) throw new Error('session has neither a sending chain nor the turn to step');
  return {
    session: {
      ...session,
      sendingChain: advanceChain(primitives, chain),
      messageCountSinceStep: session.messageCountSinceStep + 1,
    },
    messageKey: deriveMessageKey(primitives, chain),
    header: {
      sessionId: session.id,
      epoch: chain.epoch,
      index: chain.index,
      previousChainLength: session.previousChainLength,
      acknowledgedEpoch: session.receivingChain?.epoch ?? 0,
      step: session.unacknowledgedStep,
      handshake: session.unacknowledgedHandshake,
    },
  };
}

/** `header` is not yet authenticated: discard the returned session unless `messageKey` decrypts. */
export function takeReceivingKey(
  primitives: CryptoPrimitives,
  previous: Session,
  header: RatchetHeader,
  now: number,
): RatchetOutput {
  const session = recordReceipt(
    header.epoch > previous.epoch ? applyPeerStep(primitives, previous, header, now) : previous,
    header,
  );
  const { receivingChain: chain, skippedRanges } = session;

  if (chain?.epoch === header.epoch && header.index >= chain.index) {
    assertSkipLimit(header.index - chain.index);
    const advanced = skipMessages(primitives, { chain, skippedRanges }, header.index, now);
    const receivingChain = advanceChain(primitives, advanced.chain);
    return {
      session: { ...session, receivingChain, skippedRanges: advanced.skippedRanges },
      messageKey: deriveMessageKey(primitives, advanced.chain),
    };
  }

  const skipped = takeSkippedKey(skippedRanges, header);
  if (!skipped) {
    const message = `key of epoch ${header.epoch}, index ${header.index} was used or deleted`;
    throw new DecryptionError('missingKey', message);
  }
  return {
    session: { ...session, skippedRanges: skipped.skippedRanges },
    messageKey: skipped.messageKey,
  };
}

function isStepDue(session: Session, now: number): boolean {
  return (
    session.sendingChain === null ||
    session.messageCountSinceStep >= STEP_MESSAGE_COUNT ||
    // The absolute value keeps a clock that was set back from postponing the step.
    Math.abs(now - session.lastStepAt) >= STEP_INTERVAL_MS
  );
}

function applyLocalStep(
  primitives: CryptoPrimitives,
  session: Session,
  peerPublicKey: HybridPublicKey,
  now: number,
): Session {
  return runInSecretScope((track) => {
    const { publicKey, privateKey } = generateHybridKeyPair(primitives);
    const agreementSecret = track(
      computeAgreementSecret(privateKey.agreementPrivateKey, peerPublicKey.agreementPublicKey),
    );
    const { ciphertext, secret } = encapsulateSecret(primitives, peerPublicKey.pqPublicKey);
    const step = { ratchetPublicKey: publicKey, pqCiphertext: ciphertext };
    const secrets = { agreementSecret, pqSecret: track(secret) };
    const { root, chain } = advanceRoot(primitives, session, { step, ...secrets }, now);
    return {
      ...session,
      ...root,
      turn: { side: 'peer', privateKey },
      sendingChain: chain,
      previousChainLength: session.sendingChain?.index ?? 0,
      unacknowledgedStep: step,
    };
  });
}

function applyPeerStep(
  primitives: CryptoPrimitives,
  session: Session,
  header: RatchetHeader,
  now: number,
): Session {
  const { step } = header;
  if (session.turn.side !== 'peer' || header.epoch !== session.epoch + 1 || !step) {
    const message = `header has no step that leads from epoch ${session.epoch} to ${header.epoch}`;
    throw new DecryptionError('missingKey', message);
  }
  assertPqPublicKey(step.ratchetPublicKey.pqPublicKey);
  const { agreementPrivateKey, pqPrivateKey } = session.turn.privateKey;
  const skippedRanges = finishReceivingChain(primitives, session, header, now);
  return runInSecretScope((track) => {
    const { ratchetPublicKey: peerPublicKey, pqCiphertext } = step;
    const secrets = {
      agreementSecret: track(
        computeAgreementSecret(agreementPrivateKey, peerPublicKey.agreementPublicKey),
      ),
      pqSecret: track(decapsulateSecret(pqPrivateKey, pqCiphertext)),
    };
    const { root, chain } = advanceRoot(primitives, session, { step, ...secrets }, now);
    return {
      ...session,
      ...root,
      turn: { side: 'local', peerPublicKey },
      receivingChain: chain,
      skippedRanges,
    };
  });
}

/** Mixes a step's two secrets into the root key, and starts the chain of the step's sender. */
function advanceRoot(
  primitives: CryptoPrimitives,
  session: Session,
  input: { step: RatchetStep; agreementSecret: Uint8Array; pqSecret: Uint8Array },
  now: number,
): {
  root: Pick<Session, 'rootKey' | 'epoch' | 'lastStepAt' | 'messageCountSinceStep'>;
  chain: Chain;
} {
  const epoch = session.epoch + 1;
  const derivation = {
    secrets: [input.agreementSecret, input.pqSecret],
    salt: session.rootKey,
    context: [epoch, hashLabelled(primitives, 'ratchet/step', listStepFields(input.step))],
  };
  const rootKey = deriveKey(primitives, { label: 'ratchet/root-key', ...derivation });
  const chainKey = deriveKey(primitives, { label: 'ratchet/chain-key', ...derivation });
  return {
    root: { rootKey, epoch, lastStepAt: now, messageCountSinceStep: 0 },
    chain: { epoch, index: 0, key: chainKey },
  };
}

/** Stores the keys of the messages that the peer sent before its step and that have not arrived. */
function finishReceivingChain(
  primitives: CryptoPrimitives,
  { receivingChain: chain, skippedRanges }: Session,
  { previousChainLength, index }: RatchetHeader,
  now: number,
): SkippedRanges {
  if (!chain) return skippedRanges;
  assertSkipLimit(Math.max(previousChainLength - chain.index, 0) + index);
  return skipMessages(primitives, { chain, skippedRanges }, previousChainLength, now).skippedRanges;
}

function recordReceipt(session: Session, header: RatchetHeader): Session {
  const isStepAcknowledged = header.acknowledgedEpoch === session.sendingChain?.epoch;
  return {
    ...session,
    messageCountSinceStep: session.messageCountSinceStep + 1,
    unacknowledgedHandshake: null,
    unacknowledgedStep: isStepAcknowledged ? null : session.unacknowledgedStep,
  };
}

function assertSkipLimit(skippedCount: number): void {
  if (skippedCount > MAX_SKIPPED_MESSAGES) {
    const message = `header skips ${skippedCount} messages, the limit is ${MAX_SKIPPED_MESSAGES}`;
    throw new DecryptionError('skipLimitExceeded', message);
  }
}
