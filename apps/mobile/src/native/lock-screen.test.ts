import { describe, expect, it } from 'vitest';
import { FakeLockScreen } from '../../dev/fakes/fake-lock-screen';

const STEPS = {
  lock: (lockScreen: FakeLockScreen) => lockScreen.setLocked(true),
  unlock: (lockScreen: FakeLockScreen) => lockScreen.setLocked(false),
  startCall: (lockScreen: FakeLockScreen) => lockScreen.setShowWhenLocked(true),
  endCall: (lockScreen: FakeLockScreen) => lockScreen.setShowWhenLocked(false),
};

describe('isRestrictedToCall', () => {
  it.each<[boolean, (keyof typeof STEPS)[]]>([
    [false, ['lock']],
    [false, ['startCall']],
    [true, ['lock', 'startCall']],
    [true, ['startCall', 'lock']],
    [true, ['lock', 'startCall', 'endCall']],
    [false, ['lock', 'startCall', 'unlock']],
    [false, ['startCall', 'endCall', 'lock']],
  ])('returns %s after %j', (expected, steps) => {
    const lockScreen = new FakeLockScreen();

    for (const step of steps) STEPS[step](lockScreen);

    expect(lockScreen.isRestrictedToCall()).toBe(expected);
  });
});
