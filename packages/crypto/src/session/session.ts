import type { HybridPrivateKey, HybridPublicKey } from '../primitives/key-agreement';
import type { Chain } from './chain';
import type { Handshake, RatchetStep } from './header';
import { HANDSHAKE_LIFETIME_MS } from './limits';
import { removeExpiredKeys, type SkippedRanges } from './skipped-keys';

/** Which side steps next. A private ratchet key is kept only until the peer's step has used it. */
export type RatchetTurn =
  | { readonly side: 'local'; readonly peerPublicKey: HybridPublicKey }
  | { readonly side: 'peer'; readonly privateKey: HybridPrivateKey };

/** One device's state of a session. It is immutable: every operation returns a new value. */
export interface Session {
  /** The hash of the handshake transcript, as 64 hex digits. */
  readonly id: string;
  readonly localDeviceId: string;
  readonly peerDeviceId: string;
  readonly createdAt: number;

  readonly rootKey: Uint8Array;
  /** The number of the latest step by either side. The handshake is step 0. */
  readonly epoch: number;
  readonly turn: RatchetTurn;
  readonly lastStepAt: number;
  readonly messageCountSinceStep: number;

  /** `null` until the responder's first reply. */
  readonly sendingChain: Chain | null;
  readonly previousChainLength: number;
  /** `null` until the initiator has received a reply. */
  readonly receivingChain: Chain | null;
  readonly skippedRanges: SkippedRanges;

  /** Both are repeated in every header, because any earlier envelope may have been lost. */
  readonly unacknowledgedHandshake: Handshake | null;
  readonly unacknowledgedStep: RatchetStep | null;
}

/** An expired session still decrypts, but the next envelope to send needs a new session. */
export function isHandshakeExpired(session: Session, now: number): boolean {
  return (
    session.unacknowledgedHandshake !== null && now - session.createdAt >= HANDSHAKE_LIFETIME_MS
  );
}

/** Deletes expired skipped keys. Returns `session` itself if there is none. */
export function pruneSession(session: Session, now: number): Session {
  const skippedRanges = removeExpiredKeys(session.skippedRanges, now);
  if (skippedRanges.length === session.skippedRanges.length) return session;
  return { ...session, skippedRanges };
}
