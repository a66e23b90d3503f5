import { formatPhoneNumber } from '@alcove/protocol';
import type { ReactElement } from 'react';
import type { Contact } from '../features/contacts/contact-queries';
import { Avatar } from './Avatar';
import { NameWithBadge } from './NameWithBadge';
import { ListRow, type RowProps } from './Row';

interface ContactRowProps extends Omit<RowProps, 'title' | 'leading'> {
  contact: Contact;
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps): ReactElement {
  const { accountId, displayName, badgeState, organizationName, phoneE164 } = contact;
  return (
    <ListRow
      leading={<Avatar accountId={accountId} name={displayName} />}
      title={
        <NameWithBadge
          name={displayName}
          badgeState={badgeState}
          organizationName={organizationName}
        />
      }
      subtitle={phoneE164 === null ? undefined : formatPhoneNumber(phoneE164)}
      {...rowProps}
    />
  );
}
