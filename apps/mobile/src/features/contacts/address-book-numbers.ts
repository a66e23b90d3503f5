import {
  listPhoneNumberVariants,
  MAX_DISPLAY_NAME_GRAPHEMES,
  normalizePhoneNumber,
  parseDisplayName,
} from '@alcove/protocol';
import type { AddressBookEntry } from '../../platform/address-book';

export type NamedNumber = [phoneE164: string, name: string | null];

/** Every E.164 number under which `entry` may be registered. `country` reads national formats. */
export function listEntryNumbers(entry: AddressBookEntry, country?: string): NamedNumber[] {
  const name = cleanName(entry.name);
  return entry.phoneNumbers
    .flatMap((text) => normalizePhoneNumber(text, country) ?? [])
    .flatMap(listPhoneNumberVariants)
    .map((phoneE164) => [phoneE164, name]);
}

/** Makes a name from outside the app safe to show, shortening it if necessary. */
export function cleanName(name: string): string | null {
  let parsed = parseDisplayName(name);
  if (parsed.status === 'tooLong') {
    parsed = parseDisplayName(Array.from(name).slice(0, MAX_DISPLAY_NAME_GRAPHEMES).join(''));
  }
  return parsed.status === 'valid' ? parsed.displayName : null;
}
