import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '../../components/Heading';
import { OutlinedBox } from '../../components/OutlinedBox';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAdapters } from '../../store/app-context';
import { spacing } from '../../theme';

// The phrases match ShortcutIntents.swift and res/xml/shortcuts.xml.
const ASSISTANTS = {
  ios: {
    name: 'Siri',
    phrases: ['Call … in Alcove', 'Share my location with … in Alcove'],
    explanation:
      'Siri knows only the people you tick. Their names leave Alcove’s encrypted storage and may reach Apple.',
  },
  android: {
    name: 'your assistant',
    phrases: ['Call … on Alcove', 'Open Alcove and share my location with …'],
    explanation:
      'People you tick also appear when you hold Alcove’s icon. Their names leave Alcove’s encrypted storage and may reach Google.',
  },
};

export function ShortcutsIntroduction(): ReactElement {
  const assistant = ASSISTANTS[useAdapters().deviceInfo.operatingSystem];
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Heading>{'Say it.\nThen confirm it.'}</Heading>
        <Text color="textSecondary">
          Start a call or share your location by voice. Nothing is sent until you confirm it in
          Alcove.
        </Text>
        <OutlinedBox>
          <Text variant="labelSmall" color="textSecondary">{`Say to ${assistant.name}`}</Text>
          {assistant.phrases.map((phrase) => (
            <Text key={phrase} variant="labelLarge">{`“${phrase}”`}</Text>
          ))}
        </OutlinedBox>
      </View>
      <SectionLabel hasMargin={false}>{`Names shared with ${assistant.name}`}</SectionLabel>
      <Text variant="bodySmall" color="textSecondary">
        {assistant.explanation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  summary: { gap: spacing.md },
});
