import { createElement } from 'react';
import { createPhoneCallMedia } from '../../../src/native/calls/phone-call-media';
import type { CallMedia, CallVideoView } from '../../../src/platform/call-media';
import { FakeInCallManager } from './fake-in-call-manager';
import { FakeWebRtc } from './fake-webrtc';

export interface FakeCallMedia extends CallMedia {
  webRtc: FakeWebRtc;
  inCallManager: FakeInCallManager;
}

/** The phone's adapter, running on imitations of its libraries. */
export function createFakeCallMedia(): FakeCallMedia {
  const webRtc = new FakeWebRtc();
  const inCallManager = new FakeInCallManager();
  const callMedia = createPhoneCallMedia({
    webRtc: webRtc.library,
    frameEncryption: webRtc.frameEncryption,
    remoteAudioSink: webRtc.remoteAudioSink,
    inCallManager,
    deviceEvents: inCallManager,
    platform: { OS: 'android' },
  });
  return { ...callMedia, webRtc, inCallManager };
}

export const FakeCallVideoView: CallVideoView = (props) => createElement('CallVideoView', props);
