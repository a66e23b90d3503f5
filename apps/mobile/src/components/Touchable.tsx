import { useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createAnimatedComponent, useReducedMotion } from 'react-native-reanimated';
import { opacities, PRESS_DURATION_MS } from '../theme';

const AnimatedPressable = createAnimatedComponent(Pressable);
const PRESS_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: PRESS_DURATION_MS,
} as const;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback. Its default role is `button`. */
export function Touchable({
  style,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, !isMotionReduced && PRESS_TRANSITION, isPressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
