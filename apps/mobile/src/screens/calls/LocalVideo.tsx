import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { LocalMediaState } from '../../features/calls/call-store';
import { useServices } from '../../store/account-context';
import { useAdapters } from '../../store/app-context';
import { createStylesHook, spacing } from '../../theme';

interface LocalVideoProps {
  localMedia: LocalMediaState;
  isOverlay?: boolean;
}

/** The user's own picture, which fills its parent. Pressing it changes to the other camera. */
export function LocalVideo({ localMedia, isOverlay }: LocalVideoProps): ReactElement {
  const styles = useStyles();
  const { calls } = useServices();
  const { CallVideoView } = useAdapters();
  const { videoStreamId, cameraFacing } = localMedia;
  return (
    <Touchable aria-label="Flip camera" onPress={calls.flipCamera} style={styles.video}>
      {videoStreamId !== null && (
        <CallVideoView
          streamId={videoStreamId}
          isMirrored={cameraFacing === 'front'}
          isOverlay={isOverlay}
        />
      )}
      <View style={styles.icon}>
        <Icon icon={SwitchCamera} size="medium" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  video: { flex: 1, backgroundColor: colors.surface },
  icon: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
