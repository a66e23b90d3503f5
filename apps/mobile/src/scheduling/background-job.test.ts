import { DAY_MS, MINUTE_MS } from '@alcove/protocol';
import { describe, expect, it, vi } from 'vitest';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { createDiagnostics } from '../diagnostics/diagnostics';
import { createBackgroundJob } from './background-job';

function createTestJob() {
  const clock = new FakeClock(0);
  const run = vi.fn<() => Promise<number | undefined>>().mockResolvedValue(undefined);
  const job = createBackgroundJob({
    name: 'test',
    clock,
    diagnostics: createDiagnostics(clock),
    run,
  });
  return { clock, run, job };
}

async function createFailedJob() {
  const { clock, run, job } = createTestJob();
  run.mockRejectedValueOnce(new Error('run failed'));
  job.requestRun();
  await clock.yieldToEventLoop();
  return { clock, run, job };
}

describe('createBackgroundJob', () => {
  it('merges the requests made during a run into one further run', async () => {
    const { clock, run, job } = createTestJob();
    for (let index = 0; index < 5; index++) job.requestRun();
    await clock.yieldToEventLoop();
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('retries a failed run after the backoff', async () => {
    const { clock, run } = await createFailedJob();
    clock.advanceTime(1_000);
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('does not end the backoff on requestRun', async () => {
    const { run, job } = await createFailedJob();
    job.requestRun();
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('ends the backoff on retryNow', async () => {
    const { run, job } = await createFailedJob();
    job.retryNow();
    expect(run).toHaveBeenCalledTimes(2);
  });

  it('does not retry after dispose', async () => {
    const { clock, run, job } = await createFailedJob();
    job.dispose();
    clock.advanceTime(DAY_MS);
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('runs within a minute of waking when the phone slept past the run time', async () => {
    const { clock, run, job } = createTestJob();
    run.mockResolvedValueOnce(30 * DAY_MS);
    job.requestRun();
    await clock.yieldToEventLoop();

    clock.simulateSleep(30 * DAY_MS);
    clock.advanceTime(MINUTE_MS);

    expect(run).toHaveBeenCalledTimes(2);
  });
});
