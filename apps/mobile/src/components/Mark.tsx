import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { markSizes, useColors } from '../theme';

const ARCH_PATH = 'M2 22V8l6-6h8l6 6v14h-4V9.7L14.3 6H9.7L6 9.7V22z';
const SQUARE_PATH = 'M9.5 14h5v5h-5z';

/** Alcove's logo. */
export function Mark({ size = 'regular' }: { size?: keyof typeof markSizes }): ReactElement {
  const { accent } = useColors();
  return (
    <Svg aria-hidden width={markSizes[size]} height={markSizes[size]} viewBox="0 0 24 24">
      <Path d={ARCH_PATH} fill={accent} />
      <Path d={SQUARE_PATH} fill={accent} />
    </Svg>
  );
}
