import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { Message } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { MessageBubble } from './MessageBubble';

const SENDER_ID = '1'.repeat(32);
const WARNING_TEXT = 'From a key you haven’t verified';

const CONVERSATION: Conversation = {
  id: SENDER_ID,
  type: 'direct',
  title: 'Sender',
  members: [],
  formerMembers: [],
  badgeState: 'verified',
  draft: '',
  hasLeft: false,
};

function renderBubble(overrides: Partial<Message>): void {
  const message: Message = {
    sequence: 1,
    id: '2'.repeat(32),
    conversationId: SENDER_ID,
    senderId: SENDER_ID,
    direction: 'incoming',
    content: { kind: 'text', text: 'hello' },
    transport: 'internet',
    status: 'delivered',
    failureReason: null,
    isUnread: false,
    isFromUnverifiedKey: false,
    isCallProtected: false,
    createdAt: 0,
    ...overrides,
  };
  render(
    <MessageBubble message={message} conversation={CONVERSATION} onSelect={() => undefined} />,
  );
}

it('marks a message from an unverified key although the contact is verified', () => {
  renderBubble({ isFromUnverifiedKey: true });

  expect(screen.getByText(WARNING_TEXT)).toBeOnTheScreen();
});

it('does not mark a message from a verified key', () => {
  renderBubble({ isFromUnverifiedKey: false });

  expect(screen.queryByText(WARNING_TEXT)).toBeNull();
});

it('names the transport that carried the message', () => {
  renderBubble({ transport: 'bluetooth' });

  expect(screen.getByRole('img', { name: 'Bluetooth' })).toBeOnTheScreen();
});
