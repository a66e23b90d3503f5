export const REPLAY_WINDOW_SIZE = 1024;

interface ReplayWindow {
  /** Returns false for a counter that was accepted before or is older than the window. */
  acceptCounter(counter: number): boolean;
}

export function createReplayWindow(): ReplayWindow {
  const acceptedCounters = new Array<number | undefined>(REPLAY_WINDOW_SIZE);
  let highestCounter = 0;

  return {
    acceptCounter(counter) {
      const index = counter % REPLAY_WINDOW_SIZE;
      const isTooOld = counter <= highestCounter - REPLAY_WINDOW_SIZE;
      if (isTooOld || acceptedCounters[index] === counter) return false;
      acceptedCounters[index] = counter;
      highestCounter = Math.max(highestCounter, counter);
      return true;
    },
  };
}
