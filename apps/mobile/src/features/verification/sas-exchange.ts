import {
  computeSasCommitment,
  deriveDeviceId,
  deriveSas,
  isSasCommitter,
  type CryptoPrimitives,
  type SasInput,
  type SasParty,
  type SasResult,
} from '@alcove/crypto';

export type SasStep =
  { kind: 'sasCommitment'; commitment: Uint8Array } | { kind: 'sasInput'; input: SasInput };

export interface SasOutcome extends SasResult {
  /** The peer's confirmed devices, which the digits cover. */
  peerFingerprints: string[];
}

/** One commit-then-reveal exchange: the commitment, the other side's input, the committed input. */
export interface SasExchange {
  isCommitter: boolean;
  /**
   * Returns the outcome once, after the last step. Ignores a step that is repeated or out of order.
   * @throws KeyExchangeError if the peer's input does not open its commitment.
   */
  receiveStep: (step: SasStep) => SasOutcome | undefined;
}

interface SasExchangeOptions {
  local: SasParty;
  peer: Omit<SasParty, 'input'>;
  sendStep: (step: SasStep) => void;
}

export function startSasExchange(
  primitives: CryptoPrimitives,
  { local, peer, sendStep }: SasExchangeOptions,
): SasExchange {
  const isCommitter = isSasCommitter(
    deriveDeviceId(local.fingerprint),
    deriveDeviceId(peer.fingerprint),
  );
  let commitment = isCommitter ? computeSasCommitment(primitives, local) : undefined;
  let hasPeerInput = false;
  if (commitment) sendStep({ kind: 'sasCommitment', commitment });

  return {
    isCommitter,
    receiveStep(step) {
      if (step.kind === 'sasCommitment' && !commitment) {
        commitment = step.commitment;
        sendStep({ kind: 'sasInput', input: local.input });
      }
      if (step.kind !== 'sasInput' || !commitment || hasPeerInput) return undefined;

      hasPeerInput = true;
      if (isCommitter) sendStep({ kind: 'sasInput', input: local.input });
      const { input } = step;
      const result = deriveSas(primitives, { local, peer: { ...peer, input }, commitment });
      return { ...result, peerFingerprints: [...input.fingerprints] };
    },
  };
}
