import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** Continues the native launch screen while the keys are loaded, generated or erased. */
export function ProgressScreen({ label }: { label: string }): ReactElement {
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <Mark size="large" />
      <Text
        role="status"
        aria-busy
        variant="labelSmall"
        color="textSecondary"
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', bottom: spacing.huge },
});
