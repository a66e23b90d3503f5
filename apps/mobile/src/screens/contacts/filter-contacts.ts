import { normalizeSearchText } from '../../components/formatting/search';
import type { Contact } from '../../features/contacts/contact-queries';

/** Matches `query` against the name, the organization and the digits of the phone number. */
export function filterContacts(contacts: Contact[], query: string): Contact[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return contacts;
  // E.164 has no separators, and no national or international prefix.
  const digits = searchText.replace(/[\s()+.-]/g, '').replace(/^0+(?=\d)/, '');
  return contacts.filter(
    ({ displayName, organizationName, phoneE164 }) =>
      normalizeSearchText(`${displayName} ${organizationName ?? ''}`).includes(searchText) ||
      (digits !== '' && phoneE164?.includes(digits)),
  );
}
