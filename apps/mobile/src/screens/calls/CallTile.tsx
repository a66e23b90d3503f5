import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../components/formatting/names';
import { Text } from '../../components/Text';
import { createStylesHook, maxFontScales, sizes, spacing, type ColorName } from '../../theme';

interface CallTileProps {
  name: string;
  title: ReactElement;
  caption: string;
  captionColor?: ColorName;
  isHighlighted?: boolean;
  /** Replaces the initials. */
  video: ReactNode;
}

export function CallTile({
  name,
  title,
  caption,
  captionColor = 'textSecondary',
  isHighlighted = false,
  video,
}: CallTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isHighlighted && styles.highlighted]}>
      {video && <View style={StyleSheet.absoluteFill}>{video}</View>}
      <View aria-hidden style={styles.initials}>
        <Text variant="displaySmall" allowFontScaling={false}>
          {!video && getInitials(name)}
        </Text>
      </View>
      <View style={styles.labels}>
        {title}
        <Text
          variant="bodySmall"
          color={captionColor}
          maxFontSizeMultiplier={maxFontScales.fixedBox}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: sizes.callTile,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.surface,
  },
  highlighted: { borderColor: colors.accentText },
  initials: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // The opaque background keeps the text's contrast over any video.
  labels: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
