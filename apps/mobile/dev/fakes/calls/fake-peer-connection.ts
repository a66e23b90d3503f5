import { createNanoEvents } from 'nanoevents';
import type {
  RtcConfiguration,
  RtcConnection,
  RtcDescription,
  RtcIceCandidateEvent,
  TrackKind,
} from '../../../src/native/calls/webrtc-engine';
import type { FrameFailureEvent } from '../../../src/native/specs/NativeFrameEncryption';
import type { IceCandidate, MediaKeys } from '../../../src/platform/peer-connection';
import { type FakeSdp, formatCandidate, formatSdp, parseSdp } from './fake-sdp';
import { FakeTransceiver } from './fake-transceiver';

interface FrameEvents {
  failure: (failure: FrameFailureEvent['failure']) => void;
  samples: (samples: Float32Array) => void;
}

// The network: every open connection in this process, by the id that its descriptions carry.
const openConnections = new Map<number, FakePeerConnection>();
let nextConnectionId = 0;

/** Imitates RTCPeerConnection. Two connect once they have exchanged descriptions and a candidate. */
export class FakePeerConnection implements RtcConnection {
  readonly _pcId = nextConnectionId++;
  readonly frameEvents = createNanoEvents<FrameEvents>();
  /** Frame encryption and track attachment, in the order in which they took effect. */
  readonly operations: ('enableEncryption' | `attach:${TrackKind}`)[] = [];
  keys: MediaKeys | undefined;
  connectionState: RtcConnection['connectionState'] = 'new';
  onconnectionstatechange: (() => void) | null = null;
  onicecandidate: ((event: RtcIceCandidateEvent) => void) | null = null;

  private readonly transceivers: FakeTransceiver[] = [];
  private readonly remoteCandidates = new Set<string>();
  private signalingState: 'stable' | 'have-local-offer' | 'have-remote-offer' = 'stable';
  private localSdp: FakeSdp | undefined;
  private remoteSdp: FakeSdp | undefined;
  private hasRoute = false;

  constructor(public configuration: RtcConfiguration) {
    openConnections.set(this._pcId, this);
  }

  /** The other end, while it is open. */
  getPeer(): FakePeerConnection | undefined {
    return this.remoteSdp && openConnections.get(this.remoteSdp.connectionId);
  }

  /** Whether the user would hear or see the peer now. */
  isPlaying(kind: TrackKind): boolean {
    const isEnabled = this.findTransceiver(kind)?.receiver.track.enabled === true;
    return isEnabled && this.isReceivingFrames(kind) && this.hasMatchingKey();
  }

  /** Both ends report `state` until they complete an ICE restart. */
  simulateNetworkChange(state: 'disconnected' | 'failed' = 'disconnected'): void {
    this.hasRoute = false;
    this.setState(state);
    this.getPeer()?.setState(state);
  }

  simulateUnencryptedFrame(): void {
    this.frameEvents.emit('failure', 'unencryptedFrame');
  }

  /** Delivers 16 kHz `samples` as the peer's decoded audio. */
  simulateRemoteAudio(samples: Float32Array): void {
    this.frameEvents.emit('samples', samples);
  }

  enableEncryption(keys: MediaKeys): void {
    this.keys = keys;
    this.operations.push('enableEncryption');
    this.checkIncomingFrames();
  }

