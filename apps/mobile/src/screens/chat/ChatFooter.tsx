import type { ReactElement } from 'react';
import { NoticeCard } from '../../components/NoticeCard';
import { ShrinkableView } from '../../components/ShrinkableView';
import type { Conversation } from '../../features/messaging/conversation-queries';
import { useAccount } from '../../store/account-context';
import { AccountNotice } from '../status/AccountNotice';
import { Composer } from './Composer';
import { BlockedContactCard, KeyChangeCard, UnknownSenderCard } from './ContactCards';
import { getDirectContact } from './direct-contact';

/** Leaves room for a message between a banner and the card, also in large text. */
const MAX_CARD_HEIGHT_ABOVE_COMPOSER = '40%';

/** The composer, or the reason why nothing can be sent. */
export function ChatFooter({ conversation }: { conversation: Conversation }): ReactElement {
  const { isRemoved } = useAccount();
  const restriction = isRemoved ? <AccountNotice /> : renderRestriction(conversation);
  if (restriction) return <ShrinkableView>{restriction}</ShrinkableView>;

  const contact = getDirectContact(conversation);
  return (
    <>
      {contact && !contact.isSaved && (
        <ShrinkableView maxHeight={MAX_CARD_HEIGHT_ABOVE_COMPOSER}>
          <UnknownSenderCard contact={contact} />
        </ShrinkableView>
      )}
      <Composer conversation={conversation} />
    </>
  );
}

function renderRestriction(conversation: Conversation): ReactElement | undefined {
  if (conversation.hasLeft) return <NoticeCard message="You left this group." />;
  if (conversation.members.length === 0) return <NoticeCard message="Everyone else has left." />;

  const contact = getDirectContact(conversation);
  if (contact?.isBlocked) return <BlockedContactCard contact={contact} />;

  const changedMember = conversation.members.find(
    (member) => !member.isBlocked && member.unacceptedFingerprints.length > 0,
  );
  return changedMember && <KeyChangeCard contact={changedMember} />;
}
