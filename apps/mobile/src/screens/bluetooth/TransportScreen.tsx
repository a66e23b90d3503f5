import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Heading } from '../../components/Heading';
import { SettingsRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { TransportMode } from '../../delivery/route';
import { useServices } from '../../store/account-context';
import { useLifecycle, useSettings } from '../../store/app-context';
import { useAsyncAction } from '../../store/use-async-action';
import { spacing } from '../../theme';
import { BluetoothConsentSheet } from './BluetoothConsentSheet';
import { BluetoothProblemBanner } from './BluetoothProblemBanner';
import { NearbyContacts } from './NearbyContacts';
import { RadioIndicator } from './RadioIndicator';
import { TRANSPORT_MODE_TEXTS } from './transport-text';

const TRANSPORT_MODES: TransportMode[] = ['internetOnly', 'preferBluetooth', 'bluetoothOnly'];

export function TransportScreen(): ReactElement {
  const { bluetooth } = useServices();
  const { settings } = useLifecycle();
  const { bluetoothConsent, transportMode } = useSettings();
  const [modeAwaitingConsent, setModeAwaitingConsent] = useState<TransportMode | null>(null);
  const [updateSettings] = useAsyncAction(settings.updateSettings);
  const [enableBluetooth] = useAsyncAction(async (mode: TransportMode) => {
    setModeAwaitingConsent(null);
    await settings.updateSettings({ transportMode: mode, bluetoothConsent: true });
    await bluetooth.requestPermission();
  });

  function selectMode(mode: TransportMode): void {
    if (mode === 'internetOnly') updateSettings({ transportMode: mode });
    else if (bluetoothConsent) enableBluetooth(mode);
    else setModeAwaitingConsent(mode);
  }

  return (
    <Screen
      header={
        <>
          <Header title="Transport" />
          <BluetoothProblemBanner />
        </>
      }
    >
      <View style={styles.introduction}>
        <Heading>{'No network?\nSend it nearby.'}</Heading>
        <Text color="textSecondary">
          Texts and locations can go straight to a contact’s phone over Bluetooth. They’re
          end-to-end encrypted either way.
        </Text>
      </View>
      <SectionLabel>Send messages by</SectionLabel>
      <View role="radiogroup" aria-label="Transport">
        {TRANSPORT_MODES.map((mode) => (
          <SettingsRow
            key={mode}
            {...TRANSPORT_MODE_TEXTS[mode]}
            role="radio"
            aria-checked={mode === transportMode}
            trailing={<RadioIndicator isChecked={mode === transportMode} />}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
      <NearbyContacts />
      {modeAwaitingConsent && (
        <BluetoothConsentSheet
          onConsent={() => enableBluetooth(modeAwaitingConsent)}
          onClose={() => setModeAwaitingConsent(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
});
