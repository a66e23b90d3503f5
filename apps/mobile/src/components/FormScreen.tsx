import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Confirmation } from './Confirmation';
import { Header } from './Header';
import { Screen } from './Screen';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A pushed screen with fields and a submit button. It asks before discarding changes. */
export function FormScreen({
  title,
  submitLabel,
  hasChanges,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A successful submission leaves the screen while `isSubmitting` is still true.
  usePreventRemove(hasChanges && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Screen
      margin="regular"
      contentStyle={styles.content}
      header={<Header title={title} />}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />}
    >
      {children}
      <Confirmation
        isVisible={blockedAction !== null}
        isDestructive
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.xxl },
});
