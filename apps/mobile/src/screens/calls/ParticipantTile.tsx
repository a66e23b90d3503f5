import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NameWithBadge } from '../../components/NameWithBadge';
import { Touchable } from '../../components/Touchable';
import type { VoiceStatus } from '../../features/voice-verification/voice-check';
import { useAdapters } from '../../store/app-context';
import { maxFontScales } from '../../theme';
import { CallTile } from './CallTile';
import type { Participant } from './participants';
import { useVoiceStatus } from './use-voice-status';
import { VOICE_STATE_LABELS } from './voice-check-text';
import { VoiceCheckSheet } from './VoiceCheckSheet';

const STATUS_LABELS: Record<Participant['status'], string> = {
  invited: 'Calling',
  connecting: 'Connecting',
  connected: 'Connected',
  reconnecting: 'Reconnecting',
  refused: 'Not connected to you',
  connectionFailed: 'Connection failed',
  encryptionFailed: 'Couldn’t be secured',
};

interface ParticipantTileProps {
  participant: Participant;
  isHighlighted?: boolean;
}

export function ParticipantTile({
  participant,
  isHighlighted,
}: ParticipantTileProps): ReactElement {
  const { contact, status, media } = participant;
  const { CallVideoView } = useAdapters();
  const voiceStatus = useVoiceStatus(contact.accountId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWarning = status === 'encryptionFailed' || voiceStatus?.state === 'noMatch';

  return (
    <>
      <Touchable
        accessibilityHint="Explains the voice check"
        disabled={!voiceStatus}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tile}
      >
        <CallTile
          name={contact.displayName}
          title={
            <NameWithBadge
              name={contact.displayName}
              badgeState={contact.badgeState}
              maxFontSizeMultiplier={maxFontScales.fixedBox}
            />
          }
          caption={describeParticipant(participant, voiceStatus)}
          captionColor={isWarning ? 'danger' : undefined}
          isHighlighted={isHighlighted}
          video={
            media?.isCameraOn && (
              <CallVideoView streamId={media.remoteMedia.videoStreamId} testID="remote-video" />
            )
          }
        />
      </Touchable>
      {isSheetOpen && voiceStatus && (
        <VoiceCheckSheet
          contact={contact}
          status={voiceStatus}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function describeParticipant({ status, media }: Participant, voiceStatus?: VoiceStatus): string {
  if (status !== 'connected') return STATUS_LABELS[status];
  if (media?.isMuted && voiceStatus?.state !== 'noMatch') return 'Muted';
  return voiceStatus ? `Voice: ${VOICE_STATE_LABELS[voiceStatus.state]}` : STATUS_LABELS.connected;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
