import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCallScreenOpen } from '../store/call-layer-context';
import { createStylesHook, opacities, spacing, TRANSITION_DURATION_MS } from '../theme';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { Heading } from './Heading';
import { PrivacyOverlay } from './PrivacyOverlay';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

// react-native-animatable replaces a duration of 0 with its default of 1,000 ms.
const REDUCED_MOTION_DURATION_MS = 1;

interface ConfirmationProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Pass `false` for a notice that offers no choice. */
  hasCancelButton?: boolean;
  /** Draws the confirm button in red and makes the cancel button the primary one. */
  isDestructive?: boolean;
  isPending?: boolean;
  /** A failure of the confirmed action. A toast would be hidden behind the modal. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Confirmation({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  hasCancelButton = true,
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCallScreenOpen = useIsCallScreenOpen();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : TRANSITION_DURATION_MS;
  const confirmProps = { label: confirmLabel, onPress: onConfirm, isLoading: isPending };
  const cancelProps = { label: cancelLabel, onPress: onCancel, isDisabled: isPending };

  function handleDismiss(): void {
    if (!isPending) {
      onCancel();
    }
  }

  return (
    <ReactNativeModal
      // A native modal would cover the call screen, and iOS presents only one modal at a time.
      isVisible={isVisible && !isCallScreenOpen}
      aria-label={title}
      statusBarTranslucent
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={opacities.scrim}
      onBackdropPress={handleDismiss}
      onBackButtonPress={handleDismiss}
      style={[styles.modal, { paddingTop: insets.top }]}
    >
      <SheetHandle />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Heading variant="titleLarge">{title}</Heading>
        <Text color="textSecondary">{message}</Text>
        {children}
        <FieldMessage error={error} />
        {isDestructive ? (
          <View style={styles.buttons}>
            <Button variant="danger" {...confirmProps} />
            <Button {...cancelProps} />
          </View>
        ) : (
          <View style={styles.buttons}>
            {hasCancelButton && <Button variant="secondary" {...cancelProps} />}
            <Button {...confirmProps} />
          </View>
        )}
      </ScrollView>
      {/* A native modal is drawn above the app's root overlay. */}
      <PrivacyOverlay />
    </ReactNativeModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: 'flex-end', margin: 0 },
  panel: { flexGrow: 0, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
}));
