import type { OutgoingShareRow } from '../../database/schema/location';
import { INTERNET_ROUTE, selectRoute, type Route, type TransportMode } from '../../delivery/route';
import { UNSENT_STATUSES } from '../messaging/message-status';
import type { OutgoingShare } from './share-queries';

type ShareAction = 'expire' | 'stop' | 'update' | 'wait';

export function selectShareAction(share: OutgoingShare, time: number): ShareAction {
  const { conversation, message, recipientIds } = share;
  if (time >= share.expiresAt) return 'expire';
  if (!message || conversation.hasLeft || recipientIds.length === 0) return 'stop';
  // An update would overtake a queued start message, and the recipient would drop it.
  if (UNSENT_STATUSES.includes(message.status)) return 'wait';
  return time >= share.nextUpdateAt ? 'update' : 'wait';
}

interface RouteConditions extends Pick<
  OutgoingShareRow,
  'hasInternetConsent' | 'hasBluetoothFailed'
> {
  transportMode: TransportMode;
  isConnected: boolean;
}

export function selectShareRoute(conditions: RouteConditions): Route {
  const { transportMode, hasInternetConsent, hasBluetoothFailed, isConnected } = conditions;
  // The user was asked when the share started, so no payload of it asks again.
  if (transportMode === 'bluetoothOnly') {
    return hasInternetConsent ? INTERNET_ROUTE : { transport: 'bluetooth' };
  }
  // An update expires before its own Bluetooth timeout, so the whole share falls back instead.
  return hasBluetoothFailed && isConnected ? INTERNET_ROUTE : selectRoute(transportMode);
}
