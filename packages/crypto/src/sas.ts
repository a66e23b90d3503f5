// A short authentication string by commit-then-reveal (Vaudenay, CRYPTO 2005). Each side fixes its
// input before it sees the other's, so an attacker matches the digits once in a million runs.
import { equalBytes } from '@noble/curves/utils.js';

import { KeyExchangeError } from './errors';
import { sortUnique } from './identifiers';
import { deriveDeviceId } from './identity/public-keys';
import { encodeDigits } from './identity/safety-number';
import type { CryptoPrimitives } from './primitives/crypto-primitives';
import { encodeLabelled, hashLabelled } from './primitives/labelled';

const RANDOM_VALUE_BYTES = 32;
const DIGIT_COUNT = 6;

export interface SasInput {
  randomValue: Uint8Array;
  /** Of the confirmed devices of the sender's own account, the sender included. */
  fingerprints: readonly string[];
}

export interface SasParty {
  accountId: string;
  /** Of the device that takes part. */
  fingerprint: string;
  input: SasInput;
}

export interface SasResult {
  digits: string;
  transcriptHash: Uint8Array;
}

/** Use an input for one run only: once revealed, it lets an attacker search for matching digits. */
export function createSasInput(
  primitives: CryptoPrimitives,
  confirmedFingerprints: readonly string[],
): SasInput {
  return {
    randomValue: primitives.generateRandomBytes(RANDOM_VALUE_BYTES),
    fingerprints: sortUnique(confirmedFingerprints),
  };
}

/** The committer sends its commitment, receives the peer's input, and only then reveals its own. */
export function isSasCommitter(localDeviceId: string, peerDeviceId: string): boolean {
  return localDeviceId < peerDeviceId;
}

export function computeSasCommitment(primitives: CryptoPrimitives, party: SasParty): Uint8Array {
  return hashLabelled(primitives, 'sas/commitment', [encodeParty(party)]);
}

/**
 * `commitment` is the one that was sent or received at the start of the run.
 * @throws KeyExchangeError if the committer's input does not open it, or `peer` omits itself.
 */
export function deriveSas(
  primitives: CryptoPrimitives,
  { local, peer, commitment }: { local: SasParty; peer: SasParty; commitment: Uint8Array },
): SasResult {
  const isCommitter = isSasCommitter(
    deriveDeviceId(local.fingerprint),
    deriveDeviceId(peer.fingerprint),
  );
  const [committer, responder] = isCommitter ? [local, peer] : [peer, local];
  if (!equalBytes(computeSasCommitment(primitives, committer), commitment)) {
    throw new KeyExchangeError('revealed input does not match the commitment');
  }
  if (!peer.input.fingerprints.includes(peer.fingerprint)) {
    throw new KeyExchangeError("peer's input does not list the peer's own fingerprint");
  }
  const transcriptHash = hashLabelled(primitives, 'sas/transcript', [
    encodeParty(committer),
    encodeParty(responder),
  ]);
  const digitHash = hashLabelled(primitives, 'sas/digits', [transcriptHash]);
  return { digits: encodeDigits(digitHash, DIGIT_COUNT), transcriptHash };
}

function encodeParty({ accountId, fingerprint, input }: SasParty): Uint8Array {
  const fields = [accountId, fingerprint, input.randomValue, ...input.fingerprints];
  return encodeLabelled('sas/party', fields);
}
