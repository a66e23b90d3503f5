import { useEffect, useState } from 'react';
import type { RemoteMedia } from '../../platform/peer-connection';

const MIN_SPEECH_AMPLITUDE = 0.05;
/** About 0.8 s, so that the pauses between words do not end the speech. */
const HANGOVER_CHUNK_COUNT = 8;

export function useIsSpeaking(remoteMedia: RemoteMedia | undefined): boolean {
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    let quietChunkCount = HANGOVER_CHUNK_COUNT;
    return remoteMedia?.subscribeToAudio((samples) => {
      const isLoud = samples.some((sample) => Math.abs(sample) > MIN_SPEECH_AMPLITUDE);
      quietChunkCount = isLoud ? 0 : quietChunkCount + 1;
      setIsSpeaking(quietChunkCount < HANGOVER_CHUNK_COUNT);
    });
  }, [remoteMedia]);

  return remoteMedia !== undefined && isSpeaking;
}
