import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useServices } from '../../store/account-context';
import { useStartCall } from '../../store/call-layer-context';
import { useIsInCall } from '../../store/use-is-in-call';
import { getDirectContact } from '../chat/direct-contact';

/** Says that a call is rekeying the chat, or invites the first call after a verification. */
export function ChatCallBanner({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const startCall = useStartCall();
  const isInCall = useIsInCall();
  const isRekeyed = useStore(useServices().calls.store, ({ peerMedia }) =>
    conversation.members.some(({ accountId }) => accountId in peerMedia),
  );
  const contact = getDirectContact(conversation);

  if (isRekeyed) {
    const subject = contact ? 'Messages' : 'Messages to people in the call';
    return <Banner icon={Lock} message={`${subject} are also protected by the call’s key.`} />;
  }
  if (isInCall || !contact?.pendingFirstCallGreen || contact.badgeState !== 'verified') return null;
  return (
    <Banner
      icon={Phone}
      message="Make a first call to confirm your calls are protected too."
      action={{
        label: 'Call',
        onPress: () => startCall({ accountIds: [contact.accountId], type: 'voice' }),
      }}
    />
  );
}
