import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, maxFontScales, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="labelMedium"
              color={isSelected ? 'onAccent' : 'textPrimary'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.fixedBox}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selectedSegment: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
