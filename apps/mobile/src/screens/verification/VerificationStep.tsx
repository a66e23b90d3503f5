import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepScreen } from '../../components/StepScreen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { spacing } from '../../theme';

interface VerificationStepProps {
  stepNumber?: 1 | 2;
  title: string;
  description?: string;
  /** Shown below `children`. */
  caption?: string;
  /** They scroll with the content, so that "Codes match" is never reached before the code. */
  buttons?: ReactNode;
  /** Centred in the free space. */
  children: ReactNode;
}

export function VerificationStep({
  stepNumber,
  caption,
  buttons,
  children,
  ...stepProps
}: VerificationStepProps): ReactElement {
  // The other phone advances the steps, so a screen reader has no focus change to follow.
  useAnnouncement(stepProps.title);
  const overline = stepNumber
    ? `Verify in person · ${stepNumber}\u00a0of\u00a02`
    : 'Verify in person';
  return (
    <StepScreen hasBackButton overline={overline} {...stepProps}>
      <View aria-live="polite" style={styles.content}>
        {children}
        {caption !== undefined && (
          <Text color="textSecondary" align="center">
            {caption}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{buttons}</View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  buttons: { gap: spacing.sm, paddingTop: spacing.lg },
});
