/// <reference types="vite/client" />
import {
  REMOTE_AUDIO_SAMPLE_RATE_HZ,
  type RemoteAudioListener,
} from '../../../src/platform/peer-connection';
import type { Unsubscribe } from '../../../src/platform/unsubscribe';
import workletUrl from './sample-worklet?worker&url';

export function subscribeToSamples(
  stream: MediaStream,
  listener: RemoteAudioListener,
): Unsubscribe {
  const context = new AudioContext({ sampleRate: REMOTE_AUDIO_SAMPLE_RATE_HZ });
  let isSubscribed = true;

  const setup = context.audioWorklet.addModule(workletUrl).then(() => {
    const collector = new AudioWorkletNode(context, 'sample-collector', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    collector.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      if (isSubscribed) listener(data);
    };
    context.createMediaStreamSource(stream).connect(collector);
  });

  return () => {
    if (!isSubscribed) return;
    isSubscribed = false;
    void setup.finally(() => context.close());
  };
}
