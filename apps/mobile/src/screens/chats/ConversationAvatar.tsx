import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import type { Conversation } from '../../features/messaging/conversation-queries';

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: 'small' | 'regular';
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  const { id, type, title } = conversation;
  return <Avatar accountId={type === 'direct' ? id : null} name={title} size={size} />;
}
