import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useBackHandler } from '../../components/use-back-handler';
import { isCallProtected } from '../../features/calls/call-protection';
import { isGroupCall, type Call } from '../../features/calls/machine/call';
import { useServices } from '../../store/account-context';
import { useIsPhoneLocked } from '../../store/use-is-phone-locked';
import { spacing } from '../../theme';
import { CallControlBar } from './CallControlBar';
import { CallHeader } from './CallHeader';
import { CallStatusText } from './CallStatusText';
import { DirectCallView } from './DirectCallView';
import { GroupCallView } from './GroupCallView';
import { listParticipants } from './participants';
import { ProtectionBadge } from './ProtectionBadge';

interface CallScreenProps {
  call: Call;
  onStartCamera: () => void;
  onMinimize: () => void;
  onOpenChat: () => void;
}

/** A call that the user has started or accepted, with one person or a group. */
export function CallScreen({
  call,
  onStartCamera,
  onMinimize,
  onOpenChat,
}: CallScreenProps): ReactElement {
  const state = useStore(useServices().calls.store);
  const isLocked = useIsPhoneLocked();
  const participants = listParticipants(state);
  const [firstParticipant] = participants;
  useBackHandler(onMinimize);

  return (
    <Screen
      margin="wide"
      contentStyle={styles.content}
      header={
        <CallHeader
          status={<CallStatusText call={call} />}
          leading={
            !isLocked && (
              <IconButton icon={ChevronDown} label="Minimize call" onPress={onMinimize} />
            )
          }
          trailing={
            !isLocked && <IconButton icon={MessageSquare} label="Open chat" onPress={onOpenChat} />
          }
        />
      }
      footer={
        <CallControlBar
          type={call.type}
          localMedia={state.localMedia}
          onStartCamera={onStartCamera}
        />
      }
    >
      {isCallProtected(state) && <ProtectionBadge />}
      {state.localMedia.hasCameraFailed && (
        <Banner
          icon={VideoOff}
          tone="danger"
          message="The camera didn’t start. Another app may be using it."
        />
      )}
      {isGroupCall(call) ? (
        <GroupCallView participants={participants} localMedia={state.localMedia} />
      ) : (
        firstParticipant && (
          <DirectCallView participant={firstParticipant} localMedia={state.localMedia} />
        )
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
