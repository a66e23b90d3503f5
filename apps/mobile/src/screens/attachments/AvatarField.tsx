import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FieldMessage } from '../../components/FieldMessage';
import { Spinner } from '../../components/Progress';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../store/account-context';
import { sizes, spacing } from '../../theme';
import type { AvatarForm } from './use-avatar-form';

export function AvatarField({ form, name }: { form: AvatarForm; name: string }): ReactElement {
  const { accountId } = useAccount();
  const { photoUri, error, isPreparing, choosePhoto, removePhoto } = form;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Touchable aria-hidden onPress={choosePhoto}>
          <Avatar accountId={accountId} name={name} size="large" photoUri={photoUri} />
        </Touchable>
        <View style={styles.links}>
          {isPreparing ? (
            <Spinner label="Encrypting photo" />
          ) : (
            <>
              <TextLink label={photoUri ? 'Change photo' : 'Add a photo'} onPress={choosePhoto} />
              {photoUri && (
                <TextLink label="Remove photo" color="textSecondary" onPress={removePhoto} />
              )}
            </>
          )}
        </View>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  links: { flexShrink: 1, alignItems: 'flex-start' },
  // Tall enough for both links, so that the fields below stay still when the second appears.
  row: {
    minHeight: 2 * sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
});
