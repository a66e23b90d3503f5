import { createNanoEvents } from 'nanoevents';
import type { AssistantShortcuts, ShortcutContact } from '../../src/platform/assistant-shortcuts';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class FakeAssistantShortcuts implements AssistantShortcuts {
  contacts: ShortcutContact[] = [];
  private pendingLink: string | null = null;
  private readonly events = createNanoEvents<{ linkAvailable: () => void }>();

  /** Opens the app with `link`, as the assistant or another app does. */
  openLink(link: string): void {
    this.pendingLink = link;
    this.events.emit('linkAvailable');
  }

  setContacts(contacts: ShortcutContact[]): Promise<void> {
    this.contacts = contacts;
    return Promise.resolve();
  }

  hasContacts(): Promise<boolean> {
    return Promise.resolve(this.contacts.length > 0);
  }

  consumeLink(): Promise<string | null> {
    const link = this.pendingLink;
    this.pendingLink = null;
    return Promise.resolve(link);
  }

  onLinkAvailable(listener: () => void): Unsubscribe {
    return this.events.on('linkAvailable', listener);
  }
}
