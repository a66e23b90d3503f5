import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

interface HeadingProps extends TextProps {
  /** A trailing full stop is drawn in the accent colour and left out of the accessible name. */
  children: string;
}

export function Heading({
  children,
  variant = 'headlineLarge',
  ...textProps
}: HeadingProps): ReactElement {
  const hasFullStop = children.endsWith('.');
  const title = hasFullStop ? children.slice(0, -1) : children;
  return (
    <Text role="heading" aria-label={title} variant={variant} {...textProps}>
      {title}
      {hasFullStop && (
        <Text variant={variant} color="accentText">
          .
        </Text>
      )}
    </Text>
  );
}
