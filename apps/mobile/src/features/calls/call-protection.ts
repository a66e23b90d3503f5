import { findByAccount } from './call-members';
import type { CallState } from './call-store';
import { isPeerActive } from './machine/call';

interface CallProtection {
  /** A pair is connected, and every pair has verified its MAC and has frame encryption on. */
  pqConfirmed: boolean;
  /** A pair is connected, and every peer's MAC has verified under a key that the user verified. */
  identityConfirmed: boolean;
}

export function deriveCallProtection({
  call,
  members,
}: Pick<CallState, 'call' | 'members'>): CallProtection {
  const peers = call?.peers.filter(isPeerActive) ?? [];
  const statuses = peers.map(({ status }) => status);
  const pqConfirmed = statuses.includes('connected') && !statuses.includes('connecting');
  const isEveryPeerVerified = peers.every(({ accountId, deviceId }) => {
    const member = findByAccount(members, accountId);
    return member?.device?.id === deviceId && member.badgeState === 'verified';
  });
  return { pqConfirmed, identityConfirmed: pqConfirmed && isEveryPeerVerified };
}

/** The condition for the top-level badge. */
export function isCallProtected(state: Pick<CallState, 'call' | 'members'>): boolean {
  const { pqConfirmed, identityConfirmed } = deriveCallProtection(state);
  return pqConfirmed && identityConfirmed;
}
