import CircleStop from 'lucide-react-native/icons/circle-stop';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import type { Recording } from '../../features/attachments/voice-recorder';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';
import { spacing } from '../../theme';
import { SURFACE_COLORS } from '../chat/bubble-colors';
import { Duration } from './Duration';
import { useStopAudioOnBlur } from './use-stop-audio-on-blur';
import { VoicePlayback } from './VoicePlayback';
import { Waveform } from './Waveform';

interface RecordingControlsProps {
  conversationId: string;
  recording: Recording;
}

/** Replaces the text field until the voice note is sent or discarded. */
export function RecordingControls({
  conversationId,
  recording,
}: RecordingControlsProps): ReactElement {
  const { audioSession, voiceRecorder } = useServices();
  const [stopRecording] = useAsyncAction(audioSession.stopOperation);
  const [discardRecording] = useAsyncAction(() => voiceRecorder.discardRecording(conversationId));
  const [sendRecording, isSending] = useAsyncAction(() =>
    voiceRecorder.sendRecording(conversationId),
  );
  // A key change removes the composer while the chat stays in view.
  useStopAudioOnBlur();

  return (
    <View style={styles.row}>
      <IconButton icon={Trash} label="Discard recording" onPress={discardRecording} />
      {recording.status === 'stopped' ? (
        <VoicePlayback
          blobId={recording.blobId}
          content={recording.content}
          colors={SURFACE_COLORS}
        />
      ) : (
        <>
          <IconButton
            icon={CircleStop}
            label="Stop recording"
            color="danger"
            onPress={stopRecording}
          />
          <Waveform waveform={recording.waveform} fraction={1} colors={SURFACE_COLORS} />
          <Duration durationMs={recording.durationMs} color="danger" />
        </>
      )}
      <View style={styles.sendButton}>
        <IconButton
          icon={SendHorizontal}
          label="Send voice note"
          color="accentText"
          isDisabled={isSending}
          onPress={sendRecording}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  sendButton: { marginLeft: spacing.xs },
});
