import { type ReactElement, useEffect, useRef } from 'react';
import { createCallAudio } from '../../../src/native/calls/call-audio';
import { createCallMedia } from '../../../src/native/calls/call-media';
import type {
  CallMedia,
  CallVideoView,
  CallVideoViewProps,
} from '../../../src/platform/call-media';
import { FakeInCallManager } from '../../fakes/calls/fake-in-call-manager';
import { createBrowserEngine, type StreamRegistry } from './browser-engine';

interface BrowserCallAdapters {
  callMedia: CallMedia;
  CallVideoView: CallVideoView;
}

/** Real WebRTC media. A browser has no audio routes, and the preview plays no ringtone. */
export function createBrowserCallAdapters(): BrowserCallAdapters {
  // Started now, so that loading it does not delay a call's first frame.
  const worker = new Worker(new URL('./frame-worker.ts', import.meta.url), { type: 'module' });
  const streams: StreamRegistry = new Map();
  const inCallManager = new FakeInCallManager();

  function BrowserCallVideoView({
    streamId,
    isMirrored,
    testID,
  }: CallVideoViewProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
      if (videoRef.current) videoRef.current.srcObject = streams.get(streamId) ?? null;
    }, [streamId]);

    return (
      <video
        ref={videoRef}
        autoPlay
        muted
        data-testid={testID}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
    );
  }

  return {
    callMedia: createCallMedia({
      callAudio: createCallAudio({
        inCallManager,
        deviceEvents: inCallManager,
        platform: { OS: 'android' },
      }),
      openEngine: () => Promise.resolve(createBrowserEngine(worker, streams)),
    }),
    CallVideoView: BrowserCallVideoView,
  };
}
