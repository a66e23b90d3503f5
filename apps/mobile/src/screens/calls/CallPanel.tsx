import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutlinedBox } from '../../components/OutlinedBox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, type ColorName } from '../../theme';

interface CallPanelProps {
  symbol: ReactElement;
  /** Of the border and the title. */
  color?: ColorName;
  title: string;
  message: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** The result of a check on the call screen. Pressing it opens the explanation. */
export function CallPanel({
  symbol,
  color,
  title,
  message,
  onPress,
  children,
}: CallPanelProps): ReactElement {
  return (
    <Touchable accessibilityHint="Opens an explanation" onPress={onPress}>
      <OutlinedBox borderColor={color} style={styles.box}>
        <View style={styles.row}>
          <View aria-hidden>{symbol}</View>
          <View style={styles.labels}>
            <Text variant="labelLarge" color={color}>
              {title}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {message}
            </Text>
          </View>
        </View>
        {children}
      </OutlinedBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
