import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { NoticeCard } from '../../components/NoticeCard';
import type { Message } from '../../database/schema/messages';
import { useServices } from '../../store/account-context';
import { useSettings } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { sizes, spacing } from '../../theme';

/** Below a message in `awaitingChoice`. The answer applies to that message alone. */
export function InternetFallbackPrompt({ message }: { message: Message }): ReactElement {
  const { content, sequence } = message;
  const { messaging } = useServices();
  const { transportMode } = useSettings();
  const [sendOverInternet] = useAsyncAction(messaging.sendOverInternet);
  const [retryOverBluetooth] = useAsyncAction(messaging.retryOverBluetooth);
  const isAttachment = 'file' in content;
  const canRetry = !isAttachment && transportMode !== 'internetOnly';

  return (
    <View style={styles.prompt}>
      <NoticeCard
        title="Send over internet?"
        message={
          isAttachment ? 'Files and voice notes need the internet.' : 'Not delivered nearby.'
        }
      >
        <ButtonRow>
          {canRetry && (
            <Button
              variant="secondary"
              label="Keep trying"
              onPress={() => retryOverBluetooth(sequence)}
            />
          )}
          <Button label="Yes" onPress={() => sendOverInternet(sequence)} />
        </ButtonRow>
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignSelf: 'flex-end', width: sizes.bubbleMaxWidth, paddingVertical: spacing.xs },
});
