import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DigitGroups } from '../../components/DigitGroups';
import { formatDate } from '../../components/formatting/dates';
import { SectionLabel } from '../../components/SectionLabel';
import { SecurityBadge } from '../../components/SecurityBadge';
import { Text } from '../../components/Text';
import type { Contact } from '../../features/contacts/contact-queries';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useLiveQuery } from '../../store/use-live-query';
import { spacing } from '../../theme';
import { DeviceRow } from '../devices/DeviceRow';

/** The safety number and the device list. */
export function ContactKeySections({ contact }: { contact: Contact }): ReactElement | null {
  const { accountId, badgeState } = contact;
  const { contacts } = useServices();
  const keys = useLiveQuery(useMemo(() => contacts.watchKeys(accountId), [accountId, contacts]));
  if (!keys) return null;

  return (
    <>
      <SectionLabel>Safety number</SectionLabel>
      <View style={styles.safetyNumber}>
        {keys.safetyNumber === null ? (
          <Text color="textSecondary">
            {badgeState === 'checking'
              ? 'It appears once Alcove has fetched their keys.'
              : 'They have no active device, so messages and calls can’t reach them.'}
          </Text>
        ) : (
          <>
            <DigitGroups label="Safety number" digits={keys.safetyNumber} columnCount={4} />
            <VerificationAction contact={contact} />
          </>
        )}
      </View>

      {keys.devices.length > 0 && <SectionLabel>Devices</SectionLabel>}
      {keys.devices.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          trailing={
            device.status === 'active' && <SecurityBadge state={device.badgeState} size="regular" />
          }
        />
      ))}
    </>
  );
}

function VerificationAction({ contact }: { contact: Contact }): ReactElement | null {
  const { accountId, badgeState, isBlocked, unacceptedFingerprints } = contact;
  const navigation = useMainNavigation();
  // During a key change the card above has this button.
  if (isBlocked || unacceptedFingerprints.length > 0) return null;
  return (
    <>
      <Button
        variant={badgeState === 'verified' ? 'secondary' : 'primary'}
        label="Verify in person"
        onPress={() => navigation.navigate('Verification', { accountId })}
      />
      <Text variant="bodySmall" color="textSecondary">
        {describeVerification(contact)}
      </Text>
    </>
  );
}

function describeVerification({ badgeState, verifiedInPersonAt }: Contact): string {
  if (verifiedInPersonAt === null) {
    return 'When you meet, compare a short code to be sure no one is in between.';
  }
  const date = formatDate(verifiedInPersonAt);
  return badgeState === 'keyChanged'
    ? `Their keys have changed since you verified them on ${date}.`
    : `You verified them on ${date}.`;
}

const styles = StyleSheet.create({
  safetyNumber: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
