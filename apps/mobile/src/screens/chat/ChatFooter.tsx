import type { ReactElement } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useAccount } from '../../store/account-context';
import { AccountNotice } from '../status/AccountNotice';
import { Composer } from './Composer';
import { BlockedContactCard, KeyChangeCard, UnknownSenderCard } from './ContactCards';
import { getDirectContact } from './direct-contact';

/** The composer, or the reason why nothing can be sent. */
export function ChatFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { isRemoved } = useAccount();
  const contact = getDirectContact(conversation);
  const changedMember = conversation.members.find(
    (member) => !member.isBlocked && member.unacceptedFingerprints.length > 0,
  );

  if (isRemoved) return <AccountNotice />;
  if (conversation.hasLeft) return <NoticeCard message="You left this group." />;
  if (contact?.isBlocked) return <BlockedContactCard contact={contact} />;
  if (changedMember) return <KeyChangeCard contact={changedMember} />;
  return (
    <>
      {contact && !contact.isSaved && <UnknownSenderCard contact={contact} />}
      <Composer conversation={conversation} />
    </>
  );
}
