import type { ReactElement, ReactNode } from 'react';
import { ThemeContext } from '../theme';

/** Applies the always-dark theme. Also usable as a route's `layout`. */
export function BrandLayout({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value="brand">{children}</ThemeContext>;
}
