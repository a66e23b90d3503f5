import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';
import { AvatarField } from '../attachments/AvatarField';
import type { ProfileForm } from './use-profile-form';

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  return (
    <View style={styles.fields}>
      <AvatarField form={form.avatar} name={form.name} />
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
