import { splitFileName, type FileContent } from '@alcove/protocol';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFileSize } from '../../components/formatting/quantities';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';
import { SURFACE_COLORS, type BubbleColors } from '../chat/bubble-colors';

interface FileSummaryProps {
  content: FileContent;
  icon?: LucideIcon;
  colors?: BubbleColors;
}

export function FileSummary({
  content: { name, file },
  icon = FileText,
  colors = SURFACE_COLORS,
}: FileSummaryProps): ReactElement {
  // The type comes from the extension, which decides what opens the file, and is never cut off.
  const type = splitFileName(name).extension.slice(1).toUpperCase() || 'File';
  return (
    <View style={styles.row}>
      <Icon icon={icon} size="large" color={colors.accent} />
      <View style={styles.lines}>
        <Text variant="labelLarge" color={colors.primary} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="bodySmall" color={colors.secondary}>
          {type} · {formatFileSize(file.sizeBytes)}
        </Text>
      </View>
    </View>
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
