import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { createNanoEvents } from 'nanoevents';
import type {
  PhoneEngineDependencies,
  WebRtcLibrary,
} from '../../../src/native/calls/phone-engine';
import type {
  CaptureConstraints,
  RtcConfiguration,
  TrackKind,
} from '../../../src/native/calls/webrtc-engine';
import type { FrameFailureEvent } from '../../../src/native/specs/NativeFrameEncryption';
import type { RemoteSamplesEvent } from '../../../src/native/specs/NativeRemoteAudioSink';
import { FakeMediaStream, FakeTrack } from './fake-media-stream';
import { FakePeerConnection } from './fake-peer-connection';

const MIME_TYPES = {
  audio: ['audio/opus', 'audio/red', 'audio/G722', 'audio/PCMU'],
  video: ['video/H264', 'video/VP8', 'video/rtx', 'video/VP9', 'video/AV1'],
};
const CHUNK_SAMPLE_COUNT = 1600;

interface ModuleEvents {
  failure: (event: FrameFailureEvent) => void;
  samples: (event: RemoteSamplesEvent) => void;
}

/** Imitates one phone's WebRTC library and its FrameEncryption and RemoteAudioSink modules. */
export class FakeWebRtc {
  /** Every connection ever created, oldest first. */
  readonly connections: FakePeerConnection[] = [];
  /** Capture of these kinds fails, as when another app holds the device. */
  readonly unavailableKinds = new Set<TrackKind>();
  readonly encryptedConnectionIds = new Set<number>();
  readonly sinkConnectionIds = new Set<number>();
  isFrameEncryptionAvailable = true;
  openFactoryCount = 0;

  private readonly events = createNanoEvents<ModuleEvents>();
  private readonly captures: { constraints: CaptureConstraints; stream: FakeMediaStream }[] = [];

  readonly library: WebRtcLibrary = {
    CallFactory: { create: () => Promise.resolve(this.createFactory()) },
    MediaStream: FakeMediaStream,
    RTCPeerConnection: createConnectionClass((connection) => {
      this.registerConnection(connection);
    }),
    RTCRtpReceiver: {
      getCapabilities: (kind) => ({ codecs: MIME_TYPES[kind].map((mimeType) => ({ mimeType })) }),
    },
    mediaDevices: { getUserMedia: (constraints) => this.startCapture(constraints) },
  };

  readonly frameEncryption: PhoneEngineDependencies['frameEncryption'] = {
    enableEncryption: async (connectionId, sendKeyBase64, receiveKeyBase64) => {
      await Promise.resolve();
      const connection = this.listOpenConnections().find(({ _pcId }) => _pcId === connectionId);
      if (!connection) throw new Error(`peer connection ${connectionId} does not exist`);
      if (!this.isFrameEncryptionAvailable) throw new Error('failed to attach encrypt transform');
      this.encryptedConnectionIds.add(connectionId);
      connection.enableEncryption({
        sendKey: fromBase64(sendKeyBase64),
        receiveKey: fromBase64(receiveKeyBase64),
      });
    },
    releaseEncryption: (connectionId) => this.encryptedConnectionIds.delete(connectionId),
    onFailure: (listener) => ({ remove: this.events.on('failure', listener) }),
  };

  readonly remoteAudioSink: PhoneEngineDependencies['remoteAudioSink'] = {
    attachSink: (connectionId) => this.sinkConnectionIds.add(connectionId),
    detachSink: (connectionId) => this.sinkConnectionIds.delete(connectionId),
    onSamples: (listener) => ({ remove: this.events.on('samples', listener) }),
  };

  listOpenConnections(): FakePeerConnection[] {
    return this.connections.filter(({ connectionState }) => connectionState !== 'closed');
  }

  /** The constraints of each microphone or camera capture that is running now. */
  listActiveCaptures(): CaptureConstraints[] {
    return this.captures
      .filter(({ stream }) => !stream.isReleased)
      .map(({ constraints }) => constraints);
  }

  /** Delivers 16 kHz `samples` to every peer that is playing this phone's audio. */
  simulateMicrophoneInput(samples: Float32Array): void {
    for (const connection of this.listOpenConnections()) {
      const peer = connection.getPeer();
      if (peer?.isPlaying('audio')) peer.simulateRemoteAudio(samples);
    }
  }

  private createFactory(): { dispose(): Promise<boolean> } {
    this.openFactoryCount++;
    return {
      dispose: () => {
        this.openFactoryCount--;
        return Promise.resolve(true);
      },
    };
  }

  private async startCapture(constraints: CaptureConstraints): Promise<FakeMediaStream> {
    await Promise.resolve();
    const kind = 'audio' in constraints ? 'audio' : 'video';
    if (this.unavailableKinds.has(kind)) throw new Error(`Could not start ${kind} source`);
    const stream = new FakeMediaStream();
    stream.addTrack(new FakeTrack(kind));
    this.captures.push({ constraints, stream });
    return stream;
  }

  private registerConnection(connection: FakePeerConnection): void {
    const peerConnectionId = connection._pcId;
    this.connections.push(connection);
    connection.frameEvents.on('failure', (failure) => {
      if (!this.encryptedConnectionIds.has(peerConnectionId)) return;
      this.events.emit('failure', { peerConnectionId, failure });
    });
    connection.frameEvents.on('samples', (samples) => {
      if (!this.sinkConnectionIds.has(peerConnectionId)) return;
      for (let offset = 0; offset < samples.length; offset += CHUNK_SAMPLE_COUNT) {
        const pcmBase64 = encodeSamples(samples.subarray(offset, offset + CHUNK_SAMPLE_COUNT));
        this.events.emit('samples', { peerConnectionId, pcmBase64 });
      }
    });
  }
}

function createConnectionClass(
  onCreate: (connection: FakePeerConnection) => void,
): typeof FakePeerConnection {
  return class extends FakePeerConnection {
    constructor(configuration: RtcConfiguration) {
      super(configuration);
      onCreate(this);
    }
  };
}

function encodeSamples(samples: Float32Array): string {
  const pcm = Int16Array.from(samples, (sample) =>
    Math.max(-0x8000, Math.min(0x7fff, Math.round(sample * 0x8000))),
  );
  return toBase64(new Uint8Array(pcm.buffer));
}
