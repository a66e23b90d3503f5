import { formatPhoneNumber } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { SettingsRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { useMainNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/account-context';
import { useOwnProfile } from '../../store/use-own-profile';
import { spacing } from '../../theme';

export function ProfileRow(): ReactElement {
  const navigation = useMainNavigation();
  const { accountId, phoneE164 } = useAccount();
  const name = useOwnProfile()?.displayName ?? '';
  return (
    <SettingsRow
      leading={<Avatar accountId={accountId} name={name} size="medium" />}
      title={<Text variant="titleLarge">{name}</Text>}
      subtitle={formatPhoneNumber(phoneE164)}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.lg, paddingVertical: spacing.xl },
});
