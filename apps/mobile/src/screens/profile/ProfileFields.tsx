import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../store/account-context';
import { spacing } from '../../theme';
import type { ProfileForm } from './use-profile-form';

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { accountId } = useAccount();
  return (
    <View style={styles.fields}>
      <Avatar accountId={accountId} name={form.name} size="large" />
      <TextField
        label="Display name"
        variant="titleLarge"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        value={form.name}
        hint="Only people you message or call see it."
        error={form.error}
        onChangeText={form.changeName}
        onSubmitEditing={form.saveProfile}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xxl, paddingBottom: spacing.xxl },
});
