export type ForegroundTask = 'connection' | 'bluetooth' | 'microphone' | 'camera' | 'location';

/**
 * Android's one foreground service, which runs while it has a task. Tasks form a set, so both
 * functions are idempotent. On iOS they do nothing: background modes need no service.
 */
export interface ForegroundService {
  /** Call it before capture starts. Rejects if the task's permission is not granted. */
  startTask: (task: ForegroundTask) => Promise<void>;
  stopTask: (task: ForegroundTask) => Promise<void>;
}
