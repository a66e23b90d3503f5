import { Mutex } from 'async-mutex';
import { throwIfAborted } from '../../platform/abort-signal';
import type { Clock } from '../../platform/clock';
import type { Computation } from './recognition/computation';

/** A slice ends with the first step that passes this, well inside a display frame of 16 ms. */
const SLICE_BUDGET_MS = 5;

export interface SliceScheduler {
  /** Rejects, at the next slice, once `signal` is aborted. */
  runInSlices: <Result>(computation: Computation<Result>, signal?: AbortSignal) => Promise<Result>;
}

/** Runs one computation at a time, so that a turn of the event loop never holds two slices. */
export function createSliceScheduler(clock: Clock): SliceScheduler {
  const mutex = new Mutex();
  return {
    runInSlices: (computation, signal) =>
      mutex.runExclusive(async () => {
        for (;;) {
          await clock.yieldToEventLoop();
          throwIfAborted(signal);
          const step = runSlice(clock, computation);
          if (step.done) return step.value;
        }
      }),
  };
}

export function runSlice<Result>(
  clock: Pick<Clock, 'getTime'>,
  computation: Computation<Result>,
): IteratorResult<void, Result> {
  const deadline = clock.getTime() + SLICE_BUDGET_MS;
  let step = computation.next();
  while (!step.done && clock.getTime() < deadline) step = computation.next();
  return step;
}
