import { getTransceiver, TRACK_KINDS } from '../../../src/native/calls/transceivers';
import type {
  EngineConnection,
  RtcConfiguration,
  TrackKind,
  WebRtcEngine,
} from '../../../src/native/calls/webrtc-engine';
import type { FrameTransformOptions } from './frame-worker';
import { subscribeToSamples } from './track-samples';

// Without this option Chromium silently bypasses a transform that is set after negotiation, and
// sends the frames unencrypted.
const CHROMIUM_CONFIGURATION = { encodedInsertableStreams: true };

/** The streams that a video view can show, by id. */
export type StreamRegistry = Map<string, MediaStream>;

export function createBrowserEngine(worker: Worker, streams: StreamRegistry): WebRtcEngine {
  return {
    async startCapture(constraints) {
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      const [track] = stream.getTracks();
      if (!track) throw new Error('getUserMedia returned no track');
      streams.set(stream.id, stream);
      return {
        track,
        streamId: stream.id,
        dispose() {
          track.stop();
          streams.delete(stream.id);
        },
      };
    },
    listCodecs: (kind) => RTCRtpReceiver.getCapabilities(kind)?.codecs ?? [],
    createConnection: (configuration) => createBrowserConnection(configuration, worker, streams),
    dispose: () => Promise.resolve(),
  };
}

function createBrowserConnection(
  configuration: RtcConfiguration,
  worker: Worker,
  streams: StreamRegistry,
): EngineConnection {
  const rtcConnection = new RTCPeerConnection({ ...configuration, ...CHROMIUM_CONFIGURATION });
  const cleanups: (() => void)[] = [];

  function createTransform(
    options: Omit<FrameTransformOptions, 'failurePort'>,
    onFailure: () => void,
  ): RTCRtpScriptTransform {
    const { port1, port2: failurePort } = new MessageChannel();
    port1.onmessage = onFailure;
    cleanups.push(() => port1.close());
    return new RTCRtpScriptTransform(worker, { ...options, failurePort }, [failurePort]);
  }

  function createRemoteStream(kind: TrackKind): MediaStream {
    return new MediaStream([getTransceiver(rtcConnection, kind).receiver.track]);
  }

  return {
    rtcConnection,
    setConfiguration(nextConfiguration) {
      rtcConnection.setConfiguration({ ...nextConfiguration, ...CHROMIUM_CONFIGURATION });
    },
    async enableFrameEncryption(keys, onFailure) {
      const [sendKey, receiveKey] = await Promise.all([
        importKey(keys.sendKey, 'encrypt'),
        importKey(keys.receiveKey, 'decrypt'),
      ]);
      for (const kind of TRACK_KINDS) {
        const { sender, receiver } = getTransceiver(rtcConnection, kind);
        sender.transform = createTransform({ operation: 'encrypt', kind, key: sendKey }, () => {
          onFailure('encryptionFailed');
        });
        receiver.transform = createTransform(
          { operation: 'decrypt', kind, key: receiveKey },
          () => {
            onFailure('decryptionFailed');
          },
        );
      }
    },
    openRemoteMedia() {
      const audioStream = createRemoteStream('audio');
      const videoStream = createRemoteStream('video');
      const player = new Audio();
      player.autoplay = true;
      player.srcObject = audioStream;
      streams.set(videoStream.id, videoStream);
      cleanups.push(() => {
        player.srcObject = null;
        streams.delete(videoStream.id);
      });
      return {
        videoStreamId: videoStream.id,
        subscribeToAudio(listener) {
          const unsubscribe = subscribeToSamples(audioStream, listener);
          cleanups.push(unsubscribe);
          return unsubscribe;
        },
      };
    },
    dispose() {
      rtcConnection.close();
      for (const cleanup of cleanups) cleanup();
    },
  };
}

function importKey(key: Uint8Array, usage: KeyUsage): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [usage]);
}
