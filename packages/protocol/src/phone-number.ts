import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { z } from 'zod';
import { convertDigitsToAscii } from './digits';

const E164_PATTERN = /^\+\d{5,15}$/;

// Mexico abolished these dialing prefixes in 2019, and address books still hold them.
const OBSOLETE_MEXICAN_PREFIX = /^\+52(?:1|01|044|045)(?=\d{10}$)/;

/** Rewrites between two spellings that can both stand for one mobile line. */
const VARIANT_RULES: [pattern: RegExp, replacement: string][] = [
  // Argentina: a mobile number takes a 9 in international form, which people often omit.
  [/^\+54(\d{10})$/, '+549$1'],
  [/^\+549(\d{10})$/, '+54$1'],
  // Brazil: mobile numbers gained a ninth digit between 2012 and 2016.
  [/^\+55(\d{2})(?=[6-9]\d{7}$)/, '$&9'],
  [/^\+55(\d{2})9(?=[6-9]\d{7}$)/, '+55$1'],
];

/** Returns undefined unless `text` is the ISO 3166-1 alpha-2 code of a country, in either case. */
export function parseCountryCode(text: string): CountryCode | undefined {
  const country = text.toUpperCase();
  return isSupportedCountry(country) ? country : undefined;
}

function parseE164(text: string, defaultCountry: CountryCode | undefined): string | null {
  const parsed = parsePhoneNumberFromString(text, defaultCountry);
  if (!parsed) return null;
  if (OBSOLETE_MEXICAN_PREFIX.test(parsed.number)) {
    return parsed.number.replace(OBSOLETE_MEXICAN_PREFIX, '+52');
  }
  // Only the length is checked: carriers open new ranges faster than installed apps update.
  return parsed.isPossible() && E164_PATTERN.test(parsed.number) ? parsed.number : null;
}

/**
 * Returns the E.164 form of a typed, pasted or saved number, or null if it is not a number.
 * `defaultCountry` (ISO 3166-1 alpha-2) applies when `input` has no country calling code.
 */
export function normalizePhoneNumber(input: string, defaultCountry?: string): string | null {
  const text = convertDigitsToAscii(input.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return (
    parseE164(text, parseCountryCode(defaultCountry ?? '')) ??
    // 00 is written for "+" even where the international prefix is another one.
    parseE164(text.replace(/^00/, '+'), undefined)
  );
}

export const phoneE164Schema = z
  .string()
  .regex(E164_PATTERN, { error: 'must be an E.164 number', abort: true })
  .refine((phone) => normalizePhoneNumber(phone) === phone, 'must be a possible E.164 number');

/** The numbers under which an address-book entry may be registered, `phoneE164` first. */
export function listPhoneNumberVariants(phoneE164: string): string[] {
  const rule = VARIANT_RULES.find(([pattern]) => pattern.test(phoneE164));
  return rule ? [phoneE164, phoneE164.replace(...rule)] : [phoneE164];
}

/** `+12025550123` becomes `+1 202 555 0123`. */
export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

/** The country whose national format the owner of `phoneE164` most likely uses. */
export function getPhoneNumberCountry(phoneE164: string): CountryCode | undefined {
  const parsed = parsePhoneNumberFromString(phoneE164);
  return parsed?.country ?? parsed?.getPossibleCountries()[0];
}
