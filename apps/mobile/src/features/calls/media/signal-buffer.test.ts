import { CALL_CONNECTING_TIMEOUT_MS, type LinkSignal } from '@alcove/protocol';
import { expect, it } from 'vitest';
import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { createSignalBuffer } from './signal-buffer';

const SIGNAL: LinkSignal = { kind: 'restartRequest', generation: 0 };

it.each([
  [CALL_CONNECTING_TIMEOUT_MS - 1, [SIGNAL]],
  [CALL_CONNECTING_TIMEOUT_MS, []],
])('holds a signal only until the connecting timeout: %i ms', (elapsedMs, expectedSignals) => {
  const clock = new FakeClock();
  const buffer = createSignalBuffer(clock);
  buffer.addSignals('device', [SIGNAL]);

  clock.advanceTime(elapsedMs);

  expect(buffer.takeSignals('device')).toEqual(expectedSignals);
});

it('bounds the signals of one device', () => {
  const buffer = createSignalBuffer(new FakeClock());

  for (let index = 0; index < 1000; index++) buffer.addSignals('device', [SIGNAL]);

  expect(buffer.takeSignals('device')).toHaveLength(32);
});
