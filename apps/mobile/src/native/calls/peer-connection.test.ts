import { describe, expect, it } from 'vitest';
import {
  createConnectedPair,
  createStartedPair,
  createTestPeer,
  exchangeCandidates,
  OFFERER_KEYS,
} from '../../../dev/fakes/calls/test-peer';

const ROLES = ['offerer', 'answerer'] as const;
const TURN_SERVER = { urls: ['turn:turn.example'], username: 'user', credential: 'password' };

describe('negotiation', () => {
  it.each(ROLES)('reports connecting and then connected to the %s', async (role) => {
    const pair = await createConnectedPair();

    expect(pair[role].states).toEqual(['connecting', 'connected']);
  });

  it.each(ROLES)('limits the %s to Opus and VP8, in both directions', async (role) => {
    const pair = await createConnectedPair();

    expect(pair[role].fakeConnection.getTransceivers()).toMatchObject([
      { direction: 'sendrecv', preferredMimeTypes: ['audio/opus'] },
      { direction: 'sendrecv', preferredMimeTypes: ['video/VP8', 'video/rtx'] },
    ]);
  });

  it('connects with candidates that arrived before the description', async () => {
    const [offerer, answerer] = await Promise.all([createTestPeer(), createTestPeer()]);
    const offer = await offerer.connection.createOffer();
    await offerer.connection.enableFrameEncryption(OFFERER_KEYS);

    await answerer.connection.addIceCandidates(offerer.candidates);
    await offerer.connection.acceptAnswer(await answerer.connection.acceptOffer(offer));

    expect(answerer.states).toContain('connected');
  });

  it('ignores a malformed candidate', async () => {
    const { answerer } = await createConnectedPair();
    const candidate = { candidate: 'malformed', sdpMid: '0', sdpMLineIndex: 0 };

    await expect(answerer.connection.addIceCandidates([candidate])).resolves.toBeUndefined();
  });

  it('reveals no address under the relay policy when there is no TURN server', async () => {
    const { connection, candidates } = await createTestPeer({ iceTransportPolicy: 'relay' });

    await connection.createOffer();

    expect(candidates).toEqual([]);
  });
});

describe('ICE restart', () => {
  it('resumes audio after a network change', async () => {
    const { offerer, answerer } = await createStartedPair();
    answerer.fakeConnection.simulateNetworkChange();

    const offer = await offerer.connection.restartIce([]);
    await offerer.connection.acceptAnswer(await answerer.connection.acceptOffer(offer));
    await exchangeCandidates({ offerer, answerer });

    expect(answerer.states.slice(-2)).toEqual(['disconnected', 'connected']);
    expect(answerer.fakeConnection.isPlaying('audio')).toBe(true);
  });

  it('takes the new ICE servers and keeps the relay policy', async () => {
    const { connection, fakeConnection } = await createTestPeer({ iceTransportPolicy: 'relay' });
    await connection.createOffer();

    await connection.restartIce([TURN_SERVER]);

    expect(fakeConnection.configuration).toMatchObject({
      iceServers: [TURN_SERVER],
      iceTransportPolicy: 'relay',
    });
  });
});

