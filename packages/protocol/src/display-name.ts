import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { MAX_DISPLAY_NAME_CODE_UNITS, MAX_DISPLAY_NAME_GRAPHEMES } from './limits';

// Directional embeddings, overrides and isolates would reorder the text beside a name.
const CONTROL_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]/u;

export type DisplayNameResult =
  { status: 'valid'; displayName: string } | { status: 'empty' | 'tooLong' };

function cleanDisplayName(input: string): string {
  return input
    .replace(/\s/g, ' ')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Cleans a name and checks that it has 1 to `MAX_DISPLAY_NAME_GRAPHEMES` grapheme clusters. */
export function parseDisplayName(input: string): DisplayNameResult {
  if (input.length > MAX_DISPLAY_NAME_CODE_UNITS) return { status: 'tooLong' };
  const displayName = cleanDisplayName(input);
  if (!VISIBLE_CHARACTER.test(displayName)) return { status: 'empty' };
  if (countGraphemes(displayName) > MAX_DISPLAY_NAME_GRAPHEMES) return { status: 'tooLong' };
  return { status: 'valid', displayName };
}

/** Applies `parseDisplayName` to a name that another device sent. */
export const displayNameSchema = z
  .string()
  .refine((input) => parseDisplayName(input).status === 'valid', {
    error: `must be 1 to ${MAX_DISPLAY_NAME_GRAPHEMES} visible characters`,
    abort: true,
  })
  .overwrite(cleanDisplayName);

/** The first visible grapheme cluster in upper case, or '' if there is none. */
export function getNameInitial(name: string): string {
  for (const grapheme of splitGraphemes(name)) {
    if (VISIBLE_CHARACTER.test(grapheme)) return grapheme.toUpperCase();
  }
  return '';
}
