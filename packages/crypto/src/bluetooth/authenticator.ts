import { equalBytes } from '@noble/curves/utils.js';

import { KEY_BYTES, type CryptoPrimitives } from '../primitives/crypto-primitives';
import { encodeLabelled, hashLabelled } from '../primitives/labelled';
import type { Candidate } from './candidates';
import type { LinkRole } from './discovery-key';
import { createLinkCipher, type LinkCipher } from './link-cipher';

export type LinkOutcome =
  { status: 'authenticated'; deviceId: string; cipher: LinkCipher } | { status: 'unknownPeer' };

/** The last phase of a handshake. A proof is an HMAC of the prover's role and the transcript. */
interface Authenticator {
  /** Without a `candidate`, proves a random key. */
  createProof(localRole: LinkRole, candidate: Candidate | undefined): Uint8Array;
  findProver(
    peerRole: LinkRole,
    candidates: readonly Candidate[],
    proof: Uint8Array,
  ): Candidate | undefined;
  createOutcome(localRole: LinkRole, prover: Candidate | undefined): LinkOutcome;
}

export function createAuthenticator(
  primitives: CryptoPrimitives,
  transcript: readonly Uint8Array[],
): Authenticator {
  const transcriptHash = hashLabelled(primitives, 'bluetooth/transcript', transcript);
  const proofInputs = {
    central: encodeLabelled('bluetooth/central/proof', [transcriptHash]),
    peripheral: encodeLabelled('bluetooth/peripheral/proof', [transcriptHash]),
  };

  return {
    createProof(localRole, candidate) {
      const randomKey = primitives.generateRandomBytes(KEY_BYTES);
      return primitives.computeHmacSha256(candidate?.key ?? randomKey, proofInputs[localRole]);
    },

    findProver: (peerRole, candidates, proof) =>
      candidates.find(({ key }) =>
        equalBytes(primitives.computeHmacSha256(key, proofInputs[peerRole]), proof),
      ),

    createOutcome(localRole, prover) {
      if (!prover?.deviceId) return { status: 'unknownPeer' };
      const cipher = createLinkCipher(primitives, localRole, prover.key, transcriptHash);
      return { status: 'authenticated', deviceId: prover.deviceId, cipher };
    },
  };
}
