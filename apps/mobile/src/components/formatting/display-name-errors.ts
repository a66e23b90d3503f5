import { MAX_DISPLAY_NAME_GRAPHEMES } from '@alcove/protocol';

/** The text for each failure of `parseDisplayName`. */
export const DISPLAY_NAME_ERRORS = {
  empty: 'Enter a name.',
  tooLong: `Use ${MAX_DISPLAY_NAME_GRAPHEMES} characters or fewer.`,
};
