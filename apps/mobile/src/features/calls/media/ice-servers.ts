import { TURN_CREDENTIAL_TTL_MS } from '@alcove/protocol';
import type { ApiClient } from '../../../api/api-client';
import type { Diagnostics } from '../../../diagnostics/diagnostics';
import type { Clock } from '../../../platform/clock';
import type { IceServer } from '../../../platform/peer-connection';

const REFRESH_INTERVAL_MS = TURN_CREDENTIAL_TTL_MS / 2;

export interface IceServerDependencies {
  api: Pick<ApiClient, 'getIceServers'>;
  clock: Clock;
  diagnostics: Diagnostics;
}

export type LoadIceServers = () => Promise<IceServer[]>;

/** Starts fetching at once. A failed fetch yields no servers: a direct route may still exist. */
export function createIceServerLoader({
  api,
  clock,
  diagnostics,
}: IceServerDependencies): LoadIceServers {
  let refreshAt = 0;
  let request = fetchIceServers();

  async function fetchIceServers(): Promise<IceServer[]> {
    refreshAt = clock.getTime() + REFRESH_INTERVAL_MS;
    try {
      return await api.getIceServers();
    } catch (error) {
      diagnostics.recordError('call.fetchIceServers', error);
      refreshAt = 0;
      return [];
    }
  }

  return () => {
    if (clock.getTime() >= refreshAt) request = fetchIceServers();
    return request;
  };
}
