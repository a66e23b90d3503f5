// The symmetric-key ratchet of the Double Ratchet (section 2.2 of its specification).
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import { encodeLabelled } from '../primitives/labelled';

const MESSAGE_KEY_INPUT = encodeLabelled('chain/message-key');
const NEXT_KEY_INPUT = encodeLabelled('chain/next-key');

export interface Chain {
  /** The number of the step that created the chain. The initiator's are even, from 0. */
  readonly epoch: number;
  /** The index of the next message. */
  readonly index: number;
  readonly key: Uint8Array;
}

export function deriveMessageKey(primitives: CryptoPrimitives, chain: Chain): Uint8Array {
  return primitives.computeHmacSha256(chain.key, MESSAGE_KEY_INPUT);
}

export function advanceChain(primitives: CryptoPrimitives, { epoch, index, key }: Chain): Chain {
  return { epoch, index: index + 1, key: primitives.computeHmacSha256(key, NEXT_KEY_INPUT) };
}
