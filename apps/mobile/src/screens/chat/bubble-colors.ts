import type { Message } from '../../database/schema/messages';
import type { ColorName } from '../../theme';

export type BubbleColors = Record<'primary' | 'secondary' | 'accent', ColorName>;

export const SURFACE_COLORS: BubbleColors = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accentText',
};

/** The foreground colours that keep their contrast on the message's bubble. */
export function getBubbleColors({ direction }: Message): BubbleColors {
  return direction === 'outgoing'
    ? { primary: 'onAccent', secondary: 'onAccentSecondary', accent: 'onAccent' }
    : SURFACE_COLORS;
}
