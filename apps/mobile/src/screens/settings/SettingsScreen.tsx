import { useState, type ReactElement } from 'react';
import { TabHeader } from '../../components/Header';
import { SettingsRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { formatDate } from '../../components/formatting/dates';
import { useMainNavigation } from '../../navigation/routes';
import { useLifecycle } from '../../store/app-context';
import { useAsyncValue } from '../../store/use-async-value';
import { TransportSettingsRow } from '../bluetooth/TransportSettingsRow';
import { DevicesSettingsRow } from '../devices/DevicesSettingsRow';
import { AccountNotice } from '../status/AccountNotice';
import { BackgroundDeliveryNotice } from '../status/BackgroundDeliveryNotice';
import { StatusBanners } from '../status/StatusBanners';
import { DeleteAccountConfirmation } from './DeleteAccountConfirmation';
import { NotificationsRow } from './NotificationsRow';
import { ProfileRow } from './ProfileRow';
import { SignOutConfirmation } from './SignOutConfirmation';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const keySummary = useAsyncValue(useLifecycle().getKeySummary);
  const [confirmation, setConfirmation] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);

  return (
    <Screen
      header={
        <>
          <TabHeader title="Settings" />
          <StatusBanners />
        </>
      }
    >
      <AccountNotice />
      <ProfileRow />
      <BackgroundDeliveryNotice />

      <SectionLabel>Security</SectionLabel>
      <SettingsRow
        title="Keys on this phone"
        subtitle={
          keySummary && `Created ${formatDate(keySummary.createdAt)} · in the phone’s keystore`
        }
        onPress={() => navigation.navigate('Keys')}
      />
      <DevicesSettingsRow />
      <SettingsRow title="Blocked people" onPress={() => navigation.navigate('BlockedContacts')} />

      <SectionLabel>Preferences</SectionLabel>
      <TransportSettingsRow />
      <ThemeRow />
      <NotificationsRow />
      <SettingsRow
        title="Shortcuts"
        subtitle="Call or share your location by voice"
        onPress={() => navigation.navigate('Shortcuts')}
      />

      <SectionLabel>Account</SectionLabel>
      <SettingsRow title="Sign out" onPress={() => setConfirmation('signOut')} />
      <SettingsRow title="Delete account" onPress={() => setConfirmation('deleteAccount')} />

      <SectionLabel>Support</SectionLabel>
      <SettingsRow title="Diagnostics" onPress={() => navigation.navigate('Diagnostics')} />

      <SignOutConfirmation isVisible={confirmation === 'signOut'} onCancel={closeConfirmation} />
      <DeleteAccountConfirmation
        isVisible={confirmation === 'deleteAccount'}
        onClose={closeConfirmation}
      />
    </Screen>
  );
}
