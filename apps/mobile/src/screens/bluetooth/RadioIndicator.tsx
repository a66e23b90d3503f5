import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing } from '../../theme';

/** The visual state of one option among several. The row carries the role and `aria-checked`. */
export function RadioIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <View style={styles.mark} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    padding: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderWidth: sizes.focusBorder, borderColor: colors.accentText },
  mark: { flex: 1, backgroundColor: colors.accentText },
}));
