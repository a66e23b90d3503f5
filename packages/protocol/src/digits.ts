const DECIMAL_DIGIT = /\p{Nd}/u;

// Unicode encodes each script's digits as ten consecutive code points, from zero to nine.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Replaces the decimal digits of every script with 0 to 9. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/[^ -~]/gu, (character) =>
    DECIMAL_DIGIT.test(character) ? String(getDigitValue(character)) : character,
  );
}
