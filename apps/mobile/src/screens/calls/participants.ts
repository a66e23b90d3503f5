import { findByAccount } from '../../features/calls/call-members';
import type { CallState, PeerMediaState } from '../../features/calls/call-store';
import type { PeerStatus } from '../../features/calls/machine/call';
import type { Contact } from '../../features/contacts/contact-queries';

/** Another person as the call screen shows them. */
export interface Participant {
  contact: Contact;
  status: Exclude<PeerStatus, 'left'> | 'invited';
  media: PeerMediaState | undefined;
}

/** Those who are in the call or being rung, sorted by name so that their tiles stay in place. */
export function listParticipants({ call, members, peerMedia }: CallState): Participant[] {
  if (!call) return [];
  return members
    .flatMap((contact): Participant[] => {
      const { accountId } = contact;
      const status = call.invitedIds.includes(accountId)
        ? 'invited'
        : findByAccount(call.peers, accountId)?.status;
      return status && status !== 'left' ? [{ contact, status, media: peerMedia[accountId] }] : [];
    })
    .sort((first, second) => first.contact.displayName.localeCompare(second.contact.displayName));
}