describe('frame encryption', () => {
  it.each(ROLES)('is on before the %s attaches a track', async (role) => {
    const pair = await createStartedPair();

    expect(pair[role].fakeConnection.operations).toEqual(['enableEncryption', 'attach:audio']);
  });

  it('passes each key to the native module for its own direction', async () => {
    const { offerer } = await createConnectedPair();

    expect(offerer.fakeConnection.keys).toEqual(OFFERER_KEYS);
  });

  it('attaches no camera track before startMedia', async () => {
    const { offerer } = await createConnectedPair();

    await offerer.session.startCamera('front');

    expect(offerer.fakeConnection.operations).toEqual(['enableEncryption']);
  });

  it('plays nothing from the peer before startMedia', async () => {
    const { offerer, answerer } = await createConnectedPair();

    await offerer.connection.startMedia();

    expect(answerer.fakeConnection.isPlaying('audio')).toBe(false);
  });

  it('rejects startMedia and attaches no track when encryption was skipped', async () => {
    const [offerer, answerer] = await Promise.all([createTestPeer(), createTestPeer()]);
    await answerer.connection.acceptOffer(await offerer.connection.createOffer());

    await expect(answerer.connection.startMedia()).rejects.toThrow("must be 'encrypted'");
    expect(answerer.fakeConnection.operations).toEqual([]);
  });

  it('rejects startMedia when the native module failed to encrypt', async () => {
    const [offerer, answerer] = await Promise.all([createTestPeer(), createTestPeer()]);
    await answerer.connection.acceptOffer(await offerer.connection.createOffer());
    answerer.webRtc.isFrameEncryptionAvailable = false;
    await expect(answerer.connection.enableFrameEncryption(OFFERER_KEYS)).rejects.toThrow();

    await expect(answerer.connection.startMedia()).rejects.toThrow("must be 'encrypted'");
  });

  it('rejects an answer before encryption is on', async () => {
    const [offerer, answerer] = await Promise.all([createTestPeer(), createTestPeer()]);
    const answer = await answerer.connection.acceptOffer(await offerer.connection.createOffer());

    await expect(offerer.connection.acceptAnswer(answer)).rejects.toThrow("must be 'encrypted'");
  });

  it('rejects keys before there are transceivers to encrypt', async () => {
    const { connection } = await createTestPeer();

    await expect(connection.enableFrameEncryption(OFFERER_KEYS)).rejects.toThrow('requires');
  });

  it('rejects a 128-bit key', async () => {
    const { connection } = await createTestPeer();
    await connection.createOffer();

    await expect(
      connection.enableFrameEncryption({ ...OFFERER_KEYS, sendKey: new Uint8Array(16) }),
    ).rejects.toThrow('sendKey must be 32 bytes, received 16');
  });

  it('closes the connection and reports once when frames arrive unencrypted', async () => {
    const { answerer } = await createStartedPair();

    answerer.fakeConnection.simulateUnencryptedFrame();
    answerer.fakeConnection.simulateUnencryptedFrame();

    expect(answerer.failures).toEqual(['unencryptedFrame']);
    expect(answerer.fakeConnection.connectionState).toBe('closed');
  });

  it('reports frames that were encrypted with another key', async () => {
    const { offerer, answerer } = await createConnectedPair(OFFERER_KEYS);

    await offerer.connection.startMedia();

    expect(answerer.failures).toEqual(['decryptionFailed']);
  });

  it('closes the connection when a later offer adds a track without decryption', async () => {
    const { offerer, answerer } = await createStartedPair();
    offerer.fakeConnection.addTransceiver('audio', { direction: 'sendrecv' });
    const offer = await offerer.connection.restartIce([]);

    await expect(answerer.connection.acceptOffer(offer)).rejects.toThrow('is closed');
    expect(answerer.failures).toEqual(['unexpectedTrack']);
  });
});

describe('remote audio', () => {
  const samples = Float32Array.of(0, 0.5, -0.25, -1);

  async function createSubscribedPair() {
    const pair = await createConnectedPair();
    await pair.offerer.connection.startMedia();
    const remoteMedia = await pair.answerer.connection.startMedia();
    const chunks: Float32Array[] = [];
    const unsubscribe = remoteMedia.subscribeToAudio((chunk) => chunks.push(chunk));
    return { ...pair, remoteMedia, chunks, unsubscribe };
  }

  it("delivers the peer's samples", async () => {
    const { offerer, chunks } = await createSubscribedPair();

    offerer.webRtc.simulateMicrophoneInput(samples);

    expect(chunks).toEqual([samples]);
  });

  it('keeps delivering to one listener after another unsubscribes', async () => {
    const { offerer, remoteMedia, chunks } = await createSubscribedPair();
    const unsubscribeOther = remoteMedia.subscribeToAudio(() => undefined);

    unsubscribeOther();
    offerer.webRtc.simulateMicrophoneInput(samples);

    expect(chunks).toHaveLength(1);
  });

  it('detaches the native sink with the last listener', async () => {
    const { answerer, unsubscribe } = await createSubscribedPair();

    unsubscribe();

    expect(answerer.webRtc.sinkConnectionIds.size).toBe(0);
  });

  it('detaches the native sink when the connection closes', async () => {
    const { answerer } = await createSubscribedPair();

    answerer.connection.closeConnection();

    expect(answerer.webRtc.sinkConnectionIds.size).toBe(0);
  });
});
