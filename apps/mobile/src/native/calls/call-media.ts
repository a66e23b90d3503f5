import { Mutex } from 'async-mutex';
import type { CallMedia, CameraFacing, MediaSession } from '../../platform/call-media';
import type { CallAudio } from './call-audio';
import { createPeerConnection, type SessionPeerConnection } from './peer-connection';
import type { Capture, RtcTrack, TrackKind, WebRtcEngine } from './webrtc-engine';

// A mesh encodes the picture once for each peer, up to seven times.
const CAMERA_FORMAT = { width: 640, height: 480, frameRate: 24 };
const FACING_MODES = { front: 'user', back: 'environment' } as const;

interface CallMediaDependencies {
  callAudio: CallAudio;
  openEngine: () => Promise<WebRtcEngine>;
}

type EngineSession = Pick<
  MediaSession,
  'setMicrophoneMuted' | 'startCamera' | 'stopCamera' | 'createPeerConnection' | 'dispose'
>;

export function createCallMedia({ callAudio, openEngine }: CallMediaDependencies): CallMedia {
  return {
    ...callAudio.ringtone,
    async startSession(type) {
      // Before capture: on iOS, WebRTC configures the audio session itself if nothing else has.
      const audioSession = callAudio.startAudioSession(type);
      try {
        const session = await startEngineSession(await openEngine());
        return {
          ...audioSession.output,
          ...session,
          dispose: () => session.dispose().finally(audioSession.dispose),
        };
      } catch (error) {
        audioSession.dispose();
        throw new Error('microphone capture failed', { cause: error });
      }
    },
  };
}

async function startEngineSession(engine: WebRtcEngine): Promise<EngineSession> {
  try {
    return createEngineSession(engine, await engine.startCapture({ audio: true }));
  } catch (error) {
    await engine.dispose();
    throw error;
  }
}

function createEngineSession(engine: WebRtcEngine, microphone: Capture): EngineSession {
  const connections = new Set<SessionPeerConnection>();
  const cameraMutex = new Mutex();
  let camera: Capture | undefined;
  let disposal: Promise<void> | undefined;

  function assertActive(): void {
    if (disposal) throw new Error('media session is disposed');
  }

  function getLocalTrack(kind: TrackKind): RtcTrack | null {
    return kind === 'audio' ? microphone.track : (camera?.track ?? null);
  }

  async function replaceCamera(nextCamera: Capture | undefined): Promise<void> {
    const previousCamera = camera;
    camera = nextCamera;
    try {
      await Promise.all([...connections].map((connection) => connection.updateVideoTrack()));
    } finally {
      previousCamera?.dispose();
    }
  }

  function stopCamera(): Promise<void> {
    return replaceCamera(undefined);
  }

  async function startCamera(facing: CameraFacing): Promise<string> {
    // Most phones cannot open two cameras at once.
    await stopCamera();
    assertActive();
    try {
      const video = { ...CAMERA_FORMAT, facingMode: FACING_MODES[facing] };
      const capture = await engine.startCapture({ video });
      await replaceCamera(capture);
      return capture.streamId;
    } catch (error) {
      await stopCamera();
      throw new Error(`${facing} camera capture failed`, { cause: error });
    }
  }

  async function releaseResources(): Promise<void> {
    for (const connection of connections) connection.closeConnection();
    microphone.dispose();
    await cameraMutex.runExclusive(stopCamera);
    await engine.dispose();
  }

  return {
    setMicrophoneMuted(isMuted) {
      microphone.track.enabled = !isMuted;
    },
    startCamera: (facing) => cameraMutex.runExclusive(() => startCamera(facing)),
    stopCamera: () => cameraMutex.runExclusive(stopCamera),
    createPeerConnection(options) {
      assertActive();
      const connection = createPeerConnection(
        { engine, getLocalTrack, onClose: () => connections.delete(connection) },
        options,
      );
      connections.add(connection);
      return connection;
    },
    dispose() {
      disposal ??= releaseResources();
      return disposal;
    },
  };
}
