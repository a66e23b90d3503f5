export type Fault = 'crashBefore' | 'crashAfter' | 'error';

interface Pause {
  pattern: RegExp;
  onPause: (resumeOperation: () => void) => void;
}

/** A promise that never settles: the continuation of a killed process does not run. */
function suspendForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Every storage operation of one app process passes through here, so that a test can break it. */
export class FaultInjector {
  /** The operations so far, such as `keychain.read`, `fs.unlink data` or `sqlite.execute commit`. */
  readonly operations: string[] = [];
  private readonly faultsByIndex = new Map<number, Fault>();
  private readonly errorsByPattern = new Map<RegExp, Error>();
  private readonly crashListeners: (() => void)[] = [];
  private pause: Pause | null = null;
  private hasCrashed = false;

  /** Injects `fault` into one later operation. An `offset` of 0 is the next operation. */
  injectFault(offset: number, fault: Fault): void {
    this.faultsByIndex.set(this.operations.length + offset, fault);
  }

  hasPendingFault(): boolean {
    return this.faultsByIndex.size > 0;
  }

  /** Fails every operation that matches `pattern`, until `clearFaults`. */
  failOperations(pattern: RegExp, error = new Error('injected I/O error')): void {
    this.errorsByPattern.set(pattern, error);
  }

  clearFaults(): void {
    this.faultsByIndex.clear();
    this.errorsByPattern.clear();
  }

  /** Resolves when the next matching operation is about to run, with a function that resumes it. */
  pauseOperation(pattern: RegExp): Promise<() => void> {
    return new Promise((onPause) => {
      this.pause = { pattern, onPause };
    });
  }

  onCrash(listener: () => void): void {
    this.crashListeners.push(listener);
  }

  crashProcess(): void {
    this.hasCrashed = true;
    for (const listener of this.crashListeners.splice(0)) listener();
  }

  async runOperation<Result>(name: string, operation: () => Result): Promise<Result> {
    if (this.pause?.pattern.test(name)) {
      const { onPause } = this.pause;
      this.pause = null;
      await new Promise<void>(onPause);
    }
    if (this.hasCrashed) return suspendForever();
    const fault = this.faultsByIndex.get(this.operations.length);
    this.faultsByIndex.delete(this.operations.length);
    if (fault === 'crashBefore') return this.crashAndSuspend();

    this.operations.push(name);
    if (fault === 'error') throw new Error('injected I/O error');
    for (const [pattern, error] of this.errorsByPattern) {
      if (pattern.test(name)) throw error;
    }
    const result = operation();
    return fault === 'crashAfter' ? this.crashAndSuspend() : result;
  }

  private crashAndSuspend(): Promise<never> {
    this.crashProcess();
    return suspendForever();
  }
}
