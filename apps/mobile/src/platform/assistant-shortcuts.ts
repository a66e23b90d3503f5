import type { Unsubscribe } from './unsubscribe';

export interface ShortcutContact {
  accountId: string;
  displayName: string;
}

/** Siri on iOS; the assistant and the launcher on Android. */
export interface AssistantShortcuts {
  /** Replaces the contacts that the system knows. It stores their names unencrypted. */
  setContacts: (contacts: ShortcutContact[]) => Promise<void>;
  hasContacts: () => Promise<boolean>;
  /** Returns the latest link that opened the app, once. Any other app can send one. */
  consumeLink: () => Promise<string | null>;
  onLinkAvailable: (listener: () => void) => Unsubscribe;
}
