import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Call } from '../../features/calls/machine/call';
import { createStylesHook, maxFontScales, sizes, spacing } from '../../theme';
import { END_REASON_TEXTS } from './call-text';
import { CallStatusText } from './CallStatusText';

const TEXT_PROPS = { color: 'onAccent', maxFontSizeMultiplier: maxFontScales.fixedBox } as const;

interface ReturnToCallBarProps {
  call: Call;
  onPress: () => void;
}

export function ReturnToCallBar({ call, onPress }: ReturnToCallBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <Touchable onPress={onPress} style={styles.bar}>
        <Icon icon={Phone} size="small" color="onAccent" />
        <Text variant="titleSmall" {...TEXT_PROPS} style={styles.label}>
          {call.endReason ? END_REASON_TEXTS[call.endReason].title : 'Return to call'}
        </Text>
        <Text variant="labelSmall" {...TEXT_PROPS} style={styles.status}>
          {!call.endReason && <CallStatusText call={call} />}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { backgroundColor: colors.background },
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent,
  },
  label: { flex: 1 },
  status: { fontVariant: ['tabular-nums'] },
}));
