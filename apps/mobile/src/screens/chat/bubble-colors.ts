import type { Message } from '../../database/schema/messages';
import type { ColorName } from '../../theme';

type BubbleColors = Record<'primary' | 'secondary' | 'accent', ColorName>;

/** The foreground colours that keep their contrast on the message's bubble. */
export function getBubbleColors({ direction }: Message): BubbleColors {
  return direction === 'outgoing'
    ? { primary: 'onAccent', secondary: 'onAccentSecondary', accent: 'onAccent' }
    : { primary: 'textPrimary', secondary: 'textSecondary', accent: 'accentText' };
}
