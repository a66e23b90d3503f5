import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { mapInSteps } from './recognition/computation';
import { createSliceScheduler } from './slice-scheduler';

describe('runInSlices', () => {
  it('runs one slice in each turn of the event loop, however many computations wait', async () => {
    const clock = new FakeClock(0);
    const yieldTimes: number[] = [];
    clock.yieldToEventLoop = () => {
      yieldTimes.push(clock.getTime());
      return Promise.resolve();
    };
    const { runInSlices } = createSliceScheduler(clock);
    const computations = range(2).map(() => mapInSteps(range(8), () => clock.advanceTime(1)));

    await Promise.all(computations.map((computation) => runInSlices(computation)));

    expect(yieldTimes).toEqual([0, 5, 8, 13]);
  });

  it('runs no slice after the signal is aborted', async () => {
    const clock = new FakeClock(0);
    const computation = mapInSteps(range(8), () => clock.advanceTime(1));

    const result = createSliceScheduler(clock).runInSlices(computation, AbortSignal.abort());

    await expect(result).rejects.toThrow('aborted');
    expect(clock.getTime()).toBe(0);
  });
});
