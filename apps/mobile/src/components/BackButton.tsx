import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { IconButton } from './IconButton';

/** Without `onPress`, it returns to the previous screen. */
export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      color="accentText"
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
