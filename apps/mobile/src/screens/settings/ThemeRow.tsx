import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useLifecycle, useSettings } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { createStylesHook, sizes, spacing } from '../../theme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeRow(): ReactElement {
  const styles = useStyles();
  const settings = useSettings();
  const [updateSettings] = useAsyncAction(useLifecycle().settings.updateSettings);
  return (
    <View style={styles.row}>
      <Text variant="labelLarge">Theme</Text>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
}));
