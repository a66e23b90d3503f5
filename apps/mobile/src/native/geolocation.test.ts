import { MINUTE_MS, type Position } from '@alcove/protocol';
import { describe, expect, it } from 'vitest';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { FakeGeolocationService, INITIAL_POSITION } from '../../dev/fakes/fake-geolocation-service';
import type { OperatingSystem } from '../platform/device-info';
import { POSITION_INTERVAL_MS } from '../platform/geolocation';
import { createGeolocation } from './geolocation';

async function startWatch(
  operatingSystem: OperatingSystem,
  state: Partial<FakeGeolocationService>,
) {
  const clock = new FakeClock();
  const library = Object.assign(new FakeGeolocationService(operatingSystem, clock), state);
  const readings: (Position | null)[] = [];
  const geolocation = createGeolocation(library, operatingSystem, clock);
  const stopWatch = geolocation.watchPosition((position) => readings.push(position));
  await clock.yieldToEventLoop();
  return { clock, library, readings, stopWatch };
}

describe.each(['android', 'ios'] as const)('watchPosition on %s', (operatingSystem) => {
  it('reports null while location is off, and a position once it is on', async () => {
    const { clock, library, readings } = await startWatch(operatingSystem, {
      isLocationEnabled: false,
    });

    library.isLocationEnabled = true;
    clock.advanceTime(POSITION_INTERVAL_MS);
    await clock.yieldToEventLoop();

    expect(readings).toEqual([null, INITIAL_POSITION]);
  });

  it.each([true, false])(
    'leaves no watch or timer after it stops (isLocationEnabled: %s)',
    async (isLocationEnabled) => {
      const { clock, library, stopWatch } = await startWatch(operatingSystem, {
        isLocationEnabled,
      });

      stopWatch();

      expect(library.watches.size).toBe(0);
      expect(clock.countTimers()).toBe(0);
    },
  );
});

it.each([
  ['an old cached position', { positionAgeMs: MINUTE_MS }],
  ['an invalid position', { position: { ...INITIAL_POSITION, accuracyMeters: -1 } }],
])('does not report %s on iOS', async (_description, state) => {
  const { readings } = await startWatch('ios', state);

  expect(readings).toEqual([]);
});
