import { expect, it } from 'vitest';
import { createReplayWindow, REPLAY_WINDOW_SIZE } from './replay-window';

it.each([
  { name: 'accepts reordered counters', counters: [2, 0, 1], expected: [true, true, true] },
  { name: 'rejects a repeated counter', counters: [0, 1, 0], expected: [true, true, false] },
  {
    name: 'rejects a counter older than the window',
    counters: [REPLAY_WINDOW_SIZE, 1, 0],
    expected: [true, true, false],
  },
])('$name', ({ counters, expected }) => {
  const replayWindow = createReplayWindow();

  expect(counters.map((counter) => replayWindow.acceptCounter(counter))).toEqual(expected);
});