  addTransceiver(kind: TrackKind, { direction }: { direction: string }): FakeTransceiver {
    const transceiver = new FakeTransceiver(kind, direction, () => {
      this.operations.push(`attach:${kind}`);
      this.getPeer()?.checkIncomingFrames();
    });
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers(): FakeTransceiver[] {
    return this.transceivers;
  }

  async createOffer({ iceRestart }: { iceRestart: boolean }): Promise<{ sdp: string }> {
    await this.beginOperation('stable', 'have-local-offer');
    return this.createDescription((this.localSdp?.iceGeneration ?? 0) + (iceRestart ? 1 : 0));
  }

  async createAnswer(): Promise<{ sdp: string }> {
    await this.beginOperation('have-remote-offer');
    return this.createDescription(this.remoteSdp?.iceGeneration ?? 0);
  }

  async setLocalDescription({ type, sdp }: RtcDescription): Promise<void> {
    if (type === 'offer') await this.beginOperation('stable', 'have-local-offer');
    else await this.beginOperation('have-remote-offer');
    const previousGeneration = this.localSdp?.iceGeneration;
    this.localSdp = parseSdp(sdp);
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
    if (this.localSdp.iceGeneration !== previousGeneration) this.gatherCandidates(this.localSdp);
    this.connectIfReady();
  }

  async setRemoteDescription({ type, sdp }: RtcDescription): Promise<void> {
    if (type === 'offer') await this.beginOperation('stable', 'have-remote-offer');
    else await this.beginOperation('have-local-offer');
    this.remoteSdp = parseSdp(sdp);
    this.signalingState = type === 'offer' ? 'have-remote-offer' : 'stable';
    for (const kind of this.remoteSdp.kinds.slice(this.transceivers.length)) {
      this.addTransceiver(kind, { direction: 'recvonly' });
    }
    this.connectIfReady();
  }

  setConfiguration(configuration: RtcConfiguration): void {
    this.configuration = configuration;
  }

  async addIceCandidate({ candidate }: IceCandidate): Promise<void> {
    await this.beginOperation('stable', 'have-local-offer', 'have-remote-offer');
    if (!this.remoteSdp) throw new Error('The remote description was null');
    if (!candidate.startsWith('candidate:')) throw new Error('Error processing ICE candidate');
    this.remoteCandidates.add(candidate);
    this.connectIfReady();
  }

  /** The peer notices nothing, as when an app is killed; see `simulateNetworkChange`. */
  close(): void {
    openConnections.delete(this._pcId);
    this.setState('closed');
  }

  private async beginOperation(...validStates: (typeof this.signalingState)[]): Promise<void> {
    await Promise.resolve();
    if (this.connectionState === 'closed') throw new Error('Peer Connection is closed');
    if (!validStates.includes(this.signalingState)) {
      throw new Error(`Called in wrong state: ${this.signalingState}`);
    }
  }

  private createDescription(iceGeneration: number): { sdp: string } {
    const kinds = this.transceivers.map(({ kind }) => kind);
    return { sdp: formatSdp({ connectionId: this._pcId, iceGeneration, kinds }) };
  }

  private gatherCandidates(localSdp: FakeSdp): void {
    const { iceServers, iceTransportPolicy } = this.configuration;
    const hasTurnServer = iceServers.some(({ urls }) => urls.some((url) => url.startsWith('turn')));
    this.hasRoute = iceTransportPolicy === 'all' || hasTurnServer;
    if (this.hasRoute) {
      const candidate = { candidate: formatCandidate(localSdp), sdpMid: '0', sdpMLineIndex: 0 };
      this.onicecandidate?.({ candidate });
    }
    this.onicecandidate?.({ candidate: null });
  }

  private connectIfReady(): void {
    const peer = this.getPeer();
    if (peer?.getPeer() !== this) return;
    const ends = [this, peer];
    if (!ends.every((end) => end.signalingState === 'stable' && end.hasRoute)) return;
    // One candidate is enough: the other end learns a peer-reflexive one from the first check.
    if (!ends.some((end) => end.hasCurrentRemoteCandidate())) return;
    for (const end of ends) {
      if (end.connectionState === 'new') end.setState('connecting');
      end.setState('connected');
      end.checkIncomingFrames();
    }
  }

  private hasCurrentRemoteCandidate(): boolean {
    return (
      this.remoteSdp !== undefined && this.remoteCandidates.has(formatCandidate(this.remoteSdp))
    );
  }

  private setState(state: RtcConnection['connectionState']): void {
    if (this.connectionState === state || this.connectionState === 'closed') return;
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }

  private findTransceiver(kind: TrackKind): FakeTransceiver | undefined {
    return this.transceivers.find((transceiver) => transceiver.kind === kind);
  }

  private isReceivingFrames(kind: TrackKind): boolean {
    const isPeerSending = this.getPeer()?.findTransceiver(kind)?.isSending() === true;
    return isPeerSending && this.connectionState === 'connected';
  }

  private hasMatchingKey(): boolean {
    return this.keys?.receiveKey.join() === this.getPeer()?.keys?.sendKey.join();
  }

  private checkIncomingFrames(): void {
    const isReceiving = this.isReceivingFrames('audio') || this.isReceivingFrames('video');
    if (!this.keys || !isReceiving || this.hasMatchingKey()) return;
    this.frameEvents.emit(
      'failure',
      this.getPeer()?.keys ? 'decryptionFailed' : 'unencryptedFrame',
    );
  }
}
