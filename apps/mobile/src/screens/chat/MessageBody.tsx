import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import type { Message } from '../../database/schema/messages';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { FileBody } from '../attachments/FileBody';
import { isInlinePhoto } from '../attachments/Photo';
import { PhotoBody } from '../attachments/PhotoBody';
import { VoiceBody } from '../attachments/VoiceBody';
import { LiveLocationBody } from '../location/LiveLocationBody';
import { LocationBody } from '../location/LocationBody';
import { getBubbleColors } from './bubble-colors';
import { describeMessage } from './message-text';

export interface MessageBodyProps {
  message: Message;
  conversation: Conversation;
  /** Opens the message's actions. A control inside the body passes it as its `onLongPress`. */
  onSelect: () => void;
}

export function MessageBody(props: MessageBodyProps): ReactElement {
  const { message, conversation } = props;
  const { content } = message;
  const color = getBubbleColors(message).primary;
  switch (content.kind) {
    case 'text':
      return <Text color={color}>{content.text}</Text>;
    case 'file':
      if (isInlinePhoto(content)) return <PhotoBody {...props} content={content} />;
      return <FileBody {...props} content={content} />;
    case 'voice':
      return <VoiceBody {...props} content={content} />;
    case 'location':
      return <LocationBody {...props} position={content.position} />;
    case 'liveLocation':
      return <LiveLocationBody {...props} />;
    default:
      return <Text color={color}>{describeMessage(message, conversation)}</Text>;
  }
}
