import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { BadgeState } from '../../devices/badge-state';
import type { LocalMediaState } from '../../features/calls/call-store';
import { createStylesHook, sizes, spacing } from '../../theme';
import { CallIdentity } from './CallIdentity';
import { LocalVideo } from './LocalVideo';
import type { Participant } from './participants';
import { ParticipantTile } from './ParticipantTile';
import { VoiceCheckPanel } from './VoiceCheckPanel';

const BADGE_HINTS: Partial<Record<BadgeState, string>> = {
  pending: 'This call is encrypted. Verify in person to confirm who you’re talking to.',
  keyChanged: 'This call is encrypted, but not with the key you verified.',
};

interface DirectCallViewProps {
  participant: Participant;
  localMedia: LocalMediaState;
}

export function DirectCallView({ participant, localMedia }: DirectCallViewProps): ReactElement {
  const styles = useStyles();
  const { contact, status, media } = participant;
  const badgeHint = status === 'connected' ? BADGE_HINTS[contact.badgeState] : undefined;
  const hint = media?.isMuted ? 'Their microphone is muted.' : badgeHint;
  const isCameraOn = localMedia.cameraFacing !== null;

  if (isCameraOn || media?.isCameraOn) {
    return (
      <View style={styles.videoArea}>
        <ParticipantTile participant={participant} />
        {isCameraOn && (
          <View style={styles.localVideo}>
            <LocalVideo isOverlay localMedia={localMedia} />
          </View>
        )}
      </View>
    );
  }
  return (
    <>
      <CallIdentity contacts={[contact]}>
        {hint && (
          <Text variant="bodySmall" color="textSecondary" align="center" style={styles.hint}>
            {hint}
          </Text>
        )}
      </CallIdentity>
      <VoiceCheckPanel contact={contact} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  videoArea: { flexGrow: 1, marginHorizontal: -spacing.xxl },
  localVideo: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: sizes.localVideoWidth,
    height: sizes.localVideoHeight,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  hint: { maxWidth: sizes.emptyStateTextWidth },
}));
