import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ContactRow } from '../../components/ContactRow';
import { SettingsRow } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useMainNavigation } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useContact } from '../contacts/use-contact';

export function NearbyContacts(): ReactElement | null {
  const { status, nearbyAccountIds } = useStore(useServices().bluetooth.store);
  if (status !== 'running') return null;
  return (
    <>
      <SectionLabel>Nearby now</SectionLabel>
      {nearbyAccountIds.map((accountId) => (
        <NearbyContactRow key={accountId} accountId={accountId} />
      ))}
      {nearbyAccountIds.length === 0 && (
        <SettingsRow
          title="No one yet"
          subtitle="Contacts appear here when they’re close and have turned this on too."
        />
      )}
    </>
  );
}

function NearbyContactRow({ accountId }: { accountId: string }): ReactElement | null {
  const navigation = useMainNavigation();
  const contact = useContact(accountId);
  if (!contact) return null;
  return (
    <ContactRow
      contact={contact}
      onPress={() => navigation.navigate('Chat', { conversationId: accountId })}
    />
  );
}
