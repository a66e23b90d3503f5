import { MAX_CALL_INVITEE_COUNT, MAX_CALL_PARTICIPANT_COUNT } from '@alcove/protocol';
import { xor } from 'es-toolkit/array';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckboxIndicator } from '../../components/CheckboxIndicator';
import { ContactRow } from '../../components/ContactRow';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { isOutgoingCall } from '../../features/calls/machine/call';
import type { Contact } from '../../features/contacts/contact-queries';
import type { MainScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/account-context';
import { useStartCall } from '../../store/call-layer-context';
import { useLiveQuery } from '../../store/use-live-query';
import { opacities } from '../../theme';
import { ContactSearchField } from '../contacts/ContactSearchField';
import { filterContacts } from '../contacts/filter-contacts';

const MIN_INVITEE_COUNT = 2;

export function NewGroupCallScreen({ navigation }: MainScreenProps<'NewGroupCall'>): ReactElement {
  const { calls, contacts } = useServices();
  const startCall = useStartCall();
  const savedContacts = useLiveQuery(useMemo(() => contacts.watchContacts(), [contacts]));
  const [query, setQuery] = useState('');
  const [accountIds, setAccountIds] = useState<string[]>([]);
  const matches = useMemo(
    () =>
      savedContacts && filterContacts(savedContacts, query).filter(({ isBlocked }) => !isBlocked),
    [savedContacts, query],
  );
  const canCall = accountIds.length >= MIN_INVITEE_COUNT;
  const isAtLimit = accountIds.length === MAX_CALL_INVITEE_COUNT;

  // The screen stays through a refusal, so that the selection is not lost.
  useEffect(
    () =>
      calls.store.subscribe(
        ({ call }) => (call && isOutgoingCall(call) ? call.callId : null),
        (callId) => {
          if (callId !== null) navigation.popTo('Tabs');
        },
      ),
    [calls, navigation],
  );

  function renderContact(contact: Contact): ReactElement {
    const isChecked = accountIds.includes(contact.accountId);
    const isDisabled = isAtLimit && !isChecked;
    return (
      <ContactRow
        contact={contact}
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        trailing={<CheckboxIndicator isChecked={isChecked} />}
        onPress={() => setAccountIds(xor(accountIds, [contact.accountId]))}
        style={isDisabled && styles.disabled}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title="New group call" />}
      footer={
        <>
          <Button
            variant="secondary"
            label="Video call"
            isDisabled={!canCall}
            onPress={() => startCall({ accountIds, type: 'video' })}
          />
          <Button
            label={canCall ? `Call ${accountIds.length} people` : 'Call'}
            isDisabled={!canCall}
            onPress={() => startCall({ accountIds, type: 'voice' })}
          />
        </>
      }
    >
      <ContactSearchField value={query} onChangeText={setQuery} />
      <RowList
        data={matches}
        keyExtractor={(contact) => contact.accountId}
        ListHeaderComponent={
          <SectionLabel>{`Choose ${MIN_INVITEE_COUNT} to ${MAX_CALL_INVITEE_COUNT} people`}</SectionLabel>
        }
        renderItem={({ item }) => renderContact(item)}
        emptyState={
          <EmptyState
            title={query === '' ? 'No contacts yet' : 'No one found'}
            message="You can call the people in your Alcove contacts."
            action={{ label: 'Add by number', onPress: () => navigation.navigate('AddContact') }}
          />
        }
      />
      {isAtLimit && (
        <Banner
          message={`A call holds ${MAX_CALL_PARTICIPANT_COUNT} people, you included. The first ${MAX_CALL_PARTICIPANT_COUNT - 1} to answer will join.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
});
