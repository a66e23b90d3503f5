import { formatPhoneNumber, getPhoneNumberCountry, normalizePhoneNumber } from '@alcove/protocol';
import {
  formatIncompletePhoneNumber,
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js';

const FALLBACK_COUNTRY = 'US';

export const INVALID_PHONE_NUMBER_MESSAGE =
  'That isn’t a complete phone number. Check it and the country code.';

export interface PhoneNumberInput {
  country: CountryCode;
  text: string;
}

export function createPhoneNumberInput(country: string = FALLBACK_COUNTRY): PhoneNumberInput {
  return { country: isSupportedCountry(country) ? country : FALLBACK_COUNTRY, text: '' };
}

export function formatCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Applies an edit. An international number selects its country, and typed digits are grouped. */
export function updatePhoneNumberInput(previous: PhoneNumberInput, text: string): PhoneNumberInput {
  const phoneE164 = normalizePhoneNumber(text);
  const country = phoneE164 && getPhoneNumberCountry(phoneE164);
  if (country) {
    return removeCallingCode(formatPhoneNumber(phoneE164), country);
  }
  // Regrouping after an edit in the middle would move the cursor.
  if (text.startsWith(previous.text) && /^[1-9][\d ]*$/.test(text)) {
    const groupedText = formatIncompletePhoneNumber(formatCallingCode(previous.country) + text);
    return removeCallingCode(groupedText, previous.country);
  }
  return { ...previous, text };
}

function removeCallingCode(internationalText: string, country: CountryCode): PhoneNumberInput {
  return { country, text: internationalText.slice(formatCallingCode(country).length).trim() };
}
