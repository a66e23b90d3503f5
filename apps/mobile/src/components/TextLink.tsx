import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../theme';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends ButtonAction {
  color?: ColorName;
}

/** A small text action with a full-size touch target. */
export function TextLink({ label, onPress, color = 'accentText' }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="labelMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
