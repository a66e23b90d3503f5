import { isolateText } from '../../components/formatting/names';
import { formatDuration } from '../../components/formatting/quantities';
import type { Message, MessageStatus, Notice } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { describeCallRecord } from '../calls/call-text';

export const TRANSPORT_LABELS: Record<Message['transport'], string> = {
  internet: 'Internet',
  bluetooth: 'Bluetooth',
};

export const STATUS_LABELS: Record<MessageStatus, string> = {
  queued: 'Waiting to send',
  sending: 'Sending',
  sent: 'Sent',
  delivered: 'Delivered',
  read: 'Read',
  failed: 'Failed',
  awaitingChoice: 'Waiting for your choice',
};

export const CALL_PROTECTION_LABEL = 'Also protected by the call’s key';

export function getSenderName({ senderId }: Message, conversation: Conversation): string {
  const senders = [...conversation.members, ...conversation.formerMembers];
  return senders.find(({ accountId }) => accountId === senderId)?.displayName ?? 'You';
}

/** A message of any kind as plain text. */
export function describeMessage(message: Message, conversation: Conversation): string {
  const { content } = message;
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'file':
      return content.photo ? 'Photo' : isolateText(content.name);
    case 'voice':
      return `Voice note · ${formatDuration(content.durationMs)}`;
    case 'location':
      return 'Location';
    case 'liveLocation':
      return 'Live location';
    case 'call':
      return describeCallRecord(content);
    case 'notice':
      return describeNotice(content, isolateText(getSenderName(message, conversation)));
  }
}

function describeNotice({ notice }: Notice, name: string): string {
  switch (notice) {
    case 'keyChanged':
      return 'Security key changed';
    case 'newDevice':
      return `${name} added a device`;
    case 'undecryptable':
      return 'A message couldn’t be opened, so Alcove asked for it again';
    case 'verified':
      return 'Verified in person';
    case 'firstCallConfirmed':
      return 'Identity confirmed in a protected call';
    case 'memberLeft':
      return `${name} left the group`;
  }
}
