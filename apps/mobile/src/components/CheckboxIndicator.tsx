import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes } from '../theme';
import { Icon } from './Icon';

/** The visual state of a selectable row. The row carries the role and `aria-checked`. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size="medium" color="onAccent" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.textSecondary,
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
