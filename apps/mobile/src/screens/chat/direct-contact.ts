import type { Contact } from '../../features/contacts/contact-queries';
import type { Conversation } from '../../features/messaging/conversation-queries';

/** The other person in a direct conversation; `undefined` for a group. */
export function getDirectContact({ type, members }: Conversation): Contact | undefined {
  return type === 'direct' ? members[0] : undefined;
}
