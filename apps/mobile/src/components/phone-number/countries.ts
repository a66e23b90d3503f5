import { countries } from 'countries-list';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { normalizeSearchText } from '../formatting/search';
import { formatCallingCode } from './phone-number-input';

interface Country {
  code: CountryCode;
  name: string;
  callingCode: string;
  searchText: string;
}

export function listCountries(): Country[] {
  return Object.entries(countries)
    .flatMap(([code, { name, native }]) => {
      if (!isSupportedCountry(code)) {
        return [];
      }
      const callingCode = formatCallingCode(code);
      const searchText = normalizeSearchText(`${name} ${native} ${callingCode}`);
      return { code, name, callingCode, searchText };
    })
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}
