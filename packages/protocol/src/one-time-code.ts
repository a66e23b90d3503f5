import { z } from 'zod';
import { convertDigitsToAscii } from './digits';
import { ONE_TIME_CODE_LENGTH } from './limits';

export const oneTimeCodeSchema = z
  .string()
  .regex(new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`), `must be ${ONE_TIME_CODE_LENGTH} digits`);

/** Reduces typed or pasted text to at most `ONE_TIME_CODE_LENGTH` ASCII digits. */
export function normalizeOneTimeCode(input: string): string {
  return convertDigitsToAscii(input).replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}
