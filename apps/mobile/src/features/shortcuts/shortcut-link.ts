import { accountIdSchema } from '@alcove/protocol';

const MAX_LINK_LENGTH = 2048;
const LINK_PATTERN = /^alcove:\/\/(call|share-location)\/?(?:\?([^#]*))?$/;

export type ShortcutAction = 'call' | 'shareLocation';

/** What a link asks for. Any app can send one, so nothing happens until the user confirms. */
export interface ShortcutRequest {
  action: ShortcutAction;
  /** From a shortcut that was set up for one contact. */
  accountId: string | null;
  /** As the assistant heard it. Empty if the link has none. */
  spokenName: string;
}

/** Parses `alcove://call` and `alcove://share-location`, each with an optional `contact` or `name`. */
export function parseShortcutLink(link: string): ShortcutRequest | null {
  const match = link.length <= MAX_LINK_LENGTH ? LINK_PATTERN.exec(link) : null;
  if (!match) return null;

  const [, host, query = ''] = match;
  return {
    action: host === 'call' ? 'call' : 'shareLocation',
    accountId: accountIdSchema.safeParse(readParameter(query, 'contact')).data ?? null,
    spokenName: readParameter(query, 'name').trim(),
  };
}

function readParameter(query: string, name: string): string {
  try {
    return new URLSearchParams(query).get(name) ?? '';
  } catch {
    // Unlike the standard one, React Native's URLSearchParams throws on a malformed escape.
    return '';
  }
}
