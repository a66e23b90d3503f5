import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { IncomingCallEvent } from '../../platform/push-service';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type { NotificationService } from '../notifications/notification-service';
import { findByAccount } from './call-members';
import type { CallState, CallStore } from './call-store';

export interface RingerDependencies extends Pick<PlatformAdapters, 'callMedia' | 'push'> {
  notifications: Pick<NotificationService, 'dismissIncomingCall'>;
  store: CallStore;
}

/** Plays the ringtone and announces the call for as long as it is in the `ringing` phase. */
export function startRinger({
  callMedia,
  notifications,
  push,
  store,
}: RingerDependencies): Unsubscribe {
  function updateRinging(event: IncomingCallEvent | null): void {
    if (event) {
      callMedia.startRingtone();
      push.reportIncomingCall(event);
    } else {
      callMedia.stopRingtone();
      notifications.dismissIncomingCall();
    }
  }

  return store.subscribe(selectRingingCall, updateRinging, {
    equalityFn: (first, second) => first?.callId === second?.callId,
  });
}

function selectRingingCall({ call, members }: CallState): IncomingCallEvent | null {
  if (call?.phase !== 'ringing') return null;
  const caller = findByAccount(members, call.caller.accountId);
  return caller ? { callId: call.callId, type: call.type, callerName: caller.displayName } : null;
}
