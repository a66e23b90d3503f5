import { formatPhoneNumber } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { SecurityBadge } from '../../components/SecurityBadge';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { Contact } from '../../features/contacts/contact-queries';
import { spacing } from '../../theme';

export function ContactSummary({ contact }: { contact: Contact }): ReactElement {
  const { accountId, displayName, phoneE164, organizationName, badgeState } = contact;
  return (
    <View style={styles.summary}>
      <Avatar accountId={accountId} name={displayName} size="large" />
      <Text role="heading" variant="headlineLarge" align="center" style={styles.name}>
        {displayName}
      </Text>
      <View style={styles.numberRow}>
        <Text selectable variant="bodySmall" color="textSecondary">
          {phoneE164 === null ? 'Number not confirmed' : formatPhoneNumber(phoneE164)}
        </Text>
        {organizationName !== null && <Tag label={organizationName} />}
      </View>
      <SecurityBadge hasLabel state={badgeState} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
  numberRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
