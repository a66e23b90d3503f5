import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { opacities, sizes } from '../theme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { ListRow } from './Row';

interface SheetActionProps extends ButtonAction {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** An outlined choice in a `Sheet`. */
export function SheetAction({
  icon,
  label,
  description,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: SheetActionProps): ReactElement {
  return (
    <ListRow
      leading={<Icon icon={icon} color={isDestructive ? 'danger' : 'accentText'} />}
      title={label}
      titleColor={isDestructive ? 'danger' : 'textPrimary'}
      subtitle={description}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.settingsRow, borderWidth: sizes.border },
  disabled: { opacity: opacities.disabled },
});
