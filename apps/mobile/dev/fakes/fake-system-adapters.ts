import { FakeAssistantShortcuts } from './fake-assistant-shortcuts';
import { FakeForegroundService } from './fake-foreground-service';
import { FakeLockScreen } from './fake-lock-screen';
import { FakeNotifications } from './fake-notifications';
import { FakePushService } from './fake-push-service';

/** The parts of the operating system that show or start the app from outside. */
export interface FakeSystemAdapters {
  readonly assistantShortcuts: FakeAssistantShortcuts;
  readonly foregroundService: FakeForegroundService;
  readonly localNotifications: FakeNotifications;
  readonly lockScreen: FakeLockScreen;
  readonly push: FakePushService;
}

export function createFakeSystemAdapters(): FakeSystemAdapters {
  const foregroundService = new FakeForegroundService();
  return {
    assistantShortcuts: new FakeAssistantShortcuts(),
    foregroundService,
    localNotifications: new FakeNotifications(),
    lockScreen: new FakeLockScreen(),
    push: new FakePushService(foregroundService),
  };
}
