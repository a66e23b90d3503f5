import Globe from 'lucide-react-native/icons/globe';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const DISCLOSURES = [
  {
    icon: Users,
    title: 'Both people must turn this on',
    detail: 'You also need to be in each other’s contacts.',
  },
  {
    icon: Globe,
    title: 'Files and voice notes need the internet',
    detail: 'So do calls. Bluetooth carries texts and locations.',
  },
  {
    icon: Radio,
    title: 'Your contacts can tell when you’re near',
    detail: 'Anyone in range can detect a phone using Alcove, and may see its Bluetooth name.',
  },
];

interface BluetoothConsentSheetProps {
  onConsent: () => void;
  onClose: () => void;
}

export function BluetoothConsentSheet({
  onConsent,
  onClose,
}: BluetoothConsentSheetProps): ReactElement {
  return (
    <Sheet title="Use Bluetooth for nearby messages?" onClose={onClose}>
      {DISCLOSURES.map(({ icon, title, detail }) => (
        <View key={title} style={styles.disclosure}>
          <Icon icon={icon} color="accentText" />
          <View style={styles.labels}>
            <Text variant="labelLarge">{title}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
      <View style={styles.buttons}>
        <Button variant="secondary" label="Not now" onPress={onClose} />
        <Button label="Use Bluetooth" onPress={onConsent} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disclosure: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
});
