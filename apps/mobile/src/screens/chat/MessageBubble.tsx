import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SecurityBadge } from '../../components/SecurityBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, sizes, spacing } from '../../theme';
import { getBubbleColors } from './bubble-colors';
import { getSenderName } from './message-text';
import { MessageBody, type MessageBodyProps } from './MessageBody';
import { MessageMetadata } from './MessageMetadata';

export function MessageBubble(props: MessageBodyProps): ReactElement {
  const { message, conversation, onSelect } = props;
  const styles = useStyles();
  const isOutgoing = message.direction === 'outgoing';
  // Other kinds contain controls, which a screen reader cannot reach inside an accessible parent.
  const isText = message.content.kind === 'text';
  return (
    <Touchable
      accessible={isText}
      role={isText ? 'button' : 'group'}
      onPress={onSelect}
      onLongPress={onSelect}
      style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}
    >
      {conversation.type === 'group' && !isOutgoing && (
        <Text variant="labelMedium" color={getBubbleColors(message).accent} numberOfLines={1}>
          {getSenderName(message, conversation)}
        </Text>
      )}
      {/* The list recycles rows, and the key keeps one message's state out of another's body. */}
      <MessageBody key={isText ? 'text' : message.sequence} {...props} />
      {message.isFromUnverifiedKey && (
        <View style={styles.warning}>
          <SecurityBadge state="keyChanged" size="tiny" />
          <Text variant="caption" color="keyChanged" style={styles.warningText}>
            From a key you haven’t verified
          </Text>
        </View>
      )}
      <MessageMetadata message={message} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: sizes.bubbleMaxWidth,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: sizes.bubbleRadius,
  },
  incoming: { alignSelf: 'flex-start', backgroundColor: colors.surface, borderBottomLeftRadius: 0 },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.accent, borderBottomRightRadius: 0 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  warningText: { flexShrink: 1 },
}));
