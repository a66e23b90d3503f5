import type { CallType } from '@alcove/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useStartCall } from '../../store/call-layer-context';
import { CALL_TYPE_LABELS } from './call-text';

export const CALL_TYPE_ICONS: Record<CallType, LucideIcon> = { voice: Phone, video: Video };

interface CallButtonProps {
  conversation: Conversation;
  type: CallType;
}

export function CallButton({ conversation, type }: CallButtonProps): ReactElement | null {
  const startCall = useStartCall();
  const { members, formerMembers, hasLeft } = conversation;
  if (hasLeft || members.length === 0) return null;

  const accountIds = members.map(({ accountId }) => accountId);
  const formerMemberIds = formerMembers.map(({ accountId }) => accountId);
  return (
    <IconButton
      icon={CALL_TYPE_ICONS[type]}
      label={CALL_TYPE_LABELS[type]}
      onPress={() => startCall({ accountIds, formerMemberIds, type })}
    />
  );
}

/** The actions of a chat's header. */
export function CallButtons({ conversation }: { conversation: Conversation }): ReactElement {
  return (
    <>
      <CallButton conversation={conversation} type="video" />
      <CallButton conversation={conversation} type="voice" />
    </>
  );
}
