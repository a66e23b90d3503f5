import { DecryptionError } from '../errors';
import { decryptAead, encryptAead } from '../primitives/aead';
import { encodeUint32, UINT32_BYTES } from '../primitives/bytes';
import {
  NONCE_BYTES,
  type AesGcmParameters,
  type CryptoPrimitives,
} from '../primitives/crypto-primitives';
import { deriveKey, encodeLabelled } from '../primitives/labelled';
import type { LinkRole } from './discovery-key';

const ASSOCIATED_DATA = encodeLabelled('bluetooth/frame');

/** Nonces are implicit counters, so a lost, repeated or reordered frame fails to decrypt. */
export interface LinkCipher {
  encryptFrame(plaintext: Uint8Array): Uint8Array;
  /** @throws DecryptionError */
  decryptFrame(frame: Uint8Array): Uint8Array;
}

export function createLinkCipher(
  primitives: CryptoPrimitives,
  localRole: LinkRole,
  roleKey: Uint8Array,
  transcriptHash: Uint8Array,
): LinkCipher {
  const deriveLinkKey = (senderRole: LinkRole): Uint8Array =>
    deriveKey(primitives, {
      label: `bluetooth/${senderRole}/link-key`,
      secrets: [roleKey],
      salt: transcriptHash,
    });
  const sendingKey = deriveLinkKey(localRole);
  const receivingKey = deriveLinkKey(localRole === 'central' ? 'peripheral' : 'central');
  let sentCount = 0;
  let receivedCount = 0;

  return {
    encryptFrame(plaintext) {
      const parameters = createFrameParameters(sendingKey, sentCount);
      sentCount++;
      return encryptAead(primitives, parameters, plaintext);
    },

    decryptFrame(frame) {
      const parameters = createFrameParameters(receivingKey, receivedCount);
      const plaintext = decryptAead(primitives, parameters, frame);
      if (!plaintext) throw new DecryptionError('authenticationFailed', 'frame tag is invalid');
      receivedCount++;
      return plaintext;
    },
  };
}

function createFrameParameters(key: Uint8Array, counter: number): AesGcmParameters {
  const nonce = new Uint8Array(NONCE_BYTES);
  nonce.set(encodeUint32(counter), NONCE_BYTES - UINT32_BYTES);
  return { key, nonce, associatedData: ASSOCIATED_DATA };
}
