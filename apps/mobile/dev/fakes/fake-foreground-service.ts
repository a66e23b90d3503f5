import type { ForegroundService, ForegroundTask } from '../../src/platform/foreground-service';

export class FakeForegroundService implements ForegroundService {
  readonly tasks = new Set<ForegroundTask>();

  startTask(task: ForegroundTask): Promise<void> {
    this.tasks.add(task);
    return Promise.resolve();
  }

  stopTask(task: ForegroundTask): Promise<void> {
    this.tasks.delete(task);
    return Promise.resolve();
  }
}
