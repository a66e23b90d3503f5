import { Mutex } from 'async-mutex';
import type { AppState } from '../platform/app-state';
import type { OperatingSystem } from '../platform/device-info';
import type { ForegroundService, ForegroundTask } from '../platform/foreground-service';
import { isPermissionGranted, type Permissions } from '../platform/permissions';
import {
  FOREGROUND_SERVICE_NOTIFICATION_ID,
  NOTIFICATION_ICON,
  type NotifyKit,
} from './notify-kit';

/** The first running task gives the notification its title. The manifest declares each type. */
const TASK_DEFINITIONS = [
  { task: 'camera', type: 'FOREGROUND_SERVICE_TYPE_CAMERA', title: 'Video call in progress' },
  { task: 'microphone', type: 'FOREGROUND_SERVICE_TYPE_MICROPHONE', title: 'Call in progress' },
  { task: 'location', type: 'FOREGROUND_SERVICE_TYPE_LOCATION', title: 'Sharing live location' },
  {
    task: 'bluetooth',
    type: 'FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE',
    title: 'Ready for calls and nearby messages',
  },
  {
    task: 'connection',
    type: 'FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING',
    title: 'Ready for calls and messages',
  },
] as const;

type TaskDefinition = (typeof TASK_DEFINITIONS)[number];

interface ForegroundServiceDependencies {
  library: NotifyKit;
  operatingSystem: OperatingSystem;
  appState: AppState;
  permissions: Permissions;
}

export function createForegroundService(
  dependencies: ForegroundServiceDependencies,
): ForegroundService {
  const { library, operatingSystem, appState, permissions } = dependencies;
  if (operatingSystem === 'ios') {
    return { startTask: () => Promise.resolve(), stopTask: () => Promise.resolve() };
  }

  const requestedTasks = new Set<ForegroundTask>();
  const mutex = new Mutex();
  const headlessTask = registerHeadlessTask(library);
  let runningDefinitions: TaskDefinition[] = [];

  // Adding a microphone, camera or location type in the background crashes the service.
  function canRunTask(definition: TaskDefinition): boolean {
    return (
      definition.task === 'connection' ||
      appState.getStatus() === 'active' ||
      runningDefinitions.includes(definition)
    );
  }

  async function applyTasks(): Promise<void> {
    const definitions = TASK_DEFINITIONS.filter(({ task }) => requestedTasks.has(task)).filter(
      canRunTask,
    );
    if (definitions.length > 0) {
      headlessTask.keepRunning();
      await displayServiceNotification(library, definitions);
    } else if (runningDefinitions.length > 0) {
      await library.default.stopForegroundService();
      headlessTask.finishTask();
    }
    runningDefinitions = definitions;
  }

  appState.onStatusChange((status) => {
    // Starts deferred tasks. After a failure, the next activation or task change tries again.
    if (status === 'active') mutex.runExclusive(applyTasks).catch(() => undefined);
  });

  return {
    startTask: (task) =>
      mutex.runExclusive(async () => {
        // A service type without its permission also crashes the service.
        if (
          task !== 'connection' &&
          !isPermissionGranted(await permissions.checkPermission(task))
        ) {
          throw new Error(`foreground task "${task}" requires the ${task} permission`);
        }
        requestedTasks.add(task);
        await applyTasks();
      }),
    stopTask: (task) =>
      mutex.runExclusive(async () => {
        if (requestedTasks.delete(task)) await applyTasks();
      }),
  };
}

/** JavaScript timers fire in the background only while the service's headless task is pending. */
function registerHeadlessTask(library: NotifyKit): {
  keepRunning: () => void;
  finishTask: () => void;
} {
  let completion: Promise<void> | undefined;
  let resolveCompletion: (() => void) | undefined;
  library.default.registerForegroundService(() => completion ?? Promise.resolve());

  return {
    keepRunning() {
      completion ??= new Promise((resolve) => {
        resolveCompletion = resolve;
      });
    },
    finishTask() {
      resolveCompletion?.();
      completion = undefined;
    },
  };
}

async function displayServiceNotification(
  library: NotifyKit,
  definitions: TaskDefinition[],
): Promise<void> {
  const channelId = await library.default.createChannel({
    id: 'background',
    name: 'Running in the background',
    importance: library.AndroidImportance.LOW,
    badge: false,
  });
  await library.default.displayNotification({
    id: FOREGROUND_SERVICE_NOTIFICATION_ID,
    title: definitions[0]?.title,
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      asForegroundService: true,
      foregroundServiceTypes: definitions.map(
        ({ type }) => library.AndroidForegroundServiceType[type],
      ),
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}
