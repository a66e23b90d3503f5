import { describe, expect, it } from 'vitest';
import { createFakeCallMedia, type FakeCallMedia } from '../../../dev/fakes/calls/fake-call-media';
import { createConnectedPair, createStartedPair } from '../../../dev/fakes/calls/test-peer';

function expectNoResources({ webRtc, inCallManager }: FakeCallMedia) {
  expect(webRtc.listActiveCaptures()).toEqual([]);
  expect(webRtc.listOpenConnections()).toEqual([]);
  expect(webRtc.encryptedConnectionIds.size).toBe(0);
  expect(webRtc.openFactoryCount).toBe(0);
  expect(inCallManager.isSessionActive).toBe(false);
}

describe('microphone', () => {
  it.each([true, false])('is silent for the peer exactly when isMuted (%s)', async (isMuted) => {
    const { offerer, answerer } = await createStartedPair();

    offerer.session.setMicrophoneMuted(isMuted);

    expect(answerer.fakeConnection.isPlaying('audio')).toBe(!isMuted);
  });

  it('stays muted on a connection that starts later', async () => {
    const { offerer, answerer } = await createConnectedPair();
    await answerer.connection.startMedia();
    offerer.session.setMicrophoneMuted(true);

    await offerer.connection.startMedia();

    expect(answerer.fakeConnection.isPlaying('audio')).toBe(false);
  });

  it('leaves nothing open when capture fails', async () => {
    const callMedia = createFakeCallMedia();
    callMedia.webRtc.unavailableKinds.add('audio');

    await expect(callMedia.startSession('voice')).rejects.toThrow('microphone capture failed');
    expectNoResources(callMedia);
  });
});

describe('camera', () => {
  it('reaches the peer without a renegotiation', async () => {
    const { offerer, answerer } = await createStartedPair();

    await answerer.session.startCamera('front');

    expect(offerer.fakeConnection.isPlaying('video')).toBe(true);
  });

  it('reaches a connection that starts later', async () => {
    const { offerer, answerer } = await createConnectedPair();
    await answerer.connection.startMedia();
    await offerer.session.startCamera('front');

    await offerer.connection.startMedia();

    expect(answerer.fakeConnection.isPlaying('video')).toBe(true);
  });

  it('is released when it stops', async () => {
    const { offerer, answerer } = await createStartedPair();
    await offerer.session.startCamera('front');

    await offerer.session.stopCamera();

    expect(offerer.webRtc.listActiveCaptures()).toEqual([{ audio: true }]);
    expect(answerer.fakeConnection.isPlaying('video')).toBe(false);
  });

  it('keeps only the last of two concurrent requests open', async () => {
    const { session, webRtc } = (await createStartedPair()).offerer;

    await Promise.all([session.startCamera('front'), session.startCamera('back')]);

    expect(webRtc.listActiveCaptures()).toMatchObject([
      { audio: true },
      { video: { facingMode: 'environment' } },
    ]);
  });

  it('is off, and audio continues, after a flip fails', async () => {
    const { offerer, answerer } = await createStartedPair();
    await offerer.session.startCamera('front');
    offerer.webRtc.unavailableKinds.add('video');

    await expect(offerer.session.startCamera('back')).rejects.toThrow('back camera capture failed');
    expect(answerer.fakeConnection.isPlaying('video')).toBe(false);
    expect(answerer.fakeConnection.isPlaying('audio')).toBe(true);
  });
});

describe('dispose', () => {
  it('releases every resource once, also when called twice', async () => {
    const { offerer } = await createStartedPair();
    await offerer.session.startCamera('front');

    await Promise.all([offerer.session.dispose(), offerer.session.dispose()]);

    expectNoResources(offerer);
  });

  it('leaves no camera open when one was being started', async () => {
    const { offerer } = await createStartedPair();

    await Promise.allSettled([offerer.session.startCamera('front'), offerer.session.dispose()]);

    expectNoResources(offerer);
  });
});
