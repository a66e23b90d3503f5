import type { VoiceContent } from '@alcove/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import type { BubbleColors } from '../chat/bubble-colors';
import { Duration } from './Duration';
import { SeekBar } from './SeekBar';

interface VoicePlaybackProps {
  blobId: string;
  content: VoiceContent;
  colors: BubbleColors;
}

/** The children of a row: play or pause, the waveform and the time. */
export function VoicePlayback({ blobId, content, colors }: VoicePlaybackProps): ReactElement {
  const { store, playVoiceNote, pauseVoiceNote, seekVoiceNote } = useServices().voicePlayer;
  const isPlaying = useStore(store, ({ playingBlobId }) => playingBlobId === blobId);
  const positionMs = useStore(store, ({ positionsMs }) => positionsMs[blobId] ?? 0);
  const [togglePlayback] = useAsyncAction(isPlaying ? pauseVoiceNote : playVoiceNote);
  const [seekPosition] = useAsyncAction((targetMs: number) => seekVoiceNote(blobId, targetMs));

  return (
    <>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause voice note' : 'Play voice note'}
        color={colors.primary}
        onPress={() => togglePlayback(blobId)}
      />
      <SeekBar content={content} positionMs={positionMs} colors={colors} onSeek={seekPosition} />
      <Duration
        durationMs={positionMs > 0 ? positionMs : content.durationMs}
        color={colors.secondary}
      />
    </>
  );
}
