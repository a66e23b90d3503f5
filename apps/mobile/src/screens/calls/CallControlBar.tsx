import type { CallType } from '@alcove/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { LocalMediaState } from '../../features/calls/call-store';
import { useServices } from '../../store/account-context';
import { createStylesHook, maxFontScales, sizes, spacing } from '../../theme';

interface CallControlBarProps {
  type: CallType;
  localMedia: LocalMediaState;
  onStartCamera: () => void;
}

export function CallControlBar({
  type,
  localMedia,
  onStartCamera,
}: CallControlBarProps): ReactElement {
  const styles = useStyles();
  const { calls } = useServices();
  const { isMuted, isSpeakerOn, cameraFacing } = localMedia;
  return (
    <View style={styles.bar}>
      <ToggleControl
        icon={isMuted ? MicOff : Mic}
        label="Mute"
        isOn={isMuted}
        onChange={calls.setMuted}
      />
      <ToggleControl
        icon={Video}
        label="Camera"
        isOn={cameraFacing !== null}
        onChange={(isOn) => (isOn ? onStartCamera() : calls.stopCamera())}
      />
      <ToggleControl
        icon={Volume2}
        label="Speaker"
        isOn={isSpeakerOn ?? type === 'video'}
        onChange={calls.setSpeakerOn}
      />
      <Touchable aria-label="End call" onPress={calls.leaveCall} style={styles.control}>
        <View style={[styles.box, styles.endBox]}>
          <Icon icon={PhoneOff} size="large" color="onEndCall" />
        </View>
        <ControlLabel label="End" />
      </Touchable>
    </View>
  );
}

interface ToggleControlProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function ToggleControl({ icon, label, isOn, onChange }: ToggleControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.control}
    >
      <View style={[styles.box, isOn && styles.activeBox]}>
        <Icon icon={icon} size="large" color={isOn ? 'onAccent' : 'textPrimary'} />
      </View>
      <ControlLabel label={label} />
    </Touchable>
  );
}

function ControlLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixedBox}>
      {label}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  control: { alignItems: 'center', gap: spacing.xs },
  box: {
    width: sizes.callControl,
    height: sizes.callControl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  activeBox: { backgroundColor: colors.accent },
  endBox: { backgroundColor: colors.endCall, borderRadius: sizes.callControl / 2 },
}));
