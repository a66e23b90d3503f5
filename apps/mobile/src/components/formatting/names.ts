import { getNameInitial } from '@alcove/protocol';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
const NON_INITIAL_PATTERN = /^[\d\p{P}+]?$/u;

/** Wraps user-supplied text for use in a sentence, so that it cannot reorder its surroundings. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text.replace(BIDI_CONTROL_PATTERN, '') + POP_DIRECTIONAL_ISOLATE;
}

/** The first grapheme of the first and last word. Empty when `name` is a phone number. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .map(getNameInitial)
    .filter((initial) => !NON_INITIAL_PATTERN.test(initial));
  return firstInitial + (otherInitials.pop() ?? '');
}
