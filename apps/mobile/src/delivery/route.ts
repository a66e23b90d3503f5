import type { TransportKind } from './transport';

export type TransportMode = 'internetOnly' | 'preferBluetooth' | 'bluetoothOnly';

export interface Route {
  transport: TransportKind;
  /** What follows a Bluetooth timeout. Without one, the payload waits for the peer. */
  fallback?: 'internet' | 'askUser';
  /** The internet is only the mode's default, so choosing a Bluetooth mode replaces the route. */
  followsTransportMode?: boolean;
}

export const INTERNET_ROUTE: Route = { transport: 'internet' };

const ROUTE_BY_MODE: Record<TransportMode, Route> = {
  internetOnly: { transport: 'internet', followsTransportMode: true },
  preferBluetooth: { transport: 'bluetooth', fallback: 'internet' },
  bluetoothOnly: { transport: 'bluetooth', fallback: 'askUser' },
};

export function selectRoute(transportMode: TransportMode): Route {
  return ROUTE_BY_MODE[transportMode];
}
