import { clamp } from 'es-toolkit/math';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFileSize } from '../../components/formatting/quantities';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMainNavigation } from '../../navigation/routes';
import { createStylesHook, sizes, spacing } from '../../theme';
import { getBubbleColors } from '../chat/bubble-colors';
import type { MessageBodyProps } from '../chat/MessageBody';
import { Photo, type PhotoContent } from './Photo';
import { TransferStatus } from './TransferStatus';
import { useMessageBlob } from './use-message-blob';

// A taller or wider photo is cropped in the chat.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export function PhotoBody(props: MessageBodyProps & { content: PhotoContent }): ReactElement {
  const { content, message, onSelect } = props;
  const styles = useStyles();
  const navigation = useMainNavigation();
  const blob = useMessageBlob(message.sequence);
  const { readableBlobId: blobId, transferAction } = blob;
  const aspectRatio = content.photo.width / content.photo.height;
  const fileSize = formatFileSize(content.file.sizeBytes);

  return (
    <View style={styles.body}>
      <View
        style={[
          styles.frame,
          { aspectRatio: clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) },
        ]}
      >
        {blobId && (
          <Touchable
            aria-label="Open photo"
            onPress={() =>
              navigation.navigate('Photo', { blobId, name: content.name, aspectRatio })
            }
            onLongPress={onSelect}
            style={StyleSheet.absoluteFill}
          >
            <Photo blobId={blobId} resizeMode="cover" />
          </Touchable>
        )}
        {transferAction && (
          <Touchable
            aria-label={`${transferAction.label}: photo, ${fileSize}`}
            onPress={transferAction.onPress}
            style={styles.action}
          >
            <Icon icon={transferAction.icon} color="accentText" />
            <Text variant="labelMedium">{fileSize}</Text>
          </Touchable>
        )}
        {blob.state === 'expired' && (
          <Icon icon={ImageIcon} size="large" color="textSecondary" label="Photo" />
        )}
      </View>
      <TransferStatus blob={blob} colors={getBubbleColors(message)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: { width: sizes.attachmentWidth, maxWidth: '100%', gap: spacing.xs },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // Leaves an even, narrow edge of the bubble around the photo.
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.xs,
    backgroundColor: colors.border,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.background,
  },
}));
