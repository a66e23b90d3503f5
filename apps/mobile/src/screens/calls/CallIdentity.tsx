import { formatPhoneNumber } from '@alcove/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { SecurityBadge } from '../../components/SecurityBadge';
import { Text } from '../../components/Text';
import { selectLeastTrustedState } from '../../devices/badge-state';
import type { Contact } from '../../features/contacts/contact-queries';
import { sizes, spacing, useHasLargeText } from '../../theme';

interface CallIdentityProps {
  /** One person, or the members of a group. */
  contacts: Contact[];
  children?: ReactNode;
}

/** Who a call is with, centred in the available space. */
export function CallIdentity({ contacts, children }: CallIdentityProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < sizes.compactScreenHeight;
  const hasLargeText = useHasLargeText();
  const contact = contacts.length === 1 ? contacts[0] : undefined;
  const title = contact?.displayName ?? 'Group call';

  if (contacts.length === 0) return <View style={styles.identity} />;
  return (
    <View style={styles.identity}>
      {!hasLargeText && (
        <Avatar
          accountId={contact?.accountId ?? null}
          name={title}
          size={isCompact || !contact ? 'medium' : 'huge'}
        />
      )}
      <Text
        role="heading"
        variant={isCompact || !contact ? 'titleLarge' : 'headlineLarge'}
        align="center"
        style={styles.name}
      >
        {title}
      </Text>
      <SecurityBadge
        hasLabel
        state={selectLeastTrustedState(contacts.map(({ badgeState }) => badgeState))}
      />
      {contact && !contact.isSaved && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          Not in your contacts ·{' '}
          {contact.phoneE164 ? formatPhoneNumber(contact.phoneE164) : 'Number not confirmed'}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  name: { maxWidth: '100%', marginTop: spacing.sm },
});
