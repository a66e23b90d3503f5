import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAppActive } from '../store/use-is-app-active';
import { themeColors } from '../theme';
import { Mark } from './Mark';

/** Covers the content while the app is not active, so that the app switcher shows none of it. */
export function PrivacyOverlay(): ReactElement | null {
  if (useIsAppActive()) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Alcove is hidden"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Mark size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: themeColors.brand.background,
  },
});
