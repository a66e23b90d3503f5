import { formatPhoneNumber } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '../features/contacts/contact-queries';
import { spacing, useHasLargeText } from '../theme';
import { Avatar } from './Avatar';
import { NameWithBadge } from './NameWithBadge';
import { ListRow, type RowProps } from './Row';
import { Tag } from './Tag';

interface ContactRowProps extends Omit<RowProps, 'title' | 'leading'> {
  contact: Contact;
}

export function ContactRow({ contact, ...rowProps }: ContactRowProps): ReactElement {
  const { accountId, displayName, badgeState, organizationName, phoneE164 } = contact;
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      leading={!hasLargeText && <Avatar accountId={accountId} name={displayName} />}
      title={
        <View style={styles.title}>
          <NameWithBadge name={displayName} badgeState={badgeState} />
          {organizationName !== null && <Tag label={organizationName} />}
        </View>
      }
      subtitle={phoneE164 === null ? undefined : formatPhoneNumber(phoneE164)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
