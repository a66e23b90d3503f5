import { CALL_CONNECTING_TIMEOUT_MS } from '@alcove/protocol';
import { partition } from 'es-toolkit/array';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { RELEASE_CONNECTION_POLICY } from '../../src/platform/connection-policy';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import {
  answerCall,
  connectCall,
  getCall,
  getLatestConnection,
  listConnections,
  sortByDeviceId,
  startCall,
  waitForMesh,
} from './call-steps';
import { resetCalls } from './reset-calls';

const harness = setUpHarness({ turn: { urls: ['turn:127.0.0.1:3478'], secret: 'test-secret' } });
let offerer: TestClient;
let answerer: TestClient;

function getPeerMedia(client: TestClient, peer: TestClient) {
  return client.services.calls.store.getState().peerMedia[peer.accountId];
}

beforeAll(async () => {
  [offerer, answerer] = sortByDeviceId(...(await harness.createContactPair()));
});

afterEach(async () => {
  vi.restoreAllMocks();
  await resetCalls(harness, [offerer, answerer]);
});

describe('devices', () => {
  it('starts the microphone service before capture', async () => {
    const { foregroundService, callMedia } = offerer.adapters;
    const startTask = vi.spyOn(foregroundService, 'startTask');
    const getUserMedia = vi.spyOn(callMedia.webRtc.library.mediaDevices, 'getUserMedia');

    await connectCall(offerer, [answerer]);

    expect(startTask).toHaveBeenCalledExactlyOnceWith('microphone');
    expect(startTask).toHaveBeenCalledBefore(getUserMedia);
  });

  it('releases everything when the peer hangs up', async () => {
    const { callMedia, foregroundService, lockScreen } = answerer.adapters;
    await connectCall(offerer, [answerer], 'video');

    offerer.services.calls.leaveCall();

    await expect.poll(() => [...foregroundService.tasks]).toEqual(['connection']);
    expect(callMedia.webRtc.listActiveCaptures()).toEqual([]);
    expect(listConnections(answerer)).toEqual([]);
    expect(callMedia.inCallManager.isSessionActive).toBe(false);
    expect(lockScreen.isShownWhenLocked).toBe(false);
    expect(answerer.services.voiceVerification.store.getState().statuses).toEqual({});
  });

  it('plays the ringback tone only until the call is accepted', async () => {
    const { inCallManager } = offerer.adapters.callMedia;
    await startCall(offerer, [answerer]);
    await waitUntil(() => inCallManager.isRingbackPlaying);

    await answerCall(answerer);

    await expect.poll(() => inCallManager.isRingbackPlaying).toBe(false);
  });

  it('ends the call when the microphone cannot be captured', async () => {
    const { unavailableKinds } = offerer.adapters.callMedia.webRtc;
    unavailableKinds.add('audio');
    onTestFinished(() => unavailableKinds.clear());

    await startCall(offerer, [answerer]);

    await expect.poll(() => getCall(offerer)?.endReason).toBe('microphoneFailed');
  });

  it('continues with audio when the camera cannot be captured', async () => {
    const { unavailableKinds } = offerer.adapters.callMedia.webRtc;
    unavailableKinds.add('video');
    onTestFinished(() => unavailableKinds.clear());

    await connectCall(offerer, [answerer], 'video');

    expect(offerer.services.calls.store.getState().localMedia).toMatchObject({
      cameraFacing: null,
      hasCameraFailed: true,
    });
  });
});

describe('controls', () => {
  it('mutes the microphone and tells the peer', async () => {
    await connectCall(offerer, [answerer]);

    offerer.services.calls.setMuted(true);

    expect(getLatestConnection(offerer).getTransceivers()[0]?.localTrack?.enabled).toBe(false);
    await expect.poll(() => getPeerMedia(answerer, offerer)?.isMuted).toBe(true);
  });

  it('adds video to a voice call', async () => {
    await connectCall(offerer, [answerer]);

    await answerer.services.calls.startCamera();

    await expect.poll(() => getPeerMedia(offerer, answerer)?.isCameraOn).toBe(true);
    expect(getLatestConnection(offerer).isPlaying('video')).toBe(true);
    expect(getLatestConnection(answerer).isPlaying('video')).toBe(false);
  });

  it('flips to the back camera', async () => {
    await connectCall(offerer, [answerer], 'video');

    offerer.services.calls.flipCamera();

    await expect
      .poll(() => offerer.adapters.callMedia.webRtc.listActiveCaptures())
      .toMatchObject([{ audio: true }, { video: { facingMode: 'environment' } }]);
  });

  it('routes audio to the loudspeaker', async () => {
    await connectCall(offerer, [answerer]);

    offerer.services.calls.setSpeakerOn(true);

    expect(offerer.adapters.callMedia.inCallManager.getOutputDevice()).toBe('SPEAKER_PHONE');
  });
});

describe('network', () => {
  it('connects when the ICE candidates arrive before their description', async () => {
    for (const { services } of [offerer, answerer]) {
      const { handlePayload } = services.calls;
      vi.spyOn(services.calls, 'handlePayload').mockImplementation(
        (transaction, payload, context) => {
          if (payload.kind === 'callLink') {
            payload.signals = partition(payload.signals, ({ kind }) => kind === 'candidate').flat();
          }
          return handlePayload(transaction, payload, context);
        },
      );
    }

    await connectCall(offerer, [answerer]);

    expect(getLatestConnection(answerer).isPlaying('audio')).toBe(true);
  });

  it.each(['offerer', 'answerer'] as const)(
    "reconnects with the same keys when the %s's network changes",
    async (role) => {
      const client = { offerer, answerer }[role];
      await connectCall(offerer, [answerer]);
      const { keys } = getLatestConnection(client);

      await client.goOffline();
      getLatestConnection(client).simulateNetworkChange();
      expect(getCall(client)?.peers).toMatchObject([{ status: 'reconnecting' }]);
      await client.goOnline();

      await waitForMesh([offerer, answerer]);
      expect(getLatestConnection(client).keys).toBe(keys);
    },
  );

  it("ends by timeout when the peer's app is killed", async () => {
    await connectCall(offerer, [answerer]);
    await offerer.launchApp();
    getLatestConnection(answerer).simulateNetworkChange('failed');

    await harness.advanceTime(CALL_CONNECTING_TIMEOUT_MS);

    expect(getCall(answerer)?.endReason).toBe('connectionFailed');
  });

  it('connects to a person who is not a contact through TURN only', async () => {
    const callee = await harness.createTestClient({
      prepareAdapters: (adapters) =>
        Object.assign(adapters, { connectionPolicy: RELEASE_CONNECTION_POLICY }),
    });

    await connectCall(offerer, [callee]);

    expect(getLatestConnection(callee).configuration.iceTransportPolicy).toBe('relay');
  });
});

describe('ending', () => {
  it('hangs up at sign-out', async () => {
    const callee = await harness.createTestClient();
    await connectCall(offerer, [callee]);

    await callee.lifecycle.signOut();

    expect(callee.adapters.callMedia.webRtc.listActiveCaptures()).toEqual([]);
    await expect.poll(() => getCall(offerer)?.endReason).toBe('hungUp');
  });

  it('closes the connection when the user blocks the peer', async () => {
    await connectCall(offerer, [answerer]);
    onTestFinished(() => answerer.services.contacts.setBlocked(offerer.accountId, false));

    await answerer.services.contacts.setBlocked(offerer.accountId, true);

    await expect.poll(() => listConnections(answerer)).toEqual([]);
  });
});
