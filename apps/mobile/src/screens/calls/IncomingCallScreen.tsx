import { partition } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useBackHandler } from '../../components/use-back-handler';
import { isGroupCall, type Call } from '../../features/calls/machine/call';
import { useServices } from '../../store/account-context';
import { sizes, spacing } from '../../theme';
import { describeGroup } from './call-text';
import { CALL_TYPE_ICONS } from './CallButtons';
import { CallIdentity } from './CallIdentity';

interface IncomingCallScreenProps {
  call: Call;
  onAccept: () => void;
}

export function IncomingCallScreen({ call, onAccept }: IncomingCallScreenProps): ReactElement {
  const { calls } = useServices();
  const members = useStore(calls.store, (state) => state.members);
  const [callers, otherInvitees] = partition(
    members,
    ({ accountId }) => accountId === call.caller.accountId,
  );
  const title = `Incoming ${isGroupCall(call) ? 'group ' : ''}${call.type} call`;
  useAnnouncement(title);
  // Back would otherwise act on the hidden navigator.
  useBackHandler(noop);

  return (
    <Screen
      margin="wide"
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={PhoneOff}
            label="Decline"
            onPress={calls.leaveCall}
            style={styles.button}
          />
          <Button
            icon={CALL_TYPE_ICONS[call.type]}
            label="Accept"
            onPress={onAccept}
            style={styles.button}
          />
        </ButtonRow>
      }
    >
      <Text variant="labelSmall" color="accentText" align="center" style={styles.title}>
        {title}
      </Text>
      <CallIdentity contacts={callers}>
        {otherInvitees.length > 0 && (
          <Text color="textSecondary" align="center">
            With {describeGroup(otherInvitees)}
          </Text>
        )}
      </CallIdentity>
      <View style={styles.spacer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  title: { marginTop: spacing.huge },
  spacer: { flexGrow: 1 },
  button: { minHeight: sizes.callControl },
});
