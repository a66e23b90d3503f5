import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { sizes, useColors, type ColorName } from '../../theme';

const VIEW_BOX = '0 0 240 160';
const PHONES_APART_PATH = 'M9 14h70v132H9zM36 25h16M161 14h70v132h-70zM188 25h16';
const PHONES_TOUCHING_PATH = 'M67 26h70v132H67zM94 37h16M103 26V2h70v132h-36M130 13h16';

const SYMBOLS = {
  waiting: { color: 'accentText', path: 'M103 80h2m14 0h2m14 0h2' },
  equal: { color: 'accentText', path: 'M107 74h26m-26 12h26' },
  different: { color: 'danger', path: 'M107 74h26m-26 12h26m-6-22l-14 32' },
  interrupted: { color: 'textSecondary', path: 'M111 71l18 18m0-18l-18 18' },
  touching: {
    color: 'accentText',
    path: 'M190 62l8 8v20l-8 8m14-48l13 13v34l-13 13M50 62l-8 8v20l8 8M36 50L23 63v34l13 13',
  },
} satisfies Record<string, { color: ColorName; path: string }>;

/** A drawing of the two phones, and of what is happening between them. */
export function PhonePair({ state }: { state: keyof typeof SYMBOLS }): ReactElement {
  const colors = useColors();
  const { color, path } = SYMBOLS[state];
  const phonesPath = state === 'touching' ? PHONES_TOUCHING_PATH : PHONES_APART_PATH;
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        fill="none"
        strokeLinecap="square"
        style={StyleSheet.absoluteFill}
      >
        <Path d={phonesPath} stroke={colors.textSecondary} strokeWidth={1.5} />
        <Path d={path} stroke={colors[color]} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, minHeight: sizes.illustration / 2, maxHeight: sizes.illustration },
});
