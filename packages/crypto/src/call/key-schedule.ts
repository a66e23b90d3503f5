import { hex } from '@scure/base';

import { ID_BYTES } from '../identifiers';
import { listPartyFields, type PeerParty } from '../identity/party';
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import { deriveKey, hashLabelled } from '../primitives/labelled';
import { runInSecretScope } from '../primitives/secret-scope';
import type { ChatKey } from '../session/envelope';
import type { CallAnswer, CallOffer } from './messages';

interface CallTranscript {
  callId: string;
  offerer: PeerParty;
  answerer: PeerParty;
  offer: CallOffer;
  answer: Omit<CallAnswer, 'mac'>;
}

interface CallSecrets {
  /** From the fresh keys. These two provide secrecy. */
  agreementSecret: Uint8Array;
  pqSecret: Uint8Array;
  /** Encapsulated to each side's identity key. These two provide authentication. */
  offererIdentitySecret: Uint8Array;
  answererIdentitySecret: Uint8Array;
}

/** What one side sends, and the key of the media that it sends. */
interface RoleOutput {
  mac: Uint8Array;
  mediaKey: Uint8Array;
}

export function runKeySchedule(
  primitives: CryptoPrimitives,
  secrets: CallSecrets,
  transcript: CallTranscript,
): { offerer: RoleOutput; answerer: RoleOutput; chatKey: ChatKey } {
  const transcriptHash = hashTranscript(primitives, transcript);
  const deriveCallKey = (label: string, ...inputs: Uint8Array[]): Uint8Array =>
    deriveKey(primitives, { label, secrets: inputs, salt: transcriptHash });

  return runInSecretScope((track) => {
    const sessionKey = track(
      deriveCallKey('call/session-key', secrets.agreementSecret, secrets.pqSecret),
    );
    const identitySecrets = [secrets.offererIdentitySecret, secrets.answererIdentitySecret];

    function deriveRoleOutput(role: 'offerer' | 'answerer'): RoleOutput {
      const macKey = deriveCallKey(`call/${role}/confirmation-key`, sessionKey, ...identitySecrets);
      return {
        mac: primitives.computeHmacSha256(track(macKey), transcriptHash),
        mediaKey: deriveCallKey(`call/${role}/media-key`, sessionKey),
      };
    }

    return {
      offerer: deriveRoleOutput('offerer'),
      answerer: deriveRoleOutput('answerer'),
      chatKey: {
        id: hex.encode(deriveCallKey('call/chat-key-id', sessionKey).subarray(0, ID_BYTES)),
        key: deriveCallKey('call/chat-key', sessionKey),
      },
    };
  });
}

function hashTranscript(
  primitives: CryptoPrimitives,
  { callId, offerer, answerer, offer, answer }: CallTranscript,
): Uint8Array {
  return hashLabelled(primitives, 'call/transcript', [
    callId,
    ...listPartyFields(primitives, offerer),
    ...listPartyFields(primitives, answerer),
    offer.sessionDescription,
    offer.agreementPublicKey,
    offer.pqPublicKey,
    offer.identityCiphertext,
    answer.sessionDescription,
    answer.agreementPublicKey,
    answer.pqCiphertext,
    answer.identityCiphertext,
  ]);
}
