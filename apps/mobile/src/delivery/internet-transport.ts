import type { ApiClient } from '../api/api-client';
import type { RelayConnection } from '../api/relay-connection';
import type { PresenceSubscription } from '../devices/presence-subscription';
import type { Transport } from './transport';

interface Dependencies {
  api: Pick<ApiClient, 'claimPrekeyBundle'>;
  connection: RelayConnection;
  presence: Pick<PresenceSubscription, 'store'>;
}

export function createInternetTransport({ api, connection, presence }: Dependencies): Transport {
  return {
    kind: 'internet',
    // Sending as soon as the socket connects would miss a key change made while it was offline.
    isReachable: () => presence.store.getState().isSynchronized,
    onReachable: (listener) =>
      presence.store.subscribe((state, previousState) => {
        if (state.isSynchronized && !previousState.isSynchronized) listener();
      }),
    fetchPrekeyBundle: (deviceId) => api.claimPrekeyBundle(deviceId),
    sendEnvelope: (envelope) => connection.sendEnvelope(envelope),
    onEnvelope: (listener) => connection.onEnvelope(listener),
    acknowledgeEnvelope: (envelope) => connection.acknowledgeEnvelope(envelope),
  };
}
