import type { Position } from '@alcove/protocol';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMainNavigation } from '../../navigation/routes';
import { useAdapters } from '../../store/app-context';
import { sizes, spacing } from '../../theme';
import { getBubbleColors } from '../chat/bubble-colors';
import { getSenderName } from '../chat/message-text';
import type { MessageBodyProps } from '../chat/MessageBody';
import { formatCoordinates } from './location-text';
import { useCopyCoordinates } from './use-copy-coordinates';

interface LocationBodyProps extends MessageBodyProps {
  position: Position;
  caption?: string;
}

/** Coordinates as text. The map loads only on a tap, because it tells Google the area. */
export function LocationBody({
  position,
  caption,
  message,
  conversation,
  onSelect,
}: LocationBodyProps): ReactElement {
  const navigation = useMainNavigation();
  const hasMap = useAdapters().LocationMap !== null;
  const copyCoordinates = useCopyCoordinates(position);
  const colors = getBubbleColors(message);

  function openMap(): void {
    const senderName = getSenderName(message, conversation);
    navigation.navigate('LocationMap', { messageSequence: message.sequence, position, senderName });
  }

  return (
    <Touchable
      onPress={hasMap ? openMap : copyCoordinates}
      onLongPress={onSelect}
      style={styles.row}
    >
      <Icon icon={MapPin} size="large" color={colors.accent} />
      <View style={styles.lines}>
        <Text variant="labelLarge" color={colors.primary}>
          {formatCoordinates(position)}
        </Text>
        {caption !== undefined && (
          <Text variant="bodySmall" color={colors.secondary}>
            {caption}
          </Text>
        )}
        <Text variant="labelMedium" color={colors.accent}>
          {hasMap ? 'Show map' : 'Copy coordinates'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flexShrink: 1 },
});
