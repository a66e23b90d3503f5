import { describe, expect, it } from 'vitest';
import { createFakeCallMedia } from '../../../dev/fakes/calls/fake-call-media';

describe('routing', () => {
  it.each([
    ['voice', undefined, 'EARPIECE'],
    ['video', undefined, 'SPEAKER_PHONE'],
    ['voice', 'BLUETOOTH', 'BLUETOOTH'],
    ['video', 'WIRED_HEADSET', 'WIRED_HEADSET'],
  ] as const)('starts a %s call with headset %s on %s', async (type, headset, expectedDevice) => {
    const callMedia = createFakeCallMedia();
    callMedia.inCallManager.setHeadset(headset);

    await callMedia.startSession(type);

    expect(callMedia.inCallManager.getOutputDevice()).toBe(expectedDevice);
  });

  it.each([
    [true, 'BLUETOOTH', 'SPEAKER_PHONE'],
    [false, 'BLUETOOTH', 'BLUETOOTH'],
    [false, undefined, 'EARPIECE'],
  ] as const)(
    'setSpeakerOn(%s) with headset %s selects %s',
    async (isOn, headset, expectedDevice) => {
      const callMedia = createFakeCallMedia();
      callMedia.inCallManager.setHeadset(headset);
      const session = await callMedia.startSession('video');

      session.setSpeakerOn(isOn);

      expect(callMedia.inCallManager.getOutputDevice()).toBe(expectedDevice);
    },
  );

  it('moves from the earpiece to a headset that connects during the call', async () => {
    const callMedia = createFakeCallMedia();
    const session = await callMedia.startSession('video');
    session.setSpeakerOn(false);

    callMedia.inCallManager.setHeadset('BLUETOOTH');

    expect(callMedia.inCallManager.getOutputDevice()).toBe('BLUETOOTH');
  });
});

describe('audio session', () => {
  it('replaces the ringtone when the call is accepted', async () => {
    const callMedia = createFakeCallMedia();
    callMedia.startRingtone();

    await callMedia.startSession('voice');

    expect(callMedia.inCallManager).toMatchObject({
      isRingtonePlaying: false,
      isSessionActive: true,
    });
  });

  it('is not interrupted by a ringtone', async () => {
    const callMedia = createFakeCallMedia();
    await callMedia.startSession('voice');

    callMedia.startRingtone();

    expect(callMedia.inCallManager).toMatchObject({
      isRingtonePlaying: false,
      isSessionActive: true,
    });
  });

  it('stays active when the previous call finishes disposing', async () => {
    const callMedia = createFakeCallMedia();
    const previousSession = await callMedia.startSession('voice');

    await Promise.all([previousSession.dispose(), callMedia.startSession('voice')]);

    expect(callMedia.inCallManager.isSessionActive).toBe(true);
  });

  it('rings for a call that arrives while the previous one is disposing', async () => {
    const callMedia = createFakeCallMedia();
    const session = await callMedia.startSession('voice');
    const disposal = session.dispose();

    callMedia.startRingtone();
    await disposal;

    expect(callMedia.inCallManager.isRingtonePlaying).toBe(true);
  });

  it('plays no ringback after the call has ended', async () => {
    const callMedia = createFakeCallMedia();
    const session = await callMedia.startSession('voice');
    await session.dispose();

    session.startRingback();

    expect(callMedia.inCallManager.isRingbackPlaying).toBe(false);
  });
});
