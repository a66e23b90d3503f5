import type { RTCView } from '@stream-io/react-native-webrtc';
import { StyleSheet } from 'react-native';
import type { CallVideoView } from '../../platform/call-media';

export function createCallVideoView(VideoView: typeof RTCView): CallVideoView {
  return function PhoneCallVideoView({ streamId, isMirrored = false, isOverlay = false, testID }) {
    return (
      <VideoView
        streamURL={streamId}
        mirror={isMirrored}
        zOrder={isOverlay ? 1 : 0}
        objectFit="cover"
        style={StyleSheet.absoluteFill}
        testID={testID}
      />
    );
  };
}
