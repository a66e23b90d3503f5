import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { LocalMediaState } from '../../features/calls/call-store';
import { useOwnProfile } from '../../store/use-own-profile';
import { maxFontScales, spacing } from '../../theme';
import { CallTile } from './CallTile';
import { LocalVideo } from './LocalVideo';
import type { Participant } from './participants';
import { ParticipantTile } from './ParticipantTile';
import { useIsSpeaking } from './use-is-speaking';

interface GroupCallViewProps {
  participants: Participant[];
  localMedia: LocalMediaState;
}

export function GroupCallView({ participants, localMedia }: GroupCallViewProps): ReactElement {
  const cellStyle = participants.length > 1 ? styles.halfWidthCell : styles.fullWidthCell;
  return (
    <View style={styles.grid}>
      {participants.map((participant) => (
        <View key={participant.contact.accountId} style={cellStyle}>
          <SpeakerTile participant={participant} />
        </View>
      ))}
      <View style={cellStyle}>
        <OwnTile localMedia={localMedia} />
      </View>
    </View>
  );
}

function SpeakerTile({ participant }: { participant: Participant }): ReactElement {
  const isSpeaking = useIsSpeaking(participant.media?.remoteMedia);
  return (
    <ParticipantTile
      participant={participant}
      isHighlighted={isSpeaking && participant.status === 'connected'}
    />
  );
}

function OwnTile({ localMedia }: { localMedia: LocalMediaState }): ReactElement {
  const name = useOwnProfile()?.displayName ?? '';
  return (
    <CallTile
      name={name}
      title={
        <Text variant="labelLarge" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.fixedBox}>
          {name}
        </Text>
      }
      caption={localMedia.isMuted ? 'You · Muted' : 'You'}
      video={localMedia.cameraFacing && <LocalVideo localMedia={localMedia} />}
    />
  );
}

const CELL_PADDING = spacing.xs / 2;

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    margin: -CELL_PADDING,
  },
  fullWidthCell: { width: '100%', padding: CELL_PADDING },
  halfWidthCell: { width: '50%', flexGrow: 1, padding: CELL_PADDING },
});
