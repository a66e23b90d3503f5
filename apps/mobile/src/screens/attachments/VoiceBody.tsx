import type { VoiceContent } from '@alcove/protocol';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { sizes, spacing } from '../../theme';
import { getBubbleColors } from '../chat/bubble-colors';
import type { MessageBodyProps } from '../chat/MessageBody';
import { Duration } from './Duration';
import { TransferStatus } from './TransferStatus';
import { useMessageBlob } from './use-message-blob';
import { VoicePlayback } from './VoicePlayback';
import { Waveform } from './Waveform';

export function VoiceBody(props: MessageBodyProps & { content: VoiceContent }): ReactElement {
  const { content, message, onSelect } = props;
  const colors = getBubbleColors(message);
  const blob = useMessageBlob(message.sequence);
  const disabledAction = {
    icon: Play,
    label: 'Play voice note',
    onPress: onSelect,
    isDisabled: true,
  };

  return (
    <View style={styles.body}>
      <View style={styles.row}>
        {blob.readableBlobId && !blob.transferAction ? (
          <VoicePlayback blobId={blob.readableBlobId} content={content} colors={colors} />
        ) : (
          <>
            <IconButton {...(blob.transferAction ?? disabledAction)} color={colors.primary} />
            <Waveform waveform={content.waveform} fraction={0} colors={colors} />
            <Duration durationMs={content.durationMs} color={colors.secondary} />
          </>
        )}
      </View>
      <TransferStatus blob={blob} colors={colors} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { width: sizes.attachmentWidth, maxWidth: '100%', gap: spacing.xs },
  // The button's touch target extends over the bubble's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.md,
    marginVertical: -spacing.xs,
  },
});
