import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 20_000;

type Falsy = false | null | undefined;

/** Polls `condition` in real time, and resolves with its first truthy result. */
export async function waitUntil<Value>(
  condition: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  do {
    const value = await condition();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw new Error(`condition was not met within ${timeoutMs} ms: ${condition.toString()}`);
}
