import { formatPhoneNumber } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { isolateText } from '../../components/formatting/names';
import { NoticeCard } from '../../components/NoticeCard';
import type { Contact } from '../../features/contacts/contact-queries';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useAsyncAction } from '../../store/use-async-action';

interface ContactCardProps {
  contact: Contact;
}

export function KeyChangeCard({ contact }: ContactCardProps): ReactElement {
  const { accountId, displayName, unacceptedFingerprints } = contact;
  const navigation = useMainNavigation();
  const [acceptKeyChange] = useAsyncAction(useServices().contacts.acceptKeyChange);
  return (
    <NoticeCard
      tone="danger"
      title={`${isolateText(displayName)}’s security key changed`}
      message="They may have a new phone, or someone else may be using this number. Nothing is sent until you choose."
    >
      <ButtonRow>
        <Button
          variant="secondary"
          label="Continue anyway"
          onPress={() => acceptKeyChange(accountId, unacceptedFingerprints)}
        />
        <Button
          label="Verify in person"
          onPress={() => navigation.navigate('Verification', { accountId })}
        />
      </ButtonRow>
    </NoticeCard>
  );
}

export function UnknownSenderCard({ contact }: ContactCardProps): ReactElement {
  const { accountId, phoneE164 } = contact;
  const { contacts } = useServices();
  const [saveContact] = useAsyncAction(contacts.saveContact);
  const [setBlocked] = useAsyncAction(contacts.setBlocked);
  const numberStatus =
    phoneE164 === null ? 'isn’t confirmed' : `is ${formatPhoneNumber(phoneE164)}`;
  return (
    <NoticeCard
      title="Not in your contacts"
      message={`Their number ${numberStatus}. They chose the name themselves.`}
    >
      <ButtonRow>
        <Button variant="danger" label="Block" onPress={() => setBlocked(accountId, true)} />
        <Button label="Add to contacts" onPress={() => saveContact(accountId)} />
      </ButtonRow>
    </NoticeCard>
  );
}

export function BlockedContactCard({ contact }: ContactCardProps): ReactElement {
  const [setBlocked] = useAsyncAction(useServices().contacts.setBlocked);
  return (
    <NoticeCard
      title={`You blocked ${isolateText(contact.displayName)}`}
      message="Their messages and calls don’t reach this phone, and it sends them none."
    >
      <Button
        variant="secondary"
        label="Unblock"
        onPress={() => setBlocked(contact.accountId, false)}
      />
    </NoticeCard>
  );
}
