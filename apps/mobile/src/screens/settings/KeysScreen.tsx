import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../components/formatting/dates';
import { formatCount } from '../../components/formatting/quantities';
import { Header } from '../../components/Header';
import { Heading } from '../../components/Heading';
import { SettingsRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useLifecycle } from '../../store/app-context';
import { useAsyncValue } from '../../store/use-async-value';
import { spacing } from '../../theme';
import { OwnKeyCode } from '../devices/OwnKeyCode';
import { KeyCheck } from './KeyCheck';

export function KeysScreen(): ReactElement {
  const summary = useAsyncValue(useLifecycle().getKeySummary);
  return (
    <Screen header={<Header title="Keys on this phone" />}>
      <View style={styles.introduction}>
        <Heading>{'Made here.\nKept here.'}</Heading>
        <Text color="textSecondary">
          Your private keys are stored in this phone’s keystore. Alcove never uploads them.
        </Text>
        <OwnKeyCode digits={summary?.numericFingerprint} />
      </View>
      <SectionLabel>Keys</SectionLabel>
      <SettingsRow
        title="Identity key"
        subtitle={summary && `Proves it’s you · created ${formatDate(summary.createdAt)}`}
        trailing={<Tag label="Curve25519" />}
      />
      <SettingsRow
        title="Post-quantum key"
        subtitle="Guards against future computers"
        trailing={<Tag label="ML-KEM-1024" />}
      />
      <SettingsRow
        title="Conversation keys"
        subtitle={summary && describeSessions(summary.sessionCount)}
      />
      <SettingsRow
        title="Storage key"
        subtitle="Locks messages and voice profiles here"
        trailing={<Tag label="AES-256" />}
      />
      <View style={styles.check}>
        <KeyCheck />
      </View>
    </Screen>
  );
}

function describeSessions(sessionCount: number): string {
  const devices = sessionCount === 0 ? 'None yet' : formatCount(sessionCount, 'device');
  return `${devices} · a new key for every message`;
}

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  // Not a fixed footer, because a long result in large text would cover the content.
  check: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
