import type { ShortcutContact } from '../../platform/assistant-shortcuts';
import type { ShortcutRequest } from './shortcut-link';

/** Returns the one contact that `request` names, or null if it names none or several. */
export function findRecipient<Contact extends ShortcutContact>(
  { accountId, spokenName }: ShortcutRequest,
  contacts: Contact[],
): Contact | null {
  const [match = null, ...otherMatches] = accountId
    ? contacts.filter((contact) => contact.accountId === accountId)
    : filterBySpokenName(contacts, spokenName);
  return otherMatches.length === 0 ? match : null;
}

/** Every spoken word must be a whole word of the name, ignoring case and accents. */
function filterBySpokenName<Contact extends ShortcutContact>(
  contacts: Contact[],
  spokenName: string,
): Contact[] {
  const spokenWords = splitWords(spokenName);
  if (spokenWords.length === 0) return [];

  const collator = new Intl.Collator(undefined, { sensitivity: 'base' });
  return contacts.filter(({ displayName }) => {
    const words = splitWords(displayName);
    return spokenWords.every((spokenWord) =>
      words.some((word) => collator.compare(word, spokenWord) === 0),
    );
  });
}

function splitWords(text: string): string[] {
  return text.match(/[^\s,.-]+/g) ?? [];
}
