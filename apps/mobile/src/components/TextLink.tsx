import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { maxFontScales, sizes, type ColorName } from '../theme';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends ButtonAction {
  color?: ColorName;
  maxFontScale?: number;
}

/** A small text action with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  color = 'accentText',
  maxFontScale = maxFontScales.body,
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="labelMedium" color={color} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
