import { createSocketPushService } from '../../src/native/socket-push-service';
import type { ForegroundService } from '../../src/platform/foreground-service';
import type { PushService } from '../../src/platform/push-service';

/** Matches no call and no conversation, so a triggered event ends at its notification. */
const UNKNOWN_ID = '0'.repeat(32);

/** The socket push service, with events that a developer triggers by hand. */
export class FakePushService implements PushService {
  registeredToken: string | null = null;
  private readonly service: PushService;

  constructor(foregroundService: ForegroundService) {
    this.service = createSocketPushService(foregroundService);
  }

  onIncomingCall: PushService['onIncomingCall'] = (listener) =>
    this.service.onIncomingCall(listener);
  onMessage: PushService['onMessage'] = (listener) => this.service.onMessage(listener);
  reportIncomingCall: PushService['reportIncomingCall'] = (event) =>
    this.service.reportIncomingCall(event);
  reportMessage: PushService['reportMessage'] = (event) => this.service.reportMessage(event);

  register(token: string): Promise<void> {
    this.registeredToken = token;
    return this.service.register(token);
  }

  unregister(): Promise<void> {
    this.registeredToken = null;
    return this.service.unregister();
  }

  triggerIncomingCall(): void {
    this.reportIncomingCall({ callId: UNKNOWN_ID, type: 'voice', callerName: 'Test caller' });
  }

  triggerMessage(): void {
    this.reportMessage({ conversationId: UNKNOWN_ID, unreadMessageCount: 1, missedCallCount: 0 });
  }
}
