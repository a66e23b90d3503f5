import type { MediaSession } from '../../../src/platform/call-media';
import type {
  EncryptionFailure,
  IceCandidate,
  MediaKeys,
  PeerConnection,
  PeerConnectionOptions,
  PeerConnectionState,
} from '../../../src/platform/peer-connection';
import { createFakeCallMedia, type FakeCallMedia } from './fake-call-media';
import type { FakePeerConnection } from './fake-peer-connection';

export const OFFERER_KEYS: MediaKeys = {
  sendKey: new Uint8Array(32).fill(1),
  receiveKey: new Uint8Array(32).fill(2),
};
const ANSWERER_KEYS = { sendKey: OFFERER_KEYS.receiveKey, receiveKey: OFFERER_KEYS.sendKey };

/** One phone with one connection, and everything that the connection has reported. */
export interface TestPeer extends FakeCallMedia {
  session: MediaSession;
  connection: PeerConnection;
  fakeConnection: FakePeerConnection;
  candidates: IceCandidate[];
  states: PeerConnectionState[];
  failures: EncryptionFailure[];
}

interface TestPair {
  offerer: TestPeer;
  answerer: TestPeer;
}

export async function createTestPeer(options?: Partial<PeerConnectionOptions>): Promise<TestPeer> {
  const callMedia = createFakeCallMedia();
  const session = await callMedia.startSession('voice');
  const candidates: IceCandidate[] = [];
  const states: PeerConnectionState[] = [];
  const failures: EncryptionFailure[] = [];
  const connection = session.createPeerConnection({
    iceServers: [],
    iceTransportPolicy: 'all',
    onIceCandidate: (candidate) => candidates.push(candidate),
    onStateChange: (state) => states.push(state),
    onEncryptionFailure: (failure) => failures.push(failure),
    ...options,
  });
  const [fakeConnection] = callMedia.webRtc.connections;
  if (!fakeConnection) throw new Error('createPeerConnection created no RTCPeerConnection');
  return { ...callMedia, session, connection, fakeConnection, candidates, states, failures };
}

export async function exchangeCandidates({ offerer, answerer }: TestPair): Promise<void> {
  await answerer.connection.addIceCandidates(offerer.candidates.splice(0));
  await offerer.connection.addIceCandidates(answerer.candidates.splice(0));
}

/** Two connected peers with frame encryption on and media not yet started. */
export async function createConnectedPair(answererKeys = ANSWERER_KEYS): Promise<TestPair> {
  const [offerer, answerer] = await Promise.all([createTestPeer(), createTestPeer()]);
  const answer = await answerer.connection.acceptOffer(await offerer.connection.createOffer());
  await answerer.connection.enableFrameEncryption(answererKeys);
  await offerer.connection.enableFrameEncryption(OFFERER_KEYS);
  await offerer.connection.acceptAnswer(answer);
  await exchangeCandidates({ offerer, answerer });
  return { offerer, answerer };
}

export async function createStartedPair(): Promise<TestPair> {
  const pair = await createConnectedPair();
  await pair.offerer.connection.startMedia();
  await pair.answerer.connection.startMedia();
  return pair;
}
