import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, sizes, spacing } from '../theme';

/** The top edge of a sheet or a confirmation. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  edge: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  handle: {
    width: sizes.sheetHandleWidth,
    height: sizes.sheetHandleHeight,
    backgroundColor: colors.border,
  },
}));
