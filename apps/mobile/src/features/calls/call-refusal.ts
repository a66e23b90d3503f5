import { isPermissionGranted, type Permissions } from '../../platform/permissions';
import type { Contact } from '../contacts/contact-queries';
import { hasUnacceptedKey, type CallMember } from './call-members';

export type CapturePermission = 'microphone' | 'camera';

/** Why a call cannot be started or accepted. Nothing has been sent or captured. */
export type CallRefusal =
  | { reason: 'offline' | 'inAnotherCall' | 'leftGroup' }
  | { reason: 'permissionDenied'; permission: CapturePermission }
  | { reason: 'blocked' | 'unreachable' | 'keyChanged'; contact: Contact };

export function canInvite({ isBlocked, isReachable }: CallMember): boolean {
  return isReachable && !isBlocked;
}

/** A group call goes ahead without the members who cannot be invited, unless that leaves nobody. */
export function findMemberRefusal(members: CallMember[]): CallRefusal | null {
  const invitees = members.filter(canInvite);
  const [firstMember] = members;
  if (firstMember && invitees.length === 0) {
    return { reason: firstMember.isBlocked ? 'blocked' : 'unreachable', contact: firstMember };
  }
  const contact = invitees.find(hasUnacceptedKey);
  return contact ? { reason: 'keyChanged', contact } : null;
}

export async function requestCapturePermissions(
  permissions: Permissions,
  names: CapturePermission[],
): Promise<CallRefusal | null> {
  for (const permission of names) {
    const status = await permissions.requestPermission(permission);
    if (!isPermissionGranted(status)) return { reason: 'permissionDenied', permission };
  }
  return null;
}
