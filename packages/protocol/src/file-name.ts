const MAX_NAME_BYTES = 255;
const FALLBACK_NAME = 'file';

// U+2800 is the blank Braille pattern. A long blank run would push the extension out of view.
const BLANK_RUNS = /[\s\u2800]+/gu;
// These include the directional overrides, which display `fdp.exe` as `exe.pdf`.
const INVISIBLE_CHARACTERS =
  /(?![\p{Join_Control}\p{Variation_Selector}])[\p{Cc}\p{Cf}\p{Cs}\p{Default_Ignorable_Code_Point}\p{Noncharacter_Code_Point}]/gu;
// Persian words and emoji need joiners and variation selectors. ASCII does not.
const JOINERS_AFTER_ASCII = /(^|\p{ASCII})[\p{Join_Control}\p{Variation_Selector}]+/gu;
const RELATIVE_PATH_SEGMENTS = /\.{1,2}[/\\]/g;
const RESERVED_CHARACTERS = /[<>:"/\\|?*]/g;
// Windows drops these. The lookbehind keeps the search linear.
const TRAILING_DOTS_AND_SPACES = /(?<![. ])[. ]+$/;
const WINDOWS_DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[\d¹²³]) ?(\.|$)/i;
const EXTENSION = /\.[^. ]{1,16}$/u;

/** `extension` includes its dot, and is empty if `name` has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns a name that is safe to create in one directory on Android, iOS and Windows. */
export function sanitizeFileName(name: string): string {
  const cleanName = name
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(RELATIVE_PATH_SEGMENTS, '')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(BLANK_RUNS, ' ')
    .replace(JOINERS_AFTER_ASCII, '$1')
    .replace(/ +/g, ' ')
    .replace(TRAILING_DOTS_AND_SPACES, '')
    .trimStart();
  if (cleanName === '') return FALLBACK_NAME;

  const isHiddenOrReserved = cleanName.startsWith('.') || WINDOWS_DEVICE_NAME.test(cleanName);
  return truncateFileName(isHiddenOrReserved ? `_${cleanName}` : cleanName);
}

/** Shortens the stem by whole code points, and keeps the extension. */
function truncateFileName(name: string): string {
  const { stem, extension } = splitFileName(name);
  const encoder = new TextEncoder();
  let byteCount = encoder.encode(extension).length;
  let shortStem = '';
  for (const character of stem) {
    byteCount += encoder.encode(character).length;
    if (byteCount > MAX_NAME_BYTES) break;
    shortStem += character;
  }
  return (shortStem + extension).replace(TRAILING_DOTS_AND_SPACES, '');
}
