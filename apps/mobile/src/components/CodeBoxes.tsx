import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing } from '../theme';
import { Text } from './Text';

interface CodeBoxesProps {
  /** What the code is. The accessible name is this label followed by the digits. */
  label: string;
  digits: string;
  boxCount?: number;
  /** The index of the box that receives the next digit. */
  activeIndex?: number;
  /** `large` is for comparing two phones, and splits the code into halves. */
  size?: 'regular' | 'large';
}

export function CodeBoxes({
  label,
  digits,
  boxCount = digits.length,
  activeIndex,
  size = 'regular',
}: CodeBoxesProps): ReactElement {
  const styles = useStyles();
  const isLarge = size === 'large';
  const boxDigits = Array.from({ length: boxCount }, (_, index) => digits.charAt(index));
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${boxDigits.join(' ')}`}
      style={styles.row}
    >
      {boxDigits.map((digit, index) => (
        <View
          key={index}
          style={[
            styles.box,
            isLarge && styles.largeBox,
            isLarge && index === boxCount / 2 && styles.secondHalf,
            index === activeIndex && styles.activeBox,
          ]}
        >
          <Text variant={isLarge ? 'displaySmall' : 'headlineSmall'}>{digit}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.codeBox,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  largeBox: { minHeight: sizes.largeCodeBox },
  secondHalf: { marginLeft: spacing.sm },
  activeBox: { borderColor: colors.accentText },
}));
