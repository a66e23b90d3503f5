import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Heading } from './Heading';
import { Screen } from './Screen';
import { Text } from './Text';

interface StepScreenProps {
  overline: string;
  title: string;
  description?: string;
  hasBackButton?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** One step of a guided flow: an overline, a headline, the content and its buttons. */
export function StepScreen({
  overline,
  title,
  description,
  hasBackButton = false,
  footer,
  children,
}: StepScreenProps): ReactElement {
  return (
    <Screen
      margin="wide"
      header={
        hasBackButton && (
          <View style={styles.header}>
            <BackButton />
          </View>
        )
      }
      contentStyle={!hasBackButton && styles.headerlessContent}
      footer={footer}
    >
      <View style={styles.introduction}>
        <Text variant="labelSmall" color="accentText">
          {overline}
        </Text>
        <Heading>{title}</Heading>
        {description !== undefined && <Text color="textSecondary">{description}</Text>}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { height: sizes.header, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  headerlessContent: { paddingTop: sizes.header },
  introduction: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});
