import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { RemoteAudioListener } from '../../platform/peer-connection';
import type { Unsubscribe } from '../../platform/unsubscribe';
import type {
  FrameFailureEvent,
  Spec as FrameEncryptionSpec,
} from '../specs/NativeFrameEncryption';
import type {
  RemoteSamplesEvent,
  Spec as RemoteAudioSinkSpec,
} from '../specs/NativeRemoteAudioSink';
import { getRemoteTrack } from './transceivers';
import type {
  CaptureConstraints,
  EngineConnection,
  RtcCodec,
  RtcConfiguration,
  RtcConnection,
  RtcTrack,
  TrackKind,
  WebRtcEngine,
} from './webrtc-engine';

const INT16_FULL_SCALE = 0x8000;

interface Subscription {
  remove(): void;
}

interface LibraryStream {
  getTracks(): RtcTrack[];
  addTrack(track: RtcTrack): void;
  toURL(): string;
  /** Also releases the stream's local tracks, which turns their device off. */
  release(): void;
}

interface LibraryConnection extends RtcConnection {
  /** The connection's id in the library's native module, for which it has no public accessor. */
  readonly _pcId: number;
  setConfiguration(configuration: RtcConfiguration): void;
  close(): void;
}

/** The part of @stream-io/react-native-webrtc that calls use. */
export interface WebRtcLibrary {
  CallFactory: { create(): Promise<{ dispose(): Promise<boolean> }> };
  MediaStream: new () => LibraryStream;
  RTCPeerConnection: new (configuration: RtcConfiguration) => LibraryConnection;
  RTCRtpReceiver: { getCapabilities(kind: TrackKind): { codecs: RtcCodec[] } };
  mediaDevices: { getUserMedia(constraints: CaptureConstraints): Promise<LibraryStream> };
}

export interface PhoneEngineDependencies {
  webRtc: WebRtcLibrary;
  frameEncryption: Pick<FrameEncryptionSpec, 'enableEncryption' | 'releaseEncryption'> & {
    onFailure(listener: (event: FrameFailureEvent) => void): Subscription;
  };
  remoteAudioSink: Pick<RemoteAudioSinkSpec, 'attachSink' | 'detachSink'> & {
    onSamples(listener: (event: RemoteSamplesEvent) => void): Subscription;
  };
}

export async function openPhoneEngine(
  dependencies: PhoneEngineDependencies,
): Promise<WebRtcEngine> {
  const { webRtc } = dependencies;
  const factory = await webRtc.CallFactory.create();

  return {
    async startCapture(constraints) {
      const stream = await webRtc.mediaDevices.getUserMedia(constraints);
      const [track] = stream.getTracks();
      if (!track) throw new Error('getUserMedia returned no track');
      return {
        track,
        streamId: stream.toURL(),
        dispose: () => stream.release(),
      };
    },
    listCodecs: (kind) => webRtc.RTCRtpReceiver.getCapabilities(kind).codecs,
    createConnection: (configuration) => createPhoneConnection(dependencies, configuration),
    async dispose() {
      await factory.dispose();
    },
  };
}

function createPhoneConnection(
  { webRtc, frameEncryption, remoteAudioSink }: PhoneEngineDependencies,
  configuration: RtcConfiguration,
): EngineConnection {
  const rtcConnection = new webRtc.RTCPeerConnection(configuration);
  const connectionId = rtcConnection._pcId;
  const audioSubscriptions = new Set<Subscription>();
  let failureSubscription: Subscription | undefined;
  let videoStream: LibraryStream | undefined;

  function removeAudioSubscription(subscription: Subscription): void {
    if (!audioSubscriptions.delete(subscription)) return;
    subscription.remove();
    if (audioSubscriptions.size === 0) remoteAudioSink.detachSink(connectionId);
  }

  function subscribeToAudio(listener: RemoteAudioListener): Unsubscribe {
    const subscription = remoteAudioSink.onSamples(({ peerConnectionId, pcmBase64 }) => {
      if (peerConnectionId === connectionId) listener(decodeSamples(pcmBase64));
    });
    audioSubscriptions.add(subscription);
    remoteAudioSink.attachSink(connectionId, getRemoteTrack(rtcConnection, 'audio').id);
    return () => removeAudioSubscription(subscription);
  }

  return {
    rtcConnection,
    setConfiguration: (nextConfiguration) => rtcConnection.setConfiguration(nextConfiguration),
    enableFrameEncryption({ sendKey, receiveKey }, onFailure) {
      failureSubscription ??= frameEncryption.onFailure(({ peerConnectionId, failure }) => {
        if (peerConnectionId === connectionId) onFailure(failure);
      });
      return frameEncryption.enableEncryption(
        connectionId,
        toBase64(sendKey),
        toBase64(receiveKey),
      );
    },
    openRemoteMedia() {
      // The library plays an enabled remote audio track by itself; only video needs a stream.
      videoStream = new webRtc.MediaStream();
      videoStream.addTrack(getRemoteTrack(rtcConnection, 'video'));
      return { videoStreamId: videoStream.toURL(), subscribeToAudio };
    },
    dispose() {
      // The sink and the stream refer to native tracks that closing the connection frees.
      audioSubscriptions.forEach(removeAudioSubscription);
      videoStream?.release();
      rtcConnection.close();
      failureSubscription?.remove();
      frameEncryption.releaseEncryption(connectionId);
    },
  };
}

function decodeSamples(pcmBase64: string): Float32Array {
  // The copy aligns the bytes for Int16Array. Android and iOS are little-endian.
  const pcm = new Int16Array(new Uint8Array(fromBase64(pcmBase64)).buffer);
  return new Float32Array(pcm).map((sample) => sample / INT16_FULL_SCALE);
}
