import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { Message } from '../../database/schema/messages';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { spacing } from '../../theme';
import { InternetFallbackPrompt } from '../bluetooth/InternetFallbackPrompt';

const FAILURE_REASONS: Record<NonNullable<Message['failureReason']>, string> = {
  noActiveDevice: 'They aren’t signed in on any phone.',
  expired: 'It didn’t reach them within 30 days.',
  rejected: 'The server refused it.',
  uploadFailed: 'The upload didn’t finish.',
  uploadCancelled: 'You cancelled the upload.',
  quotaExceeded: 'Your storage on the server is full. Files free their space after 30 days.',
  leftGroup: 'You left the group first.',
};

/** Below an outgoing message that stays undelivered until the user acts. */
export function DeliveryProblem({ message }: { message: Message }): ReactElement | null {
  const { failureReason, sequence, status } = message;
  const { messaging } = useServices();
  const [retryMessage] = useAsyncAction(messaging.retryMessage);

  if (status === 'failed') {
    return (
      <View style={styles.row}>
        <Text variant="bodySmall" color="danger" align="right" style={styles.reason}>
          Not delivered. {failureReason && FAILURE_REASONS[failureReason]}
        </Text>
        {failureReason !== 'leftGroup' && (
          <TextLink label="Retry" onPress={() => retryMessage(sequence)} />
        )}
      </View>
    );
  }
  if (status === 'awaitingChoice') return <InternetFallbackPrompt message={message} />;
  return null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  reason: { flexShrink: 1, paddingVertical: spacing.xs },
});
