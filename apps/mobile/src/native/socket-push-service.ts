import { createNanoEvents } from 'nanoevents';
import type { ForegroundService } from '../platform/foreground-service';
import type {
  IncomingCallEvent,
  IncomingMessageEvent,
  PushService,
} from '../platform/push-service';

interface PushEvents {
  incomingCall: (event: IncomingCallEvent) => void;
  message: (event: IncomingMessageEvent) => void;
}

/**
 * Push without a vendor: on Android, the foreground service keeps the relay socket open. iOS has no
 * equivalent, so a suspended iPhone receives nothing.
 */
export function createSocketPushService(foregroundService: ForegroundService): PushService {
  const events = createNanoEvents<PushEvents>();
  return {
    // The socket presents the token in its handshake, so there is nothing to send here.
    register: () => foregroundService.startTask('connection'),
    unregister: () => foregroundService.stopTask('connection'),
    onIncomingCall: (listener) => events.on('incomingCall', listener),
    onMessage: (listener) => events.on('message', listener),
    reportIncomingCall: (event) => events.emit('incomingCall', event),
    reportMessage: (event) => events.emit('message', event),
  };
}
