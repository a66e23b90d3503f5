import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAvatarUri } from '../store/use-avatar-uri';
import { avatarSizes, createStylesHook, sizes, type IconSize, type TextVariant } from '../theme';
import { getInitials } from './formatting/names';
import { Icon } from './Icon';
import { Text } from './Text';

type AvatarSize = keyof typeof avatarSizes;

const INITIALS_VARIANTS: Record<AvatarSize, TextVariant> = {
  small: 'captionBold',
  regular: 'titleSmall',
  medium: 'titleLarge',
  large: 'headlineSmall',
  huge: 'displayMedium',
};

const ICON_SIZES: Record<AvatarSize, IconSize> = {
  small: 'medium',
  regular: 'medium',
  medium: 'regular',
  large: 'large',
  huge: 'large',
};

interface AvatarProps {
  /** `null` for a group. */
  accountId: string | null;
  name: string;
  size?: AvatarSize;
  /** Shown in place of the account's saved photo. Null shows the initials. */
  photoUri?: string | null;
}

export function Avatar(props: AvatarProps): ReactElement {
  const savedPhotoUri = useAvatarUri(props.accountId);
  const { accountId, name, size = 'regular', photoUri = savedPhotoUri } = props;
  const styles = useStyles();
  const isGroup = accountId === null;
  const initials = isGroup ? '' : getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: avatarSizes[size], height: avatarSizes[size] }]}
    >
      {initials === '' ? (
        <Icon icon={isGroup ? Users : User} size={ICON_SIZES[size]} />
      ) : (
        <Text variant={INITIALS_VARIANTS[size]} allowFontScaling={false}>
          {initials}
        </Text>
      )}
      {photoUri !== null && (
        <Image
          source={{ uri: photoUri }}
          resizeMethod="resize"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
