import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Link } from './link';

/**
 * The open links. Two phones usually connect to each other, and both links stay open: they can
 * share one physical connection, which closing either of them could end.
 */
export interface LinkTable {
  readonly store: StoreApi<{ links: readonly Link[] }>;
  /**
   * Returns the link that is kept. A peer that changed its address is connected to a second time,
   * and then the new link is closed in favour of the existing one.
   */
  addLink: (link: Link) => Link;
  /** Prefers the central's link, on which a write fails at once if the peer has gone. */
  selectLink: (deviceId: string) => Link | undefined;
}

export function createLinkTable(): LinkTable {
  const store = createStore<{ links: readonly Link[] }>(() => ({ links: [] }));

  function listLinks(deviceId: string): Link[] {
    return store.getState().links.filter(({ peer }) => peer.deviceId === deviceId);
  }

  function removeLink(link: Link): void {
    store.setState(({ links }) => ({ links: links.filter((other) => other !== link) }));
  }

  return {
    store,
    addLink(link) {
      const existingLink = isCentral(link) && listLinks(link.peer.deviceId).find(isCentral);
      if (existingLink) {
        link.connection.closeConnection();
        return existingLink;
      }
      store.setState(({ links }) => ({ links: [...links, link] }));
      void link.connection.closed.then(() => removeLink(link));
      return link;
    },
    selectLink(deviceId) {
      const links = listLinks(deviceId);
      return links.find(isCentral) ?? links.at(-1);
    },
  };
}

function isCentral({ connection }: Link): boolean {
  return connection.role === 'central';
}
